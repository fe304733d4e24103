import * as v from "valibot";

import type { IntegerRange } from "./numbers";
import { countCharacters, formatRange, normalizeMathText, normalizeName } from "./text";

// Forms and stored records share these schemas, so their messages are written for players.

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(36));

/** Accepts any UTC offset and outputs UTC, so that timestamps compare as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);

export function describeRangeError(range: IntegerRange): string {
  return `Enter a number from ${formatRange(range)}`;
}

export function createIntegerSchema(range: IntegerRange): v.GenericSchema<number> {
  const message = describeRangeError(range);
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(range.minimum, message),
    v.maxValue(range.maximum, message),
  );
}

/** Parses the text of a number field. Empty text is read as `emptyValue`, if one is given. */
export function createIntegerTextSchema(
  range: IntegerRange,
  emptyValue?: number,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => normalizeMathText(text) || String(emptyValue ?? "")),
    v.regex(/^[+-]? ?\d+$/, describeRangeError(range)),
    // Adding 0 converts -0 to 0.
    v.transform((text) => Number(text.replace(" ", "")) + 0),
    createIntegerSchema(range),
  );
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeName),
    v.check((text) => countCharacters(text) <= maxLength, `Use up to ${maxLength} characters`),
  );
}

export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty("Enter a name"));
}

/** Blank text becomes `null`. */
export function createOptionalNameSchema(maxLength: number): v.GenericSchema<string | null> {
  return v.pipe(
    v.nullable(createTextSchema(maxLength)),
    v.transform((text) => text || null),
  );
}

/** First error message of each invalid field, keyed by dot path such as `terms.0.count`. */
export type FieldErrors = Partial<Record<string, string>>;

export function getFieldErrors(issues: readonly v.BaseIssue<unknown>[] = []): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of issues) errors[v.getDotPath(issue) ?? ""] ??= issue.message;
  return errors;
}
