import { useEffect, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { AppText } from "../../components/AppText";
import { fitFontSize } from "../../components/fitFontSize";
import { layoutStyles } from "../../components/layoutStyles";
import { formatBreakdown } from "../../core/dice/describeRoll";
import type { Glow } from "../../core/dice/glow";
import type { RollResult } from "../../core/dice/resolveRoll";
import { formatInteger } from "../../core/text";
import { useTheme } from "../../theme/ThemeProvider";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { CyclingTotal } from "./CyclingTotal";
import { ResultBadge } from "./ResultBadge";
import type { RollAnimation } from "./timing";

const MAX_LARGE_BREAKDOWN_LENGTH = 40;

const SMALL_LINE_HEIGHT = 17;
const MAX_BREAKDOWN_HEIGHT_FRACTION = 0.3;

interface BigTotalProps {
  result: RollResult;
  glow: Glow | null;
  animation: RollAnimation;
  isSettled: boolean;
}

function SettledTotal({
  text,
  glow,
  fontSize,
}: {
  text: string;
  glow: Glow | null;
  fontSize: number;
}): ReactElement {
  const { dice } = useTheme();
  const scale = useSharedValue(1.2);
  useEffect(() => scale.set(withSpring(1, { damping: 12, stiffness: 320, mass: 0.6 })), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={animatedStyle}>
      <AppText
        testID="big-roll-result"
        variant="numeral"
        size={fontSize}
        style={{ color: dice[glow ?? "neutral"].text }}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

/** The total and every value of one roll. Its height is the same before and after it settles. */
export function BigTotal({ result, glow, animation, isSettled }: BigTotalProps): ReactElement {
  const { height } = useWindowDimensions();
  const { contentWidth, isWrist } = useLayout();
  const maxSize = Math.min(FONT_SIZES.bigTotal, height * (isWrist ? 0.2 : 0.185));
  const totalText = formatInteger(result.total);
  const fontSize = fitFontSize(`${totalText}0`, "numeral", { width: contentWidth, maxSize });
  const breakdown = formatBreakdown(result);
  const isBreakdownLarge = !isWrist && breakdown.length <= MAX_LARGE_BREAKDOWN_LENGTH;

  return (
    <View style={styles.block}>
      <View style={[layoutStyles.center, { height: maxSize * 1.15 }]}>
        {isSettled ? (
          <SettledTotal text={totalText} glow={glow} fontSize={fontSize} />
        ) : (
          <CyclingTotal result={result} animation={animation} fontSize={fontSize} />
        )}
      </View>
      <View
        aria-hidden={!isSettled}
        style={[styles.block, !isWrist && styles.details, !isSettled && styles.hidden]}
      >
        <ResultBadge result={result} glow={glow} />
        <AppText
          testID="big-roll-breakdown"
          size={isBreakdownLarge ? FONT_SIZES.large : FONT_SIZES.small}
          color="secondaryText"
          isCentered
          numberOfLines={Math.floor(
            (height * (isWrist ? 0.16 : MAX_BREAKDOWN_HEIGHT_FRACTION)) / SMALL_LINE_HEIGHT,
          )}
          maxFontSizeMultiplier={1.2}
        >
          {breakdown === totalText ? "" : breakdown}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: "center" },
  details: { minHeight: 76, gap: SPACING.md },
  hidden: { opacity: 0 },
});
