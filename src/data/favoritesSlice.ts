import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Favorite, FavoriteContent } from "../core/favorites/favorite";
import { groupFavorites } from "../core/favorites/groupFavorites";
import { dataImported } from "./dataImported";
import type { StoredData } from "./schemas";
import type { AppThunk } from "./store";

const initialState: StoredData["favorites"] = { favorites: [] };

export function getNextSortIndex(favorites: readonly Favorite[]): number {
  return Math.max(-1, ...favorites.map(({ sortIndex }) => sortIndex)) + 1;
}

export const favoritesSlice = createSlice({
  name: "favorites",
  initialState,
  reducers: {
    favoriteAdded(state, action: PayloadAction<{ favorite: Favorite; starredRollId?: string }>) {
      state.favorites.push(action.payload.favorite);
    },
    favoriteEdited(state, action: PayloadAction<{ id: string } & Partial<FavoriteContent>>) {
      const favorite = state.favorites.find(({ id }) => id === action.payload.id);
      if (favorite) Object.assign(favorite, action.payload);
    },
    favoriteDeleted(state, action: PayloadAction<string>) {
      state.favorites = state.favorites.filter(({ id }) => id !== action.payload);
    },
    /** Swaps a favorite with its neighbor in the same tag. */
    favoriteMoved(state, action: PayloadAction<{ id: string; offset: 1 | -1 }>) {
      const favorite = state.favorites.find(({ id }) => id === action.payload.id);
      if (!favorite) return;
      const group = groupFavorites(state.favorites).find(({ favorites }) =>
        favorites.includes(favorite),
      )!.favorites;
      const neighbor = group[group.indexOf(favorite) + action.payload.offset];
      if (!neighbor) return;
      [favorite.sortIndex, neighbor.sortIndex] = [neighbor.sortIndex, favorite.sortIndex];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataImported, (_, action) => action.payload.favorites),
});

export const { favoriteAdded, favoriteEdited, favoriteDeleted, favoriteMoved } =
  favoritesSlice.actions;

/** Adds a favorite at the end of its tag, and stars the roll that it was made from. */
export function createFavorite(content: FavoriteContent, starredRollId?: string): AppThunk {
  return (dispatch, getState, services) => {
    const favorite: Favorite = {
      ...content,
      id: services.createId(),
      sortIndex: getNextSortIndex(getState().favorites.favorites),
      createdAt: services.getCurrentDate().toISOString(),
    };
    dispatch(favoriteAdded({ favorite, starredRollId }));
  };
}
