import { useLayoutEffect, useRef, type ReactElement } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { formatInteger } from "../../core/text";
import { AppText, type AppTextProps } from "../AppText";
import { fitFontSize } from "../fitFontSize";

const START_SCALE = 0.72;
const SPRING_CONFIG = { duration: 260, dampingRatio: 0.6 };

interface RollTotalProps extends Pick<AppTextProps, "color" | "testID"> {
  total: number;
  /** A new id replays the spring, so that two equal totals in a row are visibly two rolls. */
  rollId: string;
  maxSize: number;
  maxWidth: number;
}

export function RollTotal({
  total,
  rollId,
  maxSize,
  maxWidth,
  ...textProps
}: RollTotalProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const shownRollIdRef = useRef(rollId);
  useLayoutEffect(() => {
    if (shownRollIdRef.current === rollId) return;
    shownRollIdRef.current = rollId;
    scale.set(withSequence(withTiming(START_SCALE, { duration: 0 }), withSpring(1, SPRING_CONFIG)));
  }, [rollId, scale]);

  const text = formatInteger(total);
  return (
    <Animated.View style={animatedStyle}>
      <AppText
        variant="numeral"
        size={fitFontSize(text, "numeral", { width: maxWidth, maxSize })}
        {...textProps}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}
