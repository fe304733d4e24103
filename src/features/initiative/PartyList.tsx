import type { ReactElement } from "react";
import { View } from "react-native";

import { ActionRow } from "../../components/ActionRow";
import { layoutStyles } from "../../components/layoutStyles";
import { useConfirmation } from "../../components/overlay/ConfirmationProvider";
import { useCloseSheet } from "../../components/overlay/Sheet";
import { PlainIconButton } from "../../components/PlainIconButton";
import type { Party } from "../../core/initiative/combatant";
import { formatCount } from "../../core/text";
import { partyDeleted } from "../../data/initiativeSlice";
import { loadParty } from "../../data/initiativeThunks";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { toastShown } from "../../data/toastSlice";
import { useRandomAction } from "../../hooks/useRollDice";
import { ENCOUNTER_FULL_MESSAGE } from "./CombatantForm";

export function PartyList(): ReactElement {
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const runRandomAction = useRandomAction();
  const { parties, combatants } = useAppSelector((state) => state.initiative);

  function addMembers({ id }: Party): void {
    const addedCount = runRandomAction(() => dispatch(loadParty(id)));
    if (addedCount === "full")
      dispatch(toastShown({ message: ENCOUNTER_FULL_MESSAGE, isError: true }));
    if (addedCount === 0) dispatch(toastShown({ message: "Everyone is already here" }));
    if (typeof addedCount === "number") closeSheet();
  }

  async function deleteParty({ id, name }: Party): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: "The current encounter stays as it is.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) dispatch(partyDeleted(id));
  }

  return (
    <>
      {parties.map((party) => (
        <View key={party.id} style={layoutStyles.row}>
          <ActionRow
            title={party.name}
            description={formatCount(
              combatants.filter(({ partyId }) => partyId === party.id).length,
              "player",
            )}
            icon="people"
            aria-label={`Load ${party.name}`}
            onPress={() => addMembers(party)}
            style={layoutStyles.fill}
          />
          <PlainIconButton
            icon="trash-outline"
            label={`Delete ${party.name}`}
            onPress={() => deleteParty(party)}
          />
        </View>
      ))}
    </>
  );
}
