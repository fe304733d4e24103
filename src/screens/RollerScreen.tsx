import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "../components/layoutStyles";
import { RAISED_TAB_OVERLAP, Screen } from "../components/Screen";
import { useAppSelector } from "../data/storeHooks";
import { OddsSummary } from "../features/odds/OddsSummary";
import { ControlCard } from "../features/roller/ControlCard";
import { QuickRollRow } from "../features/roller/QuickRollRow";
import { RollButtonRow } from "../features/roller/RollButtonRow";
import { RollerHeader } from "../features/roller/RollerHeader";
import { selectRollerRequest } from "../features/roller/rollerRequest";
import { RollResults } from "../features/roller/RollResults";
import { SetupAdvantageControl } from "../features/roller/SetupControls";
import { useRollerActions } from "../features/roller/useRollerActions";
import { useRollerMetrics } from "../features/roller/useRollerMetrics";
import { WristRoller } from "../features/roller/WristRoller";
import { useShakeGesture } from "../hooks/useShakeGesture";
import { useLayout } from "../theme/useLayout";

function SetupOddsSummary(): ReactElement | null {
  const { request } = useAppSelector(selectRollerRequest);
  return request && <OddsSummary request={request} />;
}

function PhoneRoller(): ReactElement {
  const { isShort } = useLayout();
  const { gap, dieSize } = useRollerMetrics();
  return (
    <View style={[layoutStyles.fill, styles.content]}>
      <View style={{ gap }}>
        <RollerHeader />
        <ControlCard oddsSummary={<SetupOddsSummary />} />
        <SetupAdvantageControl />
        <RollButtonRow />
      </View>
      <RollResults dieSize={dieSize} />
      {!isShort && <QuickRollRow />}
    </View>
  );
}

export function RollerScreen(): ReactElement {
  const { isWrist } = useLayout();
  useShakeGesture(useRollerActions().openBigRoll);
  return <Screen>{isWrist ? <WristRoller /> : <PhoneRoller />}</Screen>;
}

const styles = StyleSheet.create({ content: { paddingBottom: RAISED_TAB_OVERLAP + 2 } });
