import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { HEXAGON_PATH } from "../../components/dice/dieOutlines";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { Touchable } from "../../components/Touchable";
import { useAppSelector } from "../../data/storeHooks";
import { useTheme } from "../../theme/ThemeProvider";
import { FONT_SIZES } from "../../theme/tokens";
import { selectIsDualitySetup } from "./rollerRequest";
import { StepperCaption } from "./StepperCaption";
import { useStepperControls, type StepperProps } from "./useStepperControls";

export function CountStepper({
  height,
  isMinimal = false,
  onRequestInput,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const isDisabled = useAppSelector(selectIsDualitySetup);
  const { value, isWheelTarget, valueProps, decrementProps, incrementProps } = useStepperControls(
    "count",
    onRequestInput,
  );

  const hexagon = (
    <Touchable
      {...valueProps}
      disabled={isDisabled}
      style={[layoutStyles.center, { width: height, height }]}
    >
      <Svg width={height} height={height} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={HEXAGON_PATH}
          fill={isWheelTarget ? colors.selected : colors.control}
          stroke={isWheelTarget ? colors.accent : colors.inactiveText}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="numeral" size={FONT_SIZES.heading}>
        {isDisabled ? 1 : value}
      </AppText>
    </Touchable>
  );
  if (isMinimal) return hexagon;

  return (
    <View style={[layoutStyles.fill, layoutStyles.tightStack]}>
      <View style={styles.controls}>
        <PlainIconButton disabled={isDisabled} {...decrementProps} />
        {hexagon}
        <PlainIconButton disabled={isDisabled} {...incrementProps} />
      </View>
      <StepperCaption text="Dice" isWheelTarget={isWheelTarget} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
