const { inlineRequiresPlugin } = require("metro-transform-plugins");

const { devDependencies } = require("./package.json");

/**
 * Metro evaluates a module when its import is first used. This preset makes Jest do the same in
 * the files that rely on it. Elsewhere it would only slow the tests.
 */
const inlineRequiresPreset = {
  overrides: [
    {
      test: [
        "./src/app",
        "./src/navigation",
        "./src/features/challenge/catalog.ts",
        "./src/features/ringing/components/SessionFlow.tsx",
        "./src/core/platform/device/accelerometer.ts",
      ],
      plugins: [inlineRequiresPlugin],
    },
  ],
};

module.exports = (api) => ({
  presets: [
    ...(api.env("test") ? [inlineRequiresPreset] : []),
    [
      "module:@react-native/babel-preset",
      // Without the version, Babel copies its newer helpers into every module that uses them.
      { enableBabelRuntime: devDependencies["@babel/runtime"] },
    ],
  ],
  plugins: [
    // Metro does not tree-shake. This plugin imports each Paper component from its own file.
    ...(api.env("production") ? ["react-native-paper/babel"] : []),
    "react-native-worklets/plugin",
  ],
});
