import type { IntegerRange } from "../numbers";

export const COUNT_RANGE: IntegerRange = { minimum: 1, maximum: 20 };
export const SIDES_RANGE: IntegerRange = { minimum: 1, maximum: 1000 };
export const MODIFIER_RANGE: IntegerRange = { minimum: -999, maximum: 999 };
export const CONSTANT_RANGE: IntegerRange = { minimum: -9999, maximum: 9999 };

// The limits below bound the size of a stored roll; see docs/data-formats.md.
export const MAX_DICE_PER_ROLL = 100;
export const MAX_DICE_TERMS = 12;
export const MAX_NOTATION_LENGTH = 200;
export const MAX_EXPECTED_DRAWS = 200;
export const MAX_EXPLOSIONS_PER_DIE = 20;
