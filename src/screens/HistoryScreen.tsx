import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, IconButton } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { formatCount } from "../core/text";
import { selectRolls } from "../data/selectors";
import { ClearHistoryButton } from "../features/history/ClearHistoryButton";
import { HistoryList } from "../features/history/HistoryList";
import { useFocusedSelector } from "../hooks/useFocusedSelector";

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const rolls = useFocusedSelector(selectRolls);
  if (rolls.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="History" subtitle="Every roll, newest first" />
        <EmptyState icon="time" title="No rolls yet." message="Every roll you make shows up here.">
          <Button
            label="Go to the dice"
            tone="accent"
            onPress={() => navigation.navigate("Tabs", { screen: "Roll" })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="History" subtitle={formatCount(rolls.length, "roll")}>
        <IconButton
          icon="stats-chart"
          label="Dice statistics"
          onPress={() => navigation.navigate("Statistics")}
        />
        <ClearHistoryButton />
      </ScreenHeader>
      <HistoryList rolls={rolls} />
    </Screen>
  );
}
