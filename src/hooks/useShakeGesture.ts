import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState, Keyboard } from "react-native";

import { useIsOverlayOpen } from "../components/overlay/Overlay";
import type { ShakeDetector } from "../core/shakeDetector";
import { useAppSelector } from "../data/storeHooks";
import { useServices } from "../services/ServicesContext";

/** Screens share one detector, so that the shake that opens Big Roll does not roll there again. */
export const ShakeDetectorContext = createContext<ShakeDetector | null>(null);

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

/** Calls `onShake` while the screen is focused, in the foreground, with no sheet or keyboard open. */
export function useShakeGesture(onShake: () => void): void {
  const { motionSensor } = useServices();
  const detector = use(ShakeDetectorContext);
  const isEnabled = useAppSelector((state) => state.settings.shake);
  const sensitivity = useAppSelector((state) => state.settings.shakeSensitivity);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const isOverlayOpen = useIsOverlayOpen();
  const isListening = isEnabled && isFocused && isInForeground && !isOverlayOpen;
  const handleShake = useEffectEvent(onShake);

  useEffect(() => {
    if (!isListening) return;
    return motionSensor.subscribe((reading) => {
      if (!Keyboard.isVisible() && detector?.processReading(reading, sensitivity)) handleShake();
    });
  }, [detector, isListening, motionSensor, sensitivity]);
}
