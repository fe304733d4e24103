import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import type { StyleProp, TextInputProps, ViewStyle } from "react-native";

import { createStylesHook, useTheme } from "../theme/ThemeProvider";
import { FONT_SIZES, FONTS, RADII, SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { layoutStyles } from "./layoutStyles";
import { CloseSheetContext } from "./overlay/Sheet";

/** Input settings for notation, which autocorrection would damage. */
export const NOTATION_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;

const INPUT_PROPS_BY_KIND = {
  text: {},
  notation: NOTATION_INPUT_PROPS,
  integer: { keyboardType: "number-pad", selectTextOnFocus: true },
  // The iOS number pad has no minus. Android shows its full keyboard for this type.
  signedInteger: {
    ...NOTATION_INPUT_PROPS,
    keyboardType: "numbers-and-punctuation",
    selectTextOnFocus: true,
  },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  isLabelHidden?: boolean;
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  kind = "text",
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(CloseSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View style={[layoutStyles.tightStack, style]}>
      {!isLabelHidden && (
        <AppText variant="overline" color="secondaryText" aria-hidden>
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        placeholderTextColor={colors.inactiveText}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={1.4}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          kind !== "text" && styles.monospaced,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.track,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZES.large,
  },
  monospaced: { fontFamily: FONTS.mono, fontVariant: ["no-contextual"] },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
