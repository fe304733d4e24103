import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { formatDieName } from "../../core/dice/describeRoll";
import { getFateScore } from "../../core/notation/diceOptions";
import { binWeights, formatAverage } from "../../core/odds/presentOdds";
import { computeDieStatistics, tallySelfTest } from "../../core/statistics/dieStatistics";
import type { DieStatistics, FaceTally } from "../../core/statistics/dieStatistics";
import { formatCount } from "../../core/text";
import { useRandomAction } from "../../hooks/useRollDice";
import { useServices } from "../../services/ServicesContext";
import type { ColorName } from "../../theme/themes";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { LabelledHistogram, MAX_CHART_BIN_COUNT } from "./LabelledHistogram";

const VERDICTS: Record<
  DieStatistics["verdict"],
  { title: string; icon: IconName; color: ColorName }
> = {
  fair: { title: "Looks fair", icon: "checkmark-circle", color: "max" },
  unusual: { title: "Unusually uneven", icon: "alert-circle", color: "one" },
  tooFewRolls: {
    title: "Too few rolls to tell",
    icon: "hourglass-outline",
    color: "secondaryText",
  },
};

function explainVerdict({ verdict, requiredRollCount }: DieStatistics): string {
  if (verdict === "tooFewRolls")
    return `A verdict needs at least ${requiredRollCount} rolls of this die.`;
  return verdict === "fair"
    ? "The gaps between faces are what chance alone gives."
    : "Fair dice look like this about 1 time in 100. Test them to check.";
}

/** One die size: its faces against the expected line, its average and a verdict. */
export function DieStatisticsCard({ historyTally }: { historyTally: FaceTally }): ReactElement {
  const { contentWidth, isWrist } = useLayout();
  const { randomSource, screenReader } = useServices();
  const runRandomAction = useRandomAction();
  const [testTally, setTestTally] = useState<FaceTally | null>(null);
  const tally = testTally ?? historyTally;
  const statistics = computeDieStatistics(tally);
  const verdict = VERDICTS[statistics.verdict];
  const getShownValue = (value: number): number => (tally.isFate ? getFateScore(value) : value);

  function runSelfTest(): void {
    const newTally = runRandomAction(() => tallySelfTest(historyTally, randomSource));
    if (!newTally) return;
    setTestTally(newTally);
    screenReader.announce(VERDICTS[computeDieStatistics(newTally).verdict].title);
  }

  return (
    <Card testID="die-statistics">
      <View style={layoutStyles.wrappingRow}>
        <AppText role="heading" variant="notation" size={FONT_SIZES.heading}>
          {formatDieName(tally)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {testTally
            ? `${statistics.rollCount.toLocaleString("en-US")} test rolls`
            : formatCount(statistics.rollCount, "roll")}
          {` · average ${formatAverage(getShownValue(statistics.average))}`}
          {`, expected ${formatAverage(getShownValue(statistics.expectedAverage))}`}
        </AppText>
      </View>
      <LabelledHistogram
        bins={binWeights(tally.faceCounts, getShownValue(1), MAX_CHART_BIN_COUNT)}
        width={contentWidth - 2 * (1 + (isWrist ? SPACING.sm : SPACING.lg))}
        height={80}
        referenceHeight={statistics.rollCount / tally.sides}
      />
      <View accessible>
        <View style={layoutStyles.row}>
          <Icon name={verdict.icon} size={18} color={verdict.color} />
          <AppText variant="control" color={verdict.color} style={layoutStyles.shrink}>
            {verdict.title}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {explainVerdict(statistics)}
        </AppText>
      </View>
      <Button label={testTally ? "Test again" : "Test these dice"} onPress={runSelfTest} />
      {testTally && <Button label="Show my rolls" onPress={() => setTestTally(null)} />}
    </Card>
  );
}
