import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { rollDice } from "../core/dice/rollDice";
import type { RollRequest } from "../core/dice/rollRequest";
import { dataImported } from "./dataImported";
import { favoriteAdded, favoriteDeleted } from "./favoritesSlice";
import { MAX_HISTORY_LENGTH, type Roll, type StoredData } from "./schemas";
import type { AppThunk } from "./store";

/** A roll request together with the fields that tell history where it came from. */
export interface SourcedRollRequest
  extends Pick<Roll, "source">, Partial<Pick<Roll, "name" | "favoriteId" | "isCriticalHit">> {
  request: RollRequest;
}

const initialState: StoredData["history"] = { rolls: [] };

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    rollsRecorded(state, action: PayloadAction<Roll[]>) {
      // Reading the original array avoids creating a draft for each stored roll.
      const olderRolls = original(state)!.rolls;
      return { rolls: action.payload.concat(olderRolls).slice(0, MAX_HISTORY_LENGTH) };
    },
    historyCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(favoriteAdded, (state, { payload }) => {
        const roll = state.rolls.find(({ id }) => id === payload.starredRollId);
        if (roll) roll.starredFavoriteId = payload.favorite.id;
      })
      .addCase(favoriteDeleted, (state, { payload: favoriteId }) => {
        for (const roll of state.rolls) {
          if (roll.starredFavoriteId === favoriteId) roll.starredFavoriteId = null;
        }
      })
      .addCase(dataImported, (_, action) => action.payload.history),
});

export const { historyCleared } = historySlice.actions;

/** Decides and records one roll per request. If the random source throws, nothing is recorded. */
export function recordRolls(requests: readonly SourcedRollRequest[]): AppThunk<Roll[]> {
  return (dispatch, _, services) => {
    const createdAt = services.getCurrentDate().toISOString();
    const rolls = requests.map(
      ({ request, source, name = null, favoriteId = null, isCriticalHit = false }): Roll => ({
        id: services.createId(),
        createdAt,
        source,
        name,
        favoriteId,
        starredFavoriteId: null,
        isCriticalHit,
        ...rollDice(request, services.randomSource),
      }),
    );
    dispatch(historySlice.actions.rollsRecorded([...rolls].reverse()));
    return rolls;
  };
}
