import type { ReactElement } from "react";
import { TextInput } from "react-native";

import { fitFontSize } from "../../components/fitFontSize";
import { NOTATION_INPUT_PROPS } from "../../components/TextField";
import { MAX_NOTATION_FIELD_LENGTH } from "../../data/schemas";
import { updateSetup } from "../../data/setupSlice";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { createStylesHook, useTheme } from "../../theme/ThemeProvider";
import { FONT_SIZES, FONTS, RADII, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { selectRollerRequest } from "./rollerRequest";

/** The padding of the card and of the field, on both sides. */
const HORIZONTAL_INSET = 56;

export function NotationInput({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { contentWidth } = useLayout();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.setup.textExpr);
  const hasError = useAppSelector((state) => selectRollerRequest(state).error !== null);
  const fontSize = fitFontSize(text, "notation", {
    width: contentWidth - HORIZONTAL_INSET,
    maxSize: height / 2,
    minSize: FONT_SIZES.small,
  });
  return (
    <TextInput
      {...NOTATION_INPUT_PROPS}
      testID="notation-input"
      aria-label="Roll notation"
      value={text}
      onChangeText={(textExpr) => dispatch(updateSetup({ textExpr }))}
      maxLength={MAX_NOTATION_FIELD_LENGTH}
      placeholder="1d20+5"
      placeholderTextColor={colors.inactiveText}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      returnKeyType="done"
      maxFontSizeMultiplier={1}
      style={[styles.input, hasError && styles.invalid, { height, fontSize }]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: FONTS.mono,
    fontVariant: ["no-contextual"],
  },
  invalid: { borderColor: colors.error },
}));
