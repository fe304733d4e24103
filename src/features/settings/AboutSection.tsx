import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import packageJson from "../../../package.json";
import { ActionRow } from "../../components/ActionRow";
import { CardSection } from "../../components/CardSection";
import { layoutStyles } from "../../components/layoutStyles";
import { RowText } from "../../components/RowText";

const PRIVACY_STATEMENT =
  "Nibble collects nothing and never goes online. Your rolls, favorites and parties stay on this " +
  "phone. They are included in the phone's own backup if you have that on, and in any backup " +
  "file that you export.";

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <CardSection title="About">
      <ActionRow
        title="Manual"
        icon="book-outline"
        hasChevron
        onPress={() => navigation.navigate("Manual")}
      />
      <View accessible style={layoutStyles.row}>
        <RowText title="Privacy" description={PRIVACY_STATEMENT} />
      </View>
      <View accessible style={layoutStyles.row}>
        <RowText title="Nibble" description={`Version ${packageJson.version}`} />
      </View>
    </CardSection>
  );
}
