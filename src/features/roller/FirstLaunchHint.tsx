import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { updateSetup } from "../../data/setupSlice";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII, SPACING } from "../../theme/tokens";

export function FirstLaunchHint(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(
    ({ setup }) => !setup.isHintDismissed && setup.mode === "binary",
  );
  if (!isVisible) return null;
  return (
    <View style={[layoutStyles.row, styles.hint]}>
      <View style={layoutStyles.fill}>
        <AppText variant="control" color="accent">
          The digits add up to your die
        </AppText>
        <AppText variant="caption">Tap 4 and 2 for a d6. 0000 is a d20.</AppText>
      </View>
      <PlainIconButton
        icon="close"
        label="Dismiss hint"
        onPress={() => dispatch(updateSetup({ isHintDismissed: true }))}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hint: {
    gap: 0,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
}));
