import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, FIXED_CONTROL_FONT_SCALE } from "../../components/AppText";
import { FieldRow, fieldRowStyles } from "../../components/FieldRow";
import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII, SPACING } from "../../theme/tokens";

export function StatisticTiles({
  tiles,
}: {
  tiles: { label: string; value: string }[];
}): ReactElement {
  const styles = useStyles();
  return (
    <FieldRow>
      {tiles.map(({ label, value }) => (
        <View key={label} accessible style={[fieldRowStyles.field, styles.tile]}>
          <AppText variant="name" size={20} numberOfLines={1} maxFontSizeMultiplier={1}>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </FieldRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    alignItems: "center",
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
}));
