import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { layoutStyles } from "../../components/layoutStyles";
import { ScreenFooter } from "../../components/Screen";
import { turnAdvanced, turnRewound } from "../../data/initiativeSlice";
import { useAppSelector, useAppStore } from "../../data/storeHooks";
import { useServices } from "../../services/ServicesContext";
import { useLayout } from "../../theme/useLayout";
import { selectTurnStatus, selectTurnSummary } from "./initiativeSelectors";
import { useRollInitiative } from "./useRollInitiative";

/** The buttons under the thumb: rolling while values are missing, and stepping through turns. */
export function TurnControls(): ReactElement {
  const store = useAppStore();
  const { isWrist } = useLayout();
  const { screenReader } = useServices();
  const { rollMissing } = useRollInitiative();
  const { next, canRewind, unrolledCount, hasRolledCombatant } = useAppSelector(selectTurnStatus);

  function moveTurn(action: typeof turnAdvanced | typeof turnRewound): void {
    store.dispatch(action());
    const state = store.getState();
    screenReader.announce(`Round ${state.initiative.encounter.round}. ${selectTurnSummary(state)}`);
  }

  if (!hasRolledCombatant) {
    return (
      <ScreenFooter>
        <Button label="Roll all" tone="roll" onPress={rollMissing} style={layoutStyles.fill} />
      </ScreenFooter>
    );
  }
  const rollMissingLabel = `Roll ${unrolledCount} more`;
  return (
    <ScreenFooter>
      <IconButton
        icon="chevron-back"
        label="Previous turn"
        disabled={!canRewind}
        onPress={() => moveTurn(turnRewound)}
        style={!isWrist && styles.previousButton}
      />
      {unrolledCount > 0 &&
        (isWrist ? (
          <IconButton icon="dice" tone="roll" label={rollMissingLabel} onPress={rollMissing} />
        ) : (
          <Button label={rollMissingLabel} tone="roll" onPress={rollMissing} />
        ))}
      <Button
        label="Next turn"
        tone="accent"
        disabled={!next}
        onPress={() => moveTurn(turnAdvanced)}
        style={layoutStyles.fill}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ previousButton: { width: 60, height: 54 } });
