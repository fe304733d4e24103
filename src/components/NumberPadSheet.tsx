import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { describeRangeError } from "../core/fieldSchemas";
import { isInRange, type IntegerRange } from "../core/numbers";
import { formatInteger, formatRange } from "../core/text";
import { useServices } from "../services/ServicesContext";
import { createStylesHook } from "../theme/ThemeProvider";
import { FONT_SIZES, RADII, SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText } from "./AppText";
import { Button, type ButtonTone } from "./Button";
import { BACKSPACE_KEY, CLEAR_KEY, createDigitKeys, Keypad, type KeypadKey } from "./Keypad";
import { layoutStyles } from "./layoutStyles";
import { Sheet, useCloseSheet } from "./overlay/Sheet";

const MAX_DIGIT_COUNT = 5;
const SIGN_KEY: KeypadKey = { value: "sign", text: "±", label: "Change sign" };

interface NumberPadAction {
  label: string;
  tone: ButtonTone;
  onSubmit(value: number): void;
}

interface NumberPadProps {
  title: string;
  range: IntegerRange;
  /** Shown until a digit is typed, and submitted if none is. */
  currentValue?: number | null;
  /** The buttons that follow Cancel. */
  actions: NumberPadAction[];
}

export function createOkActions(onSubmit: (value: number) => void): NumberPadAction[] {
  return [{ label: "OK", tone: "accent", onSubmit }];
}

function getKeyRows(range: IntegerRange, isWrist: boolean): KeypadKey[][] {
  const extraKey = range.minimum < 0 ? SIGN_KEY : CLEAR_KEY;
  if (isWrist) {
    return [
      [...createDigitKeys("123"), BACKSPACE_KEY],
      [...createDigitKeys("456"), extraKey],
      createDigitKeys("7890"),
    ];
  }
  return [...["123", "456", "789"].map(createDigitKeys), [extraKey, { value: "0" }, BACKSPACE_KEY]];
}

function NumberPad({ title, range, currentValue = null, actions }: NumberPadProps): ReactElement {
  const styles = useStyles();
  const { isWrist, isShort } = useLayout();
  const { screenReader } = useServices();
  const closeSheet = useCloseSheet();
  const [digits, setDigits] = useState("");
  const [isNegative, setIsNegative] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);

  const magnitude = digits === "" ? currentValue : Number(digits);
  const value = magnitude !== null && isNegative ? 0 - magnitude : magnitude;
  const isValid = value !== null && isInRange(value, range);
  // Only OK reveals a value that is too low, since more digits may follow.
  const hasError = !isValid && (wasRefused || Math.abs(value ?? 0) > range.maximum);
  const valueText =
    (isNegative && !value ? "−" : "") + (value === null ? "" : formatInteger(value));

  function handleKeyPress(key: string): void {
    setWasRefused(false);
    if (key === SIGN_KEY.value) setIsNegative(!isNegative);
    else if (key === CLEAR_KEY.value) setDigits("");
    else if (key === BACKSPACE_KEY.value) setDigits(digits.slice(0, -1));
    else if (digits.length < MAX_DIGIT_COUNT) setDigits(`${Number(digits + key)}`);
  }

  function submitValue(action: NumberPadAction): void {
    if (isValid) {
      action.onSubmit(value);
      closeSheet();
    } else {
      setWasRefused(true);
      screenReader.announce(describeRangeError(range));
    }
  }

  const wristHint = isWrist ? `${title}, ${formatRange(range)}` : " ";
  const phoneKeyHeight = isShort ? 44 : 54;
  return (
    <View style={isWrist ? layoutStyles.tightStack : styles.pad}>
      <View
        style={[
          layoutStyles.center,
          styles.display,
          hasError && styles.invalid,
          { height: isWrist ? 32 : phoneKeyHeight + 16 },
        ]}
      >
        <AppText
          testID="number-pad-value"
          aria-live="polite"
          variant="notation"
          size={isWrist ? FONT_SIZES.heading : 36}
          color={digits === "" ? "inactiveText" : "text"}
          maxFontSizeMultiplier={1}
        >
          {valueText}
        </AppText>
      </View>
      <AppText
        variant={isWrist ? "label" : "caption"}
        color={hasError ? "error" : "secondaryText"}
        isCentered
      >
        {hasError ? describeRangeError(range) : wristHint}
      </AppText>
      <Keypad
        rows={getKeyRows(range, isWrist)}
        keyHeight={isWrist ? 34 : phoneKeyHeight}
        gap={isWrist ? 3 : 6}
        onKeyPress={handleKeyPress}
      />
      <View style={[layoutStyles.row, isWrist ? layoutStyles.tightStack : styles.actions]}>
        <Button label="Cancel" onPress={closeSheet} style={styles.action} />
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            tone={action.tone}
            onPress={() => submitValue(action)}
            style={styles.action}
          />
        ))}
      </View>
    </View>
  );
}

interface NumberPadSheetProps extends NumberPadProps {
  /** Replaces the range hint. */
  subtitle?: string;
  onClose(): void;
}

export function NumberPadSheet({
  subtitle,
  onClose,
  ...padProps
}: NumberPadSheetProps): ReactElement {
  const { isWrist } = useLayout();
  return (
    <Sheet
      title={padProps.title}
      subtitle={subtitle ?? `From ${formatRange(padProps.range)}`}
      hasHeader={!isWrist}
      hasCloseButton={false}
      onClose={onClose}
    >
      <NumberPad {...padProps} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pad: { gap: SPACING.sm },
  display: {
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.error },
  actions: { marginTop: SPACING.xs },
  action: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
}));
