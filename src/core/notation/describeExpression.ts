import { formatCount } from "../text";
import { getMatchingRange } from "./diceOptions";
import type { Comparison, DiceTerm, Expression, KeepOption, Term } from "./expression";

const KEEP_DESCRIPTIONS: Record<KeepOption["mode"], string> = {
  kh: "keep the highest",
  kl: "keep the lowest",
  dh: "drop the highest",
  dl: "drop the lowest",
};

function describeComparison(comparison: Comparison): string {
  const { minimum, maximum } = getMatchingRange(comparison);
  if (maximum === Infinity) return `${minimum} or more`;
  return minimum === -Infinity && maximum > 1 ? `${maximum} or less` : `${maximum}s`;
}

function describeDiceTerm({ count, sides, options }: DiceTerm): string {
  const { reroll, minimum, explode, keep, success } = options;
  return [
    `${count}d${sides}`,
    reroll &&
      `reroll ${describeComparison(reroll.comparison)} ${reroll.isOnce ? "once" : "every time"}`,
    minimum && `count anything lower as ${minimum}`,
    explode && `add a die for each ${sides}`,
    keep && `${KEEP_DESCRIPTIONS[keep.mode]}${keep.count > 1 ? ` ${keep.count}` : ""}`,
    success && `count ${describeComparison(success)} as successes`,
  ]
    .filter(Boolean)
    .join(", ");
}

function describeTerm(term: Term): string {
  switch (term.kind) {
    case "dice":
      return describeDiceTerm(term);
    case "fate":
      return formatCount(term.count, "Fate die", "Fate dice");
    case "duality":
      return "Hope and Fear";
    case "constant":
      return `${term.value}`;
  }
}

function getTermVerb(term: Term, index: number): string {
  if (index > 0) return term.sign < 0 ? "subtract" : "add";
  if (term.sign < 0) return "Subtract";
  return term.kind === "constant" ? "Take" : "Roll";
}

/** Describes `expression` in words, as in "Roll 4d6, keep the highest 3; add 2". */
export function describeExpression(expression: Expression): string {
  return expression
    .map((term, index) => `${getTermVerb(term, index)} ${describeTerm(term)}`)
    .join("; ");
}
