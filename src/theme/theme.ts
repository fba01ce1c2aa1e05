import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { fonts } from "./fonts";
import type { Hue } from "./palette";

export interface AppTheme extends MD3Theme {
  colors: typeof lightColors;
}

/** Paper multiplies this value to get each component's corner radius. */
const ROUNDNESS = 3;

export const appThemes: Record<"light" | "dark", AppTheme> = {
  light: { ...MD3LightTheme, roundness: ROUNDNESS, fonts, colors: lightColors },
  dark: { ...MD3DarkTheme, roundness: ROUNDNESS, fonts, colors: darkColors },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns the hue of a tile that has no colour of its own. */
export function getNeutralHue({ colors }: AppTheme): Omit<Hue, "highlight"> {
  return { face: colors.key, edge: colors.keyEdge, onFace: colors.onSurface };
}
