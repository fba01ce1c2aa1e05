import { StyleSheet, Text } from "react-native";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { type AppTheme, useAppTheme } from "../../../../theme/theme";

/** Returns the colours of the counts 1 to 4. A higher count uses the text colour. */
function getCountColors({ colors, dark }: AppTheme): string[] {
  const shade = dark ? "face" : "edge";
  return [
    hues.blue[shade],
    colors.success,
    hues.coral[shade],
    hues.violet[shade],
  ];
}

interface MineCountDigitProps {
  adjacentMineCount: number;
  cellSize: number;
}

export function MineCountDigit({
  adjacentMineCount,
  cellSize,
}: MineCountDigitProps) {
  const theme = useAppTheme();
  const color =
    getCountColors(theme)[adjacentMineCount - 1] ?? theme.colors.onSurface;

  return (
    <Text
      allowFontScaling={false}
      style={[styles.digit, { color, fontSize: cellSize * 0.7 }]}
    >
      {adjacentMineCount}
    </Text>
  );
}

const styles = StyleSheet.create({
  digit: { fontFamily: fontFamilies.semiBold },
});
