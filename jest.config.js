const expoPreset = require("jest-expo/jest-preset");

// These ship ES modules or worklets.
const TRANSFORMED_PACKAGES = "immer|react-redux|@reduxjs|@gorhom";

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}|`),
  ),
  // The entry that Metro uses. The prebuilt one has no compiled worklets.
  moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
  testTimeout: 60_000,
};
