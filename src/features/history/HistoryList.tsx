import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useRef, type ReactElement } from "react";
import type { FlatList } from "react-native";

import { SectionedList, type SectionedListItem } from "../../components/SectionedList";
import { createRollAgainRequest } from "../../data/rollSources";
import type { Roll } from "../../data/schemas";
import { selectFavoritesById } from "../../data/selectors";
import { useAppStore } from "../../data/storeHooks";
import { useDeleteFavorite } from "../../hooks/useDeleteFavorite";
import { useRollDice } from "../../hooks/useRollDice";
import { groupRollsByDay } from "./groupRollsByDay";
import { HistoryRow } from "./HistoryRow";
import { useCurrentDay } from "./useCurrentDay";

export function HistoryList({ rolls }: { rolls: readonly Roll[] }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const rollDice = useRollDice();
  const deleteFavorite = useDeleteFavorite();
  const listRef = useRef<FlatList<SectionedListItem<Roll>>>(null);
  const currentDayMs = useCurrentDay();
  const sections = useMemo(
    () => groupRollsByDay(rolls, new Date(currentDayMs)),
    [rolls, currentDayMs],
  );

  const rollAgain = useCallback(
    (roll: Roll) => {
      rollDice([createRollAgainRequest(roll)]);
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [rollDice],
  );

  const toggleStar = useCallback(
    (roll: Roll) => {
      const favorite = selectFavoritesById(store.getState()).get(roll.starredFavoriteId);
      if (favorite) void deleteFavorite(favorite);
      else navigation.navigate("FavoriteEditor", { starredRollId: roll.id });
    },
    [deleteFavorite, navigation, store],
  );

  return (
    <SectionedList
      ref={listRef}
      sections={sections}
      renderRow={(roll, position) => (
        <HistoryRow roll={roll} onRollAgain={rollAgain} onToggleStar={toggleStar} {...position} />
      )}
    />
  );
}
