import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

import type { SwipeDirection } from "../../components/SwipeArea";
import type { SourcedRollRequest } from "../../data/historySlice";
import { useAppStore } from "../../data/storeHooks";
import { useRollDice } from "../../hooks/useRollDice";
import { selectRollerRequest } from "./rollerRequest";
import { cycleAdvantage, toggleMode } from "./setupActions";

interface RollerActions {
  rollSetup(): void;
  openBigRoll(): void;
  handleSwipe(direction: SwipeDirection): void;
}

/** The actions read the setup when called, so that a change to it renders none of their callers. */
export function useRollerActions(): RollerActions {
  const store = useAppStore();
  const navigation = useNavigation();
  const rollDice = useRollDice();
  const rollDiceSilently = useRollDice({ defersFeedback: true });

  function getRequests(): SourcedRollRequest[] {
    const { request } = selectRollerRequest(store.getState());
    return request ? [{ request, source: "roller" }] : [];
  }

  function rollSetup(): void {
    Keyboard.dismiss();
    rollDice(getRequests());
  }

  function openBigRoll(): void {
    // A second tap can arrive before Big Roll covers the button.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    const [roll] = rollDiceSilently(getRequests());
    if (roll) navigation.navigate("BigRoll", { rollId: roll.id });
  }

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "up") openBigRoll();
    else store.dispatch(direction === "down" ? cycleAdvantage() : toggleMode());
  }

  return { rollSetup, openBigRoll, handleSwipe };
}
