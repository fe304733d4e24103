import type { Reducer } from "@reduxjs/toolkit";
import { persistReducer, type PersistedState } from "redux-persist";

import type { KeyValueStorage } from "../../services/services";
import { FORMAT_VERSION, type SliceKey } from "../schemas";
import type { RetryingWriter } from "./createRetryingWriter";
import { getStorageKey, parseStoredSlice, STORAGE_KEY_PREFIX } from "./storedSlice";

/** Stores a slice under its own key, so that a change to one slice never rewrites another. */
export function persistSlice<State extends object>(
  slice: { name: SliceKey; reducer: Reducer<State> },
  storage: KeyValueStorage,
  writer: RetryingWriter,
): Reducer<State> {
  const persistedReducer = persistReducer(
    {
      key: slice.name,
      keyPrefix: STORAGE_KEY_PREFIX,
      version: FORMAT_VERSION,
      // The default timeout continues with the initial state, which then overwrites the stored one.
      timeout: 0,
      // The default serializes each field and then the whole again, escaping every quote.
      serialize: false,
      storage: {
        getItem: (key: string) => storage.getItem(key),
        // A copy, because redux-persist goes on changing this object field by field.
        setItem: async (key: string, state: object) => writer.queueValue(key, { ...state }),
        removeItem: (key: string) => storage.removeItem(key),
      },
      async getStoredState() {
        const json = await storage.getItem(getStorageKey(slice.name));
        return json === null ? undefined : (parseStoredSlice(slice.name, json) as PersistedState);
      },
    },
    slice.reducer,
  );
  // The cast hides `_persist`, which only redux-persist reads.
  return persistedReducer as unknown as Reducer<State>;
}
