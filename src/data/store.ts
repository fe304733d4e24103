import { combineReducers, configureStore } from "@reduxjs/toolkit";
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import type { Services } from "../services/services";
import { favoritesSlice } from "./favoritesSlice";
import { historySlice } from "./historySlice";
import { initiativeSlice } from "./initiativeSlice";
import { createRetryingWriter, type RetryingWriter } from "./persistence/createRetryingWriter";
import { loadFailuresReducer, pauseOnLoadFailure } from "./persistence/loadFailures";
import type { LoadFailure } from "./persistence/loadFailures";
import { persistSlice } from "./persistence/persistSlice";
import type { StoredData } from "./schemas";
import { settingsSlice } from "./settingsSlice";
import { setupSlice } from "./setupSlice";
import { toastShown, toastSlice, type Toast } from "./toastSlice";
import { wheelTargetSlice, type SetupField } from "./wheelTargetSlice";

export interface RootState extends StoredData {
  toast: Toast | null;
  wheelTargetOverride: SetupField | null;
  loadFailures: LoadFailure[];
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface LoadedStore {
  store: AppStore;
  /** Writes every unsaved change now. Never rejects. */
  flushStorage(): Promise<void>;
}

/** Resolves once every slice is read, however long that takes. Failures are in `loadFailures`. */
export function loadStore(services: Services): Promise<LoadedStore> {
  const { storage } = services;
  const writer: RetryingWriter = createRetryingWriter(storage, () => {
    store.dispatch(toastShown({ message: "Couldn't save", isError: true }));
  });
  const reducer = combineReducers({
    setup: persistSlice(setupSlice, storage, writer),
    settings: persistSlice(settingsSlice, storage, writer),
    history: persistSlice(historySlice, storage, writer),
    favorites: persistSlice(favoritesSlice, storage, writer),
    initiative: persistSlice(initiativeSlice, storage, writer),
    toast: toastSlice.reducer,
    wheelTargetOverride: wheelTargetSlice.reducer,
    loadFailures: loadFailuresReducer,
  });
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk all of history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(pauseOnLoadFailure),
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => {
      // A retry from this store could otherwise overwrite what its replacement saves.
      if (store.getState().loadFailures.length > 0) writer.stopWriting();
      resolve({ store, flushStorage });
    });

    async function flushStorage(): Promise<void> {
      await persistor.flush();
      await writer.flushValues();
    }
  });
}
