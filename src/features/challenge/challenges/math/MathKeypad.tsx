import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hues } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";
import { KeypadKey } from "../../components/KeypadKey";
import type { MathAction } from "./mathRules";

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];
const MIN_KEY_HEIGHT = 64;
const KEY_FONT_SIZE = 34;

interface MathKeypadProps {
  onAction(action: MathAction): void;
}

export function MathKeypad({ onAction }: MathKeypadProps) {
  const { t } = useTranslation();

  function renderDigitKey(digit: number) {
    return (
      <KeypadKey
        key={digit}
        label={String(digit)}
        fontSize={KEY_FONT_SIZE}
        style={styles.key}
        onPress={() => onAction({ type: "typeDigit", digit })}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <KeypadKey
          label={t("challenges.math.backspace")}
          icon="backspace-outline"
          hue={hues.slate}
          fontSize={KEY_FONT_SIZE}
          style={styles.key}
          onPress={() => onAction({ type: "deleteDigit" })}
        />
        {renderDigitKey(0)}
        <KeypadKey
          label={t("challenges.math.enter")}
          icon="check-bold"
          hue={hues.amber}
          fontSize={KEY_FONT_SIZE}
          style={styles.key}
          onPress={() => onAction({ type: "submitAnswer" })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    height: "54%",
    minHeight: 4 * MIN_KEY_HEIGHT + 3 * spacing.sm,
    gap: spacing.sm,
  },
  row: { flex: 1, flexDirection: "row", gap: spacing.sm },
  key: { flex: 1 },
});
