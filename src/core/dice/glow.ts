import type { Die } from "./die";
import type { DiceResult } from "./resolveRoll";
import { D20_SIDES } from "./rollRequest";

export type Glow = "max" | "one";

export interface GlowSettings {
  glowMax: boolean;
  glowOne: boolean;
}

/** Returns whether `die` shows its maximum or a 1, whatever the settings; `null` for neither. */
export function getDieExtreme(die: Die, result: DiceResult): Glow | null {
  if (!die.kept || die.isFate) return null;
  if (die.label && result.dualityOutcome === "critical") return "max";
  if (die.value === die.sides) return "max";
  return die.value === 1 ? "one" : null;
}

export function getDieGlow(die: Die, result: DiceResult, settings: GlowSettings): Glow | null {
  const extreme = getDieExtreme(die, result);
  const isEnabled = extreme === "max" ? settings.glowMax : settings.glowOne;
  return isEnabled ? extreme : null;
}

export function hasGlowingDie(result: DiceResult, settings: GlowSettings): boolean {
  return result.dice.some((die) => getDieGlow(die, result, settings) !== null);
}

/** Returns the glow of a total: that of a Critical, of a kept d20, or of all kept dice alike. */
export function getRollGlow(result: DiceResult, settings: GlowSettings): Glow | null {
  if (result.dualityOutcome === "critical") return settings.glowMax ? "max" : null;
  const keptDice = result.dice.filter((die) => die.kept);
  const appliesToRoll = (glow: Glow): boolean => {
    const glowingDice = keptDice.filter((die) => getDieGlow(die, result, settings) === glow);
    const hasOnlyGlowingDice = glowingDice.length > 0 && glowingDice.length === keptDice.length;
    return hasOnlyGlowingDice || glowingDice.some((die) => die.sides === D20_SIDES);
  };
  return (["max", "one"] as const).find(appliesToRoll) ?? null;
}
