jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () => ({
  createAsyncStorage: () => ({}),
}));
jest.mock("react-native-localize", () => ({}));
jest.mock("react-native-sound", () => ({}));

const SHARED_MODULES = {
  NativeAppInfo: {
    getAppVersion: () => "1.0.0 (1)",
    getDeviceModel: () => "Phone",
  },
  NativeBilling: {},
  NativeTimeZone: {},
};

/** Evaluates the release entry's dependencies in a build that links only `alarmModules` for alarms. */
function createDependenciesWith(alarmModules: object) {
  jest.resetModules();
  Object.assign(
    require("react-native").NativeModules,
    SHARED_MODULES,
    alarmModules,
  );
  return require("../../../../src/core/platform/device/createDeviceDependencies").createDeviceDependencies();
}

it.each([
  ["Android", { NativeAndroidAlarms: { onStateChanged: jest.fn() } }, true],
  ["iOS", { NativeIosAlarms: { onAlarmsChanged: jest.fn() } }, false],
])(
  "selects the %s adapter without the other platform's module",
  (_platformName, alarmModules, expectedSupport) => {
    const { systemAlarms } = createDependenciesWith(alarmModules);

    expect(systemAlarms.supportsSoundOptions).toBe(expectedSupport);
  },
);

it("throws when no alarm module is linked", () => {
  expect(() => createDependenciesWith({})).toThrow("No alarm module is linked");
});
