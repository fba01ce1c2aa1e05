import { AppState } from "react-native";

import type { ForegroundState } from "./alarmAdapterOptions";

/** iOS reports "inactive" while a system alert or Control Center covers the visible app. */
function isForeground(): boolean {
  return (
    AppState.currentState === "active" || AppState.currentState === "inactive"
  );
}

/** A listener runs only when the value of `isForeground` changes. */
export function createForegroundState(): ForegroundState {
  return {
    isForeground,
    addChangeListener(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener("change", () => {
        if (isForeground() !== wasForeground) {
          wasForeground = isForeground();
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
