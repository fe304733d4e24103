import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, FIXED_CONTROL_FONT_SCALE } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import type { HitPoints } from "../../core/initiative/combatant";
import { createStylesHook, useTheme } from "../../theme/ThemeProvider";
import { RADII, TOUCH_TARGET_SIZE } from "../../theme/tokens";

interface HitPointMeterProps {
  name: string;
  hitPoints: HitPoints;
  onPress(): void;
}

export function HitPointMeter({
  name,
  hitPoints: { current, maximum },
  onPress,
}: HitPointMeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fraction = current / maximum;
  return (
    <Touchable
      aria-label={`${name}, ${current} of ${maximum} hit points`}
      onPress={onPress}
      style={styles.meter}
    >
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      >
        <AppText
          variant="control"
          size={14}
          color={current === 0 ? "secondaryText" : "text"}
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {current}
        </AppText>
        {` / ${maximum}`}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              width: `${fraction * 100}%`,
              backgroundColor: fraction > 0.5 ? colors.max : colors.error,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: {
    minWidth: 60,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 5,
  },
  track: { alignSelf: "stretch", borderRadius: RADII.pill, backgroundColor: colors.track },
  bar: { height: 4, borderRadius: RADII.pill },
}));
