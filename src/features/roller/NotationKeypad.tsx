import { useState, type ReactElement } from "react";

import {
  BACKSPACE_KEY,
  CLEAR_KEY,
  createDigitKeys,
  Keypad,
  type KeypadKey,
} from "../../components/Keypad";
import { MAX_NOTATION_FIELD_LENGTH } from "../../data/schemas";
import { updateSetup } from "../../data/setupSlice";
import { useAppStore } from "../../data/storeHooks";
import { useLayout } from "../../theme/useLayout";
import { useRollerMetrics } from "./useRollerMetrics";

const DIE_KEY: KeypadKey = { value: "d" };
const PLUS_KEY: KeypadKey = { value: "+", label: "Plus" };
const MINUS_KEY: KeypadKey = { value: "-", text: "−", label: "Minus" };
const KEEP_HIGHEST_KEY: KeypadKey = { value: "kh", label: "Keep highest" };
const EXPLODE_KEY: KeypadKey = { value: "!", label: "Explode" };
const OPTIONS_PAGE_KEY: KeypadKey = {
  value: "options",
  icon: "ellipsis-horizontal",
  label: "More options",
};
const DIGITS_PAGE_KEY: KeypadKey = { value: "digits", text: "123", label: "Numbers" };

const DIGIT_ROWS = [
  [...createDigitKeys("789"), BACKSPACE_KEY],
  [...createDigitKeys("456"), DIE_KEY],
  [...createDigitKeys("123"), PLUS_KEY],
  [KEEP_HIGHEST_KEY, { value: "0" }, OPTIONS_PAGE_KEY, MINUS_KEY],
];

const SHORT_DIGIT_ROWS = [
  [...createDigitKeys("12345"), BACKSPACE_KEY],
  [...createDigitKeys("67890"), CLEAR_KEY],
  [DIE_KEY, PLUS_KEY, MINUS_KEY, KEEP_HIGHEST_KEY, EXPLODE_KEY, OPTIONS_PAGE_KEY],
];

const OPTION_KEYS: KeypadKey[] = [
  { value: "kl", label: "Keep lowest" },
  { value: "dh", label: "Drop highest" },
  { value: "dl", label: "Drop lowest" },
  CLEAR_KEY,
  { value: "r", label: "Reroll" },
  { value: "ro", label: "Reroll once" },
  { value: "min", label: "Minimum" },
  EXPLODE_KEY,
  { value: ">=", label: "At least" },
  { value: "<=", label: "At most" },
  { value: ">", label: "More than" },
  { value: "<", label: "Less than" },
  { value: "dF", label: "Fate dice" },
  { value: "duality", label: "Hope and Fear" },
  DIGITS_PAGE_KEY,
  { value: "d%", label: "Percentile die" },
];

const OPTION_ROWS = [0, 4, 8, 12].map((start) => OPTION_KEYS.slice(start, start + 4));
const SHORT_OPTION_ROWS = [
  OPTION_KEYS.slice(0, 6),
  OPTION_KEYS.slice(6, 12),
  OPTION_KEYS.slice(12),
];

function applyKey(text: string, key: string): string {
  if (key === CLEAR_KEY.value) return "";
  if (key === BACKSPACE_KEY.value) return text.replace(/(duality|min|[kd][hl]|[^])$/iu, "");
  return (text + key).slice(0, MAX_NOTATION_FIELD_LENGTH);
}

/** Edits the end of the text. An option key returns to the digits, since a number usually follows. */
export function NotationKeypad(): ReactElement {
  const store = useAppStore();
  const { isShort } = useLayout();
  const { keyHeight, keyGap } = useRollerMetrics();
  const [showsOptions, setShowsOptions] = useState(false);

  function handleKeyPress(key: string): void {
    setShowsOptions(key === OPTIONS_PAGE_KEY.value);
    if (key === OPTIONS_PAGE_KEY.value || key === DIGITS_PAGE_KEY.value) return;
    store.dispatch(updateSetup({ textExpr: applyKey(store.getState().setup.textExpr, key) }));
  }

  const digitRows = isShort ? SHORT_DIGIT_ROWS : DIGIT_ROWS;
  const optionRows = isShort ? SHORT_OPTION_ROWS : OPTION_ROWS;
  return (
    <Keypad
      rows={showsOptions ? optionRows : digitRows}
      keyHeight={keyHeight}
      gap={keyGap}
      onKeyPress={handleKeyPress}
    />
  );
}
