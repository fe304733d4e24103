import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "../../components/AppText";
import { GradientFill } from "../../components/GradientFill";
import { layoutStyles } from "../../components/layoutStyles";
import { LONG_PRESS_DELAY_MS, pressStyles } from "../../components/Touchable";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { BIT_VALUES, flipBit, selectWheelTarget } from "./setupActions";

const MAX_TAP_DISTANCE = 14;
const ACCESSIBILITY_ACTIONS = [
  { name: "activate" },
  { name: "longpress", label: "Type a die size" },
];

interface BitRowProps {
  digitSize: number;
  onRequestInput(): void;
}

function BitCell({
  index,
  digitSize,
  onRequestInput,
}: BitRowProps & { index: number }): ReactElement {
  const styles = useStyles();
  const { isWrist } = useLayout();
  const dispatch = useAppDispatch();
  const isSet = useAppSelector((state) => state.setup.bits[index] === "1");
  const isOverridden = useAppSelector((state) => state.setup.customSides !== null);
  const isWheelTarget = useAppSelector((state) => selectWheelTarget(state) === "sides");
  const [isPressed, setIsPressed] = useState(false);
  const bitValue = BIT_VALUES[index]!;
  const flipDigit = (): void => dispatch(flipBit(bitValue));

  const gesture = Gesture.Exclusive(
    Gesture.LongPress().minDuration(LONG_PRESS_DELAY_MS).runOnJS(true).onStart(onRequestInput),
    Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .runOnJS(true)
      .onBegin(() => setIsPressed(true))
      .onStart(flipDigit)
      .onFinalize(() => setIsPressed(false)),
  );

  const isLit = isSet && !isOverridden;
  const color = isLit ? "onAccent" : "inactiveText";
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`bit-${bitValue}`}
        accessible
        focusable
        role="switch"
        aria-label={`Digit worth ${bitValue}`}
        aria-checked={isSet}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "longpress" ? onRequestInput() : flipDigit()
        }
        style={[
          layoutStyles.center,
          styles.cell,
          isWheelTarget && styles.wheelTarget,
          isLit && styles.lit,
          isOverridden && styles.overridden,
          isPressed && pressStyles.pressed,
        ]}
      >
        {isLit && <GradientFill gradient="accent" borderRadius={RADII.md} />}
        <AppText
          variant="notation"
          size={digitSize}
          color={color}
          maxFontSizeMultiplier={1}
          style={{ lineHeight: digitSize * 1.2 }}
        >
          {isSet ? "1" : "0"}
        </AppText>
        {!isWrist && (
          <AppText variant="label" color={color}>
            {bitValue}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

/** The four binary digits. A tap flips one; a hold asks for a typed die size. */
export function BitRow(props: BitRowProps): ReactElement {
  const styles = useStyles();
  const { isWrist } = useLayout();
  return (
    <View style={[styles.row, { gap: isWrist ? SPACING.xs : SPACING.sm }]}>
      {BIT_VALUES.map((bitValue, index) => (
        <BitCell key={bitValue} index={index} {...props} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flex: 1, flexDirection: "row" },
  cell: {
    flex: 1,
    borderRadius: RADII.md,
    backgroundColor: colors.inset,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  wheelTarget: { boxShadow: `inset 0 0 0 1px ${colors.accentBorder}` },
  lit: { boxShadow: `0 4px 16px ${colors.accentGlow}` },
  overridden: { opacity: 0.45 },
}));
