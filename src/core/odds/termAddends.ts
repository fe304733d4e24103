import { DUALITY_ADVANTAGE_SIDES, getPerDieModifier, type RollRequest } from "../dice/rollRequest";
import { countKeptDice, keepsHighestDice } from "../notation/diceOptions";
import { createDiceTerm, DUALITY_SIDES } from "../notation/expression";
import type { DiceTerm, FateTerm, Term } from "../notation/expression";
import type { IntegerRange } from "../numbers";
import { computeKeptSum } from "./computeKeptSum";
import {
  createDieDistribution,
  createExplodingDieDistribution,
  getExplodingScoreRange,
  getScoreRange,
  listFaceScores,
} from "./dieScores";
import { createConstantDistribution, type Distribution } from "./distribution";
import type { StepBudget } from "./StepBudget";

/** `sampleCount` independent samples of one distribution, whose range is known in advance. */
export interface Addend {
  range: IntegerRange;
  sampleCount: number;
  computeSample(budget: StepBudget): Distribution;
}

function createDiceAddend(term: DiceTerm | FateTerm, perDieModifier: number): Addend {
  const faces = listFaceScores(term, perDieModifier);
  const { explode, keep } = term.kind === "dice" ? term.options : {};
  if (explode) {
    return {
      range: getExplodingScoreRange(faces),
      sampleCount: term.count,
      computeSample: () => createExplodingDieDistribution(faces),
    };
  }
  const range = getScoreRange(faces);
  if (!keep) {
    return { range, sampleCount: term.count, computeSample: () => createDieDistribution(faces) };
  }
  const keptCount = countKeptDice(keep, term.count);
  const rankedFaces = keepsHighestDice(keep) ? [...faces].reverse() : faces;
  return {
    range: { minimum: range.minimum * keptCount, maximum: range.maximum * keptCount },
    sampleCount: 1,
    computeSample: (budget) => computeKeptSum(rankedFaces, term.count, keptCount, budget),
  };
}

/** Returns the addends whose sum is `term`. Requires a term that does not both explode and keep. */
export function getTermAddends(term: Term, request: RollRequest): Addend[] {
  if (term.kind === "constant") {
    const value = term.sign * term.value;
    const range = { minimum: value, maximum: value };
    return [{ range, sampleCount: 1, computeSample: () => createConstantDistribution(value) }];
  }
  if (term.kind !== "duality") return [createDiceAddend(term, getPerDieModifier(request))];

  const diceTerms = [createDiceTerm(2, DUALITY_SIDES)];
  if (request.advantage !== "none") {
    diceTerms.push(
      createDiceTerm(1, DUALITY_ADVANTAGE_SIDES, request.advantage === "adv" ? 1 : -1),
    );
  }
  return diceTerms.map((diceTerm) => createDiceAddend(diceTerm, 0));
}
