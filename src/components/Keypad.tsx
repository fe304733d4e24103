import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/ThemeProvider";
import { FONT_SIZES, RADII } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { Touchable } from "./Touchable";

export interface KeypadKey {
  /** Passed to `onKeyPress`, and shown unless there is a `text` or an `icon`. */
  value: string;
  text?: string;
  icon?: IconName;
  /** For screen readers, where the text does not explain the key. */
  label?: string;
}

export const BACKSPACE_KEY: KeypadKey = {
  value: "backspace",
  icon: "backspace-outline",
  label: "Delete",
};
export const CLEAR_KEY: KeypadKey = { value: "clear", text: "C", label: "Clear" };

export function createDigitKeys(digits: string): KeypadKey[] {
  return [...digits].map((value) => ({ value }));
}

interface KeypadProps {
  rows: readonly (readonly KeypadKey[])[];
  keyHeight: number;
  gap: number;
  /** A hold on the backspace key is reported as `CLEAR_KEY.value`. */
  onKeyPress(value: string): void;
}

export function Keypad({ rows, keyHeight, gap, onKeyPress }: KeypadProps): ReactElement {
  const styles = useStyles();
  const renderKey = (key: KeypadKey): ReactElement => {
    const text = key.text ?? key.value;
    return (
      <Touchable
        key={key.value}
        aria-label={key.label}
        hitSlop={gap / 2}
        onPress={() => onKeyPress(key.value)}
        onLongPress={key === BACKSPACE_KEY ? () => onKeyPress(CLEAR_KEY.value) : undefined}
        style={[layoutStyles.center, styles.key, { height: keyHeight }]}
      >
        {key.icon ? (
          <Icon name={key.icon} color="accent" />
        ) : (
          <AppText
            variant="name"
            size={text.length > 2 ? FONT_SIZES.body : FONT_SIZES.heading}
            color={/^\d$/.test(text) ? "text" : "accent"}
            maxFontSizeMultiplier={1}
          >
            {text}
          </AppText>
        )}
      </Touchable>
    );
  };
  return (
    <View style={{ gap }}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[layoutStyles.row, { gap }]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  key: { flex: 1, borderRadius: RADII.sm, backgroundColor: colors.control },
}));
