import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FieldRow, fieldRowStyles } from "../../components/FieldRow";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { SegmentedControl, type SegmentOption } from "../../components/SegmentedControl";
import { TextField, type TextFieldProps } from "../../components/TextField";
import type { FieldErrors } from "../../core/fieldSchemas";
import type { Sign } from "../../core/notation/expression";
import { SPACING } from "../../theme/tokens";
import type { TermDraft } from "./favoriteDraft";

const KIND_OPTIONS: SegmentOption<TermDraft["kind"]>[] = [
  { value: "dice", label: "Dice" },
  { value: "fate", label: "Fate" },
  { value: "duality", label: "Hope + Fear" },
];

const SIGN_OPTIONS: SegmentOption<Sign>[] = [
  { value: 1, label: "Add" },
  { value: -1, label: "Subtract" },
];

interface TermEditorProps {
  index: number;
  term: TermDraft;
  errors: FieldErrors;
  onChange(changes: Partial<TermDraft>): void;
  onRemove(): void;
}

export function TermEditor({
  index,
  term,
  errors,
  onChange,
  onRemove,
}: TermEditorProps): ReactElement {
  const title = `Dice ${index + 1}`;
  const getFieldProps = (
    name: "count" | "sides" | "bonus" | "label" | "options",
  ): Omit<TextFieldProps, "label"> => ({
    value: term[name],
    error: errors[`terms.${index}.${name}`],
    onChangeText: (text) => onChange({ [name]: text }),
    style: fieldRowStyles.field,
  });
  return (
    <Card testID="favorite-term" style={styles.card}>
      <View style={[layoutStyles.wrappingRow, styles.header]}>
        <AppText role="heading" variant="overline" color="accent">
          {title}
        </AppText>
        <PlainIconButton
          icon="trash-outline"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
        />
      </View>
      <SegmentedControl
        label="Kind of dice"
        options={KIND_OPTIONS}
        value={term.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <FieldRow>
        {term.kind !== "duality" && (
          <TextField label="Count" kind="integer" {...getFieldProps("count")} />
        )}
        {term.kind === "dice" && (
          <TextField label="Sides" kind="integer" {...getFieldProps("sides")} />
        )}
        <TextField label="Bonus" kind="signedInteger" placeholder="0" {...getFieldProps("bonus")} />
      </FieldRow>
      <FieldRow>
        <TextField label="Label" placeholder="e.g. Damage" {...getFieldProps("label")} />
        {term.kind === "dice" && (
          <TextField
            label="Options"
            kind="notation"
            placeholder="e.g. kh3"
            {...getFieldProps("options")}
          />
        )}
      </FieldRow>
      {term.kind !== "duality" && (
        <SegmentedControl
          label="Sign"
          options={SIGN_OPTIONS}
          value={term.sign}
          onChange={(sign) => onChange({ sign })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: { justifyContent: "space-between", marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
});
