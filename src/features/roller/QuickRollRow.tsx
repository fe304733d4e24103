import { createSelector } from "@reduxjs/toolkit";
import { memo, useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "../../components/Chip";
import { formatRollTitle } from "../../core/dice/describeRoll";
import { getRollRequest } from "../../core/dice/resolveRoll";
import { createRollAllRequest } from "../../core/favorites/favoriteRequests";
import { createFavoriteRollRequest, createRollAgainRequest } from "../../data/rollSources";
import { selectFavoritesById, selectRolls } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { useRollDice } from "../../hooks/useRollDice";
import { TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { findRecentQuickRolls, updateShownQuickRolls, type QuickRoll } from "./quickRolls";

const selectRecentQuickRolls = createSelector(
  [selectRolls, selectFavoritesById],
  findRecentQuickRolls,
);

const QuickRollChips = memo(function QuickRollChips({ quickRolls }: { quickRolls: QuickRoll[] }) {
  const rollDice = useRollDice();
  const advantageScope = useAppSelector((state) => state.settings.advantageScope);

  function rollQuickRoll({ favorite, roll }: QuickRoll): void {
    const repeatedRequest = createRollAgainRequest(roll);
    rollDice([
      favorite
        ? createFavoriteRollRequest(favorite, createRollAllRequest(favorite, advantageScope))
        : { ...repeatedRequest, request: { ...repeatedRequest.request, advantageScope } },
    ]);
  }

  return (
    <ChipRow>
      {quickRolls.map((quickRoll) => {
        const label = quickRoll.favorite?.name ?? formatRollTitle(getRollRequest(quickRoll.roll));
        return (
          <Chip
            key={quickRoll.key}
            testID="quick-roll"
            icon={quickRoll.favorite ? "star" : "refresh"}
            label={label}
            aria-label={`Roll ${label}`}
            onPress={() => rollQuickRoll(quickRoll)}
          />
        );
      })}
    </ChipRow>
  );
});

/** The most recently used favorites and expressions, one tap each. */
export function QuickRollRow(): ReactElement {
  const recent = useFocusedSelector(selectRecentQuickRolls);
  const [shown, setShown] = useState(recent);
  const updated = updateShownQuickRolls(shown, recent);
  if (updated !== shown) setShown(updated);
  return (
    <View style={styles.row}>
      <QuickRollChips quickRolls={useDeferredValue(updated)} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: TOUCH_TARGET_SIZE } });
