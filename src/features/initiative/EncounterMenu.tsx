import type { ReactElement } from "react";
import { View } from "react-native";

import { ActionRow } from "../../components/ActionRow";
import { useConfirmation, type Confirmation } from "../../components/overlay/ConfirmationProvider";
import { useCloseSheet } from "../../components/overlay/Sheet";
import type { Combatant } from "../../core/initiative/combatant";
import { formatCount } from "../../core/text";
import { combatantsRemoved, roundReset } from "../../data/initiativeSlice";
import { selectEncounterCombatants } from "../../data/selectors";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { useLayout } from "../../theme/useLayout";
import { useRollInitiative } from "./useRollInitiative";

export function EncounterMenu({ onOpenParties }: { onOpenParties(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const { isWrist } = useLayout();
  const { rerollEveryone } = useRollInitiative();
  const combatants = useAppSelector(selectEncounterCombatants);
  const enemies = combatants.filter(({ kind }) => kind === "enemy");

  async function removeCombatants(removed: Combatant[], confirmation: Confirmation): Promise<void> {
    if (!(await requestConfirmation(confirmation))) return;
    dispatch(combatantsRemoved(removed.map(({ id }) => id)));
    closeSheet();
  }

  return (
    <View>
      {/* The wrist layout has no room for the chips that offer these. */}
      {isWrist && (
        <>
          <ActionRow
            title="Roll all"
            icon="dice"
            onPress={() => rerollEveryone().then(closeSheet)}
          />
          <ActionRow title="Parties" icon="people" onPress={onOpenParties} />
          <ActionRow
            title="Reset round"
            icon="refresh"
            onPress={() => {
              dispatch(roundReset());
              closeSheet();
            }}
          />
        </>
      )}
      <ActionRow
        title="Remove enemies"
        icon="skull-outline"
        isDestructive
        disabled={enemies.length === 0}
        onPress={() =>
          removeCombatants(enemies, {
            title: `Remove ${formatCount(enemies.length, "enemy", "enemies")}?`,
            message: "The players stay in the encounter.",
            confirmLabel: "Remove",
          })
        }
      />
      <ActionRow
        title="Clear encounter"
        icon="trash-outline"
        isDestructive
        onPress={() =>
          removeCombatants(combatants, {
            title: "Clear the encounter?",
            message: "This removes every player and enemy. Saved parties stay.",
            confirmLabel: "Clear",
          })
        }
      />
    </View>
  );
}
