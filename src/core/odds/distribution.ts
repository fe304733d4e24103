import type { IntegerRange } from "../numbers";

/**
 * A probability mass function: `probabilities[i]` is the chance of the total `minimum + i`.
 * Both ends are possible totals, even where their probabilities round to 0.
 */
export interface Distribution {
  minimum: number;
  probabilities: Float64Array;
}

export function createZeroDistribution({ minimum, maximum }: IntegerRange): Distribution {
  return { minimum, probabilities: new Float64Array(maximum - minimum + 1) };
}

export function createConstantDistribution(value: number): Distribution {
  return { minimum: value, probabilities: Float64Array.of(1) };
}

export function getDistributionRange({ minimum, probabilities }: Distribution): IntegerRange {
  return { minimum, maximum: minimum + probabilities.length - 1 };
}

export function getMean({ minimum, probabilities }: Distribution): number {
  return minimum + probabilities.reduce((sum, probability, index) => sum + probability * index, 0);
}

/** Returns exactly 0 only for an impossible `target`, and exactly 1 only for a certain one. */
export function getChanceAtLeast(distribution: Distribution, target: number): number {
  const { minimum, maximum } = getDistributionRange(distribution);
  if (target <= minimum) return 1;
  if (target > maximum) return 0;
  const chance = distribution.probabilities
    .subarray(target - minimum)
    .reduce((sum, probability) => sum + probability, 0);
  return Math.min(1 - Number.EPSILON, Math.max(Number.EPSILON, chance));
}

/** Returns the distribution of the higher or the lower of two independent samples. */
export function selectOneOfTwo(distribution: Distribution, keepsHigher: boolean): Distribution {
  let cumulative = 0;
  const probabilities = distribution.probabilities.map((probability) => {
    const chanceOfWorse = keepsHigher ? cumulative : Math.max(0, 1 - cumulative - probability);
    cumulative += probability;
    return probability * (probability + 2 * chanceOfWorse);
  });
  return { minimum: distribution.minimum, probabilities };
}
