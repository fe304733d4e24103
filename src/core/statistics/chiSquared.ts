import { sumBy } from "../numbers";

const SERIES_TOLERANCE = 1e-15;

/** Returns ln Γ(x) for a positive multiple of 0.5. */
function computeLogGamma(x: number): number {
  let logGamma = Number.isInteger(x) ? 0 : Math.log(Math.PI) / 2;
  for (let factor = x - 1; factor > 0; factor--) logGamma += Math.log(factor);
  return logGamma;
}

/** Returns the chance that a chi-squared variable is at least `statistic`. */
export function computeChiSquaredPValue(statistic: number, degreesOfFreedom: number): number {
  if (statistic <= 0) return 1;
  const shape = degreesOfFreedom / 2;
  const x = statistic / 2;
  // The series of the regularized lower incomplete gamma function, in logarithms against overflow.
  let logTerm = shape * Math.log(x) - x - computeLogGamma(shape + 1);
  let lowerTail = 0;
  for (let n = 1; shape + n <= x + 1 || Math.exp(logTerm) > SERIES_TOLERANCE; n++) {
    lowerTail += Math.exp(logTerm);
    logTerm += Math.log(x / (shape + n));
  }
  return Math.max(0, 1 - lowerTail);
}

/** Returns the p-value of Pearson's test that `faceCounts` come from a uniform distribution. */
export function testUniformity(faceCounts: readonly number[]): number {
  const expectedCount = sumBy(faceCounts, (count) => count) / faceCounts.length;
  const statistic = sumBy(faceCounts, (count) => (count - expectedCount) ** 2 / expectedCount);
  return computeChiSquaredPValue(statistic, faceCounts.length - 1);
}
