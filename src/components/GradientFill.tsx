import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { Theme } from "../theme/themes";

interface GradientFillProps {
  gradient: keyof Theme["gradients"];
  borderRadius?: number;
}

/** Fills its parent, behind later siblings. */
export function GradientFill({ gradient, borderRadius }: GradientFillProps): ReactElement {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      locations={gradient === "background" ? [0, 0.45] : undefined}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
