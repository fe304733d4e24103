import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_800ExtraBold } from "@expo-google-fonts/outfit/800ExtraBold";

// One family per weight: Android falls back to the system font if a loaded font has `fontWeight`.
export const FONT_ASSETS = {
  Outfit_400Regular,
  Outfit_600SemiBold,
  Outfit_800ExtraBold,
  JetBrainsMono_700Bold,
};

export const FONTS = {
  regular: "Outfit_400Regular",
  semibold: "Outfit_600SemiBold",
  heavy: "Outfit_800ExtraBold",
  mono: "JetBrainsMono_700Bold",
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const FONT_SIZES = {
  micro: 12,
  small: 13,
  body: 15,
  large: 17,
  heading: 22,
  title: 30,
  total: 62,
  bigTotal: 156,
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { sm: 12, md: 18, lg: 24, xl: 32, pill: 999 } as const;

export const PRESS_DURATION_MS = 120;
export const TRANSITION_DURATION_MS = 220;

export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 520;
export const DISABLED_OPACITY = 0.4;
