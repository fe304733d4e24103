import { useState, type ReactElement } from "react";
import { View } from "react-native";
import * as v from "valibot";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { layoutStyles } from "../../components/layoutStyles";
import { FieldError, TextField } from "../../components/TextField";
import { conditionSchema, MAX_CONDITIONS, type Combatant } from "../../core/initiative/combatant";
import { getNameKey } from "../../core/text";
import { conditionsChanged } from "../../data/initiativeSlice";
import { useAppDispatch } from "../../data/storeHooks";

const COMMON_CONDITIONS = [
  "Blinded",
  "Charmed",
  "Concentrating",
  "Frightened",
  "Grappled",
  "Invisible",
  "Paralyzed",
  "Poisoned",
  "Prone",
  "Restrained",
  "Stunned",
  "Unconscious",
];

export function ConditionPicker({
  combatant: { id, conditions },
}: {
  combatant: Combatant;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const choices = [...new Set([...COMMON_CONDITIONS, ...conditions])];

  /** Returns false if the combatant already has the most conditions allowed. */
  function setCondition(condition: string, isActive: boolean): boolean {
    const others = conditions.filter((other) => other !== condition);
    const isFull = isActive && others.length >= MAX_CONDITIONS;
    setError(isFull ? `Up to ${MAX_CONDITIONS} conditions at a time` : null);
    if (!isFull)
      dispatch(conditionsChanged({ id, conditions: isActive ? [...others, condition] : others }));
    return !isFull;
  }

  function addTypedCondition(): void {
    const result = v.safeParse(conditionSchema, text);
    if (!result.success) return setError(result.issues[0].message);
    const knownCondition = choices.find((choice) => getNameKey(choice) === getNameKey(text));
    if (setCondition(knownCondition ?? result.output, true)) setText("");
  }

  return (
    <>
      <AppText role="heading" variant="overline" color="accent">
        Conditions
      </AppText>
      <View style={layoutStyles.wrappingRow}>
        {choices.map((condition) => {
          const isActive = conditions.includes(condition);
          return (
            <Chip
              key={condition}
              label={condition}
              isSelected={isActive}
              onPress={() => setCondition(condition, !isActive)}
            />
          );
        })}
      </View>
      <View style={layoutStyles.row}>
        <TextField
          label="Other condition"
          isLabelHidden
          placeholder="Other condition"
          value={text}
          onChangeText={setText}
          onSubmitEditing={addTypedCondition}
          style={layoutStyles.fill}
        />
        <IconButton icon="add" label="Add condition" onPress={addTypedCondition} />
      </View>
      <FieldError message={error} />
    </>
  );
}
