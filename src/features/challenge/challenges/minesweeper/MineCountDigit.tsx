import { StyleSheet, Text } from "react-native";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { useAppTheme } from "../../../../theme/theme";

/** The hues of the counts 1 to 8. */
const COUNT_HUES = [
  hues.blue,
  hues.green,
  hues.coral,
  hues.violet,
  hues.orange,
  hues.teal,
  hues.rose,
  hues.slate,
];

interface MineCountDigitProps {
  adjacentMineCount: number;
  cellSize: number;
}

export function MineCountDigit({
  adjacentMineCount,
  cellSize,
}: MineCountDigitProps) {
  const { dark } = useAppTheme();
  const hue = COUNT_HUES[adjacentMineCount - 1];

  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.digit,
        { color: dark ? hue.face : hue.edge, fontSize: cellSize * 0.7 },
      ]}
    >
      {adjacentMineCount}
    </Text>
  );
}

const styles = StyleSheet.create({
  digit: { fontFamily: fontFamilies.semiBold },
});
