import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Settings } from "./schemas";
import { settingsChanged } from "./settingsSlice";

/** A number of the setup that the wheel or the number pad can change. */
export type SetupField = Settings["wheelTarget"];

/** The control tapped last, which overrides the wheel setting until that changes. Not persisted. */
export const wheelTargetSlice = createSlice({
  name: "wheelTargetOverride",
  initialState: null as SetupField | null,
  reducers: {
    wheelTargetSelected: (_, action: PayloadAction<SetupField>) => action.payload,
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (state, action) =>
      action.payload.wheelTarget ? null : state,
    ),
});

export const { wheelTargetSelected } = wheelTargetSlice.actions;
