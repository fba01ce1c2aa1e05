const { inlineRequiresPlugin } = require("metro-transform-plugins");

/** Makes Jest evaluate a module of src/ when its import is first used, as Metro does. */
const inlineRequiresPreset = {
  overrides: [{ test: "./src", plugins: [inlineRequiresPlugin] }],
};

module.exports = (api) => ({
  presets: [
    ...(api.env("test") ? [inlineRequiresPreset] : []),
    "module:@react-native/babel-preset",
  ],
  plugins: [
    // Metro does not tree-shake. This plugin imports each Paper component from its own file.
    ...(api.env("production") ? ["react-native-paper/babel"] : []),
    "react-native-worklets/plugin",
  ],
});
