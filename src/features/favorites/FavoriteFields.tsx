import type { ReactElement } from "react";

import { AdvantageControl } from "../../components/AdvantageControl";
import { Button } from "../../components/Button";
import { FieldRow, fieldRowStyles } from "../../components/FieldRow";
import { TextField } from "../../components/TextField";
import type { FieldErrors } from "../../core/fieldSchemas";
import { MAX_DICE_TERMS } from "../../core/notation/limits";
import { NEW_TERM_DRAFT, type FavoriteDraft } from "./favoriteDraft";
import { TagField } from "./TagField";
import { TermEditor } from "./TermEditor";

interface FavoriteFieldsProps {
  draft: FavoriteDraft;
  errors: FieldErrors;
  onChange(changes: Partial<FavoriteDraft>): void;
}

export function FavoriteFields({ draft, errors, onChange }: FavoriteFieldsProps): ReactElement {
  const { terms } = draft;
  return (
    <>
      <TextField
        testID="favorite-name-input"
        label="Name"
        placeholder="e.g. Longsword"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => onChange({ name })}
      />
      <TagField value={draft.tag} error={errors.tag} onChange={(tag) => onChange({ tag })} />
      {terms.map((term, index) => (
        <TermEditor
          key={index}
          index={index}
          term={term}
          errors={errors}
          onChange={(changes) =>
            onChange({
              terms: terms.map((other, otherIndex) =>
                otherIndex === index ? { ...term, ...changes } : other,
              ),
            })
          }
          onRemove={() =>
            onChange({ terms: terms.filter((_, otherIndex) => otherIndex !== index) })
          }
        />
      ))}
      <Button
        label="Add dice"
        disabled={terms.length >= MAX_DICE_TERMS}
        onPress={() => onChange({ terms: [...terms, NEW_TERM_DRAFT] })}
      />
      <FieldRow>
        <TextField
          label="Flat bonus"
          kind="signedInteger"
          placeholder="0"
          value={draft.flat}
          error={errors.flat}
          onChangeText={(flat) => onChange({ flat })}
          style={fieldRowStyles.field}
        />
        <TextField
          label="Bonus per die"
          kind="signedInteger"
          placeholder="0"
          value={draft.perDieModifier}
          error={errors.perDieModifier}
          onChangeText={(perDieModifier) => onChange({ perDieModifier })}
          style={fieldRowStyles.field}
        />
      </FieldRow>
      <AdvantageControl value={draft.advantage} onChange={(advantage) => onChange({ advantage })} />
    </>
  );
}
