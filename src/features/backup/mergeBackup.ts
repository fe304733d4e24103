import { MAX_FAVORITES } from "../../core/favorites/favorite";
import { isInEncounter, MAX_PARTIES } from "../../core/initiative/combatant";
import { getNextSortIndex } from "../../data/favoritesSlice";
import {
  MAX_HISTORY_LENGTH,
  type InitiativeData,
  type Roll,
  type StoredData,
} from "../../data/schemas";
import { DEFAULT_SETTINGS } from "../../data/settingsSlice";

export interface ImportChoices {
  /** Covers the Roller's setup too. */
  replacesSettings: boolean;
  replacesEncounter: boolean;
}

export interface ImportPlan {
  newFavoriteCount: number;
  newPartyCount: number;
  newRollCount: number;
  /** Rolls on this phone that newer imported rolls push out of history. */
  displacedRollCount: number;
  hasDifferentSettings: boolean;
  hasDifferentEncounter: boolean;
  /** Replaces only what the player has never changed. */
  defaultChoices: ImportChoices;
  /** The limit that the merge would break, in the player's words; `null` if it fits. */
  limitError: string | null;
}

function findNewRecords<Item extends { id: string }>(
  current: readonly Item[],
  imported: readonly Item[],
): Item[] {
  const currentIds = new Set(current.map(({ id }) => id));
  return imported.filter(({ id }) => !currentIds.has(id));
}

function mergeFavorites(current: StoredData, backup: StoredData): StoredData["favorites"] {
  const { favorites } = current.favorites;
  const newFavorites = findNewRecords(favorites, backup.favorites.favorites);
  const firstSortIndex = getNextSortIndex(favorites);
  const sortedFavorites = [...newFavorites].sort((a, b) => a.sortIndex - b.sortIndex);
  const renumbered = sortedFavorites.map((favorite, index) => ({
    ...favorite,
    sortIndex: firstSortIndex + index,
  }));
  return { favorites: [...favorites, ...renumbered] };
}

function mergeRolls(current: readonly Roll[], imported: readonly Roll[]): Roll[] {
  const newRolls = findNewRecords(current, imported);
  if (current.length === 0 || newRolls.length === 0) return [...current, ...newRolls];
  return [...current, ...newRolls]
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .slice(0, MAX_HISTORY_LENGTH);
}

function mergeInitiative(
  current: InitiativeData,
  backup: InitiativeData,
  replacesEncounter: boolean,
): InitiativeData {
  const newParties = findNewRecords(current.parties, backup.parties);
  const newPartyIds = new Set<string | null>(newParties.map(({ id }) => id));
  const keptCombatants = current.combatants.filter(
    (combatant) => !(replacesEncounter && isInEncounter(combatant)),
  );
  const importedCombatants = backup.combatants.filter((combatant) =>
    isInEncounter(combatant) ? replacesEncounter : newPartyIds.has(combatant.partyId),
  );
  return {
    parties: [...current.parties, ...newParties],
    combatants: [...keptCombatants, ...findNewRecords(keptCombatants, importedCombatants)],
    encounter: replacesEncounter ? backup.encounter : current.encounter,
  };
}

/** Adds the records whose ids are new. A record that is already on the phone stays as it is. */
export function mergeBackup(
  current: StoredData,
  backup: StoredData,
  choices: ImportChoices,
): StoredData {
  const { setup, settings } = choices.replacesSettings ? backup : current;
  return {
    setup,
    settings,
    history: { rolls: mergeRolls(current.history.rolls, backup.history.rolls) },
    favorites: mergeFavorites(current, backup),
    initiative: mergeInitiative(current.initiative, backup.initiative, choices.replacesEncounter),
  };
}

function hasFields<Fields extends object>(record: Fields, fields: Fields): boolean {
  return Object.entries(fields).every(([key, value]) => record[key as keyof Fields] === value);
}

function findLimitError({ favorites, initiative }: StoredData): string | null {
  if (favorites.favorites.length > MAX_FAVORITES) {
    return `With this backup you would have over ${MAX_FAVORITES} favorites. Delete some first.`;
  }
  return initiative.parties.length > MAX_PARTIES
    ? `With this backup you would have over ${MAX_PARTIES} parties. Delete some first.`
    : null;
}

function isSameEncounter(current: InitiativeData, backup: InitiativeData): boolean {
  const [currentJson, backupJson] = [current, backup].map(({ combatants, encounter }) =>
    JSON.stringify([combatants.filter(isInEncounter), encounter]),
  );
  return currentJson === backupJson;
}

/** Returns what importing `backup` would change. */
export function planImport(current: StoredData, backup: StoredData): ImportPlan {
  const merged = mergeBackup(current, backup, {
    replacesSettings: false,
    replacesEncounter: false,
  });
  const hasDifferentSettings =
    !hasFields(current.settings, backup.settings) ||
    !hasFields(current.setup, { ...backup.setup, updatedAt: current.setup.updatedAt });
  const hasDifferentEncounter =
    backup.initiative.combatants.some(isInEncounter) &&
    !isSameEncounter(current.initiative, backup.initiative);
  return {
    newFavoriteCount: merged.favorites.favorites.length - current.favorites.favorites.length,
    newPartyCount: merged.initiative.parties.length - current.initiative.parties.length,
    newRollCount: findNewRecords(current.history.rolls, merged.history.rolls).length,
    displacedRollCount: findNewRecords(merged.history.rolls, current.history.rolls).length,
    hasDifferentSettings,
    hasDifferentEncounter,
    defaultChoices: {
      replacesSettings: hasDifferentSettings && hasFields(current.settings, DEFAULT_SETTINGS),
      replacesEncounter:
        hasDifferentEncounter && !current.initiative.combatants.some(isInEncounter),
    },
    limitError: findLimitError(merged),
  };
}
