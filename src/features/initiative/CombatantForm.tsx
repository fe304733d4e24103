import { useEffect, useState, type ReactElement } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FieldRow, fieldRowStyles } from "../../components/FieldRow";
import { useCloseSheet } from "../../components/overlay/Sheet";
import { SegmentedControl, type SegmentOption } from "../../components/SegmentedControl";
import { SwitchRow } from "../../components/SwitchRow";
import { FieldError, TextField, type TextFieldProps } from "../../components/TextField";
import { MAX_COMBATANTS, type Combatant } from "../../core/initiative/combatant";
import { combatantEdited } from "../../data/initiativeSlice";
import { addCombatants } from "../../data/initiativeThunks";
import { selectEncounterCombatants } from "../../data/selectors";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { useRandomAction } from "../../hooks/useRollDice";
import {
  createCombatantDraft,
  NEW_COMBATANT_DRAFT,
  validateCombatantDraft,
  type CombatantDraft,
} from "./combatantDraft";

export const ENCOUNTER_FULL_MESSAGE = `An encounter holds up to ${MAX_COMBATANTS} combatants.`;

const KIND_OPTIONS: SegmentOption<Combatant["kind"]>[] = [
  { value: "player", label: "Player" },
  { value: "enemy", label: "Enemy" },
];

const TEXT_FIELD_NAMES = ["name", "bonus", "initiative", "maxHitPoints", "quantity"] as const;

interface CombatantFormProps {
  /** The combatant to edit; absent to add new ones. */
  combatant?: Combatant;
  onDirtyChange(isDirty: boolean): void;
}

export function CombatantForm({ combatant, onDirtyChange }: CombatantFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const runRandomAction = useRandomAction();
  const combatants = useAppSelector(selectEncounterCombatants);
  const [initialDraft] = useState(() =>
    combatant ? createCombatantDraft(combatant) : NEW_COMBATANT_DRAFT,
  );
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<"editing" | "refused" | "full" | { addedName: string }>(
    "editing",
  );
  const { value, errors } = validateCombatantDraft(draft, combatants);
  const offersQuantity = !combatant && draft.kind === "enemy";

  const isDirty = TEXT_FIELD_NAMES.some((name) => draft[name] !== initialDraft[name]);
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const changeDraft = (changes: Partial<CombatantDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  const getFieldProps = (
    name: (typeof TEXT_FIELD_NAMES)[number],
  ): Omit<TextFieldProps, "label"> => ({
    value: draft[name],
    error: status === "refused" || draft[name] !== "" ? errors[name] : undefined,
    onChangeText: (text) => changeDraft({ [name]: text }),
    style: name === "quantity" ? fieldRowStyles.narrowField : fieldRowStyles.field,
  });

  /** Returns whether the draft was stored. */
  function saveDraft(): boolean {
    if (!value) {
      setStatus("refused");
      return false;
    }
    if (combatant) {
      dispatch(combatantEdited({ id: combatant.id, details: value }));
      return true;
    }
    const wasAdded = runRandomAction(() => dispatch(addCombatants(value)));
    if (wasAdded !== null) setStatus(wasAdded ? { addedName: value.name } : "full");
    return wasAdded === true;
  }

  function saveAndClose(): void {
    if (saveDraft()) closeSheet();
  }

  function saveAndContinue(): void {
    if (saveDraft()) setDraft({ ...NEW_COMBATANT_DRAFT, kind: draft.kind });
  }

  return (
    <>
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={draft.kind}
        onChange={(kind) => changeDraft({ kind })}
      />
      <FieldRow>
        <TextField
          testID="combatant-name-input"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={combatant ? saveAndClose : saveAndContinue}
          {...getFieldProps("name")}
        />
        {offersQuantity && (
          <TextField
            label="Quantity"
            kind="integer"
            placeholder="1"
            {...getFieldProps("quantity")}
          />
        )}
      </FieldRow>
      <FieldRow>
        <TextField label="Bonus" kind="signedInteger" placeholder="0" {...getFieldProps("bonus")} />
        <TextField
          label="Initiative"
          kind="signedInteger"
          placeholder="Roll"
          {...getFieldProps("initiative")}
        />
        <TextField
          label="Hit points"
          kind="integer"
          placeholder="None"
          {...getFieldProps("maxHitPoints")}
        />
      </FieldRow>
      {offersQuantity && !["", "1"].includes(draft.quantity) && (
        <SwitchRow
          title="Share one roll"
          value={draft.sharesRoll}
          onChange={(sharesRoll) => changeDraft({ sharesRoll })}
        />
      )}
      {status === "full" && <FieldError message={ENCOUNTER_FULL_MESSAGE} />}
      <FieldRow>
        {!combatant && (
          <Button label="Add another" onPress={saveAndContinue} style={fieldRowStyles.field} />
        )}
        <Button
          testID="combatant-save"
          label={combatant ? "Save" : "Add"}
          tone="accent"
          onPress={saveAndClose}
          style={fieldRowStyles.field}
        />
      </FieldRow>
      {!combatant && (
        <AppText
          aria-live="polite"
          variant="caption"
          color="secondaryText"
          isCentered
          numberOfLines={1}
        >
          {typeof status === "object" ? `Added ${status.addedName}` : "Only the name is needed"}
        </AppText>
      )}
    </>
  );
}
