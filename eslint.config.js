const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const fs = require("node:fs");

/** A layer may import only the layers after it. */
const LAYERS = [
  "App.tsx",
  "navigation",
  "screens",
  "features",
  "hooks",
  "components",
  "data",
  "services",
  "theme",
  "routes.ts",
  "core",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} may import only lower layers; see docs/architecture.md.`,
}));

const featureZones = fs.readdirSync("./src/features").map((feature) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: [`./${feature}`],
  message: "A feature may not import another feature; compose them in a screen.",
}));

const releaseZone = {
  target: ["./src", "./index.ts"],
  from: ["./dev", "./test", "./e2e", "./bench"],
  message: "Release code may not import development code.",
};

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "test-results", "android", "ios"] },
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES,
        { object: "Math", property: "random", message: "Use a RandomSource." },
        { object: "StyleSheet", property: "absoluteFillObject", message: "It exists only on web." },
        { object: "Alert", property: "alert", message: "Use useConfirmation." },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Color literals belong in src/theme.",
        },
      ],
    },
  },
  {
    files: ["src/core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "redux*", "@reduxjs/*", "expo*", "@expo/*"] },
      ],
    },
  },
]);
