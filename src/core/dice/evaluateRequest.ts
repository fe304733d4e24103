import { sumBy } from "../numbers";
import { createDie } from "./die";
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

export interface Evaluation {
  total: number;
  termResults: TermResult[];
}

function selectResult(keptResult: TermResult, discardedResult: TermResult): TermResult {
  for (const die of discardedResult.dice) die.kept = false;
  keptResult.discardedDice = discardedResult.dice;
  return keptResult;
}

/** Draws the second set, and updates `termResults`, which holds the first. */
function applyAdvantage(
  termResults: TermResult[],
  request: RollRequest,
  getTermDraw: GetTermDraw,
): void {
  const advantageSign = request.advantage === "adv" ? 1 : -1;
  const perDieModifier = getPerDieModifier(request);

  for (const termIndexes of getAdvantageGroups(request)) {
    const pairs = termIndexes.map((termIndex) => {
      const first = termResults[termIndex]!;
      const second = evaluateTerm(first.term, perDieModifier, getTermDraw(1, termIndex));
      return { termIndex, first, second };
    });
    const keepsSecond =
      advantageSign * sumBy(pairs, ({ first, second }) => second.total - first.total) > 0;
    for (const { termIndex, first, second } of pairs) {
      termResults[termIndex] = keepsSecond
        ? selectResult(second, first)
        : selectResult(first, second);
    }
  }

  termResults.forEach((result, termIndex) => {
    if (result.term.kind !== "duality") return;
    const value = getTermDraw(1, termIndex)(DUALITY_ADVANTAGE_SIDES);
    const advantageDie = createDie(DUALITY_ADVANTAGE_SIDES, value, advantageSign);
    result.dice.push(advantageDie);
    result.total += getDieScore(advantageDie);
  });
}

/** Applies the rules to natural values. Rolling and replaying differ only in `getTermDraw`. */
export function evaluateRequest(request: RollRequest, getTermDraw: GetTermDraw): Evaluation {
  const perDieModifier = getPerDieModifier(request);
  const termResults = request.expression.map((term, termIndex) =>
    evaluateTerm(term, perDieModifier, getTermDraw(0, termIndex)),
  );
  if (request.advantage !== "none") applyAdvantage(termResults, request, getTermDraw);
  const total = sumBy(termResults, (result) => result.total) + getTotalModifier(request);
  return { total, termResults };
}
