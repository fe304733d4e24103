import { useState, type ReactElement } from "react";
import * as v from "valibot";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/overlay/ConfirmationProvider";
import { useCloseSheet } from "../../components/overlay/Sheet";
import { TextField } from "../../components/TextField";
import { MAX_PARTIES, partySchema } from "../../core/initiative/combatant";
import { formatCount } from "../../core/text";
import { findPartyByName, saveParty } from "../../data/initiativeThunks";
import { selectEncounterPlayers } from "../../data/selectors";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { toastShown } from "../../data/toastSlice";

export function SavePartyForm(): ReactElement {
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const parties = useAppSelector((state) => state.initiative.parties);
  const playerCount = useAppSelector(selectEncounterPlayers).length;
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  async function submitName(): Promise<void> {
    const result = v.safeParse(partySchema.entries.name, text);
    if (!result.success) return setError(result.issues[0].message);
    const name = result.output;
    const existingParty = findPartyByName(parties, name);
    if (!existingParty && parties.length >= MAX_PARTIES) {
      return setError(`Nibble holds up to ${MAX_PARTIES} parties. Delete one first.`);
    }
    const isConfirmed =
      !existingParty ||
      (await requestConfirmation({
        title: `Replace “${existingParty.name}”?`,
        message: "Its saved players are replaced by those in this encounter.",
        confirmLabel: "Replace",
      }));
    if (!isConfirmed) return;
    dispatch(saveParty(name));
    dispatch(toastShown({ message: `Saved ${name}` }));
    closeSheet();
  }

  if (playerCount === 0)
    return (
      <AppText color="secondaryText">Add players to the encounter to save them as a party.</AppText>
    );
  return (
    <>
      <TextField
        label="Party name"
        placeholder="e.g. Tuesday group"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button
        label={`Save ${formatCount(playerCount, "player")} as a party`}
        tone="accent"
        onPress={submitName}
      />
    </>
  );
}
