import { getAdjustableProps } from "../../components/adjustableProps";
import { layoutStyles } from "../../components/layoutStyles";
import type { PlainIconButtonProps } from "../../components/PlainIconButton";
import type { TouchableProps } from "../../components/Touchable";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { wheelTargetSelected } from "../../data/wheelTargetSlice";
import { selectWheelTarget, SETUP_FIELDS, stepField } from "./setupActions";

export interface StepperProps {
  height: number;
  /** Shows only the value, without its buttons and caption. */
  isMinimal?: boolean;
  onRequestInput(): void;
}

interface StepperControls {
  value: number;
  isWheelTarget: boolean;
  valueProps: TouchableProps;
  decrementProps: PlainIconButtonProps;
  incrementProps: PlainIconButtonProps;
}

const BUTTON_LABELS = {
  count: { decrement: "Fewer dice", increment: "More dice" },
  modifier: { decrement: "Lower modifier", increment: "Raise modifier" },
};

/** The behavior that both steppers share: a tap selects the wheel target, a hold asks for input. */
export function useStepperControls(
  field: "count" | "modifier",
  onRequestInput: () => void,
): StepperControls {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.setup[field]);
  const isWheelTarget = useAppSelector((state) => selectWheelTarget(state) === field);
  const { title, range } = SETUP_FIELDS[field];

  function stepValue(offset: number): void {
    dispatch(wheelTargetSelected(field));
    dispatch(stepField(field, offset));
  }

  const getButtonProps = (name: "decrement" | "increment"): PlainIconButtonProps => ({
    icon: name === "increment" ? "add" : "remove",
    color: "text",
    label: BUTTON_LABELS[field][name],
    testID: `${field}-${name}`,
    onPress: () => stepValue(name === "increment" ? 1 : -1),
    onLongPress: onRequestInput,
    // On a narrow screen the buttons shrink, and the slop restores their touch target.
    style: layoutStyles.shrink,
    hitSlop: 6,
  });

  return {
    value,
    isWheelTarget,
    valueProps: {
      ...getAdjustableProps({ label: title, value, range, onStep: stepValue, onRequestInput }),
      testID: `${field}-value`,
      onPress: () => dispatch(wheelTargetSelected(field)),
      onLongPress: onRequestInput,
    },
    decrementProps: getButtonProps("decrement"),
    incrementProps: getButtonProps("increment"),
  };
}
