import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook } from "../theme/ThemeProvider";
import { RADII, SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText } from "./AppText";

/** The position of a row in a card that a virtualized list draws row by row. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

export function CardRow({
  isFirst,
  isLast,
  style,
  ...props
}: ViewProps & RowPosition): ReactElement {
  const styles = useStyles();
  const { isWrist } = useLayout();
  return (
    <View
      style={[
        styles.row,
        isWrist && styles.wristRow,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        style,
      ]}
      {...props}
    />
  );
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <CardRow isFirst isLast style={[styles.card, style]} {...props} />;
}

export function SectionLabel({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="overline"
      color="accent"
      numberOfLines={1}
      style={styles.label}
    >
      {title}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  wristRow: { paddingHorizontal: SPACING.sm },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastRow: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  label: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
}));
