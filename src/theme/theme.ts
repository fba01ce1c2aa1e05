// Paper's Babel plugin has no path for `MD3LightTheme` or `MD3DarkTheme`, so either bundles every component.
import { DefaultTheme, type MD3Theme, useTheme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { fonts } from "./fonts";
import type { Hue } from "./palette";

export interface AppTheme extends MD3Theme {
  colors: typeof lightColors;
}

/** Paper multiplies this value to get each component's corner radius. */
const ROUNDNESS = 3;

const baseTheme = { ...DefaultTheme, roundness: ROUNDNESS, fonts };

export const appThemes: Record<"light" | "dark", AppTheme> = {
  light: { ...baseTheme, colors: lightColors },
  dark: { ...baseTheme, dark: true, mode: "adaptive", colors: darkColors },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns the hue of a tile that has no colour of its own. */
export function getNeutralHue({ colors }: AppTheme): Omit<Hue, "highlight"> {
  return { face: colors.key, edge: colors.keyEdge, onFace: colors.onSurface };
}
