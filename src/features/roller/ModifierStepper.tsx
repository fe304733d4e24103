import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { fitFontSize } from "../../components/fitFontSize";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { Touchable } from "../../components/Touchable";
import { formatSignedInteger } from "../../core/text";
import { useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { FONT_SIZES, RADII, TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { selectIsDualitySetup } from "./rollerRequest";
import { StepperCaption } from "./StepperCaption";
import { useStepperControls, type StepperProps } from "./useStepperControls";

export function ModifierStepper({
  height,
  isMinimal = false,
  onRequestInput,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const isPerDie = useAppSelector(
    (state) => state.settings.modifierMode === "perDie" && !selectIsDualitySetup(state),
  );
  const { value, isWheelTarget, valueProps, decrementProps, incrementProps } = useStepperControls(
    "modifier",
    onRequestInput,
  );
  const text = value === 0 ? "0" : formatSignedInteger(value);
  const maxSize = isPerDie || isMinimal ? FONT_SIZES.large : FONT_SIZES.heading;

  const pill = (
    <View style={[styles.pill, isWheelTarget && styles.wheelTarget, { height }]}>
      {!isMinimal && <PlainIconButton {...decrementProps} />}
      <Touchable {...valueProps} style={[layoutStyles.center, styles.value]}>
        <AppText
          variant="numeral"
          size={fitFontSize(text, "numeral", { width: TOUCH_TARGET_SIZE, maxSize })}
        >
          {text}
        </AppText>
        {isPerDie && (
          <AppText
            variant="label"
            color="secondaryText"
            maxFontSizeMultiplier={1}
            style={styles.suffix}
          >
            each
          </AppText>
        )}
      </Touchable>
      {!isMinimal && <PlainIconButton {...incrementProps} />}
    </View>
  );
  if (isMinimal) return pill;

  return (
    <View style={[layoutStyles.fill, layoutStyles.tightStack]}>
      {pill}
      <StepperCaption text="Modifier" isWheelTarget={isWheelTarget} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  wheelTarget: { borderColor: colors.accent },
  value: { flexGrow: 1, minWidth: TOUCH_TARGET_SIZE, alignSelf: "stretch" },
  suffix: { marginTop: -4 },
}));
