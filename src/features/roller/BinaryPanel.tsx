import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "../../components/layoutStyles";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import type { SetupField } from "../../data/wheelTargetSlice";
import { SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { BitRow } from "./BitRow";
import { CountStepper } from "./CountStepper";
import { DieShortcuts } from "./DieShortcuts";
import { ModifierStepper } from "./ModifierStepper";
import { SetupLabel } from "./SetupLabel";
import { SetupNumberPad } from "./SetupNumberPad";
import { useRollerMetrics } from "./useRollerMetrics";
import { Wheel } from "./Wheel";

const WHEEL_WIDTH = 36;

export function BinaryPanel({ oddsSummary }: { oddsSummary: ReactNode }): ReactElement {
  const { isShort, contentWidth } = useLayout();
  const { digitSize, stepperHeight } = useRollerMetrics();
  const [inputField, setInputField] = useState<SetupField | null>(null);
  return (
    <View style={styles.panel}>
      <View style={[layoutStyles.row, styles.titleRow]}>
        <Touchable
          accessibilityHint="Type a die size"
          hitSlop={4}
          onPress={() => setInputField("sides")}
          style={[layoutStyles.row, styles.title]}
        >
          <View style={layoutStyles.shrink}>
            <SetupLabel width={contentWidth / 2 - SPACING.xl} maxSize={26} />
          </View>
          <Icon name="create-outline" size={15} color="inactiveText" />
        </Touchable>
        {oddsSummary}
      </View>
      <View style={styles.controls}>
        <View style={styles.panel}>
          <BitRow digitSize={digitSize} onRequestInput={() => setInputField("sides")} />
          <View style={layoutStyles.row}>
            <CountStepper height={stepperHeight} onRequestInput={() => setInputField("count")} />
            <ModifierStepper
              height={stepperHeight}
              onRequestInput={() => setInputField("modifier")}
            />
          </View>
        </View>
        <Wheel width={WHEEL_WIDTH} />
      </View>
      {!isShort && <DieShortcuts />}
      {inputField && <SetupNumberPad field={inputField} onClose={() => setInputField(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 10 },
  titleRow: { height: 36, marginBottom: -2 },
  title: { flex: 1, alignSelf: "stretch", gap: 6 },
  controls: { flex: 1, flexDirection: "row", gap: 10 },
});
