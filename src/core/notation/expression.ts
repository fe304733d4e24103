export type Sign = 1 | -1;

export interface Comparison {
  operator: "=" | "<" | "<=" | ">" | ">=";
  value: number;
}

interface RerollOption {
  isOnce: boolean;
  comparison: Comparison;
}

export interface KeepOption {
  /** Keep highest, keep lowest, drop highest or drop lowest. */
  mode: "kh" | "kl" | "dh" | "dl";
  count: number;
}

/** The options of a dice term, declared in the order in which they apply. */
export interface DiceOptions {
  reroll?: RerollOption;
  minimum?: number;
  explode?: true;
  keep?: KeepOption;
  success?: Comparison;
}

export interface DiceTerm {
  kind: "dice";
  sign: Sign;
  count: number;
  sides: number;
  options: DiceOptions;
}

export interface FateTerm {
  kind: "fate";
  sign: Sign;
  count: number;
}

/** Daggerheart's Hope and Fear pair. */
export interface DualityTerm {
  kind: "duality";
  sign: Sign;
}

export interface ConstantTerm {
  kind: "constant";
  sign: Sign;
  /** Never negative: `sign` holds the sign. */
  value: number;
}

export type Term = DiceTerm | FateTerm | DualityTerm | ConstantTerm;

export type Expression = readonly Term[];

export const FATE_SIDES = 3;
export const DUALITY_SIDES = 12;
export const DUALITY_TERM: DualityTerm = { kind: "duality", sign: 1 };

export function createDiceTerm(count: number, sides: number, sign: Sign = 1): DiceTerm {
  return { kind: "dice", sign, count, sides, options: {} };
}

/** Returns the terms that add `value`: one constant, or none for 0. */
export function createConstantTerms(value: number): ConstantTerm[] {
  if (value === 0) return [];
  return [{ kind: "constant", sign: value < 0 ? -1 : 1, value: Math.abs(value) }];
}

/** Returns the number of dice in `term` before rerolls and explosions. */
export function countTermDice(term: Term): number {
  if (term.kind === "constant") return 0;
  return term.kind === "duality" ? 2 : term.count;
}

export function hasOptions(term: Term): boolean {
  return term.kind === "dice" && Object.keys(term.options).length > 0;
}

export function hasDuality(expression: Expression): boolean {
  return expression.some((term) => term.kind === "duality");
}

/** Returns whether every dice term counts successes, which makes the total a success count. */
export function isSuccessPool(expression: Expression): boolean {
  const diceTerms = expression.filter((term) => term.kind !== "constant");
  return (
    diceTerms.length > 0 && diceTerms.every((term) => term.kind === "dice" && term.options.success)
  );
}
