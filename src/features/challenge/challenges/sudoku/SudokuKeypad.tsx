import { type Atom, useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { hues } from "../../../../theme/palette";
import { MIN_TOUCH_SIZE, spacing } from "../../../../theme/spacing";
import { KeypadKey } from "../../components/KeypadKey";
import { DigitKey } from "./DigitKey";
import { getCellLabel } from "./sudokuCellLabel";
import { EMPTY_DIGIT } from "./sudokuGrid";
import type { SudokuAction, SudokuState } from "./sudokuRules";

const KEY_GAP = 6;

interface SudokuKeypadProps {
  stateAtom: Atom<SudokuState>;
  onAction(action: SudokuAction): void;
}

export function SudokuKeypad({ stateAtom, onAction }: SudokuKeypadProps) {
  const { t } = useTranslation();
  const store = useStore();

  /** A screen reader's focus stays on the key, so the changed cell is announced. */
  function handleKeyPress(action: SudokuAction) {
    onAction(action);
    const { givens, digits, conflicts, selectedIndex } = store.get(stateAtom);
    AccessibilityInfo.announceForAccessibility(
      getCellLabel(selectedIndex, {
        digit: digits[selectedIndex],
        isGiven: givens[selectedIndex] !== EMPTY_DIGIT,
        hasConflict: conflicts[selectedIndex],
      }),
    );
  }

  function renderDigitKey(digit: number) {
    return (
      <DigitKey
        key={digit}
        stateAtom={stateAtom}
        digit={digit}
        onPress={() => handleKeyPress({ type: "enterDigit", digit })}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.row}>{[1, 2, 3, 4, 5].map(renderDigitKey)}</View>
      <View style={styles.row}>
        {[6, 7, 8, 9].map(renderDigitKey)}
        <KeypadKey
          label={t("challenges.sudoku.erase")}
          icon="eraser"
          hue={hues.slate}
          style={styles.key}
          onPress={() => handleKeyPress({ type: "eraseDigit" })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    height: "25%",
    minHeight: 2 * MIN_TOUCH_SIZE + KEY_GAP,
    gap: KEY_GAP,
    marginTop: spacing.sm,
  },
  row: { flex: 1, flexDirection: "row", gap: KEY_GAP },
  key: { flex: 1 },
});
