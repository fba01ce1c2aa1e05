import { AppState } from "react-native";

import { createForegroundState } from "../../../../src/core/platform/device/foregroundState";

const appStateListeners = new Set<() => void>();

function setAppState(appState) {
  AppState.currentState = appState;
  appStateListeners.forEach((listener) => listener());
}

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe("createForegroundState", () => {
  it.each([
    ["active", true],
    ["inactive", true],
    ["background", false],
    ["unknown", false],
  ])("maps app state %s to isForeground %s", (appState, expected) => {
    const foregroundState = createForegroundState();

    setAppState(appState);

    expect(foregroundState.isForeground()).toBe(expected);
  });

  it("notifies only when the app leaves or enters the foreground", () => {
    const foregroundState = createForegroundState();
    const reportedValues = [];
    foregroundState.addChangeListener(() =>
      reportedValues.push(foregroundState.isForeground()),
    );

    ["inactive", "background", "inactive", "active"].forEach(setAppState);

    expect(reportedValues).toEqual([false, true]);
  });

  it("does not notify a removed listener", () => {
    const listener = jest.fn();
    const unsubscribe = createForegroundState().addChangeListener(listener);
    unsubscribe();

    setAppState("background");

    expect(listener).not.toHaveBeenCalled();
  });
});
