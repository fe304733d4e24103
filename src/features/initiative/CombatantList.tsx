import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { FlatList } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { getRowPosition } from "../../components/Card";
import { VIRTUALIZATION_PROPS } from "../../components/SectionedList";
import type { Combatant } from "../../core/initiative/combatant";
import { selectTurnOrder } from "../../data/selectors";
import type { RootState } from "../../data/store";
import { useAppSelector } from "../../data/storeHooks";
import { CombatantRow } from "./CombatantRow";
import { selectTurnStatus } from "./initiativeSelectors";
import type { OpenSheet } from "./InitiativeSheets";

/** Leaves the previous row in view above the current one, and the next ones below. */
const CURRENT_ROW_VIEW_POSITION = 0.3;
const SCROLL_RETRY_DELAY_MS = 100;

function selectCurrentIndex(state: RootState): number {
  return selectTurnOrder(state).findIndex(
    (combatant) => combatant === selectTurnStatus(state).current,
  );
}

/** The turn order, which keeps the current row in view. */
export function CombatantList({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const turnOrder = useAppSelector(selectTurnOrder);
  const currentIndex = useAppSelector(selectCurrentIndex);
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList<Combatant>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToRow = useCallback(
    (index: number) =>
      listRef.current?.scrollToIndex({
        index,
        viewPosition: CURRENT_ROW_VIEW_POSITION,
        animated: isAnimated,
      }),
    [isAnimated],
  );

  useEffect(() => {
    if (currentIndex >= 0) scrollToRow(currentIndex);
    return () => clearTimeout(retryTimerRef.current);
  }, [currentIndex, scrollToRow]);

  // Rows vary in height, so one that has not been rendered has no known offset: approach it first.
  function approachRow({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }): void {
    if (index === 0) return;
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(() => scrollToRow(index), SCROLL_RETRY_DELAY_MS);
  }

  return (
    <FlatList
      ref={listRef}
      data={turnOrder}
      renderItem={({ item, index }) => (
        <CombatantRow
          combatant={item}
          onOpenSheet={onOpenSheet}
          {...getRowPosition(index, turnOrder.length)}
        />
      )}
      onScrollToIndexFailed={approachRow}
      {...VIRTUALIZATION_PROPS}
    />
  );
}
