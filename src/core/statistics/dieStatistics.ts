import type { RandomSource } from "../dice/randomSource";
import { getAllDice, resolveRoll } from "../dice/resolveRoll";
import type { RollOutcome } from "../dice/rollDice";
import { sumBy } from "../numbers";
import { testUniformity } from "./chiSquared";

const SELF_TEST_ROLL_COUNT = 10_000;

/** The chi-squared approximation needs this expected count on every face. */
const MIN_EXPECTED_FACE_COUNT = 5;
const SIGNIFICANCE_LEVEL = 0.01;

export interface DieSize {
  sides: number;
  isFate: boolean;
}

export interface FaceTally extends DieSize {
  /** `faceCounts[i]` is the number of dice whose natural value was `i + 1`. */
  faceCounts: number[];
}

export interface DieStatistics {
  rollCount: number;
  requiredRollCount: number;
  /** The mean natural value. */
  average: number;
  expectedAverage: number;
  verdict: "tooFewRolls" | "fair" | "unusual";
}

function createFaceTally({ sides, isFate }: DieSize): FaceTally {
  return { sides, isFate, faceCounts: Array<number>(sides).fill(0) };
}

/** Tallies every natural value, dropped and rerolled ones included, smallest die first. */
export function tallyRolls(rolls: readonly RollOutcome[]): FaceTally[] {
  const tallies = new Map<number | "fate", FaceTally>();
  for (const roll of rolls) {
    for (const { sides, value, isFate } of getAllDice(resolveRoll(roll))) {
      const key = isFate ? "fate" : sides;
      const tally = tallies.get(key) ?? createFaceTally({ sides, isFate });
      tally.faceCounts[value - 1]! += 1;
      tallies.set(key, tally);
    }
  }
  return [...tallies.values()].sort((a, b) => a.sides - b.sides);
}

export function tallySelfTest(size: DieSize, randomSource: RandomSource): FaceTally {
  const tally = createFaceTally(size);
  for (let rollIndex = 0; rollIndex < SELF_TEST_ROLL_COUNT; rollIndex++) {
    tally.faceCounts[randomSource.nextInt(size.sides) - 1]! += 1;
  }
  return tally;
}

export function computeDieStatistics({ sides, faceCounts }: FaceTally): DieStatistics {
  const rollCount = sumBy(faceCounts, (count) => count);
  const requiredRollCount = sides * MIN_EXPECTED_FACE_COUNT;
  const valueSum = faceCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const getVerdict = (): DieStatistics["verdict"] => {
    if (rollCount < requiredRollCount) return "tooFewRolls";
    return testUniformity(faceCounts) < SIGNIFICANCE_LEVEL ? "unusual" : "fair";
  };
  return {
    rollCount,
    requiredRollCount,
    average: valueSum / rollCount,
    expectedAverage: (sides + 1) / 2,
    verdict: getVerdict(),
  };
}
