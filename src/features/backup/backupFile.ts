import * as v from "valibot";

import {
  FORMAT_VERSION,
  formatVersionSchema,
  SLICE_NAMES,
  SLICE_SCHEMAS,
  type SliceKey,
  type StoredData,
} from "../../data/schemas";
import type { PickedFile } from "../../services/services";

const FORMAT_NAME = "nibble-backup";
const MAX_BACKUP_MEGABYTES = 10;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: formatVersionSchema,
});

const storedDataSchema = v.object(SLICE_SCHEMAS);

/** `error` states the cause in the player's words. */
export type BackupReadResult =
  { isValid: true; data: StoredData } | { isValid: false; error: string };

export function formatBackup(state: StoredData, exportDate: Date): string {
  // Parsing drops what is not a stored field, such as the toast and redux-persist's own state.
  const data = v.parse(storedDataSchema, state);
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: exportDate.toISOString(),
    ...data,
  });
}

function createRefusal(error: string): BackupReadResult {
  return { isValid: false, error };
}

function describeInvalidData(issue: v.BaseIssue<unknown>): string {
  const [sliceKey, ...fieldKeys] = issue.path?.map(({ key }) => key) ?? [];
  const location = fieldKeys.length > 0 ? `, at ${fieldKeys.join(".")}` : "";
  return `The ${SLICE_NAMES[sliceKey as SliceKey]} section of this backup is damaged${location}.`;
}

/** Validates all of `text` before returning any of it. */
export function parseBackup(text: string): BackupReadResult {
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === "") return createRefusal("This file is empty.");
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return createRefusal(
      json.includes(FORMAT_NAME)
        ? "This backup is cut short or damaged. Export it again."
        : "This file isn't a Nibble backup, or isn't saved as UTF-8 text.",
    );
  }
  if (!v.is(headerSchema, value)) return createRefusal("This file isn't a Nibble backup.");
  if (value.version > FORMAT_VERSION) {
    return createRefusal(
      "This backup is from a newer version of Nibble. Update the app to import it.",
    );
  }
  const result = v.safeParse(storedDataSchema, value, { abortEarly: true });
  return result.success
    ? { isValid: true, data: result.output }
    : createRefusal(describeInvalidData(result.issues[0]));
}

/** Refuses an oversized file without reading it. */
export async function readBackup(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    return createRefusal(
      `This file is over ${MAX_BACKUP_MEGABYTES} MB, too big to be a Nibble backup.`,
    );
  }
  return parseBackup(await file.readText());
}
