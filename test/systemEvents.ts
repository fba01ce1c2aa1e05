import { act } from "@testing-library/react-native";
import { AppState, BackHandler, Linking } from "react-native";

/** Replaces `emitter.addEventListener`, and returns the listeners of an event, newest first. */
function captureListeners(emitter) {
  const subscriptions = new Set<{
    eventName: string;
    listener: (event?: unknown) => unknown;
  }>();
  emitter.addEventListener = (eventName, listener) => {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  };
  return (eventName: string) =>
    [...subscriptions]
      .filter((subscription) => subscription.eventName === eventName)
      .map(({ listener }) => listener)
      .reverse();
}

const getAppStateListeners = captureListeners(AppState);
const getBackListeners = captureListeners(BackHandler);
const getLinkListeners = captureListeners(Linking);

export async function setAppState(
  status: "active" | "inactive" | "background",
) {
  AppState.currentState = status;
  await act(async () =>
    getAppStateListeners("change").forEach((listener) => listener(status)),
  );
}

/** Presses Android's Back, and returns whether the app handled it. */
export async function pressSystemBack(): Promise<boolean> {
  return act(async () =>
    getBackListeners("hardwareBackPress").some((listener) => listener()),
  );
}

export async function tapWidget() {
  await act(async () =>
    getLinkListeners("url").forEach((listener) =>
      listener({ url: "puzzlark://alarms" }),
    ),
  );
}
