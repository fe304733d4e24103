import { parseValidExpression } from "../notation/parseExpression";
import { sumBy } from "../numbers";
import { getDualityOutcome, type Die, type DualityOutcome } from "./die";
import { evaluateRequest, type Evaluation } from "./evaluateRequest";
import type { DrawValue, TermResult } from "./evaluateTerm";
import type { RollOutcome } from "./rollDice";
import { getTotalModifier, splitIntoParts, type RollRequest } from "./rollRequest";

/** The dice and subtotal of some terms: one part of a roll, or all of it. */
export interface DiceResult {
  total: number;
  /** The dice of the kept set, dropped and rerolled ones included. */
  dice: Die[];
  /** The dice of the set that advantage did not keep. */
  discardedDice: Die[];
  /** `null` without Hope and Fear. */
  dualityOutcome: DualityOutcome | null;
}

export interface PartResult extends DiceResult {
  label: string | null;
}

export interface RollResult extends DiceResult {
  request: RollRequest;
  /** The sum of the constants and of a modifier that applies once. */
  constant: number;
  parts: PartResult[];
}

/** Returns the request that rolls `outcome` again. */
export function getRollRequest(outcome: RollOutcome): RollRequest {
  const { modifier, modifierMode, advantage, advantageScope, parts } = outcome;
  const expression = parseValidExpression(outcome.expression);
  return { expression, modifier, modifierMode, advantage, advantageScope, parts };
}

function createReplayDraw(values: readonly number[] = []): DrawValue {
  let index = 0;
  return (sides) => {
    const value = values[index++];
    if (value === undefined || !Number.isInteger(value) || value < 1 || value > sides) {
      throw new RangeError(`stored value must be an integer from 1 to ${sides}, received ${value}`);
    }
    return value;
  };
}

function combineTermResults(termResults: TermResult[]): DiceResult {
  const [hopeDie, fearDie] = termResults.find(({ term }) => term.kind === "duality")?.dice ?? [];
  return {
    total: sumBy(termResults, (result) => result.total),
    dice: termResults.flatMap((result) => result.dice),
    discardedDice: termResults.flatMap((result) => result.discardedDice),
    dualityOutcome: hopeDie && fearDie ? getDualityOutcome(hopeDie.value, fearDie.value) : null,
  };
}

function replayValues(request: RollRequest, values: RollOutcome["values"]): Evaluation {
  return evaluateRequest(request, (setIndex, termIndex) =>
    createReplayDraw(values[setIndex]?.[termIndex]),
  );
}

/** Returns whether the notation of `outcome` is valid and its values give its total. */
export function isConsistentRoll(outcome: RollOutcome): boolean {
  try {
    return replayValues(getRollRequest(outcome), outcome.values).total === outcome.total;
  } catch {
    return false;
  }
}

/** Derives the dice and totals of a stored roll. Throws if its values do not fit its notation. */
export function resolveRoll(outcome: RollOutcome): RollResult {
  const request = getRollRequest(outcome);
  const { total, termResults } = replayValues(request, outcome.values);
  const constantSum = sumBy(termResults, (result) =>
    result.term.kind === "constant" ? result.total : 0,
  );
  return {
    ...combineTermResults(termResults),
    total,
    request,
    constant: constantSum + getTotalModifier(request),
    parts: splitIntoParts(termResults, request.parts).map(({ label, items }) => ({
      ...combineTermResults(items),
      label,
    })),
  };
}

/** Returns every die that was thrown, in display order. */
export function getAllDice(result: DiceResult): Die[] {
  return [...result.dice, ...result.discardedDice];
}
