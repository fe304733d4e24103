import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";

import { selectRolls } from "../data/selectors";
import { useAppStore } from "../data/storeHooks";
import { BigRollView } from "../features/bigRoll/BigRollView";
import type { RootStackParams } from "../routes";

export function BigRollScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, "BigRoll">): ReactElement | null {
  const store = useAppStore();
  // Read once: further rolls can push the first one out of history.
  const [firstRoll] = useState(() =>
    selectRolls(store.getState()).find(({ id }) => id === route.params.rollId),
  );
  return firstRoll ? (
    <BigRollView firstRoll={firstRoll} onClose={() => navigation.goBack()} />
  ) : null;
}
