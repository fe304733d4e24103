import { useEffect, useMemo, useState, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "../../components/AppText";
import type { RollResult } from "../../core/dice/resolveRoll";
import { formatInteger } from "../../core/text";
import { getCycledTotal, getCyclingRange } from "./cycledTotals";
import { ROLL_DURATION_MS, type RollAnimation } from "./timing";

const STEP_COUNT = 14;
const BOUNCE_COUNT = 3;

interface CyclingTotalProps {
  result: RollResult;
  animation: RollAnimation;
  fontSize: number;
}

/** Shows passing totals, ever more slowly, from its mount until the roll settles. */
export function CyclingTotal({ result, animation, fontSize }: CyclingTotalProps): ReactElement {
  const progress = useSharedValue(0);
  const [step, setStep] = useState(0);
  const range = useMemo(() => getCyclingRange(result), [result]);

  useEffect(() => {
    progress.set(withTiming(1, { duration: ROLL_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  useAnimatedReaction(
    () => Math.floor(progress.get() * STEP_COUNT),
    (currentStep, previousStep) => {
      if (currentStep !== previousStep) scheduleOnRN(setStep, currentStep);
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const height = Math.abs(Math.sin(fraction * BOUNCE_COUNT * Math.PI)) * (1 - fraction);
    return animation === "spin"
      ? { transform: [{ scaleY: Math.sin(((fraction * STEP_COUNT) % 1) * Math.PI) * 0.6 + 0.4 }] }
      : { transform: [{ translateY: -height * fontSize * 0.3 }] };
  });

  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <AppText variant="numeral" size={fontSize} color="inactiveText">
        {formatInteger(getCycledTotal(range, result.total, step))}
      </AppText>
    </Animated.View>
  );
}
