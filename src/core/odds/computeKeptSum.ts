import { getScoreRange, type FaceScore } from "./dieScores";
import { createZeroDistribution, type Distribution } from "./distribution";
import type { StepBudget } from "./StepBudget";

/** The fixed cost of one state transition, in inner-loop steps. */
const TRANSITION_STEP_COUNT = 8;

function getBinomialProbability(trialCount: number, hitCount: number, hitChance: number): number {
  let combinationCount = 1;
  for (let index = 1; index <= hitCount; index++) {
    combinationCount *= (trialCount - hitCount + index) / index;
  }
  return combinationCount * hitChance ** hitCount * (1 - hitChance) ** (trialCount - hitCount);
}

function accumulateShifted(
  target: Float64Array,
  source: Float64Array,
  shift: number,
  weight: number,
): void {
  for (let index = 0; index < source.length; index++) {
    target[index + shift]! += source[index]! * weight;
  }
}

/**
 * Returns the distribution of the sum of the best `keptCount` of `diceCount` dice.
 *
 * Visits `rankedFaces` from best to worst. `partialSums[n]` is the distribution of the sum when
 * exactly n < keptCount dice show a face visited so far; the others are on the remaining faces.
 */
export function computeKeptSum(
  rankedFaces: readonly FaceScore[],
  diceCount: number,
  keptCount: number,
  budget: StepBudget,
): Distribution {
  const { minimum, maximum } = getScoreRange(rankedFaces);
  const stateLengths = Array.from({ length: keptCount }, (_, n) => n * (maximum - minimum) + 1);
  const stepsPerFace = stateLengths.reduce(
    (sum, length, n) => sum + (keptCount - n + 1) * (length + TRANSITION_STEP_COUNT),
    0,
  );
  budget.reserveSteps(rankedFaces.length * stepsPerFace);

  const keptSum = createZeroDistribution({
    minimum: minimum * keptCount,
    maximum: maximum * keptCount,
  });
  let partialSums: Float64Array[] = [Float64Array.of(1)];
  let remainingProbability = 1;
  for (const { score, probability } of rankedFaces) {
    const faceChance = Math.min(1, probability / remainingProbability);
    const shiftPerDie = score - minimum;
    const nextSums = stateLengths.map((length) => new Float64Array(length));
    partialSums.forEach((sums, assignedCount) => {
      const missingCount = keptCount - assignedCount;
      let completionChance = 1;
      for (let hitCount = 0; hitCount < missingCount; hitCount++) {
        const chance = getBinomialProbability(diceCount - assignedCount, hitCount, faceChance);
        accumulateShifted(
          nextSums[assignedCount + hitCount]!,
          sums,
          hitCount * shiftPerDie,
          chance,
        );
        completionChance -= chance;
      }
      const completionShift = missingCount * shiftPerDie;
      accumulateShifted(
        keptSum.probabilities,
        sums,
        completionShift,
        Math.max(0, completionChance),
      );
    });
    partialSums = nextSums;
    remainingProbability -= probability;
  }
  return keptSum;
}
