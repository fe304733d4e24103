import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Histogram } from "../../components/Histogram";
import { Icon } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { Touchable } from "../../components/Touchable";
import type { RollRequest } from "../../core/dice/rollRequest";
import { hasOptions } from "../../core/notation/expression";
import { computeDistribution, INLINE_ODDS_LIMITS } from "../../core/odds/computeDistribution";
import { getMean } from "../../core/odds/distribution";
import { binDistribution, formatAverage } from "../../core/odds/presentOdds";
import { useLayout } from "../../theme/useLayout";
import { OddsSheet } from "./OddsSheet";

const MAX_BIN_COUNT = 24;

/** A small histogram and the average. A tap opens the full odds. */
export function OddsSummary({ request }: { request: RollRequest }): ReactElement {
  const { isNarrow } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Deferred, so that a keystroke or wheel tick is drawn before its odds are computed.
  const deferredRequest = useDeferredValue(request);
  const summary = useMemo(() => {
    const distribution = computeDistribution(deferredRequest, INLINE_ODDS_LIMITS);
    if (!distribution) return null;
    return {
      bins: binDistribution(distribution, MAX_BIN_COUNT),
      average: formatAverage(getMean(distribution)),
    };
  }, [deferredRequest]);
  // Options are explained in words beside the summary, and those need the width.
  const isCompact = isNarrow || deferredRequest.expression.some(hasOptions);

  return (
    <>
      <Touchable
        testID="odds-summary"
        aria-label={summary ? `Odds, average ${summary.average}` : "Odds"}
        hitSlop={4}
        onPress={() => setIsSheetOpen(true)}
        style={[layoutStyles.row, styles.summary]}
      >
        {summary && <Histogram bins={summary.bins} width={isCompact ? 36 : 60} height={20} />}
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1}>
          {summary ? `avg ${summary.average}` : "Odds"}
        </AppText>
        <Icon name="chevron-forward" size={13} color="secondaryText" />
      </Touchable>
      {isSheetOpen && <OddsSheet request={request} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 36, gap: 5 } });
