import { getStorageKey } from "../../src/data/persistence/storedSlice";
import { FORMAT_VERSION, type SliceKey, type StoredData } from "../../src/data/schemas";
import type { KeyValueStorage } from "../../src/services/services";

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of each successful write, in order. */
  writtenKeys: string[];
  rejectsReads: boolean;
  rejectsWrites: boolean;
  readDelayMs: number;
}

/** Returns the stored value of each given slice, by storage key. */
export function serializeSlices(slices: Partial<StoredData>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(slices).map(([sliceKey, state]) => [
      getStorageKey(sliceKey as SliceKey),
      JSON.stringify({ ...state, _persist: { version: FORMAT_VERSION, rehydrated: true } }),
    ]),
  );
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(Object.entries(initialValues)),
    writtenKeys: [],
    rejectsReads: false,
    rejectsWrites: false,
    readDelayMs: 0,
    async getItem(key) {
      if (storage.readDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, storage.readDelayMs));
      if (storage.rejectsReads) throw new Error(`read of ${key} rejected`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.rejectsWrites) throw new Error(`write of ${key} rejected`);
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
  };
  return storage;
}
