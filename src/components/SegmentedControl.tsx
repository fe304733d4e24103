import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStylesHook } from "../theme/ThemeProvider";
import { FONT_SIZES, RADII, SPACING, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText, FIXED_CONTROL_FONT_SCALE } from "./AppText";
import { layoutStyles } from "./layoutStyles";
import { Touchable } from "./Touchable";

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isWrist, isNarrow } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrist && styles.stacked, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[layoutStyles.center, styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="control"
                size={isNarrow ? FONT_SIZES.small : 14}
                color={isSelected ? "accent" : "secondaryText"}
                numberOfLines={1}
                maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: "row",
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.inset,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  stacked: { flexDirection: "column" },
  segment: { flexGrow: 1, flexShrink: 1, height: TOUCH_TARGET_SIZE, padding: SPACING.xs },
  pill: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.accentBorder },
}));
