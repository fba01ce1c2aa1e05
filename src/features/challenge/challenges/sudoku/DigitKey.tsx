import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Icon } from "react-native-paper";

import { PressableTile } from "../../../../components/PressableTile";
import { fontFamilies } from "../../../../theme/fonts";
import { getNeutralHue, useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import { SIDE_LENGTH } from "./sudokuGrid";
import type { SudokuState } from "./sudokuRules";

interface DigitKeyProps {
  stateAtom: Atom<SudokuState>;
  digit: number;
  onPress(): void;
}

/** A key with one dot for each missing copy of its digit, or a check mark when none is missing. */
export function DigitKey({ stateAtom, digit, onPress }: DigitKeyProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { colors } = theme;
  const placedCount = useStateSelector(
    stateAtom,
    ({ digits }) => digits.filter((cellDigit) => cellDigit === digit).length,
  );
  const missingCount = Math.max(SIDE_LENGTH - placedCount, 0);

  return (
    <PressableTile
      aria-label={String(digit)}
      accessibilityHint={t("challenges.sudoku.keyHint", { missingCount })}
      hue={getNeutralHue(theme)}
      style={styles.key}
      onPress={onPress}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.digit,
          { color: missingCount === 0 ? colors.success : colors.onSurface },
        ]}
      >
        {digit}
      </Text>
      <View style={styles.dots}>
        {missingCount === 0 && (
          <Icon source="check-bold" size={12} color={colors.success} />
        )}
        {Array.from({ length: missingCount }, (_dot, dotIndex) => (
          <View
            key={dotIndex}
            style={[styles.dot, { backgroundColor: colors.onSurfaceVariant }]}
          />
        ))}
      </View>
    </PressableTile>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1 },
  digit: { fontFamily: fontFamilies.medium, fontSize: 28, lineHeight: 32 },
  dots: { height: 12, flexDirection: "row", alignItems: "center", gap: 2 },
  dot: { width: 3, height: 3, borderRadius: 1 },
});
