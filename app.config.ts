import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";

const APPLICATION_ID = "app.nibble.dice";
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = "#080A14";

/** Added by Expo's template and libraries, and unused by the app. */
const UNUSED_PERMISSIONS = [
  "ACTIVITY_RECOGNITION",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

/** A development build loads its JavaScript over the network; see docs/release.md. */
const isDevelopmentBuild = process.env.NIBBLE_BUILD === "development";

const config: ExpoConfig = {
  name: "Nibble",
  slug: "nibble",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: `${BUILD_NUMBER}`,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#12152B",
    },
    // Without HIGH_SAMPLING_RATE_SENSORS, Android 12 and later sample too slowly to see a shake.
    permissions: ["VIBRATE", "HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopmentBuild ? [] : ["INTERNET"])].map(
      (permission) => `android.permission.${permission}`,
    ),
  },
  plugins: [
    [
      "expo-sensors",
      { motionPermission: "Nibble uses motion so that you can shake your phone to roll." },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
