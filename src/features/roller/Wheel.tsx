import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getAdjustableProps } from "../../components/adjustableProps";
import { useAppSelector, useAppStore } from "../../data/storeHooks";
import type { SetupField } from "../../data/wheelTargetSlice";
import { useServices } from "../../services/ServicesContext";
import { createStylesHook } from "../../theme/ThemeProvider";
import { PRESS_DURATION_MS, RADII, TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { getFieldValue, selectWheelTarget, SETUP_FIELDS, stepField } from "./setupActions";
import { WheelFade } from "./WheelFade";

const STEP_DISTANCE = 16;
const NOTCH_COUNT = 17;
const FAST_DRAG_SPEED = 900;
const FAST_STEP_SIZES: Record<SetupField, number> = { count: 2, modifier: 5, sides: 10 };

/** The strip that stands in for a rotary input. Dragging up raises the target value. */
export function Wheel({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const { haptics } = useServices();
  const target = useAppSelector(selectWheelTarget);
  const value = useAppSelector((state) => getFieldValue(state.setup, target));
  const { title, range } = SETUP_FIELDS[target];
  /** The drag distance that has not yet made a whole step. */
  const remainder = useSharedValue(0);
  const notchesStyle = useAnimatedStyle(() => ({ transform: [{ translateY: remainder.get() }] }));

  function stepTarget(offset: number): void {
    const hasChanged = store.dispatch(stepField(target, offset));
    if (hasChanged && store.getState().settings.haptics) haptics.playTick();
  }

  function handleDrag(stepCount: number, speed: number): void {
    stepTarget(stepCount * (speed > FAST_DRAG_SPEED ? FAST_STEP_SIZES[target] : 1));
  }

  // Android extends the touch area through the gesture, and iOS through the view.
  const extraWidth = (TOUCH_TARGET_SIZE - width) / 2;
  const hitSlop = { left: extraWidth, right: extraWidth };
  const gesture = Gesture.Pan()
    // Activates before the swipe gesture of the card around it.
    .minDistance(1)
    .hitSlop(hitSlop)
    .onChange(({ changeY, velocityY }) => {
      "worklet";
      const distance = remainder.get() + changeY;
      const stepCount = Math.trunc(distance / STEP_DISTANCE);
      remainder.set(distance - stepCount * STEP_DISTANCE);
      if (stepCount !== 0) scheduleOnRN(handleDrag, -stepCount, Math.abs(velocityY));
    })
    .onFinalize(() => {
      "worklet";
      remainder.set(withTiming(0, { duration: PRESS_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="wheel"
        hitSlop={hitSlop}
        style={[styles.wheel, { width }]}
        {...getAdjustableProps({ label: `Wheel: ${title}`, value, range, onStep: stepTarget })}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.notches, notchesStyle]}>
          {Array.from({ length: NOTCH_COUNT }, (_, index) => (
            <View key={index} style={styles.notch} />
          ))}
        </Animated.View>
        <WheelFade />
        <View style={styles.marker} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  wheel: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  notches: { alignItems: "center", justifyContent: "center", gap: STEP_DISTANCE - 2 },
  notch: { width: "36%", height: 2, borderRadius: 1, backgroundColor: colors.secondaryText },
  marker: { width: "60%", height: 3, borderRadius: 2, backgroundColor: colors.accent },
}));
