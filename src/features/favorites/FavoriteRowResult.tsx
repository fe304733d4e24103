import type { ReactElement } from "react";
import { View } from "react-native";

import { DualityOutcomeLabel } from "../../components/dice/DualityOutcomeLabel";
import { PartTotals } from "../../components/dice/PartTotals";
import { RollTotal } from "../../components/dice/RollTotal";
import { layoutStyles } from "../../components/layoutStyles";
import { getRollGlow } from "../../core/dice/glow";
import { resolveRoll } from "../../core/dice/resolveRoll";
import { hasLabelledPart } from "../../core/dice/rollRequest";
import type { Roll } from "../../data/schemas";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";

/** The totals of labelled parts and the combined total, or the one total of an unlabelled roll. */
export function FavoriteRowResult({ roll }: { roll: Roll }): ReactElement {
  const glowSettings = useAppSelector(selectGlowSettings);
  const result = resolveRoll(roll);
  const isOnlyPart = result.parts.length === 1 && result.parts[0]!.total === result.total;
  return (
    <View testID="favorite-result" style={[layoutStyles.center, layoutStyles.shrink]}>
      {hasLabelledPart(result.parts) ? (
        <PartTotals
          rollId={roll.id}
          parts={result.parts}
          combinedTotal={isOnlyPart ? undefined : result.total}
        />
      ) : (
        <RollTotal
          rollId={roll.id}
          total={roll.total}
          color={getRollGlow(result, glowSettings) ?? "text"}
          maxSize={26}
          maxWidth={90}
        />
      )}
      <DualityOutcomeLabel outcome={result.dualityOutcome} />
    </View>
  );
}
