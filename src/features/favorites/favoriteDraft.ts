import * as v from "valibot";

import { favoriteSchema, favoriteTermSchema } from "../../core/favorites/favorite";
import type { FavoriteContent, FavoriteFormula, FavoriteTerm } from "../../core/favorites/favorite";
import { findFormulaError, parseFavoriteDice } from "../../core/favorites/favoriteParts";
import { createIntegerTextSchema, getFieldErrors, type FieldErrors } from "../../core/fieldSchemas";
import { DUALITY_SIDES, FATE_SIDES } from "../../core/notation/expression";
import { formatOptions } from "../../core/notation/formatExpression";
import {
  CONSTANT_RANGE,
  COUNT_RANGE,
  MODIFIER_RANGE,
  SIDES_RANGE,
} from "../../core/notation/limits";

/** A term as typed: every number is still text. */
export interface TermDraft extends Pick<FavoriteTerm, "kind" | "sign" | "options"> {
  count: string;
  sides: string;
  label: string;
  bonus: string;
}

export interface FavoriteDraft extends Pick<FavoriteContent, "name" | "advantage"> {
  tag: string;
  terms: TermDraft[];
  flat: string;
  perDieModifier: string;
}

export interface DraftValidation {
  /** `null` while a field is invalid. */
  content: FavoriteContent | null;
  /** Available as soon as the dice are valid, even without a name. */
  formula: FavoriteFormula | null;
  /** The key `formula` holds an error of the roll as a whole. */
  errors: FieldErrors;
}

export const NEW_TERM_DRAFT: TermDraft = {
  kind: "dice",
  sign: 1,
  count: "1",
  sides: "6",
  options: "",
  label: "",
  bonus: "",
};

export const NEW_FAVORITE_DRAFT: FavoriteDraft = {
  name: "",
  tag: "",
  terms: [{ ...NEW_TERM_DRAFT, sides: "20" }],
  flat: "",
  perDieModifier: "",
  advantage: "none",
};

/** The values of the fields that a kind of term hides. */
const FIXED_FIELDS: Record<TermDraft["kind"], Partial<TermDraft>> = {
  dice: {},
  fate: { sides: `${FATE_SIDES}`, options: "" },
  duality: { count: "2", sides: `${DUALITY_SIDES}`, sign: 1, options: "" },
};

const termDraftSchema = v.pipe(
  v.object({
    ...favoriteTermSchema.entries,
    count: createIntegerTextSchema(COUNT_RANGE),
    sides: createIntegerTextSchema(SIDES_RANGE),
    bonus: createIntegerTextSchema(CONSTANT_RANGE, 0),
  }),
  v.rawTransform(({ dataset: { value: term }, addIssue, NEVER }) => {
    const dice = parseFavoriteDice(term);
    if (!dice.isValid) {
      const path: v.ObjectPathItem = {
        type: "object",
        origin: "value",
        input: term,
        key: "options",
        value: term.options,
      };
      addIssue({ message: dice.error, path: [path] });
      return NEVER;
    }
    const [parsedTerm] = dice.expression;
    return {
      ...term,
      options: parsedTerm?.kind === "dice" ? formatOptions(parsedTerm.options) : "",
    };
  }),
);

const formulaDraftSchema = v.object({
  terms: v.array(termDraftSchema),
  flat: createIntegerTextSchema(CONSTANT_RANGE, 0),
  perDieModifier: createIntegerTextSchema(MODIFIER_RANGE, 0),
  advantage: favoriteSchema.entries.advantage,
});

const titleDraftSchema = v.pick(favoriteSchema, ["name", "tag"]);

export function validateDraft(draft: FavoriteDraft): DraftValidation {
  const terms = draft.terms.map((term) => ({ ...term, ...FIXED_FIELDS[term.kind] }));
  const title = v.safeParse(titleDraftSchema, draft);
  const fields = v.safeParse(formulaDraftSchema, { ...draft, terms });
  const formulaError = fields.success ? findFormulaError(fields.output) : null;
  const formula = fields.success && formulaError === null ? fields.output : null;
  return {
    content: title.success && formula ? { ...title.output, ...formula } : null,
    formula,
    errors: {
      ...getFieldErrors(title.issues),
      ...getFieldErrors(fields.issues),
      formula: formulaError ?? undefined,
    },
  };
}

function formatOptionalNumber(value: number): string {
  return value === 0 ? "" : `${value}`;
}

export function createDraft(content: FavoriteContent): FavoriteDraft {
  return {
    name: content.name,
    tag: content.tag ?? "",
    terms: content.terms.map((term) => ({
      ...term,
      count: `${term.count}`,
      sides: `${term.sides}`,
      label: term.label ?? "",
      bonus: formatOptionalNumber(term.bonus),
    })),
    flat: formatOptionalNumber(content.flat),
    perDieModifier: formatOptionalNumber(content.perDieModifier),
    advantage: content.advantage,
  };
}
