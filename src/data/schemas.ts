import * as v from "valibot";

import { isConsistentRoll } from "../core/dice/resolveRoll";
import { ADVANTAGE_SCOPES, ADVANTAGES, MODIFIER_MODES } from "../core/dice/rollRequest";
import {
  favoriteSchema,
  labelSchema,
  MAX_FAVORITE_NAME_LENGTH,
  MAX_FAVORITES,
} from "../core/favorites/favorite";
import { findFormulaError } from "../core/favorites/favoriteParts";
import {
  createIntegerSchema,
  createOptionalNameSchema,
  idSchema,
  timestampSchema,
} from "../core/fieldSchemas";
import {
  combatantSchema,
  encounterSchema,
  isInEncounter,
  MAX_COMBATANTS,
  MAX_PARTIES,
  partySchema,
} from "../core/initiative/combatant";
import { COUNT_RANGE, MODIFIER_RANGE, SIDES_RANGE } from "../core/notation/limits";
import { parseExpression } from "../core/notation/parseExpression";
import { SHAKE_SENSITIVITY_RANGE } from "../core/shakeDetector";
import { THEME_MODES } from "../theme/themes";

/** The version of the stored slices and of the backup file; see docs/data-formats.md. */
export const FORMAT_VERSION = 1;

/** Accepts a newer version too, which callers report apart from damage. */
export const formatVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const MAX_HISTORY_LENGTH = 500;

/** Above the notation limit, so that an overlong paste is refused rather than silently cut. */
export const MAX_NOTATION_FIELD_LENGTH = 1000;

const notationSchema = v.pipe(
  v.string(),
  v.check((text) => parseExpression(text).isValid, "notation is invalid"),
);

function hasUniqueIds<Item extends { id: string }>(records: Item[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

function createRecordListSchema<Item extends { id: string }>(
  recordSchema: v.GenericSchema<unknown, Item>,
  maxLength: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.maxLength(maxLength),
    v.array(recordSchema),
    v.check(hasUniqueIds<Item>, "ids must be unique"),
  );
}

const setupSchema = v.object({
  mode: v.picklist(["binary", "text"]),
  bits: v.pipe(v.string(), v.regex(/^[01]{4}$/)),
  customSides: v.nullable(createIntegerSchema(SIDES_RANGE)),
  textExpr: v.pipe(v.string(), v.maxLength(MAX_NOTATION_FIELD_LENGTH)),
  count: createIntegerSchema(COUNT_RANGE),
  modifier: createIntegerSchema(MODIFIER_RANGE),
  advantage: v.picklist(ADVANTAGES),
  isHintDismissed: v.boolean(),
  updatedAt: timestampSchema,
});

const settingsSchema = v.object({
  modifierMode: v.picklist(MODIFIER_MODES),
  advantageScope: v.picklist(ADVANTAGE_SCOPES),
  wheelTarget: v.picklist(["count", "modifier", "sides"]),
  zeroRoll: notationSchema,
  tripleOneRoll: notationSchema,
  daggerheart: v.boolean(),
  theme: v.picklist(THEME_MODES),
  animation: v.picklist(["bounce", "spin", "none"]),
  glowMax: v.boolean(),
  glowOne: v.boolean(),
  haptics: v.boolean(),
  shake: v.boolean(),
  shakeSensitivity: createIntegerSchema(SHAKE_SENSITIVITY_RANGE),
  keepScreenOn: v.boolean(),
});

const rollSchema = v.pipe(
  v.object({
    id: idSchema,
    createdAt: timestampSchema,
    source: v.picklist(["roller", "favorite", "initiative"]),
    /** The name that the favorite or combatant had when it was rolled. */
    name: createOptionalNameSchema(MAX_FAVORITE_NAME_LENGTH),
    /** The favorite that this was rolled from. */
    favoriteId: v.nullable(idSchema),
    /** The favorite that was created by starring this roll. */
    starredFavoriteId: v.nullable(idSchema),
    isCriticalHit: v.boolean(),
    expression: v.string(),
    modifier: createIntegerSchema(MODIFIER_RANGE),
    modifierMode: v.picklist(MODIFIER_MODES),
    advantage: v.picklist(ADVANTAGES),
    advantageScope: v.picklist(ADVANTAGE_SCOPES),
    parts: v.array(
      v.object({
        label: labelSchema,
        termCount: createIntegerSchema({ minimum: 1, maximum: 100 }),
      }),
    ),
    /** `isConsistentRoll` checks each value against its die. */
    values: v.array(v.array(v.custom<number[]>(Array.isArray))),
    total: v.number(),
  }),
  v.check((roll) => isConsistentRoll(roll), "values must give total under expression"),
);

const rollableFavoriteSchema = v.pipe(
  favoriteSchema,
  v.check((favorite) => findFormulaError(favorite) === null, "terms must form a valid roll"),
);

const initiativeSchema = v.pipe(
  v.object({
    parties: createRecordListSchema(partySchema, MAX_PARTIES),
    combatants: createRecordListSchema(combatantSchema, MAX_COMBATANTS * (MAX_PARTIES + 1)),
    encounter: encounterSchema,
  }),
  v.check(
    ({ combatants }) => combatants.filter(isInEncounter).length <= MAX_COMBATANTS,
    `the encounter must have at most ${MAX_COMBATANTS} combatants`,
  ),
);

/** The schema of each stored slice, by storage key. */
export const SLICE_SCHEMAS = {
  setup: setupSchema,
  settings: settingsSchema,
  history: v.object({ rolls: createRecordListSchema(rollSchema, MAX_HISTORY_LENGTH) }),
  favorites: v.object({ favorites: createRecordListSchema(rollableFavoriteSchema, MAX_FAVORITES) }),
  initiative: initiativeSchema,
};

export type SliceKey = keyof typeof SLICE_SCHEMAS;
export type StoredData = { [Key in SliceKey]: v.InferOutput<(typeof SLICE_SCHEMAS)[Key]> };

export type Setup = StoredData["setup"];
export type Settings = StoredData["settings"];
export type Roll = v.InferOutput<typeof rollSchema>;
export type InitiativeData = StoredData["initiative"];

/** The slices in the player's words. */
export const SLICE_NAMES: Record<SliceKey, string> = {
  setup: "dice setup",
  settings: "settings",
  history: "history",
  favorites: "favorites",
  initiative: "initiative and parties",
};
