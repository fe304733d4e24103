import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { dataImported } from "./dataImported";
import type { Setup } from "./schemas";
import type { AppThunk } from "./store";

export const DEFAULT_SETUP: Setup = {
  mode: "binary",
  bits: "0000",
  customSides: null,
  textExpr: "",
  count: 1,
  modifier: 0,
  advantage: "none",
  isHintDismissed: false,
  updatedAt: new Date(0).toISOString(),
};

export const setupSlice = createSlice({
  name: "setup",
  initialState: DEFAULT_SETUP,
  reducers: {
    setupChanged: (state, action: PayloadAction<Partial<Setup>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(dataImported, (_, action) => action.payload.setup),
});

export function updateSetup(changes: Partial<Setup>): AppThunk {
  return (dispatch, _, services) => {
    const updatedAt = services.getCurrentDate().toISOString();
    dispatch(setupSlice.actions.setupChanged({ ...changes, updatedAt }));
  };
}
