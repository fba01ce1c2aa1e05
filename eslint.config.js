const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const importBoundaries = require("./scripts/eslint/importBoundaries");

const LOCAL_DATE_METHOD =
  "/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)?String|to(Date|Time)String)$/";
const STALE_ZONE_MESSAGE =
  "Hermes caches the time zone. Use timeZone.getUtcOffsetMs through src/core/time.";

const WORKLET_HOOK = "/^use(Animated(Props|Reaction|Style)|DerivedValue)$/";
const KNOWN_WORKLET =
  "/^(clamp|interpolate|interpolateColor|scheduleOnRN|with[A-Z].*|getSegmentPose)$/";

module.exports = [
  { ignores: ["android", "ios", "build", "coverage", "vendor"] },
  // The preset does not match .mts files.
  ...reactNativeConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      curly: "error",
      "no-empty": "error",
      "no-void": ["error", { allowAsStatement: true }],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-console": "error",
      "react-native/no-color-literals": "error",
      "no-restricted-syntax": [
        "error",
        ...[
          `MemberExpression[property.name=${LOCAL_DATE_METHOD}]`,
          "MemberExpression[object.name='Intl'][property.name='DateTimeFormat']",
          "NewExpression[callee.name='Date'][arguments.length>1]",
        ].map((selector) => ({ selector, message: STALE_ZONE_MESSAGE })),
        {
          selector: `CallExpression[callee.name=${WORKLET_HOOK}] CallExpression > Identifier.callee[name!=${KNOWN_WORKLET}]`,
          message:
            'On a phone a worklet can call only worklets. Give the function a "worklet" directive and add it to KNOWN_WORKLET.',
        },
      ],
    },
  },
  ...importBoundaries,
];
