import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { Screen } from "../components/Screen";
import { FavoriteEditor } from "../features/favorites/FavoriteEditor";
import type { RootStackParams } from "../routes";

export function FavoriteEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParams, "FavoriteEditor">): ReactElement {
  return (
    <Screen hasTabBar={false} avoidsKeyboard>
      <FavoriteEditor {...route.params} />
    </Screen>
  );
}
