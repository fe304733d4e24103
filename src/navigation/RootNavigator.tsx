import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import type { FavoritesStackParams, RootStackParams, TabParams } from "../routes";
import type { BigRollScreen } from "../screens/BigRollScreen";
import { FavoriteDetailScreen } from "../screens/FavoriteDetailScreen";
import { FavoriteEditorScreen } from "../screens/FavoriteEditorScreen";
import { FavoritesScreen } from "../screens/FavoritesScreen";
import { HistoryScreen } from "../screens/HistoryScreen";
import { InitiativeScreen } from "../screens/InitiativeScreen";
import { ManualScreen } from "../screens/ManualScreen";
import { RollerScreen } from "../screens/RollerScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { StatisticsScreen } from "../screens/StatisticsScreen";
import { useTheme } from "../theme/ThemeProvider";
import { TabBar } from "./TabBar";

const RootStack = createNativeStackNavigator<RootStackParams>();
const FavoritesStack = createNativeStackNavigator<FavoritesStackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const SCREEN_OPTIONS = { headerShown: false };

/** A transition would show the Roller's new total through Big Roll. */
const BIG_ROLL_OPTIONS = { animation: "none", gestureEnabled: false } as const;

/**
 * Defers evaluating three until Big Roll first opens. Not `import()`: the dev server cannot serve
 * a split bundle from outside its root, which is dev/.
 */
function loadBigRollScreen(): typeof BigRollScreen {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("../screens/BigRollScreen").BigRollScreen;
}

function FavoritesNavigator(): ReactElement {
  return (
    <FavoritesStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <FavoritesStack.Screen name="FavoriteList" component={FavoritesScreen} />
      <FavoritesStack.Screen name="FavoriteDetail" component={FavoriteDetailScreen} />
    </FavoritesStack.Navigator>
  );
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName="Roll"
      backBehavior="initialRoute"
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Favorites" component={FavoritesNavigator} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Roll" component={RollerScreen} />
      <Tabs.Screen name="Initiative" component={InitiativeScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { isDark, gradients } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: gradients.background[1] },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen
          name="BigRoll"
          getComponent={loadBigRollScreen}
          options={BIG_ROLL_OPTIONS}
        />
        <RootStack.Screen name="FavoriteEditor" component={FavoriteEditorScreen} />
        <RootStack.Screen name="Statistics" component={StatisticsScreen} />
        <RootStack.Screen name="Manual" component={ManualScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
