import type { ReactElement } from "react";

import { DUALITY_OUTCOME_LABELS } from "../../core/dice/describeRoll";
import type { DualityOutcome } from "../../core/dice/die";
import type { ColorName } from "../../theme/themes";
import { AppText } from "../AppText";

export const DUALITY_OUTCOME_COLORS = {
  hope: "hope",
  fear: "fear",
  critical: "max",
} as const satisfies Record<DualityOutcome, ColorName>;

export function DualityOutcomeLabel({
  outcome,
}: {
  outcome: DualityOutcome | null;
}): ReactElement | null {
  if (!outcome) return null;
  return (
    <AppText variant="caption" color={DUALITY_OUTCOME_COLORS[outcome]}>
      {DUALITY_OUTCOME_LABELS[outcome]}
    </AppText>
  );
}
