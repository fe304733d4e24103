import { useDeferredValue, type ReactElement } from "react";
import { ScrollView } from "react-native";

import { Screen, scrollStyles } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { BackupSection } from "../features/backup/BackupSection";
import { AboutSection } from "../features/settings/AboutSection";
import {
  AppearanceSection,
  RollingSection,
  TableSection,
} from "../features/settings/SettingsSections";

export function SettingsScreen(): ReactElement {
  // The sections below the first screenful are rendered after the first frame.
  const showsAllSections = useDeferredValue(true, false);
  return (
    <Screen>
      <ScreenHeader title="Settings" subtitle="No account, no ads, no tracking" />
      <ScrollView contentContainerStyle={scrollStyles.content}>
        <RollingSection />
        <AppearanceSection />
        {showsAllSections && (
          <>
            <TableSection />
            <BackupSection />
            <AboutSection />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
