import * as v from "valibot";

import { createIntegerTextSchema, getFieldErrors, type FieldErrors } from "../../core/fieldSchemas";
import {
  BONUS_RANGE,
  combatantSchema,
  HIT_POINT_RANGE,
  INITIATIVE_RANGE,
} from "../../core/initiative/combatant";
import {
  MAX_COMBATANT_NAME_LENGTH,
  MAX_COMBATANTS,
  type Combatant,
} from "../../core/initiative/combatant";
import { createNumberedNames, getCombatantDetails } from "../../core/initiative/createCombatants";
import type { IntegerRange } from "../../core/numbers";
import { countCharacters } from "../../core/text";
import type { NewCombatants } from "../../data/initiativeThunks";

/** A combatant as typed: every number is still text. */
export interface CombatantDraft extends Pick<NewCombatants, "name" | "kind" | "sharesRoll"> {
  bonus: string;
  initiative: string;
  maxHitPoints: string;
  quantity: string;
}

export const NEW_COMBATANT_DRAFT: CombatantDraft = {
  name: "",
  kind: "player",
  bonus: "",
  initiative: "",
  maxHitPoints: "",
  quantity: "",
  sharesRoll: true,
};

/** Blank text becomes `null`. */
function createOptionalIntegerSchema(range: IntegerRange): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(createIntegerTextSchema(range)),
  );
}

const draftSchema = v.object({
  name: combatantSchema.entries.name,
  kind: combatantSchema.entries.kind,
  bonus: createIntegerTextSchema(BONUS_RANGE, 0),
  initiative: createOptionalIntegerSchema(INITIATIVE_RANGE),
  maxHitPoints: createOptionalIntegerSchema(HIT_POINT_RANGE),
  quantity: createIntegerTextSchema({ minimum: 1, maximum: MAX_COMBATANTS }, 1),
  sharesRoll: v.boolean(),
});

export function createCombatantDraft(combatant: Combatant): CombatantDraft {
  const { name, kind, bonus, initiative, maxHitPoints } = getCombatantDetails(combatant);
  return {
    ...NEW_COMBATANT_DRAFT,
    name,
    kind,
    bonus: `${bonus}`,
    initiative: `${initiative ?? ""}`,
    maxHitPoints: `${maxHitPoints ?? ""}`,
  };
}

/** `value` is `null` while there are errors. */
export function validateCombatantDraft(
  draft: CombatantDraft,
  existingCombatants: readonly Combatant[],
): { value: NewCombatants | null; errors: FieldErrors } {
  const result = v.safeParse(
    draftSchema,
    draft.kind === "enemy" ? draft : { ...draft, quantity: "" },
  );
  if (!result.success) return { value: null, errors: getFieldErrors(result.issues) };
  const longestName = createNumberedNames(
    result.output.name,
    result.output.quantity,
    existingCombatants,
  ).at(-1)!;
  if (countCharacters(longestName) > MAX_COMBATANT_NAME_LENGTH) {
    return { value: null, errors: { name: "Shorten the name to leave room for its number" } };
  }
  return { value: result.output, errors: {} };
}
