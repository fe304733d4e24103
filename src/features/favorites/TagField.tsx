import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { Chip, ChipRow } from "../../components/Chip";
import { layoutStyles } from "../../components/layoutStyles";
import { TextField } from "../../components/TextField";
import { groupFavorites } from "../../core/favorites/groupFavorites";
import { getNameKey } from "../../core/text";
import { selectFavorites } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";

interface TagFieldProps {
  value: string;
  error?: string;
  onChange(tag: string): void;
}

/** A field for a new tag, above a chip for each existing one. */
export function TagField({ value, error, onChange }: TagFieldProps): ReactElement {
  const favorites = useAppSelector(selectFavorites);
  const tags = useMemo(
    () => groupFavorites(favorites).flatMap(({ tag }) => tag ?? []),
    [favorites],
  );
  return (
    <View style={layoutStyles.stack}>
      <TextField
        testID="favorite-tag-input"
        label="Tag"
        placeholder="Optional, e.g. Melee"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => {
            const isSelected = getNameKey(tag) === getNameKey(value);
            return (
              <Chip
                key={tag}
                label={tag}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? "" : tag)}
              />
            );
          })}
        </ChipRow>
      )}
    </View>
  );
}
