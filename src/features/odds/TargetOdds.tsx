import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { layoutStyles } from "../../components/layoutStyles";
import { Slider } from "../../components/Slider";
import {
  getChanceAtLeast,
  getDistributionRange,
  getMean,
  type Distribution,
} from "../../core/odds/distribution";
import { binDistribution, formatAverage, formatChance } from "../../core/odds/presentOdds";
import { formatInteger } from "../../core/text";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { LabelledHistogram, MAX_CHART_BIN_COUNT } from "./LabelledHistogram";
import { StatisticTiles } from "./StatisticTiles";

interface TargetOddsProps {
  distribution: Distribution;
  countsSuccesses: boolean;
}

/** The chance of reaching a target that the player sets, with the chart and the key figures. */
export function TargetOdds({ distribution, countsSuccesses }: TargetOddsProps): ReactElement {
  const { contentWidth, isShort, isNarrow } = useLayout();
  const range = getDistributionRange(distribution);
  const { mean, bins } = useMemo(
    () => ({
      mean: getMean(distribution),
      bins: binDistribution(distribution, MAX_CHART_BIN_COUNT),
    }),
    [distribution],
  );
  const [target, setTarget] = useState(Math.min(range.maximum, Math.round(mean + 0.25)));
  const chance = formatChance(getChanceAtLeast(distribution, target));
  const goal = `to roll ${formatInteger(target)} or more${countsSuccesses ? " successes" : ""}`;

  return (
    <View style={layoutStyles.stack}>
      <View testID="odds-chance" accessible style={styles.headline}>
        <AppText variant="numeral" size={isNarrow ? 40 : 54} color="accent">
          {chance}
        </AppText>
        <AppText size={isNarrow ? FONT_SIZES.body : FONT_SIZES.large}>{goal}</AppText>
      </View>
      <LabelledHistogram
        bins={bins}
        width={contentWidth}
        height={isShort ? 90 : 130}
        firstHighlightedValue={target}
      />
      {range.minimum < range.maximum && (
        <Slider
          label="target"
          value={target}
          valueText={`${chance} ${goal}`}
          range={range}
          highlightedSide="above"
          onChange={setTarget}
        />
      )}
      <StatisticTiles
        tiles={[
          { label: "Lowest", value: formatInteger(range.minimum) },
          { label: "Average", value: formatAverage(mean) },
          { label: "Highest", value: formatInteger(range.maximum) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
});
