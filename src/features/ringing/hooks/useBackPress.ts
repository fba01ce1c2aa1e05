import { useEffect } from "react";

import { useServices } from "../../../hooks/useServices";

/** Handles Android's Back with `onBackPress` and keeps it from the screens underneath. */
export function useBackPress(onBackPress: () => void): void {
  const { backButton } = useServices().dependencies;

  useEffect(
    () => backButton.addPressListener(onBackPress),
    [backButton, onBackPress],
  );
}
