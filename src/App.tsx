import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { ErrorBoundary } from "./components/ErrorBoundary";
import { ICON_FONT } from "./components/Icon";
import { ConfirmationProvider } from "./components/overlay/ConfirmationProvider";
import { ToastHost } from "./components/overlay/ToastHost";
import { createShakeDetector } from "./core/shakeDetector";
import { useAppSelector } from "./data/storeHooks";
import { useLoadedStore } from "./hooks/useLoadedStore";
import { ShakeDetectorContext } from "./hooks/useShakeGesture";
import { RootNavigator } from "./navigation/RootNavigator";
import { LoadErrorScreen } from "./screens/LoadErrorScreen";
import { RecoveryScreen } from "./screens/RecoveryScreen";
import type { Services } from "./services/services";
import { ServicesContext, useServices } from "./services/ServicesContext";
import { ThemeProvider, useTheme } from "./theme/ThemeProvider";
import { FONT_ASSETS } from "./theme/tokens";

void preventAutoHideAsync();

/** Applies the theme and the settings to the status bar, the root view and the display. */
function SystemAppearance(): ReactElement {
  const { isDark, gradients } = useTheme();
  const { keepScreenOn } = useServices();
  const keepsScreenOn = useAppSelector((state) => state.settings.keepScreenOn);
  useEffect(() => void setBackgroundColorAsync(gradients.background[1]), [gradients]);
  useEffect(() => (keepsScreenOn ? keepScreenOn() : undefined), [keepsScreenOn, keepScreenOn]);
  return <StatusBar style={isDark ? "light" : "dark"} />;
}

function LoadedApp({ onReload }: { onReload(): void }): ReactElement {
  const themeMode = useAppSelector((state) => state.settings.theme);
  const loadFailures = useAppSelector((state) => state.loadFailures);
  const [shakeDetector] = useState(createShakeDetector);
  useEffect(() => void hideAsync(), []);
  return (
    <ThemeProvider mode={themeMode}>
      <SystemAppearance />
      <ErrorBoundary renderFallback={(retry) => <RecoveryScreen onRetry={retry} />}>
        <ShakeDetectorContext value={shakeDetector}>
          <ConfirmationProvider>
            {loadFailures.length > 0 ? (
              <LoadErrorScreen failures={loadFailures} onRetry={onReload} />
            ) : (
              <RootNavigator />
            )}
          </ConfirmationProvider>
        </ShakeDetectorContext>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

/** Renders nothing, and so keeps the splash screen, until fonts and stored data are loaded. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  const { store, reloadStore } = useLoadedStore(services);
  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <LoadedApp onReload={reloadStore} />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
