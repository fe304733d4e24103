import { useIsFocused } from "@react-navigation/native";

import type { RootState } from "../data/store";
import { useAppSelector } from "../data/storeHooks";

/**
 * Selects like `useAppSelector`, but keeps its last value while the screen is not focused.
 * Tabs stay mounted, so without this a roll would also render the hidden screens.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
