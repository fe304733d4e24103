import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import { useTheme } from "../theme/ThemeProvider";
import type { ColorName } from "../theme/themes";

export type IconName = ComponentProps<typeof Ionicons>["name"];

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
