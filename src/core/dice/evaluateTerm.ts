import {
  countKeptDice,
  getCountedValue,
  getFaceScore,
  getFateScore,
  keepsHighestDice,
  matchesComparison,
} from "../notation/diceOptions";
import { DUALITY_SIDES, FATE_SIDES } from "../notation/expression";
import type { DiceTerm, FateTerm, KeepOption, Term } from "../notation/expression";
import { MAX_EXPLOSIONS_PER_DIE } from "../notation/limits";
import { sumBy } from "../numbers";
import { createDie, type Die } from "./die";

/** Returns the next natural value of a die with `sides` sides. */
export type DrawValue = (sides: number) => number;

export interface TermResult {
  term: Term;
  /** Signed, and including the per-die modifier. */
  total: number;
  dice: Die[];
}

/** Appends a die that first showed `firstValue`, then its rerolls. Returns the last die. */
function appendRerolledDie(dice: Die[], term: DiceTerm, firstValue: number, draw: DrawValue): Die {
  const { reroll } = term.options;
  let value = firstValue;
  while (reroll && matchesComparison(value, reroll.comparison)) {
    dice.push({ ...createDie(term.sides, value, term.sign), kept: false, isRerolled: true });
    value = draw(term.sides);
    if (reroll.isOnce) break;
  }
  const die = createDie(term.sides, value, term.sign);
  die.countedValue = getCountedValue(term, value);
  dice.push(die);
  return die;
}

function markDroppedDice(dice: Die[], keep: KeepOption): void {
  const direction = keepsHighestDice(keep) ? -1 : 1;
  const rankedDice = dice.filter((die) => die.kept).sort((a, b) => direction * (a.value - b.value));
  for (const die of rankedDice.slice(countKeptDice(keep, rankedDice.length))) die.kept = false;
}

function drawValues(count: number, sides: number, draw: DrawValue): number[] {
  const values: number[] = [];
  while (values.length < count) values.push(draw(sides));
  return values;
}

/** The draw order is part of the stored format: every initial die, then each one's extra draws. */
function rollDiceTerm(term: DiceTerm, draw: DrawValue): Die[] {
  const { explode, keep, success } = term.options;
  const dice: Die[] = [];
  for (const firstValue of drawValues(term.count, term.sides, draw)) {
    let die = appendRerolledDie(dice, term, firstValue, draw);
    let explosionCount = 0;
    while (explode && die.value === term.sides && explosionCount < MAX_EXPLOSIONS_PER_DIE) {
      die.isExploded = true;
      explosionCount += 1;
      die = appendRerolledDie(dice, term, draw(term.sides), draw);
    }
  }
  if (keep) markDroppedDice(dice, keep);
  if (success) {
    for (const die of dice) die.isSuccess = die.kept && getFaceScore(term, die.value) === 1;
  }
  return dice;
}

function rollFateTerm(term: FateTerm, draw: DrawValue): Die[] {
  return drawValues(term.count, FATE_SIDES, draw).map((value) => ({
    ...createDie(FATE_SIDES, value, term.sign),
    countedValue: getFateScore(value),
    isFate: true,
  }));
}

function rollTermDice(term: Term, draw: DrawValue): Die[] {
  switch (term.kind) {
    case "dice":
      return rollDiceTerm(term, draw);
    case "fate":
      return rollFateTerm(term, draw);
    case "duality":
      return [
        { ...createDie(DUALITY_SIDES, draw(DUALITY_SIDES), 1), label: "hope" },
        { ...createDie(DUALITY_SIDES, draw(DUALITY_SIDES), 1), label: "fear" },
      ];
    case "constant":
      return [];
  }
}

/** Returns the signed amount that a kept `die` contributes, without any modifier. */
export function getDieScore(die: Die): number {
  return die.sign * (die.isSuccess === undefined ? die.countedValue : Number(die.isSuccess));
}

export function evaluateTerm(term: Term, perDieModifier: number, draw: DrawValue): TermResult {
  const dice = rollTermDice(term, draw);
  const dieModifier = term.sign > 0 ? perDieModifier : 0;
  const constant = term.kind === "constant" ? term.sign * term.value : 0;
  const total = constant + sumBy(dice, (die) => (die.kept ? getDieScore(die) + dieModifier : 0));
  return { term, total, dice };
}
