import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button, IconButton } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { layoutStyles } from "../components/layoutStyles";
import { Screen } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { TextField } from "../components/TextField";
import { formatCount } from "../core/text";
import { selectFavorites } from "../data/selectors";
import { FavoriteList } from "../features/favorites/FavoriteList";
import { useFocusedSelector } from "../hooks/useFocusedSelector";
import { useLayout } from "../theme/useLayout";

export function FavoritesScreen(): ReactElement {
  const navigation = useNavigation();
  const { isWrist } = useLayout();
  const favorites = useFocusedSelector(selectFavorites);
  const [mode, setMode] = useState<"browse" | "search" | "reorder">("browse");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const openEditor = (): void => navigation.navigate("FavoriteEditor", {});
  const addButton = (
    <IconButton icon="add" tone="accent" label="Add favorite" onPress={openEditor} />
  );

  function returnToBrowsing(): void {
    setMode("browse");
    setQuery("");
  }

  if (favorites.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Favorites" subtitle="Your saved rolls">
          {addButton}
        </ScreenHeader>
        <EmptyState
          icon="star"
          title="No favorites yet."
          message="Star a roll in History or tap +."
        >
          <Button label="New favorite" tone="accent" onPress={openEditor} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title="Favorites"
        subtitle={
          mode === "reorder"
            ? "Move rolls within their tag"
            : formatCount(favorites.length, "saved roll")
        }
      >
        {mode !== "browse" && (
          <IconButton icon="checkmark" tone="accent" label="Done" onPress={returnToBrowsing} />
        )}
        {mode === "browse" && !isWrist && (
          <>
            <IconButton icon="swap-vertical" label="Reorder" onPress={() => setMode("reorder")} />
            <IconButton icon="search" label="Search" onPress={() => setMode("search")} />
          </>
        )}
        {mode === "browse" && addButton}
      </ScreenHeader>
      {mode === "search" && (
        <TextField
          label="Search favorites"
          isLabelHidden
          placeholder="Name, tag or label"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View style={layoutStyles.fill}>
        <FavoriteList
          favorites={favorites}
          query={deferredQuery}
          isReordering={mode === "reorder"}
        />
      </View>
    </Screen>
  );
}
