import { isInRange } from "../numbers";
import { countMatchingFaces, getExpectedDrawCount, getFaceProbability } from "./diceOptions";
import { countTermDice } from "./expression";
import type { DiceTerm, Expression, FateTerm, Term } from "./expression";
import { formatExpression } from "./formatExpression";
import {
  CONSTANT_RANGE,
  COUNT_RANGE,
  MAX_DICE_PER_ROLL,
  MAX_DICE_TERMS,
  MAX_EXPECTED_DRAWS,
  MAX_NOTATION_LENGTH,
  SIDES_RANGE,
} from "./limits";

// Each function returns the cause in the player's words, or `null` if its argument is valid.

export const TOO_LONG_MESSAGE = `A roll can be up to ${MAX_NOTATION_LENGTH} characters long.`;

const ROUNDING_TOLERANCE = 1e-9;

/** Splits `term` into terms of at most `COUNT_RANGE.maximum` dice. */
export function splitTerm(term: DiceTerm | FateTerm): Term[] {
  const terms: Term[] = [];
  for (let remaining = term.count; remaining > 0; remaining -= COUNT_RANGE.maximum) {
    terms.push({ ...term, count: Math.min(remaining, COUNT_RANGE.maximum) });
  }
  return terms;
}

function findCountError(term: DiceTerm | FateTerm): string | null {
  if (term.count < COUNT_RANGE.minimum) return "Roll at least one die.";
  if (term.count <= COUNT_RANGE.maximum) return null;
  const limitMessage = `Up to ${COUNT_RANGE.maximum} dice at a time.`;
  const changesWhenSplit = term.kind === "dice" && term.options.keep !== undefined;
  if (term.count > MAX_DICE_PER_ROLL || changesWhenSplit) return limitMessage;
  return `${limitMessage} Try ${formatExpression(splitTerm(term))}.`;
}

function findSidesError({ sides }: DiceTerm): string | null {
  if (sides < SIDES_RANGE.minimum) return "A die needs at least one side.";
  return sides > SIDES_RANGE.maximum ? `A die can have up to ${SIDES_RANGE.maximum} sides.` : null;
}

function findRerollError({ sides, options: { reroll } }: DiceTerm): string | null {
  if (!reroll) return null;
  const matchCount = countMatchingFaces(reroll.comparison, sides);
  if (matchCount === 0) return `No side of a d${sides} would be rerolled.`;
  return matchCount === sides ? `Every side of a d${sides} would be rerolled.` : null;
}

function findMinimumError({ sides, options: { minimum } }: DiceTerm): string | null {
  if (minimum === undefined) return null;
  if (minimum <= 1) return "A minimum below 2 changes nothing.";
  return minimum > sides ? `The minimum can't be higher than ${sides} on a d${sides}.` : null;
}

function findExplodeError(term: DiceTerm): string | null {
  if (!term.options.explode) return null;
  const explodeChance = getFaceProbability(term, term.sides);
  if (explodeChance === 0) return `Every ${term.sides} is rerolled, so nothing can explode.`;
  const alwaysExplodes = explodeChance === 1 || term.options.minimum === term.sides;
  return alwaysExplodes ? "That die would never stop exploding." : null;
}

function findKeepError({ count, options: { keep } }: DiceTerm): string | null {
  if (!keep) return null;
  if (keep.count === 0) return "Keep or drop at least one die.";
  if (keep.mode === "kh" || keep.mode === "kl") {
    return keep.count > count ? `You can't keep more dice than the ${count} you roll.` : null;
  }
  return keep.count >= count ? "That would drop every die." : null;
}

function findSuccessError({ sides, options: { success } }: DiceTerm): string | null {
  if (!success) return null;
  const matchCount = countMatchingFaces(success, sides);
  if (matchCount === 0) return `No side of a d${sides} would be a success.`;
  return matchCount === sides ? `Every side of a d${sides} would be a success.` : null;
}

function findOptionError(term: DiceTerm): string | null {
  return (
    findRerollError(term) ??
    findMinimumError(term) ??
    findExplodeError(term) ??
    findKeepError(term) ??
    findSuccessError(term)
  );
}

function findTermError(term: Term): string | null {
  switch (term.kind) {
    case "dice":
      return findSidesError(term) ?? findOptionError(term) ?? findCountError(term);
    case "fate":
      return findCountError(term);
    case "duality":
      return term.sign < 0 ? "Hope and Fear can't be subtracted." : null;
    case "constant":
      return isInRange(term.value, CONSTANT_RANGE)
        ? null
        : `Numbers go up to ${CONSTANT_RANGE.maximum}.`;
  }
}

export function findExpressionError(expression: Expression): string | null {
  let diceTermCount = 0;
  let dualityCount = 0;
  let diceCount = 0;
  let expectedDrawCount = 0;
  for (const term of expression) {
    const termError = findTermError(term);
    if (termError !== null) return termError;
    if (term.kind !== "constant") diceTermCount += 1;
    if (term.kind === "duality") dualityCount += 1;
    diceCount += countTermDice(term);
    expectedDrawCount += term.kind === "dice" ? getExpectedDrawCount(term) : countTermDice(term);
  }
  if (dualityCount > 1) return "A roll can have only one Hope and Fear pair.";
  if (diceTermCount > MAX_DICE_TERMS) return `Up to ${MAX_DICE_TERMS} groups of dice in a roll.`;
  if (diceCount > MAX_DICE_PER_ROLL) return `Up to ${MAX_DICE_PER_ROLL} dice in a roll.`;
  if (expectedDrawCount > MAX_EXPECTED_DRAWS + ROUNDING_TOLERANCE) {
    return `That would take over ${MAX_EXPECTED_DRAWS} throws. Reroll or explode fewer dice.`;
  }
  // The canonical form is what is stored, and it can be longer than the typed text.
  return formatExpression(expression).length > MAX_NOTATION_LENGTH ? TOO_LONG_MESSAGE : null;
}
