import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

/** Shades both ends of the wheel, so that it reads as a cylinder. */
export function WheelFade(): ReactElement {
  const { inset } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${inset}F2`, `${inset}26`, `${inset}F2`]}
      style={StyleSheet.absoluteFill}
    />
  );
}
