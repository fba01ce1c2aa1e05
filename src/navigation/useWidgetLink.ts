import {
  type NavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect } from "react";
import { Linking } from "react-native";

import { isSessionOpenAtom } from "../atoms/storedStateAtoms";
import type { RouteParams } from "../core/routes";

const WIDGET_URL = "puzzlark://alarms";

/** Returns to the Alarm List when the widget is tapped, unless an alarm is ringing. */
export function useWidgetLink(
  container: NavigationContainerRef<RouteParams>,
): void {
  const store = useStore();

  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      if (
        url === WIDGET_URL &&
        !store.get(isSessionOpenAtom) &&
        container.canGoBack()
      ) {
        container.dispatch(StackActions.popToTop());
      }
    });
    return () => subscription.remove();
  }, [container, store]);
}
