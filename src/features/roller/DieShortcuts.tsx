import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { layoutStyles } from "../../components/layoutStyles";
import { Touchable } from "../../components/Touchable";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { FONT_SIZES, RADII } from "../../theme/tokens";
import { getSetupSides } from "./rollerRequest";
import { chooseDie } from "./setupActions";

const SHORTCUT_SIDES = [4, 6, 8, 10, 12, 20, 100];

export function DieShortcuts(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedSides = useAppSelector((state) => getSetupSides(state.setup));
  return (
    <View role="radiogroup" aria-label="Die" style={styles.row}>
      {SHORTCUT_SIDES.map((sides) => (
        <Touchable
          key={sides}
          role="radio"
          aria-checked={sides === selectedSides}
          hitSlop={3}
          onPress={() => dispatch(chooseDie(sides))}
          style={[layoutStyles.center, styles.shortcut, sides === selectedSides && styles.selected]}
        >
          <AppText
            variant="notation"
            size={FONT_SIZES.small}
            color={sides === selectedSides ? "accent" : "secondaryText"}
            maxFontSizeMultiplier={1}
          >
            d{sides}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", gap: 5 },
  shortcut: {
    flex: 1,
    height: 38,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.accentBorder },
}));
