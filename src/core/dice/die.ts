import type { Sign } from "../notation/expression";

/** One rolled die, derived from a roll's natural values. */
export interface Die {
  sides: number;
  /** The natural value, from 1 to `sides`. */
  value: number;
  /** `value` after the minimum option; -1, 0 or 1 for a Fate die. */
  countedValue: number;
  sign: Sign;
  /** False if the die was dropped, rerolled or in the set that advantage discarded. */
  kept: boolean;
  label?: "hope" | "fear";
  isFate: boolean;
  isRerolled: boolean;
  /** True if the die added another die. */
  isExploded: boolean;
  /** `null` unless the die's term counts successes. */
  isSuccess: boolean | null;
}

export type DualityOutcome = "hope" | "fear" | "critical";

export function createDie(sides: number, value: number, sign: Sign, label?: Die["label"]): Die {
  return {
    sides,
    value,
    countedValue: value,
    sign,
    kept: true,
    label,
    isFate: false,
    isRerolled: false,
    isExploded: false,
    isSuccess: null,
  };
}

export function isRaisedToMinimum(die: Die): boolean {
  return die.kept && die.countedValue > die.value;
}

export function getDualityOutcome(hopeValue: number, fearValue: number): DualityOutcome {
  if (hopeValue === fearValue) return "critical";
  return hopeValue > fearValue ? "hope" : "fear";
}
