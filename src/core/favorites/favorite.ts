import * as v from "valibot";

import { ADVANTAGES } from "../dice/rollRequest";
import {
  createIntegerSchema,
  createNameSchema,
  createOptionalNameSchema,
  idSchema,
  timestampSchema,
} from "../fieldSchemas";
import { CONSTANT_RANGE, COUNT_RANGE, MODIFIER_RANGE, SIDES_RANGE } from "../notation/limits";

/** Keeps the largest possible list below Android's 2 MB limit for one stored value. */
export const MAX_FAVORITES = 700;
export const MAX_FAVORITE_NAME_LENGTH = 40;
const MAX_TAG_LENGTH = 30;
const MAX_LABEL_LENGTH = 20;

export const labelSchema = createOptionalNameSchema(MAX_LABEL_LENGTH);

export const favoriteTermSchema = v.object({
  kind: v.picklist(["dice", "fate", "duality"]),
  count: createIntegerSchema(COUNT_RANGE),
  sides: createIntegerSchema(SIDES_RANGE),
  sign: v.picklist([1, -1]),
  /** Option notation such as "kh3"; empty for none. */
  options: v.string(),
  label: labelSchema,
  bonus: createIntegerSchema(CONSTANT_RANGE),
});

export const favoriteSchema = v.object({
  id: idSchema,
  name: createNameSchema(MAX_FAVORITE_NAME_LENGTH),
  tag: createOptionalNameSchema(MAX_TAG_LENGTH),
  terms: v.array(favoriteTermSchema),
  flat: createIntegerSchema(CONSTANT_RANGE),
  perDieModifier: createIntegerSchema(MODIFIER_RANGE),
  advantage: v.picklist(ADVANTAGES),
  sortIndex: v.pipe(v.number(), v.safeInteger()),
  createdAt: timestampSchema,
});

export type FavoriteTerm = v.InferOutput<typeof favoriteTermSchema>;
export type Favorite = v.InferOutput<typeof favoriteSchema>;

/** The fields that decide what a favorite rolls. */
export type FavoriteFormula = Pick<Favorite, "terms" | "flat" | "perDieModifier" | "advantage">;

/** The fields that the player edits. */
export type FavoriteContent = FavoriteFormula & Pick<Favorite, "name" | "tag">;
