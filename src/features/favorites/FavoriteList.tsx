import { useCallback, useMemo, useState, type ReactElement } from "react";

import { EmptyState } from "../../components/EmptyState";
import { SectionedList } from "../../components/SectionedList";
import type { Favorite } from "../../core/favorites/favorite";
import { createRollAllRequest } from "../../core/favorites/favoriteRequests";
import { groupFavorites, searchFavorites } from "../../core/favorites/groupFavorites";
import { createFavoriteRollRequest } from "../../data/rollSources";
import type { Roll } from "../../data/schemas";
import { useAppSelector } from "../../data/storeHooks";
import { useRollDice } from "../../hooks/useRollDice";
import { FavoriteRow } from "./FavoriteRow";

interface FavoriteListProps {
  favorites: readonly Favorite[];
  query: string;
  isReordering: boolean;
}

export function FavoriteList({ favorites, query, isReordering }: FavoriteListProps): ReactElement {
  const rollDice = useRollDice();
  const advantageScope = useAppSelector((state) => state.settings.advantageScope);
  // Keyed by the record, not its id, so that editing a favorite drops its outdated result.
  const [rollsByFavorite, setRollsByFavorite] = useState(new Map<Favorite, Roll>());
  const sections = useMemo(
    () =>
      groupFavorites(searchFavorites(favorites, query)).map(({ tag, favorites: rows }) => ({
        key: tag ?? "",
        title: tag ?? "No tag",
        rows,
      })),
    [favorites, query],
  );

  const rollFavorite = useCallback(
    (favorite: Favorite) => {
      const [roll] = rollDice([
        createFavoriteRollRequest(favorite, createRollAllRequest(favorite, advantageScope)),
      ]);
      if (roll) setRollsByFavorite((rolls) => new Map(rolls).set(favorite, roll));
    },
    [advantageScope, rollDice],
  );

  if (sections.length === 0) {
    return (
      <EmptyState icon="search" title="Nothing found." message="Try another name, tag or label." />
    );
  }
  return (
    <SectionedList
      sections={sections}
      renderRow={(favorite, position) => (
        <FavoriteRow
          favorite={favorite}
          roll={rollsByFavorite.get(favorite)}
          isReordering={isReordering}
          onRoll={rollFavorite}
          {...position}
        />
      )}
    />
  );
}
