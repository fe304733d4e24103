import { useMemo, type ReactElement } from "react";

import { AppText } from "../../components/AppText";
import { Sheet } from "../../components/overlay/Sheet";
import { DUALITY_OUTCOME_LABELS, formatRollTitle } from "../../core/dice/describeRoll";
import { getEffectiveAdvantage, type RollRequest } from "../../core/dice/rollRequest";
import { describeExpression } from "../../core/notation/describeExpression";
import { hasDuality, hasOptions, isSuccessPool } from "../../core/notation/expression";
import { computeDistribution, computeDualityChances } from "../../core/odds/computeDistribution";
import { formatChance } from "../../core/odds/presentOdds";
import { StatisticTiles } from "./StatisticTiles";
import { TargetOdds } from "./TargetOdds";

function DualityOdds(): ReactElement {
  const chances = computeDualityChances();
  const tiles = (["hope", "critical", "fear"] as const).map((outcome) => ({
    label: DUALITY_OUTCOME_LABELS[outcome],
    value: formatChance(chances[outcome]),
  }));
  return <StatisticTiles tiles={tiles} />;
}

export function OddsSheet({
  request,
  onClose,
}: {
  request: RollRequest;
  onClose(): void;
}): ReactElement {
  const { expression } = request;
  const distribution = useMemo(() => computeDistribution(request), [request]);
  const title = formatRollTitle({ ...request, advantage: getEffectiveAdvantage(request) });
  return (
    <Sheet
      title={`Odds of ${title}`}
      subtitle={distribution ? "Exact, not simulated" : undefined}
      onClose={onClose}
    >
      {expression.some(hasOptions) && (
        <AppText color="secondaryText">{describeExpression(expression)}.</AppText>
      )}
      {distribution ? (
        <TargetOdds distribution={distribution} countsSuccesses={isSuccessPool(expression)} />
      ) : (
        <AppText>
          This roll has too many outcomes to work out exactly, and Nibble never shows a guess. You
          can still roll it.
        </AppText>
      )}
      {hasDuality(expression) && <DualityOdds />}
    </Sheet>
  );
}
