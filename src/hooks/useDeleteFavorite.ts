import { useCallback } from "react";

import { useConfirmation } from "../components/overlay/ConfirmationProvider";
import type { Favorite } from "../core/favorites/favorite";
import { favoriteDeleted } from "../data/favoritesSlice";
import { useAppDispatch } from "../data/storeHooks";

/** Returns the function that deletes a favorite after confirmation, and resolves to whether it did. */
export function useDeleteFavorite(): (favorite: Favorite) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  return useCallback(
    async ({ id, name }) => {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${name}”?`,
        message: "This removes the favorite. Its rolls stay in History.",
        confirmLabel: "Delete",
      });
      if (isConfirmed) dispatch(favoriteDeleted(id));
      return isConfirmed;
    },
    [dispatch, requestConfirmation],
  );
}
