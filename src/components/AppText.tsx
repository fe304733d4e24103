import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { ColorName } from "../theme/themes";
import { FONT_SIZES, FONTS } from "../theme/tokens";

const variantStyles = StyleSheet.create({
  title: { fontFamily: FONTS.heavy, fontSize: FONT_SIZES.title, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.heavy, fontSize: FONT_SIZES.heading },
  name: { fontFamily: FONTS.semibold, fontSize: FONT_SIZES.large },
  control: { fontFamily: FONTS.semibold, fontSize: FONT_SIZES.body },
  body: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.body },
  caption: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.small },
  label: { fontFamily: FONTS.semibold, fontSize: FONT_SIZES.micro },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: FONT_SIZES.micro,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  notation: { fontFamily: FONTS.mono, fontSize: FONT_SIZES.body, fontVariant: ["no-contextual"] },
  numeral: { fontFamily: FONTS.heavy, fontSize: FONT_SIZES.title },
});

type TextVariant = keyof typeof variantStyles;

/** The limit on system text scaling for text inside a control of fixed size. */
export const FIXED_CONTROL_FONT_SCALE = 1.2;

const MAX_FONT_SCALES: Record<TextVariant, number> = {
  title: 1.3,
  heading: 1.4,
  name: 1.6,
  control: 1.4,
  body: 2,
  caption: 1.8,
  label: FIXED_CONTROL_FONT_SCALE,
  overline: 1.4,
  notation: 1.4,
  numeral: 1,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's font size. */
  size?: number;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  size,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        variantStyles[variant],
        isCentered ? styles.centered : styles.leftAligned,
        { color: colors[color] },
        size !== undefined && { fontSize: size },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  // Explicit, so that a right-to-left name stays aligned with the rest of its row.
  leftAligned: { textAlign: "left" },
});
