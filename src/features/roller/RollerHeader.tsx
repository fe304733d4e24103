import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { layoutStyles } from "../../components/layoutStyles";
import { createStylesHook } from "../../theme/ThemeProvider";
import { SPACING } from "../../theme/tokens";
import { ModeControl } from "./SetupControls";

export function RollerHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <View accessible role="heading" aria-label="Nibble" style={styles.wordmark}>
        <AppText variant="title" size={26} maxFontSizeMultiplier={1}>
          nibble
        </AppText>
        <View style={styles.wordmarkDot} />
      </View>
      <View style={styles.modeControl}>
        <ModeControl />
      </View>
      <IconButton icon="help" label="Manual" onPress={() => navigation.navigate("Manual")} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { marginTop: SPACING.xs },
  wordmark: { flex: 1, flexDirection: "row", alignItems: "flex-end", gap: 2 },
  wordmarkDot: {
    width: 7,
    height: 7,
    marginBottom: 7,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
  modeControl: { width: 150 },
}));
