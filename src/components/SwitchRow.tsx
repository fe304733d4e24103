import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStylesHook } from "../theme/ThemeProvider";
import { PRESS_DURATION_MS, RADII, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { layoutStyles } from "./layoutStyles";
import { RowText } from "./RowText";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ title, description, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: PRESS_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layoutStyles.row, styles.row]}
    >
      <RowText title={title} description={description} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, gradients }) => ({
  row: { minHeight: TOUCH_TARGET_SIZE },
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.track },
  activeTrack: { backgroundColor: gradients.accent[1] },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.thumb },
}));
