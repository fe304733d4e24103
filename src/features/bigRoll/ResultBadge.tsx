import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { GLOW_ICONS } from "../../components/dice/DieView";
import { DUALITY_OUTCOME_COLORS } from "../../components/dice/DualityOutcomeLabel";
import { Icon } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { formatOutcomeLabel } from "../../core/dice/describeRoll";
import type { Glow } from "../../core/dice/glow";
import type { RollResult } from "../../core/dice/resolveRoll";
import { D20_SIDES } from "../../core/dice/rollRequest";
import { useTheme } from "../../theme/ThemeProvider";
import { RADII, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

function describeGlow({ dice }: RollResult, glow: Glow): string {
  const d20Value = glow === "max" ? D20_SIDES : 1;
  if (dice.some((die) => die.kept && die.sides === D20_SIDES && die.value === d20Value)) {
    return `Natural ${d20Value}`;
  }
  return glow === "max" ? "Maximum" : "Minimum";
}

/** Names a notable result: an outcome, a success count or the reason for a glow. */
export function ResultBadge({
  result,
  glow,
}: {
  result: RollResult;
  glow: Glow | null;
}): ReactElement | null {
  const { colors } = useTheme();
  const { isWrist } = useLayout();
  const label = formatOutcomeLabel(result) ?? (glow && describeGlow(result, glow));
  if (!label) return null;
  const color = result.dualityOutcome
    ? DUALITY_OUTCOME_COLORS[result.dualityOutcome]
    : (glow ?? "accent");
  return (
    <View style={[layoutStyles.row, !isWrist && styles.badge, { borderColor: colors[color] }]}>
      {glow && <Icon name={GLOW_ICONS[glow]} size={14} color={glow} />}
      <AppText variant="overline" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
