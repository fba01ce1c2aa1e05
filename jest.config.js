module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver.js",
  roots: ["<rootDir>/__tests__", "<rootDir>/src"],
  testMatch: ["**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setupJest.ts"],
  fakeTimers: {
    doNotFake: [
      "requestAnimationFrame",
      "cancelAnimationFrame",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
    ],
  },
  transform: {
    "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
  },
  transformIgnorePatterns: [
    "node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@notifee|uuid)/)",
  ],
  // The first whole-app test transforms React Native on a cold cache.
  testTimeout: 600_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/**/*.d.ts"],
  coverageThreshold: {
    global: { statements: 90, branches: 90, functions: 90, lines: 90 },
  },
  coverageReporters: ["text-summary", "lcov"],
};
