import { useDeferredValue, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { DiceList, MIN_DIE_SIZE } from "../../components/dice/DiceList";
import { DualityOutcomeLabel } from "../../components/dice/DualityOutcomeLabel";
import { PartTotals } from "../../components/dice/PartTotals";
import { layoutStyles } from "../../components/layoutStyles";
import { formatAddedAmount } from "../../core/dice/describeRoll";
import { getAllDice, type RollResult } from "../../core/dice/resolveRoll";
import { hasLabelledPart } from "../../core/dice/rollRequest";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { FirstLaunchHint } from "./FirstLaunchHint";
import { useLastRoll } from "./useLastRoll";

/** More dice than this are drawn small, and after the total, so that they never delay it. */
const MAX_LARGE_DIE_COUNT = 8;
const SMALL_DIE_SIZE = 36;

function hasManyDice(result: RollResult): boolean {
  return getAllDice(result).length > MAX_LARGE_DIE_COUNT;
}

/** Returns the die size at which the dice, their gaps and the added amount fit `width`. */
function getOneLineDieSize(result: RollResult, width: number): number {
  const slotCount =
    result.dice.length + 0.7 * result.discardedDice.length + formatAddedAmount(result).length / 3;
  return Math.max(MIN_DIE_SIZE, Math.floor(width / (1.2 * slotCount)));
}

/** The dice of the last roll, scrolling under the roll button. */
export function RollResults({ dieSize }: { dieSize: number }): ReactElement {
  const { isWrist, gutter, contentWidth } = useLayout();
  const latestRoll = useLastRoll();
  const deferredRoll = useDeferredValue(latestRoll);
  const shownRoll = latestRoll && hasManyDice(latestRoll.result) ? deferredRoll : latestRoll;

  const renderRoll = ({ roll, result }: NonNullable<typeof shownRoll>): ReactElement => {
    const hasParts = hasLabelledPart(result.parts);
    const isDense = hasParts || hasManyDice(result);
    const size = Math.min(
      dieSize,
      isDense ? SMALL_DIE_SIZE : getOneLineDieSize(result, contentWidth),
    );
    const addedAmount = hasParts || isWrist ? "" : formatAddedAmount(result);
    return (
      <View style={[layoutStyles.wrappingRow, styles.roll]}>
        {hasParts && <PartTotals rollId={roll.id} parts={result.parts} isCentered />}
        <DiceList result={result} dieSize={size} hasCaptions={!isWrist && !isDense} isCentered>
          {addedAmount !== "" && (
            <AppText
              variant="numeral"
              size={FONT_SIZES.heading}
              color="secondaryText"
              style={!isDense && styles.addedAmount}
            >
              {addedAmount}
            </AppText>
          )}
          {isWrist && <DualityOutcomeLabel outcome={result.dualityOutcome} />}
        </DiceList>
      </View>
    );
  };

  return (
    <ScrollView
      testID="roll-results"
      tabIndex={0}
      style={[layoutStyles.fill, { marginHorizontal: -gutter, marginVertical: isWrist ? 0 : 2 }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {shownRoll ? renderRoll(shownRoll) : !isWrist && !latestRoll && <FirstLaunchHint />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: 6 },
  roll: { justifyContent: "center", columnGap: SPACING.xl },
  // Lifts the amount to the level of the dice, above their captions.
  addedAmount: { paddingBottom: 18 },
});
