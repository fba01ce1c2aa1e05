import { AccessibilityInfo } from "react-native";

import type { ScreenReader } from "../types";

export function createScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    addChangeListener(listener) {
      const subscription = AccessibilityInfo.addEventListener(
        "screenReaderChanged",
        listener,
      );
      return () => subscription.remove();
    },
  };
}
