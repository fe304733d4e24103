import type { Comparison, DiceOptions, Expression, Term } from "./expression";

function formatRerollComparison({ operator, value }: Comparison): string {
  return operator === "=" ? `${value}` : `${operator}${value}`;
}

export function formatOptions({ reroll, minimum, explode, keep, success }: DiceOptions): string {
  let text = "";
  if (reroll) text += `${reroll.isOnce ? "ro" : "r"}${formatRerollComparison(reroll.comparison)}`;
  if (minimum !== undefined) text += `min${minimum}`;
  if (explode) text += "!";
  if (keep) text += `${keep.mode}${keep.count}`;
  if (success) text += `${success.operator}${success.value}`;
  return text;
}

export function formatUnsignedTerm(term: Term): string {
  switch (term.kind) {
    case "dice":
      return `${term.count}d${term.sides}${formatOptions(term.options)}`;
    case "fate":
      return `${term.count}dF`;
    case "duality":
      return "duality";
    case "constant":
      return `${term.value}`;
  }
}

/** Returns canonical notation, which `parseExpression` reads back as an equal expression. */
export function formatExpression(expression: Expression): string {
  let text = "";
  for (const term of expression) {
    if (term.sign < 0) text += "-";
    else if (text !== "") text += "+";
    text += formatUnsignedTerm(term);
  }
  return text;
}
