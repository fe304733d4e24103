import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { RollTotal } from "../../components/dice/RollTotal";
import { GradientFill } from "../../components/GradientFill";
import { Icon } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { Touchable } from "../../components/Touchable";
import { ADVANTAGE_LABELS, describeTotal, formatOutcomeLabel } from "../../core/dice/describeRoll";
import { formatRollRequest, type RollRequest } from "../../core/dice/rollRequest";
import type { RootState } from "../../data/store";
import { useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { FONT_SIZES, RADII, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { selectRollerRequest } from "./rollerRequest";
import { useLastRoll } from "./useLastRoll";
import { useRollerActions } from "./useRollerActions";

export function selectCanRoll(state: RootState): boolean {
  return selectRollerRequest(state).request !== null;
}

function formatCaption(
  request: RollRequest,
  name: string | null,
  outcomeLabel: string | null,
): string {
  return [name ?? formatRollRequest(request), ADVANTAGE_LABELS[request.advantage], outcomeLabel]
    .filter(Boolean)
    .join(" · ");
}

function selectSetupCaption(state: RootState): string {
  const { request } = selectRollerRequest(state);
  return request ? formatCaption(request, null, null) : "";
}

/** Rolls on a tap and opens the manual on a hold. Shows the last total and what produced it. */
export function RollButton({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const { isWrist, isShort, contentWidth } = useLayout();
  const navigation = useNavigation();
  const { rollSetup } = useRollerActions();
  const canRoll = useAppSelector(selectCanRoll);
  const lastRoll = useLastRoll();
  const setupCaption = useAppSelector((state) => (lastRoll ? "" : selectSetupCaption(state)));
  const caption = lastRoll
    ? formatCaption(
        lastRoll.result.request,
        lastRoll.roll.name,
        formatOutcomeLabel(lastRoll.result),
      )
    : setupCaption;
  const borderRadius = Math.min(RADII.xl, height * 0.38);

  return (
    <Touchable
      testID="roll-button"
      aria-label={
        lastRoll ? `Roll. Last total ${describeTotal(lastRoll.result)}` : `Roll ${caption}`
      }
      disabled={!canRoll}
      onPress={rollSetup}
      onLongPress={() => navigation.navigate("Manual")}
      style={[styles.button, !isWrist && styles.wideButton, { height, borderRadius }]}
    >
      <GradientFill gradient="roll" borderRadius={borderRadius} />
      <View style={[StyleSheet.absoluteFill, styles.highlight, { borderRadius }]} />
      {!isWrist && (
        <View style={layoutStyles.fill}>
          <AppText
            variant="numeral"
            size={isShort ? FONT_SIZES.large : FONT_SIZES.heading}
            color="onRoll"
            style={styles.title}
          >
            ROLL
          </AppText>
          <AppText
            testID="roll-caption"
            variant="label"
            size={FONT_SIZES.small}
            color="onRoll"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
          >
            {caption}
          </AppText>
        </View>
      )}
      {lastRoll ? (
        <RollTotal
          testID="roll-total"
          rollId={lastRoll.roll.id}
          total={lastRoll.roll.total}
          color="onRoll"
          maxSize={Math.min(FONT_SIZES.total, height * 0.65)}
          maxWidth={contentWidth * 0.32}
        />
      ) : (
        <Icon name="dice" size={height * 0.45} color="onRoll" />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    boxShadow: `0 10px 28px ${colors.rollGlow}`,
  },
  wideButton: { paddingHorizontal: SPACING.xl, gap: SPACING.sm },
  highlight: { boxShadow: `inset 0 1px 0 ${colors.rollHighlight}` },
  title: { letterSpacing: 2 },
}));
