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
import { createDie, type Die } from "./die";

/** Returns the next natural value of a die with `sides` sides. */
export type DrawValue = (sides: number) => number;

export interface TermResult {
  term: Term;
  /** Signed, and including the per-die modifier. */
  total: number;
  dice: Die[];
  /** The dice of the result that advantage did not keep. */
  discardedDice: Die[];
}

function drawDie(term: DiceTerm, draw: DrawValue): Die {
  const die = createDie(term.sides, draw(term.sides), term.sign);
  die.countedValue = getCountedValue(term, die.value);
  return die;
}

/** Appends `firstDie` and the dice that replace it by rerolls. Returns the last of them. */
function appendWithRerolls(dice: Die[], firstDie: Die, term: DiceTerm, draw: DrawValue): Die {
  const { reroll } = term.options;
  let die = firstDie;
  dice.push(die);
  while (reroll && matchesComparison(die.value, reroll.comparison)) {
    die.kept = false;
    die.isRerolled = true;
    die = drawDie(term, draw);
    dice.push(die);
    if (reroll.isOnce) break;
  }
  return die;
}

/** Returns `initialDice`, each followed by the dice that its rerolls and explosions add. */
function addExtraDice(initialDice: Die[], term: DiceTerm, draw: DrawValue): Die[] {
  const maxExplosionCount = term.options.explode ? MAX_EXPLOSIONS_PER_DIE : 0;
  const dice: Die[] = [];
  for (const initialDie of initialDice) {
    let die = appendWithRerolls(dice, initialDie, term, draw);
    for (let count = 0; count < maxExplosionCount && die.value === term.sides; count++) {
      die.isExploded = true;
      die = appendWithRerolls(dice, drawDie(term, draw), term, draw);
    }
  }
  return dice;
}

/** Drops the worst die until few enough remain. Of equal dice, the later one goes first. */
function markDroppedDice(dice: Die[], keep: KeepOption): void {
  const direction = keepsHighestDice(keep) ? 1 : -1;
  const candidates = dice.filter((die) => die.kept);
  const dropCount = candidates.length - countKeptDice(keep, candidates.length);
  for (let count = 0; count < dropCount; count++) {
    let worstDie: Die | undefined;
    for (const die of candidates) {
      if (die.kept && (!worstDie || direction * die.value <= direction * worstDie.value))
        worstDie = die;
    }
    worstDie!.kept = false;
  }
}

/** The draw order is part of the stored format: every initial die, then each one's extra draws. */
function rollDiceTerm(term: DiceTerm, draw: DrawValue): Die[] {
  const { reroll, explode, keep, success } = term.options;
  let dice: Die[] = [];
  while (dice.length < term.count) dice.push(drawDie(term, draw));
  if (reroll || explode) dice = addExtraDice(dice, term, draw);
  if (keep) markDroppedDice(dice, keep);
  if (success) {
    for (const die of dice) die.isSuccess = getFaceScore(term, die.value) === 1;
  }
  return dice;
}

function rollFateTerm(term: FateTerm, draw: DrawValue): Die[] {
  return Array.from({ length: term.count }, () => {
    const die = createDie(FATE_SIDES, draw(FATE_SIDES), term.sign);
    die.countedValue = getFateScore(die.value);
    die.isFate = true;
    return die;
  });
}

function rollTermDice(term: Term, draw: DrawValue): Die[] {
  switch (term.kind) {
    case "dice":
      return rollDiceTerm(term, draw);
    case "fate":
      return rollFateTerm(term, draw);
    case "duality":
      return [
        createDie(DUALITY_SIDES, draw(DUALITY_SIDES), 1, "hope"),
        createDie(DUALITY_SIDES, draw(DUALITY_SIDES), 1, "fear"),
      ];
    case "constant":
      return [];
  }
}

/** Returns the signed amount that a kept `die` contributes, without any modifier. */
export function getDieScore(die: Die): number {
  return die.sign * (die.isSuccess === null ? die.countedValue : Number(die.isSuccess));
}

export function evaluateTerm(term: Term, perDieModifier: number, draw: DrawValue): TermResult {
  const dice = rollTermDice(term, draw);
  const dieModifier = term.sign > 0 ? perDieModifier : 0;
  let total = term.kind === "constant" ? term.sign * term.value : 0;
  for (const die of dice) {
    if (die.kept) total += getDieScore(die) + dieModifier;
  }
  return { term, total, dice, discardedDice: [] };
}
