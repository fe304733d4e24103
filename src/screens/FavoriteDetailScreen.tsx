import { useIsFocused } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, type ReactElement } from "react";

import { IconButton } from "../components/Button";
import { Screen } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { selectFavoritesById } from "../data/selectors";
import { useAppSelector } from "../data/storeHooks";
import { FavoriteDetail } from "../features/favorites/FavoriteDetail";
import { OddsSummary } from "../features/odds/OddsSummary";
import type { FavoritesStackParams, RootStackParams } from "../routes";
import { useLayout } from "../theme/useLayout";

type FavoriteDetailScreenProps = NativeStackScreenProps<
  FavoritesStackParams & RootStackParams,
  "FavoriteDetail"
>;

export function FavoriteDetailScreen({
  route,
  navigation,
}: FavoriteDetailScreenProps): ReactElement | null {
  const { favoriteId } = route.params;
  const { isShort } = useLayout();
  const isFocused = useIsFocused();
  const favorite = useAppSelector((state) => selectFavoritesById(state).get(favoriteId));

  // The editor and History can both delete the favorite while this screen is covered.
  useEffect(() => {
    if (!favorite && isFocused) navigation.popTo("FavoriteList");
  }, [favorite, isFocused, navigation]);

  if (!favorite) return null;
  return (
    <Screen>
      <ScreenHeader title={isShort ? favorite.name : undefined} hasBackButton>
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate("FavoriteEditor", { favoriteId })}
        />
      </ScreenHeader>
      <FavoriteDetail
        key={JSON.stringify([favorite.id, favorite.terms, favorite.flat, favorite.perDieModifier])}
        favorite={favorite}
        renderOddsSummary={(request) => <OddsSummary request={request} />}
      />
    </Screen>
  );
}
