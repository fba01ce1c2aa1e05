import { configureFonts, DefaultTheme } from "react-native-paper";

/**
 * Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
 * Select a weight by family. A bold `fontWeight` makes Android fall back to the system font.
 */
export const fontFamilies = {
  regular: "Rubik-Regular",
  medium: "Rubik-Medium",
  semiBold: "Rubik-SemiBold",
} as const;

function getFontFamily(variant: string): string {
  if (variant.startsWith("display") || variant.startsWith("headline")) {
    return fontFamilies.semiBold;
  }
  if (variant.startsWith("title") || variant.startsWith("label")) {
    return fontFamilies.medium;
  }
  return fontFamilies.regular;
}

export const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(DefaultTheme.fonts).map((variant) => [
      variant,
      {
        fontFamily: getFontFamily(variant),
        fontWeight: "400",
        letterSpacing: 0,
      } as const,
    ]),
  ),
});
