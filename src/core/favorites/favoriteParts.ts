import { createConstantTerms, type Term } from "../notation/expression";
import { formatUnsignedTerm } from "../notation/formatExpression";
import { checkExpression, parseExpression, type ParseResult } from "../notation/parseExpression";
import { getNameKey } from "../text";
import type { FavoriteFormula, FavoriteTerm } from "./favorite";

/** Terms that are rolled together: those that share a label, or one unlabelled term. */
export interface FavoritePart {
  label: string | null;
  terms: Term[];
}

type FavoriteDice = Pick<FavoriteTerm, "kind" | "count" | "sides" | "sign" | "options">;

/** Parses the dice of a favorite's term into an expression of exactly one term. */
export function parseFavoriteDice({
  kind,
  count,
  sides,
  sign,
  options,
}: FavoriteDice): ParseResult {
  const dice = formatUnsignedTerm({ kind, count, sides, sign, options: {} });
  // A space keeps a leading digit of `options` from extending `sides`, but would end the short
  // drop option "d1", so that is spelled out.
  const separatedOptions = ` ${options.trim().replace(/^d(?=\d)/i, "dl")}`;
  const result = parseExpression(`${sign < 0 ? "-" : ""}${dice}${separatedOptions}`);
  if (result.isValid && result.expression.length > 1) {
    return { isValid: false, error: "Only options go here, such as kh3, r1 or !." };
  }
  return result;
}

/** Groups `terms` into parts, in order of first appearance. Requires valid terms. */
export function getFavoriteParts(terms: readonly FavoriteTerm[]): FavoritePart[] {
  const parts = new Map<string | number, FavoritePart>();
  terms.forEach((term, index) => {
    const dice = parseFavoriteDice(term);
    if (!dice.isValid) throw new SyntaxError(`terms[${index}] is invalid: ${dice.error}`);
    const key = term.label === null ? index : getNameKey(term.label);
    const part = parts.get(key) ?? { label: term.label, terms: [] };
    part.terms.push(...dice.expression, ...createConstantTerms(term.bonus));
    parts.set(key, part);
  });
  return [...parts.values()];
}

/** Returns why `formula` cannot be rolled, in the player's words; `null` if it can. */
export function findFormulaError({ terms, flat }: FavoriteFormula): string | null {
  if (terms.length === 0 && flat === 0) return "Add dice or a bonus.";
  const invalidDice = terms.map(parseFavoriteDice).find((dice) => !dice.isValid);
  if (invalidDice) return invalidDice.error;
  const result = checkExpression([
    ...getFavoriteParts(terms).flatMap((part) => part.terms),
    ...createConstantTerms(flat),
  ]);
  return result.isValid ? null : result.error;
}
