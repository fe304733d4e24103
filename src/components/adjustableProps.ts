import type { AccessibilityActionEvent, AccessibilityProps } from "react-native";

import type { IntegerRange } from "../core/numbers";

interface Adjustable {
  label: string;
  value: number;
  valueText?: string;
  range: IntegerRange;
  onStep(offset: 1 | -1): void;
  /** Adds the "Type a number" action, the screen reader's equivalent of a hold. */
  onRequestInput?(): void;
}

/** Returns the props that let a screen reader read and adjust a value. */
export function getAdjustableProps(adjustable: Adjustable): AccessibilityProps {
  const { label, value, valueText, range, onStep, onRequestInput } = adjustable;
  return {
    accessible: true,
    // iOS derives the adjustable trait from this role only, not from "slider", and `role` overrides it.
    accessibilityRole: "adjustable",
    role: undefined,
    "aria-label": label,
    "aria-valuemin": range.minimum,
    "aria-valuemax": range.maximum,
    "aria-valuenow": value,
    // Without a text, screen readers read the value as a percentage of the range.
    "aria-valuetext": valueText ?? `${value}`,
    accessibilityActions: [
      { name: "increment" },
      { name: "decrement" },
      ...(onRequestInput ? [{ name: "longpress", label: "Type a number" }] : []),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
      if (actionName === "longpress") onRequestInput?.();
      else onStep(actionName === "increment" ? 1 : -1);
    },
  };
}
