import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import {
  DISCARD_CONFIRMATION,
  useConfirmation,
} from "../../components/overlay/ConfirmationProvider";
import { getRollRequest } from "../../core/dice/resolveRoll";
import { createFormulaFromRequest } from "../../core/favorites/createFormulaFromRequest";
import { MAX_FAVORITE_NAME_LENGTH, MAX_FAVORITES } from "../../core/favorites/favorite";
import type { Favorite, FavoriteFormula } from "../../core/favorites/favorite";
import type { FieldErrors } from "../../core/fieldSchemas";
import { countCharacters } from "../../core/text";
import { createFavorite, favoriteEdited } from "../../data/favoritesSlice";
import { selectFavorites, selectFavoritesById, selectRolls } from "../../data/selectors";
import type { RootState } from "../../data/store";
import { useAppStore } from "../../data/storeHooks";
import { toastShown } from "../../data/toastSlice";
import { useDeleteFavorite } from "../../hooks/useDeleteFavorite";
import type { FavoriteEditorParams } from "../../routes";
import {
  createDraft,
  NEW_FAVORITE_DRAFT,
  validateDraft,
  type FavoriteDraft,
} from "./favoriteDraft";

interface FavoriteEditorState {
  /** The favorite that Save changes; `undefined` if Save creates one. */
  favorite: Favorite | undefined;
  draft: FavoriteDraft;
  formula: FavoriteFormula | null;
  errors: FieldErrors;
  changeDraft(changes: Partial<FavoriteDraft>): void;
  /** Returns false if a field is invalid. */
  saveDraft(): boolean;
  /** Turns the form into a new, unsaved copy. */
  duplicateFavorite(): void;
  deleteFavorite(): Promise<void>;
}

function getInitialDraft(
  state: RootState,
  favorite: Favorite | undefined,
  starredRollId?: string,
): FavoriteDraft {
  if (favorite) return createDraft(favorite);
  const roll = selectRolls(state).find(({ id }) => id === starredRollId);
  if (!roll) return NEW_FAVORITE_DRAFT;
  return createDraft({
    name: roll.name ?? "",
    tag: null,
    ...createFormulaFromRequest(getRollRequest(roll)),
  });
}

function createCopyName(name: string): string {
  const copyName = `${name} copy`;
  return countCharacters(copyName) <= MAX_FAVORITE_NAME_LENGTH ? copyName : name;
}

export function useFavoriteEditor({
  favoriteId,
  starredRollId,
}: FavoriteEditorParams): FavoriteEditorState {
  const store = useAppStore();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const confirmAndDelete = useDeleteFavorite();
  const [favorite, setFavorite] = useState(() =>
    selectFavoritesById(store.getState()).get(favoriteId ?? null),
  );
  const [initialDraft] = useState(() => getInitialDraft(store.getState(), favorite, starredRollId));
  const [draft, setDraft] = useState(initialDraft);
  const [wasSaveRefused, setWasSaveRefused] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { content, formula, errors } = validateDraft(draft);

  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  // Leaves in an effect, after the render that lifts the guard above.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveDraft(): boolean {
    if (!content) {
      setWasSaveRefused(true);
      return false;
    }
    if (isFinished) return true;
    if (!favorite && selectFavorites(store.getState()).length >= MAX_FAVORITES) {
      store.dispatch(
        toastShown({
          message: `Nibble holds up to ${MAX_FAVORITES} favorites. Delete one first.`,
          isError: true,
        }),
      );
      return true;
    }
    if (favorite) store.dispatch(favoriteEdited({ id: favorite.id, ...content }));
    else store.dispatch(createFavorite(content, starredRollId));
    setIsFinished(true);
    return true;
  }

  return {
    favorite,
    draft,
    formula,
    // A name that is merely still empty is not an error until Save.
    errors: wasSaveRefused || draft.name !== "" ? errors : { ...errors, name: undefined },
    changeDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    saveDraft,
    duplicateFavorite() {
      setFavorite(undefined);
      setDraft({ ...draft, name: createCopyName(draft.name) });
    },
    async deleteFavorite() {
      if (favorite && (await confirmAndDelete(favorite))) setIsFinished(true);
    },
  };
}
