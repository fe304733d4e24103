const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = "immer|react-redux|@reduxjs";

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
  testTimeout: 60_000,
};
