import { installErrorHandlers } from "../../../../../src/core/platform/device/crashReports/installErrorHandlers";

const error = new Error("Failed");

/** Installs the handlers with a reporter whose request takes `requestDurationMs`. */
function installHandlers({
  isDebugBuild = false,
  requestDurationMs = 500,
} = {}) {
  jest.useFakeTimers();
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  const record = jest.fn();
  Object.assign(globalThis, {
    __DEV__: isDebugBuild,
    HermesInternal: { enablePromiseRejectionTracker },
  });
  ErrorUtils.setGlobalHandler(defaultHandler);
  installErrorHandlers({
    record,
    setEnabled: jest.fn(),
    flushReports: () =>
      new Promise((resolve) => setTimeout(resolve, requestDurationMs)),
  });
  return { defaultHandler, enablePromiseRejectionTracker, record };
}

it("records an uncaught error and passes it to the default handler", () => {
  const { defaultHandler, record } = installHandlers();

  ErrorUtils.reportError(error);

  expect(record).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

it.each([
  ["until its request ends", 500, 500],
  ["for at most 2 s", 60_000, 2000],
])(
  "delays a fatal error %s",
  async (_title, requestDurationMs, expectedDelayMs) => {
    const { defaultHandler } = installHandlers({ requestDurationMs });

    ErrorUtils.reportFatalError(error);

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  },
);

it("records an unhandled rejection in a release build", () => {
  const { enablePromiseRejectionTracker, record } = installHandlers();
  const [trackerOptions] = enablePromiseRejectionTracker.mock.lastCall;

  trackerOptions.onUnhandled(1, error);

  expect(record).toHaveBeenCalledWith(error);
});

it("keeps React Native's rejection tracker in a debug build", () => {
  const { enablePromiseRejectionTracker } = installHandlers({
    isDebugBuild: true,
  });

  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
