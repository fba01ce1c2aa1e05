/** Directories of src/, highest layer first. A directory imports only from its own layer and lower ones. */
const LAYERS = [
  ["app"],
  ["navigation"],
  ["features"],
  ["components", "hooks"],
  ["services"],
  ["atoms"],
  ["core", "theme"],
  ["models"],
];
const ISOLATED_FEATURES = [
  "alarm",
  "history",
  "purchase",
  "ringing",
  "settings",
];
const DEVICE_LIBRARIES = [
  "@notifee/react-native",
  "@react-native-async-storage/async-storage",
  "react-native-localize",
  "react-native-sensors",
  "react-native-sound",
];

function createDirectoryPattern(directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join("|")})(/|$)`,
    message: "This import breaks the layer order in docs/architecture.md.",
  };
}

function createBoundary(directory, restrictedDirectoryNames, extraPatterns) {
  const patterns = [
    createDirectoryPattern(["dev", "test", ...restrictedDirectoryNames]),
    ...extraPatterns,
  ];
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

function listHigherLayers(directoryName) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directoryName));
  return LAYERS.slice(0, layerIndex).flat();
}

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: "Only src/core/platform/device imports this library.",
};
const siblingChallengePattern = {
  regex: "^\\.\\./[^.]",
  message: "A challenge imports no other challenge.",
};
const featureRestrictions = [
  ...listHigherLayers("features"),
  ...ISOLATED_FEATURES,
];

module.exports = [
  ...LAYERS.flat().map((directoryName) =>
    createBoundary(directoryName, listHigherLayers(directoryName), [
      deviceLibraryPattern,
    ]),
  ),
  createBoundary("core/platform/device", listHigherLayers("core"), []),
  createBoundary("features", featureRestrictions, [deviceLibraryPattern]),
  createBoundary(
    "features/challenge/challenges",
    [...featureRestrictions, "services", "atoms"],
    [
      deviceLibraryPattern,
      siblingChallengePattern,
      { group: ["@react-navigation/*"] },
    ],
  ),
];
