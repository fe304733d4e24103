import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues, randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo, BackHandler } from "react-native";

import { createRandomSource } from "../core/dice/randomSource";
import { deviceFiles } from "./deviceFiles";
import { deviceMotionSensor } from "./deviceMotionSensor";
import type { Services } from "./services";

const KEEP_AWAKE_TAG = "nibble";

/** For optional effects, whose failure must not interrupt a roll. */
function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    // Not getRandomBytes: in development builds that can fall back to an insecure generator.
    randomSource: createRandomSource(getRandomValues),
    haptics: {
      playImpact: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Heavy)),
      playTick: () => ignoreRejection(selectionAsync()),
    },
    motionSensor: deviceMotionSensor,
    files: deviceFiles,
    screenReader: {
      announce: (message) => AccessibilityInfo.announceForAccessibility(message),
      moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
    },
    createId: randomUUID,
    getCurrentDate: () => new Date(),
    keepScreenOn() {
      ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
      return () => ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
    },
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
