import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getRollGlow } from "../../core/dice/glow";
import type { PartResult } from "../../core/dice/resolveRoll";
import { UNLABELLED_PART_NAME } from "../../core/dice/rollRequest";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { RollTotal } from "./RollTotal";

const MAX_COLUMN_WIDTH = 84;

interface PartTotalsProps {
  rollId: string;
  parts: readonly PartResult[];
  /** Adds a last, muted column. */
  combinedTotal?: number;
  isCentered?: boolean;
}

/** The total of each labelled part of a roll, above its label. */
export function PartTotals({
  rollId,
  parts,
  combinedTotal,
  isCentered = false,
}: PartTotalsProps): ReactElement {
  const glowSettings = useAppSelector(selectGlowSettings);
  const columns = [
    ...parts.map((part) => ({
      label: part.label ?? UNLABELLED_PART_NAME,
      total: part.total,
      color: getRollGlow(part, glowSettings) ?? ("text" as const),
    })),
    ...(combinedTotal === undefined
      ? []
      : [{ label: "Total", total: combinedTotal, color: "secondaryText" as const }]),
  ];
  return (
    <View style={[styles.columns, isCentered && styles.centered]}>
      {columns.map(({ label, total, color }, index) => (
        <View key={index} accessible style={styles.column}>
          <RollTotal
            rollId={rollId}
            total={total}
            color={color}
            maxSize={26}
            maxWidth={MAX_COLUMN_WIDTH}
          />
          <AppText
            variant="caption"
            size={12}
            color="secondaryText"
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, flexShrink: 1 },
  centered: { justifyContent: "center", columnGap: SPACING.xl },
  column: { alignItems: "center" },
  label: { maxWidth: MAX_COLUMN_WIDTH },
});
