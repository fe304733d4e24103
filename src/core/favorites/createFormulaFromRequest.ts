import { getPerDieModifier, getTotalModifier, type RollRequest } from "../dice/rollRequest";
import { DUALITY_SIDES, FATE_SIDES } from "../notation/expression";
import type { ConstantTerm, Term } from "../notation/expression";
import { formatOptions } from "../notation/formatExpression";
import type { FavoriteFormula, FavoriteTerm } from "./favorite";

function createFavoriteTerm(term: Exclude<Term, ConstantTerm>, label: string | null): FavoriteTerm {
  const common = { kind: term.kind, sign: term.sign, options: "", label, bonus: 0 };
  switch (term.kind) {
    case "dice":
      return {
        ...common,
        count: term.count,
        sides: term.sides,
        options: formatOptions(term.options),
      };
    case "fate":
      return { ...common, count: term.count, sides: FATE_SIDES };
    case "duality":
      return { ...common, count: 2, sides: DUALITY_SIDES };
  }
}

/** Returns a formula that rolls as `request` does. */
export function createFormulaFromRequest(request: RollRequest): FavoriteFormula {
  const partsByTermIndex = request.parts.flatMap((part) =>
    Array.from({ length: part.termCount }, () => part),
  );
  const terms: FavoriteTerm[] = [];
  let flat = getTotalModifier(request);
  request.expression.forEach((term, termIndex) => {
    const part = partsByTermIndex[termIndex];
    const previousTerm = terms.at(-1);
    if (term.kind !== "constant") terms.push(createFavoriteTerm(term, part?.label ?? null));
    else if (part && previousTerm) previousTerm.bonus += term.sign * term.value;
    else flat += term.sign * term.value;
  });
  return { terms, flat, perDieModifier: getPerDieModifier(request), advantage: request.advantage };
}
