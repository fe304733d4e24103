import { createSelector } from "@reduxjs/toolkit";

import type { Favorite } from "../core/favorites/favorite";
import { isInEncounter } from "../core/initiative/combatant";
import { getRollGroups } from "../core/initiative/createCombatants";
import { sortTurnOrder } from "../core/initiative/turnOrder";
import type { Roll } from "./schemas";
import type { RootState } from "./store";

export function selectRolls(state: RootState): Roll[] {
  return state.history.rolls;
}

export function selectFavorites(state: RootState): Favorite[] {
  return state.favorites.favorites;
}

export const selectFavoritesById = createSelector(
  [selectFavorites],
  (favorites): ReadonlyMap<string | null, Favorite> =>
    new Map(favorites.map((favorite) => [favorite.id, favorite])),
);

/** The roll that the Roller shows: the newest one that is not an initiative roll. */
export function selectLastRoll(state: RootState): Roll | undefined {
  return selectRolls(state).find((roll) => roll.source !== "initiative");
}

export const selectGlowSettings = createSelector(
  [(state: RootState) => state.settings.glowMax, (state: RootState) => state.settings.glowOne],
  (glowMax, glowOne) => ({ glowMax, glowOne }),
);

/** The combatants of the current encounter, in the order in which they were added. */
export const selectEncounterCombatants = createSelector(
  [(state: RootState) => state.initiative.combatants],
  (combatants) => combatants.filter(isInEncounter),
);

export const selectEncounterPlayers = createSelector([selectEncounterCombatants], (combatants) =>
  combatants.filter(({ kind }) => kind === "player"),
);

export const selectUnrolledGroups = createSelector([selectEncounterCombatants], (combatants) =>
  getRollGroups(combatants.filter(({ initiative }) => initiative === null)),
);

export const selectTurnOrder = createSelector([selectEncounterCombatants], sortTurnOrder);
