import { useMemo, useState, type ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { GradientFill } from "../../components/GradientFill";
import { layoutStyles } from "../../components/layoutStyles";
import { SwipeArea, type SwipeDirection } from "../../components/SwipeArea";
import { ADVANTAGE_LABELS } from "../../core/dice/describeRoll";
import { getRollGlow } from "../../core/dice/glow";
import { resolveRoll } from "../../core/dice/resolveRoll";
import { formatRollRequest } from "../../core/dice/rollRequest";
import type { Roll } from "../../data/schemas";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { useShakeGesture } from "../../hooks/useShakeGesture";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { BigTotal } from "./BigTotal";
import { DiceStage } from "./DiceStage";
import { GlowBackdrop } from "./GlowBackdrop";
import type { Rectangle } from "./scene/layoutDice";
import { useBigRoll } from "./useBigRoll";

export function BigRollView({
  firstRoll,
  onClose,
}: {
  firstRoll: Roll;
  onClose(): void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { gutter, contentWidth, isWrist, isShort } = useLayout();
  const glowSettings = useAppSelector(selectGlowSettings);
  const { roll, animation, isSettled, handleTap, rollAgain } = useBigRoll(firstRoll);
  const result = useMemo(() => resolveRoll(roll), [roll]);
  const glow = getRollGlow(result, glowSettings);
  const [stageArea, setStageArea] = useState<Rectangle | null>(null);
  useShakeGesture(rollAgain);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "down") onClose();
    else if (direction === "up") rollAgain();
  }

  const padding = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: insets.bottom + gutter,
    paddingHorizontal: (width - contentWidth) / 2,
  };
  return (
    <SwipeArea
      testID="big-roll"
      onSwipe={handleSwipe}
      onAccessibilityEscape={onClose}
      style={layoutStyles.fill}
    >
      <GradientFill gradient="background" />
      <GlowBackdrop glow={isSettled ? glow : null} />
      {stageArea && (
        <DiceStage result={result} animation={animation} isSettled={isSettled} area={stageArea} />
      )}
      <Pressable
        role="button"
        aria-label={isSettled ? "Roll again" : "Skip to the result"}
        onPress={handleTap}
        style={StyleSheet.absoluteFill}
      />
      <View style={[layoutStyles.fill, styles.passThrough, padding]}>
        <View style={[layoutStyles.row, styles.passThrough]}>
          <View style={[layoutStyles.wrappingRow, layoutStyles.fill, styles.title]}>
            <AppText
              variant="notation"
              size={isWrist ? FONT_SIZES.small : FONT_SIZES.large}
              numberOfLines={isWrist ? 1 : 2}
              style={layoutStyles.shrink}
            >
              {formatRollRequest(result.request)}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {ADVANTAGE_LABELS[roll.advantage]}
            </AppText>
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <View
          style={[layoutStyles.fill, layoutStyles.inert, !isWrist && styles.stage]}
          onLayout={({ nativeEvent: { layout } }) => setStageArea(layout)}
        />
        <View style={layoutStyles.inert}>
          <BigTotal
            key={roll.id}
            result={result}
            glow={glow}
            animation={animation}
            isSettled={isSettled}
          />
          {!isWrist && (
            <AppText
              aria-hidden
              variant="caption"
              color="secondaryText"
              isCentered
              style={{ marginTop: isShort ? SPACING.sm : 48 }}
            >
              {isSettled ? "Tap to roll again · swipe down to close" : "Tap to skip"}
            </AppText>
          )}
        </View>
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
  title: { rowGap: 0, pointerEvents: "none" },
  stage: { marginTop: SPACING.md },
});
