import { getNameKey } from "../text";
import type { Favorite } from "./favorite";

export interface FavoriteGroup {
  /** `null` for the untagged favorites. */
  tag: string | null;
  favorites: Favorite[];
}

/** Groups by tag, ignoring case. Tags are in alphabetical order and the untagged group is last. */
export function groupFavorites(favorites: readonly Favorite[]): FavoriteGroup[] {
  const groups = new Map<string, FavoriteGroup>();
  for (const favorite of [...favorites].sort((a, b) => a.sortIndex - b.sortIndex)) {
    const key = getNameKey(favorite.tag ?? "");
    const group = groups.get(key) ?? { tag: favorite.tag, favorites: [] };
    group.favorites.push(favorite);
    groups.set(key, group);
  }
  return [...groups.entries()]
    .sort(([a], [b]) => Number(a === "") - Number(b === "") || a.localeCompare(b))
    .map(([, group]) => group);
}

function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

/** Returns the favorites whose name, tag or labels contain `query`, ignoring case and accents. */
export function searchFavorites(
  favorites: readonly Favorite[],
  query: string,
): readonly Favorite[] {
  const queryKey = getSearchKey(query);
  if (queryKey === "") return favorites;
  return favorites.filter(({ name, tag, terms }) =>
    getSearchKey([name, tag, ...terms.map((term) => term.label)].join(" ")).includes(queryKey),
  );
}
