import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

import { DISABLED_OPACITY } from "../theme/tokens";

export const LONG_PRESS_DELAY_MS = 450;

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable with the app's pressed and disabled looks. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [
        style,
        pressed && pressStyles.pressed,
        disabled && pressStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

export const pressStyles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
