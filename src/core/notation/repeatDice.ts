import type { Expression, Term } from "./expression";
import { splitTerm } from "./validateExpression";

function repeatTerm(term: Term, repeatCount: number): Term[] {
  if (term.kind === "constant" || term.kind === "duality") return [term];
  // Keep and drop select within a term, so each repetition needs a term of its own.
  if (term.kind === "dice" && term.options.keep) return Array<Term>(repeatCount).fill(term);
  return splitTerm({ ...term, count: term.count * repeatCount });
}

/** Repeats the dice of `expression`; constants and the Hope and Fear pair appear once. */
export function repeatDice(expression: Expression, repeatCount: number): Expression {
  return expression.flatMap((term) => repeatTerm(term, repeatCount));
}
