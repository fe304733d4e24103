import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { createRollAgainRequest } from "../../data/rollSources";
import type { Roll } from "../../data/schemas";
import { useAppSelector } from "../../data/storeHooks";
import { useRollDice, useRollFeedback } from "../../hooks/useRollDice";
import { ROLL_DURATION_MS, TAP_GUARD_MS, type RollAnimation } from "./timing";

interface BigRollState {
  roll: Roll;
  animation: RollAnimation;
  isSettled: boolean;
  /** Skips the animation, or rolls again if it has ended. */
  handleTap(): void;
  /** Does nothing while the dice are moving. */
  rollAgain(): void;
}

/** Reveals `firstRoll`, which is already recorded, and then each further roll. */
export function useBigRoll(firstRoll: Roll): BigRollState {
  const rollDice = useRollDice({ defersFeedback: true });
  const playFeedback = useRollFeedback();
  const preferredAnimation = useAppSelector((state) => state.settings.animation);
  const animation = useReducedMotion() ? "none" : preferredAnimation;
  const [roll, setRoll] = useState(firstRoll);
  const [settledRollId, setSettledRollId] = useState<string | null>(null);
  const isSettled = animation === "none" || settledRollId === roll.id;
  const acceptsTapRef = useRef(false);

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setSettledRollId(roll.id), ROLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSettled, roll]);

  const revealRoll = useEffectEvent(() => playFeedback([roll]));
  useEffect(() => {
    if (!isSettled) return;
    revealRoll();
    const timer = setTimeout(() => (acceptsTapRef.current = true), TAP_GUARD_MS);
    return () => {
      clearTimeout(timer);
      acceptsTapRef.current = false;
    };
  }, [isSettled, roll]);

  function rollAgain(): void {
    if (!isSettled) return;
    const [nextRoll] = rollDice([createRollAgainRequest(roll)]);
    if (nextRoll) setRoll(nextRoll);
  }

  function handleTap(): void {
    if (!isSettled) setSettledRollId(roll.id);
    else if (acceptsTapRef.current) rollAgain();
  }

  return { roll, animation, isSettled, handleTap, rollAgain };
}
