import { isInRange, type IntegerRange } from "../numbers";
import type { Comparison, DiceTerm, KeepOption } from "./expression";
import { MAX_EXPLOSIONS_PER_DIE } from "./limits";

/** Returns the values that satisfy `comparison`; an open end is infinite. */
export function getMatchingRange({ operator, value }: Comparison): IntegerRange {
  switch (operator) {
    case "=":
      return { minimum: value, maximum: value };
    case "<":
      return { minimum: -Infinity, maximum: value - 1 };
    case "<=":
      return { minimum: -Infinity, maximum: value };
    case ">":
      return { minimum: value + 1, maximum: Infinity };
    case ">=":
      return { minimum: value, maximum: Infinity };
  }
}

export function matchesComparison(value: number, comparison: Comparison): boolean {
  return isInRange(value, getMatchingRange(comparison));
}

export function countMatchingFaces(comparison: Comparison, sides: number): number {
  const { minimum, maximum } = getMatchingRange(comparison);
  return Math.max(0, Math.min(maximum, sides) - Math.max(minimum, 1) + 1);
}

/** Returns the probability that one die of `term` shows `face` after its rerolls. */
export function getFaceProbability({ sides, options }: DiceTerm, face: number): number {
  if (!options.reroll) return 1 / sides;
  const { comparison, isOnce } = options.reroll;
  const rerolledFaceCount = countMatchingFaces(comparison, sides);
  const firstDrawWeight = matchesComparison(face, comparison) ? 0 : 1;
  return isOnce
    ? (firstDrawWeight + rerolledFaceCount / sides) / sides
    : firstDrawWeight / (sides - rerolledFaceCount);
}

/** Returns the mean number of random draws for `term`, rerolls and explosions included. */
export function getExpectedDrawCount(term: DiceTerm): number {
  const { reroll, explode } = term.options;
  let drawCount = term.count;
  if (reroll) {
    const rerollChance = countMatchingFaces(reroll.comparison, term.sides) / term.sides;
    drawCount *= reroll.isOnce ? 1 + rerollChance : 1 / (1 - rerollChance);
  }
  if (explode) {
    const explodeChance = getFaceProbability(term, term.sides);
    drawCount *= (1 - explodeChance ** (MAX_EXPLOSIONS_PER_DIE + 1)) / (1 - explodeChance);
  }
  return drawCount;
}

export function countKeptDice(keep: KeepOption | undefined, diceCount: number): number {
  if (!keep) return diceCount;
  return keep.mode === "kh" || keep.mode === "kl" ? keep.count : diceCount - keep.count;
}

export function keepsHighestDice(keep: KeepOption): boolean {
  return keep.mode === "kh" || keep.mode === "dl";
}

/** Returns the value of a die that shows `face`, after the minimum option. */
export function getCountedValue({ options }: DiceTerm, face: number): number {
  return Math.max(face, options.minimum ?? 1);
}

/** Returns the unsigned amount that a kept die showing `face` contributes to its term. */
export function getFaceScore(term: DiceTerm, face: number): number {
  const countedValue = getCountedValue(term, face);
  const { success } = term.options;
  return success ? Number(matchesComparison(countedValue, success)) : countedValue;
}

/** Maps the natural values 1, 2 and 3 of a Fate die to -1, 0 and 1. */
export function getFateScore(face: number): number {
  return face - 2;
}
