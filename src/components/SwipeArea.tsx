import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 28;

export type SwipeDirection = "up" | "down" | "sideways";

function getSwipeDirection(offsetX: number, offsetY: number): SwipeDirection | null {
  if (Math.hypot(offsetX, offsetY) < MIN_SWIPE_DISTANCE) return null;
  if (Math.abs(offsetX) > Math.abs(offsetY)) return "sideways";
  return offsetY < 0 ? "up" : "down";
}

interface SwipeAreaProps extends ViewProps {
  onSwipe(direction: SwipeDirection): void;
}

/** Reports swipes that start on it or on its children. A swipe cancels a child's press. */
export function SwipeArea({ onSwipe, ...viewProps }: SwipeAreaProps): ReactElement {
  const gesture = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onEnd((event, isCompleted) => {
      const direction = getSwipeDirection(event.translationX, event.translationY);
      if (isCompleted && direction) onSwipe(direction);
    });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
