import { BackHandler } from "react-native";

import type { BackButton } from "../types";

export function createBackButton(): BackButton {
  return {
    addPressListener(listener) {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
