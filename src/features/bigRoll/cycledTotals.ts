import type { RollResult } from "../../core/dice/resolveRoll";
import type { IntegerRange } from "../../core/numbers";
import { computeTotalRange } from "../../core/odds/computeDistribution";

/** Stepping by the golden ratio spreads values evenly without a random source. */
const GOLDEN_RATIO_FRACTION = 0.618034;

/** Returns the totals that the animation passes through. */
export function getCyclingRange({ request, total }: RollResult): IntegerRange {
  const expression = request.expression.map((term) =>
    term.kind === "dice" ? { ...term, options: { ...term.options, explode: undefined } } : term,
  );
  // Without explosions, the range is always known and holds only plausible totals.
  return computeTotalRange({ ...request, expression }) ?? { minimum: total, maximum: total };
}

export function getCycledTotal(
  { minimum, maximum }: IntegerRange,
  seed: number,
  step: number,
): number {
  const fraction = ((Math.abs(seed) + step + 1) * GOLDEN_RATIO_FRACTION) % 1;
  return minimum + Math.floor(fraction * (maximum - minimum + 1));
}
