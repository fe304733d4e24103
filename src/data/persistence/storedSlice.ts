import * as v from "valibot";

import type { Services } from "../../services/services";
import { FORMAT_VERSION, formatVersionSchema, SLICE_SCHEMAS, type SliceKey } from "../schemas";

export const STORAGE_KEY_PREFIX = "nibble:";

const envelopeSchema = v.object({
  _persist: v.object({ version: formatVersionSchema }),
});

export class NewerVersionError extends Error {}

export function getStorageKey(sliceKey: SliceKey): string {
  return STORAGE_KEY_PREFIX + sliceKey;
}

/** Returns the validated state of a slice. Throws for damaged or newer data. */
export function parseStoredSlice(sliceKey: SliceKey, json: string): object {
  const storedValue: unknown = JSON.parse(json);
  const { version } = v.parse(envelopeSchema, storedValue)._persist;
  if (version > FORMAT_VERSION) {
    throw new NewerVersionError(`${sliceKey} has version ${version}, above ${FORMAT_VERSION}`);
  }
  return v.parse(SLICE_SCHEMAS[sliceKey], storedValue, { abortEarly: true });
}

/** Copies a slice to a new key, then removes it. If the copy fails, rejects and removes nothing. */
export async function resetStoredSlice(sliceKey: SliceKey, services: Services): Promise<void> {
  const { storage } = services;
  const storageKey = getStorageKey(sliceKey);
  const json = await storage.getItem(storageKey);
  if (json === null) return;
  await storage.setItem(`${storageKey}:damaged:${services.getCurrentDate().toISOString()}`, json);
  await storage.removeItem(storageKey);
}
