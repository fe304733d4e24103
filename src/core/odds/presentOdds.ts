import type { IntegerRange } from "../numbers";
import { formatInteger } from "../text";
import type { Distribution } from "./distribution";

/** Consecutive totals that are drawn as one bar. */
export interface Bin extends IntegerRange {
  /** The mean weight of the bin's totals, so that a narrower last bin is not drawn too low. */
  height: number;
}

/** Tails lighter than this are left out of a chart that needs binning; see `getVisibleRange`. */
const INVISIBLE_TAIL_PROBABILITY = 0.0001;

/** Groups `weights`, whose first entry belongs to `firstValue`, into at most `maxBinCount` bins. */
export function binWeights(
  weights: ArrayLike<number>,
  firstValue: number,
  maxBinCount: number,
): Bin[] {
  const binWidth = Math.ceil(weights.length / maxBinCount);
  const bins: Bin[] = [];
  for (let startIndex = 0; startIndex < weights.length; startIndex += binWidth) {
    const endIndex = Math.min(startIndex + binWidth, weights.length);
    let weightSum = 0;
    for (let index = startIndex; index < endIndex; index++) weightSum += weights[index]!;
    bins.push({
      minimum: firstValue + startIndex,
      maximum: firstValue + endIndex - 1,
      height: weightSum / (endIndex - startIndex),
    });
  }
  return bins;
}

/** Returns the totals to chart: all of them if they fit, otherwise all but the invisible tails. */
function getVisibleRange({ probabilities }: Distribution, maxBinCount: number): IntegerRange {
  let minimum = 0;
  let maximum = probabilities.length - 1;
  if (probabilities.length <= maxBinCount) return { minimum, maximum };
  let tail = 0;
  while ((tail += probabilities[minimum]!) < INVISIBLE_TAIL_PROBABILITY) minimum += 1;
  tail = 0;
  while ((tail += probabilities[maximum]!) < INVISIBLE_TAIL_PROBABILITY) maximum -= 1;
  return { minimum, maximum };
}

export function binDistribution(distribution: Distribution, maxBinCount: number): Bin[] {
  const indexRange = getVisibleRange(distribution, maxBinCount);
  const weights = distribution.probabilities.subarray(indexRange.minimum, indexRange.maximum + 1);
  return binWeights(weights, distribution.minimum + indexRange.minimum, maxBinCount);
}

/** Formats a chance so that only 0 reads "0%" and only 1 reads "100%". */
export function formatChance(chance: number): string {
  if (chance > 0 && chance < 0.001) return "<0.1%";
  if (chance < 1 && chance > 0.999) return ">99.9%";
  return `${formatAverage(chance * 100)}%`;
}

/** Rounds to one decimal and omits a trailing zero. */
export function formatAverage(value: number): string {
  // The inner rounding removes floating-point error, so that an exact half always rounds up.
  return formatInteger(Math.round(Number((value * 10).toFixed(6))) / 10);
}
