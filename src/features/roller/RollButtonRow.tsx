import type { ReactElement } from "react";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { SwipeArea } from "../../components/SwipeArea";
import { Touchable } from "../../components/Touchable";
import { useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII, SPACING } from "../../theme/tokens";
import { RollButton, selectCanRoll } from "./RollButton";
import { useRollerActions } from "./useRollerActions";
import { useRollerMetrics } from "./useRollerMetrics";

export function RollButtonRow(): ReactElement {
  const styles = useStyles();
  const { rollButtonHeight, gap } = useRollerMetrics();
  const { openBigRoll, handleSwipe } = useRollerActions();
  const canRoll = useAppSelector(selectCanRoll);
  return (
    <SwipeArea onSwipe={handleSwipe} style={[layoutStyles.row, { gap }]}>
      <RollButton height={rollButtonHeight} />
      <Touchable
        testID="big-roll-button"
        aria-label="Big Roll"
        disabled={!canRoll}
        onPress={openBigRoll}
        style={[layoutStyles.center, styles.bigRollButton]}
      >
        <Icon name="expand" />
        <AppText variant="label" color="secondaryText">
          Big
        </AppText>
      </Touchable>
    </SwipeArea>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bigRollButton: {
    width: 56,
    alignSelf: "stretch",
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
}));
