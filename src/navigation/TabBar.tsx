import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { layoutStyles } from "../components/layoutStyles";
import { RAISED_TAB_OVERLAP } from "../components/Screen";
import { TAB_ICONS } from "../components/tabIcons";
import { Touchable } from "../components/Touchable";
import type { TabParams } from "../routes";
import { createStylesHook } from "../theme/ThemeProvider";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";

const RAISED_TAB_SIZE = 54;

/** The tabs, with Roll raised in the center. The wrist layout uses the Roller's menu instead. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { isWrist } = useLayout();
  if (isWrist) return null;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParams;
    const isFocused = index === state.index;
    const color = isFocused ? "accent" : "secondaryText";
    const icon = (
      <Icon
        name={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={name === "Roll" ? 26 : 23}
        color={color}
      />
    );

    function selectTab(): void {
      // A nested stack listens to this event to return to its first screen.
      navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (!isFocused) navigation.navigate(name);
    }

    return (
      <Touchable
        key={route.key}
        testID={`tab-${name.toLowerCase()}`}
        role="tab"
        aria-selected={isFocused}
        onPress={selectTab}
        style={styles.tab}
      >
        {name === "Roll" ? (
          <View
            style={[layoutStyles.center, styles.raisedIcon, isFocused && styles.focusedRaisedIcon]}
          >
            {icon}
          </View>
        ) : (
          icon
        )}
        <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {name}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(SPACING.xs, insets.bottom - SPACING.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.inset },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  tab: { flex: 1, height: 54, alignItems: "center", justifyContent: "flex-end", gap: 3 },
  raisedIcon: {
    position: "absolute",
    top: -RAISED_TAB_OVERLAP,
    width: RAISED_TAB_SIZE,
    height: RAISED_TAB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  focusedRaisedIcon: { borderColor: colors.accent },
}));
