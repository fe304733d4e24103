import type { Die } from "../../core/dice/die";
import { getDieGlow, type Glow, type GlowSettings } from "../../core/dice/glow";
import { getAllDice, type RollResult } from "../../core/dice/resolveRoll";

export const MAX_STAGE_DICE = 20;

export interface StageDie extends Die {
  glow: Glow | null;
}

/** Returns the dice that the stage shows, kept dice first. */
export function getStageDice(result: RollResult, glowSettings: GlowSettings): StageDie[] {
  return getAllDice(result)
    .sort((a, b) => Number(b.kept) - Number(a.kept))
    .slice(0, MAX_STAGE_DICE)
    .map((die) => ({ ...die, glow: getDieGlow(die, result, glowSettings) }));
}
