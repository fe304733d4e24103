import { useMemo, type ReactElement } from "react";
import { FlatList } from "react-native";

import { AppText } from "../components/AppText";
import { EmptyState } from "../components/EmptyState";
import { layoutStyles } from "../components/layoutStyles";
import { Screen, scrollStyles } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { formatDieName } from "../core/dice/describeRoll";
import { tallyRolls } from "../core/statistics/dieStatistics";
import { selectRolls } from "../data/selectors";
import { useAppSelector } from "../data/storeHooks";
import { DieStatisticsCard } from "../features/odds/DieStatisticsCard";

export function StatisticsScreen(): ReactElement {
  const rolls = useAppSelector(selectRolls);
  const tallies = useMemo(() => tallyRolls(rolls), [rolls]);
  return (
    <Screen hasTabBar={false}>
      <ScreenHeader title="Dice statistics" subtitle="From your history" hasBackButton />
      {tallies.length === 0 ? (
        <EmptyState
          icon="stats-chart"
          title="No dice to count yet."
          message="Roll some dice, then come back to see how they land."
        />
      ) : (
        <FlatList
          data={tallies}
          keyExtractor={formatDieName}
          renderItem={({ item }) => <DieStatisticsCard historyTally={item} />}
          initialNumToRender={3}
          ListHeaderComponent={
            <AppText variant="caption" color="secondaryText">
              Bars show how often each face came up, dropped and rerolled dice included. The dashed
              line is an even spread. Tests stay out of History.
            </AppText>
          }
          contentContainerStyle={[scrollStyles.content, layoutStyles.stack]}
        />
      )}
    </Screen>
  );
}
