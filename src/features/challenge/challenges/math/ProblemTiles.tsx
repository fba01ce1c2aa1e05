import { StyleSheet, Text, View } from "react-native";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { useAppTheme } from "../../../../theme/theme";
import { PieceTile } from "../../components/PieceTile";
import type { ArithmeticProblem } from "./arithmeticProblem";

const OPERATOR_SYMBOLS = { add: "+", subtract: "−", multiply: "×" };

interface ProblemTilesProps {
  problem: ArithmeticProblem;
  tileSize: number;
}

export function ProblemTiles({ problem, tileSize }: ProblemTilesProps) {
  const { colors } = useAppTheme();
  const fontSize = tileSize * 0.58;

  function renderOperand(operand: number) {
    return (
      <PieceTile hue={hues.blue} size={tileSize}>
        <Text
          allowFontScaling={false}
          style={[styles.text, { fontSize, color: hues.blue.onFace }]}
        >
          {operand}
        </Text>
      </PieceTile>
    );
  }

  function renderSymbol(symbol: string) {
    return (
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          { width: fontSize, fontSize, color: colors.onSurface },
        ]}
      >
        {symbol}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      {renderOperand(problem.leftOperand)}
      {renderSymbol(OPERATOR_SYMBOLS[problem.operator])}
      {renderOperand(problem.rightOperand)}
      {renderSymbol("=")}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { fontFamily: fontFamilies.semiBold, textAlign: "center" },
});
