import { createSlice, type PayloadAction, type UnknownAction } from "@reduxjs/toolkit";

export interface Toast {
  message: string;
  isError?: boolean;
  /** Dispatched by the toast's Undo button. */
  undoAction?: UnknownAction;
}

// Never persisted: saving "Couldn't save" would fail again and loop.
export const toastSlice = createSlice({
  name: "toast",
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, action: PayloadAction<Toast>) => action.payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
