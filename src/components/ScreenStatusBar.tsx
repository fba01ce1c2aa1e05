import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { StatusBar } from "react-native";

import { isSessionOpenAtom } from "../atoms/storedStateAtoms";
import { useAppTheme } from "../theme/theme";

/** Matches the status bar to the theme. The last mounted `StatusBar` wins, so a covered screen has none. */
export function ScreenStatusBar() {
  const { dark } = useAppTheme();
  const isFocused = useIsFocused();
  const isSessionOpen = useAtomValue(isSessionOpenAtom);

  if (!isFocused || isSessionOpen) {
    return null;
  }
  return <StatusBar barStyle={dark ? "light-content" : "dark-content"} />;
}
