import {
  type NavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect } from "react";

import {
  activeSessionAtom,
  isSessionOpenAtom,
} from "../atoms/storedStateAtoms";
import type { RouteParams } from "../core/routes";

/** Makes "Good morning" lead to the Alarm List. A test, or an open editor, keeps the stack. */
export function useListAfterRing(
  container: NavigationContainerRef<RouteParams>,
): void {
  const store = useStore();

  useEffect(
    () =>
      store.sub(isSessionOpenAtom, () => {
        const session = store.get(activeSessionAtom);
        if (
          session === null ||
          session.kind === "test" ||
          !container.isReady()
        ) {
          return;
        }
        const routes = container.getRootState()?.routes ?? [];
        if (
          routes.length > 1 &&
          routes.every(({ name }) => name !== "AlarmEditor")
        ) {
          container.dispatch(StackActions.popToTop());
        }
      }),
    [container, store],
  );
}
