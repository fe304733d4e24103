import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FieldRow, fieldRowStyles } from "../../components/FieldRow";
import { layoutStyles } from "../../components/layoutStyles";
import { ScreenHeader } from "../../components/ScreenHeader";
import { FieldError } from "../../components/TextField";
import { formatRollTitle } from "../../core/dice/describeRoll";
import { createRollAllRequest } from "../../core/favorites/favoriteRequests";
import type { FavoriteEditorParams } from "../../routes";
import { SPACING } from "../../theme/tokens";
import { FavoriteFields } from "./FavoriteFields";
import { useFavoriteEditor } from "./useFavoriteEditor";

export function FavoriteEditor(params: FavoriteEditorParams): ReactElement {
  const {
    favorite,
    draft,
    formula,
    errors,
    changeDraft,
    saveDraft,
    duplicateFavorite,
    deleteFavorite,
  } = useFavoriteEditor(params);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToName = (): void => scrollViewRef.current?.scrollTo({ y: 0 });

  return (
    <>
      <ScreenHeader title={favorite ? "Edit favorite" : "New favorite"} hasBackButton />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.stack, styles.fields]}
      >
        <FavoriteFields draft={draft} errors={errors} onChange={changeDraft} />
        {favorite && (
          <FieldRow>
            <Button
              label="Duplicate"
              onPress={() => {
                duplicateFavorite();
                scrollToName();
              }}
              style={fieldRowStyles.field}
            />
            <Button
              label="Delete"
              tone="destructive"
              onPress={deleteFavorite}
              style={fieldRowStyles.field}
            />
          </FieldRow>
        )}
      </ScrollView>
      <View style={[layoutStyles.row, styles.footer]}>
        <View testID="favorite-preview" accessible style={layoutStyles.fill}>
          {formula ? (
            <AppText variant="notation" color="accent" numberOfLines={2}>
              {formatRollTitle(createRollAllRequest(formula, "whole"))}
            </AppText>
          ) : (
            <FieldError message={errors.formula ?? "Check the marked dice fields."} />
          )}
        </View>
        <Button
          testID="favorite-save"
          label="Save"
          tone="accent"
          onPress={() => {
            if (!saveDraft() && formula) scrollToName();
          }}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: SPACING.sm },
  footer: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs },
  saveButton: { width: "36%" },
});
