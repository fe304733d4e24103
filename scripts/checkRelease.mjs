// Checks the output of `npm run build` and the generated native configuration: npm run check:release

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const RELEASE_DIRECTORY = "dist/release";
const MAX_ANDROID_EXPORT_BYTES = 5_800_000;
const APPLICATION_ID = "app.nibble.dice";

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Returns the configuration that prebuild would generate, without writing native projects. */
function introspectConfig(buildKind) {
  const expoArguments = ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"];
  return JSON.parse(
    execFileSync(process.execPath, expoArguments, {
      env: { ...process.env, NIBBLE_BUILD: buildKind },
    }),
  );
}

function listPermissions(config) {
  return config._internal.modResults.android.manifest.manifest["uses-permission"].map(
    ({ $: attributes }) => ({
      name: attributes["android:name"].replace("android.permission.", ""),
      isRemoved: attributes["tools:node"] === "remove",
    }),
  );
}

function listGrantedPermissions(config) {
  return listPermissions(config)
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ name }) => name)
    .sort();
}

function checkBundles() {
  const { fileMetadata } = readJson(path.join(RELEASE_DIRECTORY, "metadata.json"));
  for (const platform of ["ios", "android"]) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readJson(path.join(RELEASE_DIRECTORY, `${bundle}.map`));
    const projectSources = sources.filter((source) => !source.includes("node_modules"));
    assert.ok(projectSources.includes("/src/App.tsx"), `${platform} source map lacks /src/App.tsx`);
    const developmentSources = projectSources.filter((source) =>
      /^\/(dev|test|e2e|bench)\//.test(source),
    );
    assert.deepEqual(developmentSources, [], `${platform} bundle contains development code`);

    const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const byteCount = [...filePaths].reduce(
      (sum, filePath) => sum + statSync(path.join(RELEASE_DIRECTORY, filePath)).size,
      0,
    );
    console.log(`${platform} export: ${(byteCount / 1e6).toFixed(2)} MB`);
    if (platform === "android")
      assert.ok(
        byteCount <= MAX_ANDROID_EXPORT_BYTES,
        `android export exceeds ${MAX_ANDROID_EXPORT_BYTES} bytes`,
      );
  }
}

function checkAndroid(config) {
  const [application] = config._internal.modResults.android.manifest.manifest.application;
  assert.equal(config.android.package, APPLICATION_ID);
  assert.equal(application.$["android:allowBackup"], "true");
  assert.deepEqual(listGrantedPermissions(config), ["HIGH_SAMPLING_RATE_SENSORS", "VIBRATE"]);
  // Libraries declare these in their own manifests, which Gradle merges unless they are removed.
  for (const name of [
    "INTERNET",
    "ACTIVITY_RECOGNITION",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ]) {
    assert.ok(
      listPermissions(config).some(
        (permission) => permission.name === name && permission.isRemoved,
      ),
      `${name} is not removed`,
    );
  }
}

function checkIos(config) {
  const { infoPlist } = config._internal.modResults.ios;
  assert.equal(config.ios.bundleIdentifier, APPLICATION_ID);
  assert.equal(infoPlist.CFBundleShortVersionString, readJson("package.json").version);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ["NSMotionUsageDescription"],
  );
  assert.match(infoPlist.NSMotionUsageDescription, /shake/);
}

const releaseConfig = introspectConfig("release");
checkAndroid(releaseConfig);
checkIos(releaseConfig);
assert.ok(
  listGrantedPermissions(introspectConfig("development")).includes("INTERNET"),
  "development build lacks INTERNET",
);
checkBundles();
console.log("Release checks passed.");
