import { createReducer, isAction, type Middleware } from "@reduxjs/toolkit";
import { PAUSE, REHYDRATE } from "redux-persist";

import type { SliceKey } from "../schemas";
import { NewerVersionError } from "./storedSlice";

export interface LoadFailure {
  sliceKey: SliceKey;
  isNewerVersion: boolean;
}

interface FailedRehydrateAction {
  type: typeof REHYDRATE;
  key: SliceKey;
  err: unknown;
}

function isFailedRehydrate(action: unknown): action is FailedRehydrateAction {
  return isAction(action) && action.type === REHYDRATE && "err" in action && !!action.err;
}

export const loadFailuresReducer = createReducer<LoadFailure[]>([], (builder) =>
  builder.addMatcher(isFailedRehydrate, (failures, { key, err }) => {
    failures.push({ sliceKey: key, isNewerVersion: err instanceof NewerVersionError });
  }),
);

/**
 * Stops all saving before a failed read reaches its reducer, which would otherwise overwrite the
 * stored value with the initial state. Resuming would write without reading, so recovery must
 * create a new store.
 */
export const pauseOnLoadFailure: Middleware = () => (next) => (action) => {
  if (isFailedRehydrate(action)) next({ type: PAUSE });
  return next(action);
};
