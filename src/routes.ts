import type { NavigatorScreenParams } from "@react-navigation/native";

export type FavoritesStackParams = {
  FavoriteList: undefined;
  FavoriteDetail: { favoriteId: string };
};

export type TabParams = {
  Favorites: NavigatorScreenParams<FavoritesStackParams> | undefined;
  History: undefined;
  Roll: undefined;
  Initiative: undefined;
  Settings: undefined;
};

/** With neither parameter, the editor starts a new favorite. */
export interface FavoriteEditorParams {
  favoriteId?: string;
  starredRollId?: string;
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  BigRoll: { rollId: string };
  FavoriteEditor: FavoriteEditorParams;
  Statistics: undefined;
  Manual: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends RootStackParams {}
  }
}
