import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { SwipeArea } from "../../components/SwipeArea";
import { ADVANTAGE_LABELS } from "../../core/dice/describeRoll";
import { useAppSelector } from "../../data/storeHooks";
import type { SetupField } from "../../data/wheelTargetSlice";
import { FONT_SIZES, SPACING, TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { BitRow } from "./BitRow";
import { CountStepper } from "./CountStepper";
import { ModifierStepper } from "./ModifierStepper";
import { NotationHint } from "./NotationHint";
import { NotationInput } from "./NotationInput";
import { RollButton } from "./RollButton";
import { RollResults } from "./RollResults";
import { SetupLabel } from "./SetupLabel";
import { SetupNumberPad } from "./SetupNumberPad";
import { useRollerActions } from "./useRollerActions";
import { Wheel } from "./Wheel";
import { WristMenuSheet } from "./WristMenuSheet";

const WHEEL_WIDTH = 14;

export function WristRoller(): ReactElement {
  const { contentWidth } = useLayout();
  const { handleSwipe } = useRollerActions();
  const isBinary = useAppSelector((state) => state.setup.mode === "binary");
  const advantageLabel = useAppSelector((state) => ADVANTAGE_LABELS[state.setup.advantage]);
  const [inputField, setInputField] = useState<SetupField | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.screen}>
      <View style={layoutStyles.fill}>
        <SwipeArea testID="control-card" onSwipe={handleSwipe} style={styles.controls}>
          <View style={styles.dieInput}>
            {isBinary ? (
              <BitRow digitSize={32} onRequestInput={() => setInputField("sides")} />
            ) : (
              <NotationInput height={TOUCH_TARGET_SIZE} />
            )}
          </View>
          <View style={[layoutStyles.row, styles.rollRow]}>
            {isBinary && (
              <CountStepper
                height={TOUCH_TARGET_SIZE}
                isMinimal
                onRequestInput={() => setInputField("count")}
              />
            )}
            <RollButton height={64} />
            {isBinary && (
              <ModifierStepper
                height={TOUCH_TARGET_SIZE}
                isMinimal
                onRequestInput={() => setInputField("modifier")}
              />
            )}
          </View>
        </SwipeArea>
        <RollResults dieSize={30} />
        <View style={[layoutStyles.row, styles.footer]}>
          <View style={layoutStyles.fill}>
            {isBinary ? (
              <SetupLabel width={contentWidth * 0.6} maxSize={FONT_SIZES.body} />
            ) : (
              <NotationHint />
            )}
            {advantageLabel && (
              <AppText variant="label" color="accent" maxFontSizeMultiplier={1}>
                {advantageLabel}
              </AppText>
            )}
          </View>
          <PlainIconButton
            icon="ellipsis-horizontal-circle-outline"
            label="Menu"
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </View>
      {isBinary && (
        <View style={styles.wheel}>
          <Wheel width={WHEEL_WIDTH} />
        </View>
      )}
      {inputField && <SetupNumberPad field={inputField} onClose={() => setInputField(null)} />}
      {isMenuOpen && <WristMenuSheet onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row", gap: SPACING.xs, paddingTop: 6 },
  controls: { gap: 6 },
  dieInput: { height: 54, justifyContent: "center" },
  rollRow: { gap: SPACING.xs },
  footer: { paddingLeft: SPACING.sm, gap: 0 },
  wheel: { flexDirection: "row", marginTop: 32, marginBottom: 52 },
});
