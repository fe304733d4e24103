import type { Favorite } from "../../core/favorites/favorite";
import type { Roll } from "../../data/schemas";

const MAX_QUICK_ROLLS = 6;

/** Bounds the search, so that its cost does not grow with history. */
const SEARCHED_ROLL_COUNT = 100;

export interface QuickRoll {
  key: string;
  /** The favorite to roll; `null` to repeat `roll`. */
  favorite: Favorite | null;
  roll: Roll;
}

/** Returns the most recently rolled favorites and Roller expressions, newest first. */
export function findRecentQuickRolls(
  rolls: readonly Roll[],
  favoritesById: ReadonlyMap<string | null, Favorite>,
): QuickRoll[] {
  const quickRolls = new Map<string, QuickRoll>();
  for (const roll of rolls.slice(0, SEARCHED_ROLL_COUNT)) {
    const favorite = favoritesById.get(roll.favoriteId) ?? null;
    if (!favorite && roll.source !== "roller") continue;
    const key =
      favorite?.id ?? `${roll.expression} ${roll.modifier} ${roll.modifierMode} ${roll.advantage}`;
    if (!quickRolls.has(key)) quickRolls.set(key, { key, favorite, roll });
    if (quickRolls.size === MAX_QUICK_ROLLS) break;
  }
  return [...quickRolls.values()];
}

/**
 * Returns the chips to show once `recent` are the most recent ones. New chips go first and the
 * others keep their order, so a tap never moves one. Returns `shown` itself if nothing changes.
 */
export function updateShownQuickRolls(shown: QuickRoll[], recent: QuickRoll[]): QuickRoll[] {
  const findIn = (list: QuickRoll[], key: string): QuickRoll | undefined =>
    list.find((quickRoll) => quickRoll.key === key);
  const added = recent.filter(({ key }) => !findIn(shown, key));
  const kept = shown.flatMap(({ key }) => findIn(recent, key) ?? []);
  const isUnchanged =
    added.length === 0 &&
    kept.length === shown.length &&
    kept.every(({ favorite }, index) => favorite === shown[index]!.favorite);
  return isUnchanged ? shown : [...added, ...kept];
}
