import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { Slider as AwesomeSlider } from "react-native-awesome-slider";
import { useSharedValue } from "react-native-reanimated";

import { clampToRange, type IntegerRange } from "../core/numbers";
import { createStylesHook, useTheme } from "../theme/ThemeProvider";
import { RADII, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { getAdjustableProps } from "./adjustableProps";
import { layoutStyles } from "./layoutStyles";
import { PlainIconButton } from "./PlainIconButton";

const THUMB_SIZE = 28;

interface SliderProps {
  label: string;
  value: number;
  valueText?: string;
  range: IntegerRange;
  /** The side of the thumb that is drawn in the accent color. */
  highlightedSide: "below" | "above";
  onChange(value: number): void;
}

/** An integer slider between two buttons that step it by one. */
export function Slider({ highlightedSide, onChange, ...adjustable }: SliderProps): ReactElement {
  const { label, value, range } = adjustable;
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const progress = useSharedValue(value);
  const minimum = useSharedValue(range.minimum);
  const maximum = useSharedValue(range.maximum);
  useEffect(() => progress.set(value), [progress, value]);

  const changeValue = (newValue: number): void =>
    onChange(clampToRange(Math.round(newValue), range));
  const stepValue = (offset: number): void => changeValue(value + offset);
  const getTrackColor = (side: SliderProps["highlightedSide"]): string =>
    side === highlightedSide ? gradients.accent[1] : colors.track;

  return (
    <View style={layoutStyles.row}>
      <PlainIconButton icon="remove" label={`Lower ${label}`} onPress={() => stepValue(-1)} />
      <View style={layoutStyles.fill} {...getAdjustableProps({ ...adjustable, onStep: stepValue })}>
        <AwesomeSlider
          progress={progress}
          minimumValue={minimum}
          maximumValue={maximum}
          onValueChange={changeValue}
          onSlidingComplete={(finalValue) => progress.set(Math.round(finalValue))}
          sliderHeight={6}
          thumbWidth={THUMB_SIZE}
          theme={{
            minimumTrackTintColor: getTrackColor("below"),
            maximumTrackTintColor: getTrackColor("above"),
          }}
          renderBubble={() => null}
          renderThumb={() => <View style={styles.thumb} />}
          containerStyle={styles.track}
          style={styles.touchArea}
        />
      </View>
      <PlainIconButton icon="add" label={`Raise ${label}`} onPress={() => stepValue(1)} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { flex: 0, flexBasis: "auto", height: TOUCH_TARGET_SIZE },
  track: { borderRadius: RADII.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.thumb,
  },
}));
