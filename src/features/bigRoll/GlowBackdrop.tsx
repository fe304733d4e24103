import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import type { Glow } from "../../core/dice/glow";
import { useTheme } from "../../theme/ThemeProvider";
import { TRANSITION_DURATION_MS } from "../../theme/tokens";

/** Tints the screen with the glow of a settled roll. */
export function GlowBackdrop({ glow }: { glow: Glow | null }): ReactElement {
  const { dice } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(glow ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {glow && (
        <Svg testID={`backdrop-${glow}`} width="100%" height="100%">
          <Defs>
            <RadialGradient id="glow" cx="50%" cy="42%" r="62%">
              <Stop offset={0} stopColor={dice[glow].stroke} stopOpacity={0.26} />
              <Stop offset={1} stopColor={dice[glow].stroke} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#glow)" />
        </Svg>
      )}
    </Animated.View>
  );
}
