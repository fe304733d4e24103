import { useCallback } from "react";

import { describeRoll } from "../core/dice/describeRoll";
import { hasGlowingDie } from "../core/dice/glow";
import { resolveRoll } from "../core/dice/resolveRoll";
import { recordRolls, type SourcedRollRequest } from "../data/historySlice";
import type { Roll } from "../data/schemas";
import { useAppDispatch, useAppStore } from "../data/storeHooks";
import { toastShown } from "../data/toastSlice";
import { useServices } from "../services/ServicesContext";

type RunRandomAction = <Result>(action: () => Result) => Result | null;

/** Returns a runner for code that uses the random source. A failure shows a toast and gives `null`. */
export function useRandomAction(): RunRandomAction {
  const dispatch = useAppDispatch();
  return useCallback(
    (action) => {
      try {
        return action();
      } catch {
        dispatch(toastShown({ message: "Couldn't roll", isError: true }));
        return null;
      }
    },
    [dispatch],
  );
}

/** Returns the function that announces `rolls` and plays at most one haptic for them. */
export function useRollFeedback(): (rolls: readonly Roll[]) => void {
  const store = useAppStore();
  const { haptics, screenReader } = useServices();
  return useCallback(
    (rolls) => {
      const { settings } = store.getState();
      const results = rolls.map(resolveRoll);
      if (settings.haptics && results.some((result) => hasGlowingDie(result, settings))) {
        haptics.playImpact();
      }
      const announcement =
        results.length === 1
          ? describeRoll(results[0]!)
          : rolls.map(({ name, total }) => `${name} ${total}.`).join(" ");
      screenReader.announce(announcement);
    },
    [haptics, screenReader, store],
  );
}

/** Returns one recorded roll per request, or none if the random source fails. */
type RollDice = (requests: readonly SourcedRollRequest[]) => Roll[];

/** The path of every roll. With `defersFeedback`, the caller uses `useRollFeedback` later. */
export function useRollDice({ defersFeedback = false } = {}): RollDice {
  const dispatch = useAppDispatch();
  const runRandomAction = useRandomAction();
  const playFeedback = useRollFeedback();
  return useCallback(
    (requests) => {
      const rolls = runRandomAction(() => dispatch(recordRolls(requests))) ?? [];
      if (rolls.length > 0 && !defersFeedback) playFeedback(rolls);
      return rolls;
    },
    [defersFeedback, dispatch, playFeedback, runRandomAction],
  );
}
