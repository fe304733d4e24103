import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { DiceList } from "../../components/dice/DiceList";
import { DualityOutcomeLabel } from "../../components/dice/DualityOutcomeLabel";
import { RollTotal } from "../../components/dice/RollTotal";
import { layoutStyles } from "../../components/layoutStyles";
import { getRollGlow } from "../../core/dice/glow";
import type { PartResult } from "../../core/dice/resolveRoll";
import { formatRollRequest, type RollRequest } from "../../core/dice/rollRequest";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

export interface RolledPart {
  rollId: string;
  result: PartResult;
}

interface FavoritePartCardProps {
  request: RollRequest;
  /** Absent until this part is rolled. */
  rolledPart?: RolledPart;
  oddsSummary: ReactNode;
  onRoll(): void;
}

export function FavoritePartCard({
  request,
  rolledPart,
  oddsSummary,
  onRoll,
}: FavoritePartCardProps): ReactElement {
  const { isWrist, isNarrow, contentWidth } = useLayout();
  const glowSettings = useAppSelector(selectGlowSettings);
  const label = request.parts[0]?.label;
  const notation = formatRollRequest(request);
  return (
    <Card testID="favorite-part" style={styles.card}>
      <View style={layoutStyles.row}>
        <View style={[layoutStyles.fill, layoutStyles.wrappingRow, styles.heading]}>
          <View style={layoutStyles.shrink}>
            {label && (
              <AppText variant="overline" color="accent">
                {label}
              </AppText>
            )}
            <AppText variant="notation" size={isNarrow ? FONT_SIZES.large : FONT_SIZES.heading}>
              {notation}
            </AppText>
          </View>
          {!isWrist && oddsSummary}
        </View>
        <IconButton icon="dice" tone="roll" label={`Roll ${label ?? notation}`} onPress={onRoll} />
      </View>
      <View style={[layoutStyles.row, styles.result]}>
        {rolledPart ? (
          <>
            <DiceList
              result={rolledPart.result}
              dieSize={isWrist || rolledPart.result.dice.length > 4 ? 32 : 46}
            >
              <DualityOutcomeLabel outcome={rolledPart.result.dualityOutcome} />
            </DiceList>
            <RollTotal
              testID="part-total"
              rollId={rolledPart.rollId}
              total={rolledPart.result.total}
              color={getRollGlow(rolledPart.result, glowSettings) ?? "text"}
              maxSize={44}
              maxWidth={contentWidth / 3}
            />
          </>
        ) : (
          <AppText variant="caption" color="secondaryText">
            Not rolled
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  heading: { justifyContent: "space-between", rowGap: 0 },
  // A fixed minimum keeps the other cards' buttons still when a result appears.
  result: { minHeight: 56, justifyContent: "space-between" },
});
