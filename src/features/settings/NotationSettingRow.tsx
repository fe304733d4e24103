import { useState, type ReactElement } from "react";

import { ActionRow } from "../../components/ActionRow";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Sheet, useCloseSheet } from "../../components/overlay/Sheet";
import { TextField } from "../../components/TextField";
import { describeExpression } from "../../core/notation/describeExpression";
import { formatExpression } from "../../core/notation/formatExpression";
import { parseExpression } from "../../core/notation/parseExpression";
import { MAX_NOTATION_FIELD_LENGTH } from "../../data/schemas";

interface NotationSettingProps {
  title: string;
  value: string;
  onChange(notation: string): void;
}

function NotationForm({ title, value, onChange }: NotationSettingProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(value);
  const result = parseExpression(text);

  function saveNotation(): void {
    if (!result.isValid) return;
    onChange(formatExpression(result.expression));
    closeSheet();
  }

  return (
    <>
      <TextField
        label={title}
        isLabelHidden
        kind="notation"
        maxLength={MAX_NOTATION_FIELD_LENGTH}
        value={text}
        error={result.isValid ? undefined : `Can't read that roll. ${result.error}`}
        onChangeText={setText}
        onSubmitEditing={saveNotation}
      />
      {result.isValid && (
        <AppText variant="caption" color="secondaryText">
          {describeExpression(result.expression)}
        </AppText>
      )}
      <Button label="Save" tone="accent" disabled={!result.isValid} onPress={saveNotation} />
    </>
  );
}

/** A setting whose value is a roll. Only valid notation replaces the stored one. */
export function NotationSettingRow(props: NotationSettingProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ActionRow
        title={props.title}
        value={props.value}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet
          title={props.title}
          subtitle={`Now ${props.value}`}
          onClose={() => setIsEditing(false)}
        >
          <NotationForm {...props} />
        </Sheet>
      )}
    </>
  );
}
