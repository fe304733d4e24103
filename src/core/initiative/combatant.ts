import * as v from "valibot";

import { createIntegerSchema, createNameSchema, idSchema, timestampSchema } from "../fieldSchemas";
import type { IntegerRange } from "../numbers";

export const MAX_COMBATANTS = 100;
/** Keeps the largest possible parties below Android's 2 MB limit for one stored value. */
export const MAX_PARTIES = 40;
export const MAX_CONDITIONS = 12;
export const MAX_COMBATANT_NAME_LENGTH = 30;
const MAX_PARTY_NAME_LENGTH = 40;
const MAX_CONDITION_LENGTH = 20;

export const BONUS_RANGE: IntegerRange = { minimum: -20, maximum: 20 };
export const INITIATIVE_RANGE: IntegerRange = { minimum: -999, maximum: 999 };
export const HIT_POINT_RANGE: IntegerRange = { minimum: 1, maximum: 9999 };

export const conditionSchema = createNameSchema(MAX_CONDITION_LENGTH);

const hitPointsSchema = v.pipe(
  v.object({
    current: createIntegerSchema({ ...HIT_POINT_RANGE, minimum: 0 }),
    maximum: createIntegerSchema(HIT_POINT_RANGE),
  }),
  v.check(({ current, maximum }) => current <= maximum, "current must not exceed maximum"),
);

export const combatantSchema = v.object({
  id: idSchema,
  /** `null` in the current encounter; otherwise this is a saved party's copy of a player. */
  partyId: v.nullable(idSchema),
  /** Combatants with the same `groupId` share one roll. */
  groupId: v.nullable(idSchema),
  name: createNameSchema(MAX_COMBATANT_NAME_LENGTH),
  kind: v.picklist(["player", "enemy"]),
  bonus: createIntegerSchema(BONUS_RANGE),
  /** `null` until rolled or typed. */
  initiative: v.nullable(createIntegerSchema(INITIATIVE_RANGE)),
  tieBreak: v.pipe(v.number(), v.finite()),
  /** The game master's order among tied combatants, lowest first; `null` if not set. */
  tieRank: v.nullable(createIntegerSchema({ minimum: 0, maximum: MAX_COMBATANTS })),
  /** `null` if the table does not track them. */
  hitPoints: v.nullable(hitPointsSchema),
  conditions: v.pipe(v.array(conditionSchema), v.maxLength(MAX_CONDITIONS)),
});

export const partySchema = v.object({
  id: idSchema,
  name: createNameSchema(MAX_PARTY_NAME_LENGTH),
  createdAt: timestampSchema,
});

export const encounterSchema = v.object({
  /** `null` before the first Next turn, while the turn follows the top of the list. */
  currentCombatantId: v.nullable(idSchema),
  round: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
});

export type Combatant = v.InferOutput<typeof combatantSchema>;
export type HitPoints = v.InferOutput<typeof hitPointsSchema>;
export type Party = v.InferOutput<typeof partySchema>;
export type Encounter = v.InferOutput<typeof encounterSchema>;

export const INITIAL_ENCOUNTER: Encounter = { currentCombatantId: null, round: 1 };

export function isInEncounter(combatant: Combatant): boolean {
  return combatant.partyId === null;
}

export function isDefeated({ kind, hitPoints }: Combatant): boolean {
  return kind === "enemy" && hitPoints?.current === 0;
}
