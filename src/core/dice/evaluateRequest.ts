import { sumBy } from "../numbers";
import { createDie, type Die } from "./die";
import { evaluateTerm, getDieScore, type DrawValue, type TermResult } from "./evaluateTerm";
import {
  DUALITY_ADVANTAGE_SIDES,
  getAdvantageGroups,
  getPerDieModifier,
  getTotalModifier,
  type RollRequest,
} from "./rollRequest";

/** Returns the value source of one term in the first (0) or second (1) set. */
export type GetTermDraw = (setIndex: number, termIndex: number) => DrawValue;

export interface SelectedTermResult extends TermResult {
  /** The dice of the result that advantage did not keep. */
  discardedDice: Die[];
}

export interface Evaluation {
  total: number;
  termResults: SelectedTermResult[];
}

function selectResult(keptResult: TermResult, discardedResult?: TermResult): SelectedTermResult {
  const discardedDice =
    discardedResult?.dice.map((die) => ({ ...die, kept: false, isSuccess: undefined })) ?? [];
  return { term: keptResult.term, total: keptResult.total, dice: keptResult.dice, discardedDice };
}

/** Applies the rules to natural values. Rolling and replaying differ only in `getTermDraw`. */
export function evaluateRequest(request: RollRequest, getTermDraw: GetTermDraw): Evaluation {
  const { expression, advantage } = request;
  const perDieModifier = getPerDieModifier(request);
  const advantageSign = advantage === "dis" ? -1 : 1;
  const evaluateAt = (setIndex: number, termIndex: number): TermResult =>
    evaluateTerm(expression[termIndex]!, perDieModifier, getTermDraw(setIndex, termIndex));

  const termResults = expression.map((_, termIndex) => selectResult(evaluateAt(0, termIndex)));

  for (const termIndexes of getAdvantageGroups(request)) {
    const pairs = termIndexes.map((termIndex) => ({
      termIndex,
      first: termResults[termIndex]!,
      second: evaluateAt(1, termIndex),
    }));
    const difference = sumBy(pairs, ({ first, second }) => second.total - first.total);
    const keepsSecond = difference * advantageSign > 0;
    for (const { termIndex, first, second } of pairs) {
      termResults[termIndex] = keepsSecond
        ? selectResult(second, first)
        : selectResult(first, second);
    }
  }

  const dualityIndex = expression.findIndex((term) => term.kind === "duality");
  const dualityResult = termResults[dualityIndex];
  if (dualityResult && advantage !== "none") {
    const value = getTermDraw(1, dualityIndex)(DUALITY_ADVANTAGE_SIDES);
    const advantageDie = createDie(DUALITY_ADVANTAGE_SIDES, value, advantageSign);
    dualityResult.dice.push(advantageDie);
    dualityResult.total += getDieScore(advantageDie);
  }

  const total = sumBy(termResults, (result) => result.total) + getTotalModifier(request);
  return { total, termResults };
}
