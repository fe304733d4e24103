import {
  createRollRequest,
  D20_SIDES,
  hasLabelledPart,
  UNLABELLED_PART_NAME,
} from "../dice/rollRequest";
import type { AdvantageScope, RollRequest } from "../dice/rollRequest";
import { countKeptDice } from "../notation/diceOptions";
import { createConstantTerms } from "../notation/expression";
import type { DiceTerm, FateTerm, Term } from "../notation/expression";
import type { FavoriteFormula } from "./favorite";
import { getFavoriteParts, type FavoritePart } from "./favoriteParts";

function createPartsRequest(
  formula: FavoriteFormula,
  parts: FavoritePart[],
  advantageScope: AdvantageScope,
): RollRequest {
  const expression = [...parts.flatMap((part) => part.terms), ...createConstantTerms(formula.flat)];
  return createRollRequest(expression, {
    modifier: formula.perDieModifier,
    modifierMode: formula.perDieModifier === 0 ? "total" : "perDie",
    advantage: formula.advantage,
    advantageScope,
    parts: parts.map(({ label, terms }) => ({ label, termCount: terms.length })),
  });
}

export function createRollAllRequest(
  formula: FavoriteFormula,
  advantageScope: AdvantageScope,
): RollRequest {
  return createPartsRequest(formula, getFavoriteParts(formula.terms), advantageScope);
}

/** Returns one request for each part, without the flat bonus. */
export function createPartRequests(
  formula: FavoriteFormula,
  advantageScope: AdvantageScope,
): RollRequest[] {
  const parts = getFavoriteParts(formula.terms);
  const isLabelled = hasLabelledPart(parts);
  return parts.map((part) => {
    // An unlabelled part of a labelled favorite follows the labelled rule for advantage too.
    const label = isLabelled ? (part.label ?? UNLABELLED_PART_NAME) : null;
    return createPartsRequest({ ...formula, flat: 0 }, [{ ...part, label }], advantageScope);
  });
}

function isCriticalHitTerm(term: Term): term is DiceTerm | FateTerm {
  return term.kind === "fate" || (term.kind === "dice" && term.sides !== D20_SIDES);
}

function getMaximumScore(term: DiceTerm | FateTerm): number {
  if (term.kind === "fate") return term.count;
  return countKeptDice(term.options.keep, term.count) * (term.options.success ? 1 : term.sides);
}

/**
 * Returns the request for a critical hit, or `null` if `formula` has no dice that one affects.
 * The expression can exceed the limits of a roll; the caller checks it.
 */
export function createCriticalHitRequest(
  formula: FavoriteFormula,
  settings: { advantageScope: AdvantageScope; daggerheart: boolean },
): RollRequest | null {
  const parts = getFavoriteParts(formula.terms);
  if (!parts.some((part) => part.terms.some(isCriticalHitTerm))) return null;
  const getExtraTerms = (term: DiceTerm | FateTerm): Term[] =>
    settings.daggerheart ? createConstantTerms(term.sign * getMaximumScore(term)) : [term];
  const criticalParts = parts.map(({ label, terms }) => ({
    label,
    terms: terms.flatMap((term) =>
      isCriticalHitTerm(term) ? [term, ...getExtraTerms(term)] : term,
    ),
  }));
  return createPartsRequest(formula, criticalParts, settings.advantageScope);
}
