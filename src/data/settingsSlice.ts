import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { dataImported } from "./dataImported";
import type { Settings } from "./schemas";

export const DEFAULT_SETTINGS: Settings = {
  modifierMode: "total",
  advantageScope: "whole",
  wheelTarget: "count",
  zeroRoll: "1d20",
  tripleOneRoll: "1d100",
  daggerheart: false,
  theme: "dark",
  animation: "bounce",
  glowMax: true,
  glowOne: true,
  haptics: true,
  shake: true,
  shakeSensitivity: 3,
  keepScreenOn: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(dataImported, (_, action) => action.payload.settings),
});

export const { settingsChanged } = settingsSlice.actions;
