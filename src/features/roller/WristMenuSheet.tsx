import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ActionRow } from "../../components/ActionRow";
import type { IconName } from "../../components/Icon";
import { Sheet } from "../../components/overlay/Sheet";
import { TAB_ICONS } from "../../components/tabIcons";
import { ModeControl, SetupAdvantageControl } from "./SetupControls";
import { useRollerActions } from "./useRollerActions";

const OTHER_TABS = ["Favorites", "History", "Initiative", "Settings"] as const;

/** What the wrist layout has no room to show: the other screens, advantage and the mode. */
export function WristMenuSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const { openBigRoll } = useRollerActions();
  const renderItem = (title: string, icon: IconName, openScreen: () => void): ReactElement => (
    <ActionRow
      key={title}
      title={title}
      icon={icon}
      onPress={() => {
        onClose();
        openScreen();
      }}
    />
  );
  return (
    <Sheet title="Menu" onClose={onClose}>
      <View>
        {renderItem("Big Roll", "expand", openBigRoll)}
        {OTHER_TABS.map((screen) =>
          renderItem(screen, TAB_ICONS[screen], () => navigation.navigate("Tabs", { screen })),
        )}
        {renderItem("Manual", "help", () => navigation.navigate("Manual"))}
      </View>
      <SetupAdvantageControl />
      <ModeControl />
    </Sheet>
  );
}
