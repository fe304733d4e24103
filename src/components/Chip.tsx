import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { createStylesHook } from "../theme/ThemeProvider";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText, FIXED_CONTROL_FONT_SCALE } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      style={[layoutStyles.row, styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color="accent" />}
      <AppText
        variant="control"
        color={isSelected ? "accent" : "text"}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={[layoutStyles.row, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    height: TOUCH_TARGET_SIZE,
    maxWidth: 220,
    paddingHorizontal: 14,
    gap: SPACING.xs + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.accentBorder },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
