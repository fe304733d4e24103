import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "../../components/Chip";
import { roundReset } from "../../data/initiativeSlice";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { SPACING } from "../../theme/tokens";
import { selectTurnStatus } from "./initiativeSelectors";
import type { OpenSheet } from "./InitiativeSheets";
import { useRollInitiative } from "./useRollInitiative";

export function EncounterChips({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const dispatch = useAppDispatch();
  const { rerollEveryone } = useRollInitiative();
  const hasRolledCombatant = useAppSelector((state) => selectTurnStatus(state).hasRolledCombatant);
  return (
    <View style={styles.chips}>
      <ChipRow>
        {hasRolledCombatant && <Chip icon="dice" label="Roll all" onPress={rerollEveryone} />}
        <Chip icon="people" label="Parties" onPress={() => onOpenSheet({ type: "parties" })} />
        {hasRolledCombatant && (
          <Chip icon="refresh" label="Reset round" onPress={() => dispatch(roundReset())} />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: SPACING.xs, paddingBottom: SPACING.md } });
