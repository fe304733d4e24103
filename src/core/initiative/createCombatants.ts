import type { RandomSource } from "../dice/randomSource";
import { getNameKey } from "../text";
import type { Combatant, HitPoints } from "./combatant";

const TIE_BREAK_RESOLUTION = 1_000_000;
const NUMBERED_NAME_PATTERN = /^(.*) (\d{1,3})$/;

/** The fields that the game master enters. */
export interface CombatantDetails extends Pick<Combatant, "name" | "kind" | "bonus"> {
  initiative: number | null;
  /** `null` if hit points are not tracked. */
  maxHitPoints: number | null;
}

export function drawTieBreak(randomSource: RandomSource): number {
  return randomSource.nextInt(TIE_BREAK_RESOLUTION) / TIE_BREAK_RESOLUTION;
}

/** Returns hit points with a new maximum. Damage already taken carries over. */
export function resizeHitPoints(
  hitPoints: HitPoints | null,
  maximum: number | null,
): HitPoints | null {
  if (maximum === null) return null;
  const damage = hitPoints ? hitPoints.maximum - hitPoints.current : 0;
  return { current: Math.max(0, maximum - damage), maximum };
}

export function createCombatant(
  { name, kind, bonus, initiative, maxHitPoints }: CombatantDetails,
  { id, tieBreak, groupId }: Pick<Combatant, "id" | "tieBreak" | "groupId">,
): Combatant {
  return {
    id,
    partyId: null,
    groupId,
    name,
    kind,
    bonus,
    initiative,
    tieBreak,
    tieRank: null,
    hitPoints: resizeHitPoints(null, maxHitPoints),
    conditions: [],
  };
}

export function getCombatantDetails(combatant: Combatant): CombatantDetails {
  const { name, kind, bonus, initiative, hitPoints } = combatant;
  return { name, kind, bonus, initiative, maxHitPoints: hitPoints?.maximum ?? null };
}

/** Returns `name` for a quantity of 1; otherwise numbered names that continue those in use. */
export function createNumberedNames(
  name: string,
  quantity: number,
  existingCombatants: readonly Combatant[],
): string[] {
  if (quantity === 1) return [name];
  const usedNumbers = existingCombatants.map((combatant) => {
    const [, baseName = "", number] = NUMBERED_NAME_PATTERN.exec(combatant.name) ?? [];
    return getNameKey(baseName) === getNameKey(name) ? Number(number) : 0;
  });
  const firstNumber = Math.max(0, ...usedNumbers) + 1;
  return Array.from({ length: quantity }, (_, index) => `${name} ${firstNumber + index}`);
}

/** Combatants that take their initiative from one roll. */
export interface RollGroup {
  /** The name that the roll has in history. */
  name: string;
  bonus: number;
  combatantIds: string[];
}

export function getRollGroups(combatants: readonly Combatant[]): RollGroup[] {
  const groups = new Map<string, RollGroup>();
  for (const { id, groupId, name, bonus } of combatants) {
    const key = `${groupId ?? id}/${bonus}`;
    const combatantIds = [...(groups.get(key)?.combatantIds ?? []), id];
    const baseName = NUMBERED_NAME_PATTERN.exec(name)?.[1] ?? name;
    const groupName = combatantIds.length === 1 ? name : `${baseName} ×${combatantIds.length}`;
    groups.set(key, { name: groupName, bonus, combatantIds });
  }
  return [...groups.values()];
}
