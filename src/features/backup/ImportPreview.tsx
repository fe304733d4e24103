import { useState, type ReactElement } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useCloseSheet } from "../../components/overlay/Sheet";
import { SwitchRow } from "../../components/SwitchRow";
import { formatCount } from "../../core/text";
import { dataImported } from "../../data/dataImported";
import { MAX_HISTORY_LENGTH, type StoredData } from "../../data/schemas";
import { useAppStore } from "../../data/storeHooks";
import { toastShown } from "../../data/toastSlice";
import { mergeBackup, type ImportPlan } from "./mergeBackup";

function listAdditions({ newFavoriteCount, newPartyCount, newRollCount }: ImportPlan): string[] {
  return [
    newFavoriteCount > 0 && formatCount(newFavoriteCount, "favorite"),
    newPartyCount > 0 && formatCount(newPartyCount, "party", "parties"),
    newRollCount > 0 && formatCount(newRollCount, "roll"),
  ].filter((addition) => typeof addition === "string");
}

/** Shows what a valid backup would add, and asks about what it would replace. */
export function ImportPreview({
  backup,
  plan,
}: {
  backup: StoredData;
  plan: ImportPlan;
}): ReactElement {
  const store = useAppStore();
  const closeSheet = useCloseSheet();
  const [choices, setChoices] = useState(plan.defaultChoices);
  const additions = listAdditions(plan);

  function importBackup(): void {
    store.dispatch(dataImported(mergeBackup(store.getState(), backup, choices)));
    store.dispatch(toastShown({ message: "Backup imported" }));
    closeSheet();
  }

  return (
    <>
      <AppText variant="name">
        {additions.length > 0
          ? `Adds ${additions.join(", ")}`
          : "No new favorites, parties or rolls"}
      </AppText>
      <AppText color="secondaryText">
        The favorites and parties on this phone stay as they are.
        {plan.displacedRollCount > 0 &&
          ` History keeps the newest ${MAX_HISTORY_LENGTH} rolls, so it will drop ${formatCount(plan.displacedRollCount, "older roll")}.`}
      </AppText>
      {plan.hasDifferentSettings && (
        <SwitchRow
          title="Replace settings"
          description="Use the backup's settings and dice setup"
          value={choices.replacesSettings}
          onChange={(replacesSettings) => setChoices({ ...choices, replacesSettings })}
        />
      )}
      {plan.hasDifferentEncounter && (
        <SwitchRow
          title="Replace encounter"
          description="Use the backup's fight in Initiative"
          value={choices.replacesEncounter}
          onChange={(replacesEncounter) => setChoices({ ...choices, replacesEncounter })}
        />
      )}
      <Button
        label="Import"
        tone="accent"
        disabled={additions.length === 0 && !choices.replacesSettings && !choices.replacesEncounter}
        onPress={importBackup}
      />
    </>
  );
}
