import type { Atom } from "jotai";
import { Pressable, StyleSheet, Text } from "react-native";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { radii } from "../../../../theme/spacing";
import { type AppTheme, useAppTheme } from "../../../../theme/theme";
import { ScaleIn } from "../../components/ScaleIn";
import { useStateSelector } from "../../hooks/useStateSelector";
import { getCellLabel } from "./sudokuCellLabel";
import { EMPTY_DIGIT } from "./sudokuGrid";
import {
  type CellHighlight,
  getCellHighlight,
  type SudokuAction,
  type SudokuState,
} from "./sudokuRules";

interface SudokuCellProps {
  stateAtom: Atom<SudokuState>;
  cellIndex: number;
  left: number;
  top: number;
  size: number;
  onAction(action: SudokuAction): void;
}

function getCellColors(
  { colors, dark }: AppTheme,
  highlight: CellHighlight,
  isGiven: boolean,
  hasConflict: boolean,
) {
  if (highlight === "selected") {
    const hue = hasConflict ? hues.coral : hues.amber;
    return { backgroundColor: hue.face, color: hue.onFace };
  }
  if (hasConflict) {
    return {
      backgroundColor: colors.errorContainer,
      color: colors.onErrorContainer,
    };
  }
  if (highlight === "equalDigit") {
    return { backgroundColor: hues.amber.highlight, color: hues.amber.onFace };
  }
  const peerColor = dark ? colors.key : colors.boardCell;
  const plainColor = dark ? colors.boardCell : colors.surface;
  const enteredColor = dark ? hues.sky.face : colors.primary;
  return {
    backgroundColor: highlight === "peer" ? peerColor : plainColor,
    color: isGiven ? colors.onSurface : enteredColor,
  };
}

/** Givens are bold and conflicts are underlined, so colour is not the only signal. */
export function SudokuCell({
  stateAtom,
  cellIndex,
  left,
  top,
  size,
  onAction,
}: SudokuCellProps) {
  const theme = useAppTheme();
  const digit = useStateSelector(stateAtom, ({ digits }) => digits[cellIndex]);
  const isGiven = useStateSelector(
    stateAtom,
    ({ givens }) => givens[cellIndex] !== EMPTY_DIGIT,
  );
  const hasConflict = useStateSelector(
    stateAtom,
    ({ conflicts }) => conflicts[cellIndex],
  );
  const highlight = useStateSelector(stateAtom, (state) =>
    getCellHighlight(state, cellIndex),
  );
  const { backgroundColor, color } = getCellColors(
    theme,
    highlight,
    isGiven,
    hasConflict,
  );
  const isSelected = highlight === "selected";

  const digitText = (
    <Text
      allowFontScaling={false}
      style={[
        isGiven ? styles.givenDigit : styles.enteredDigit,
        hasConflict && styles.conflictingDigit,
        { color, fontSize: size * 0.64 },
      ]}
    >
      {digit}
    </Text>
  );

  return (
    <Pressable
      role="radio"
      aria-label={getCellLabel(cellIndex, { digit, isGiven, hasConflict })}
      aria-checked={isSelected}
      style={({ pressed }) => [
        styles.cell,
        {
          left,
          top,
          width: size,
          height: size,
          backgroundColor,
          borderColor: theme.colors.onSurface,
        },
        (isSelected || pressed) && styles.outlinedCell,
      ]}
      onPress={() => onAction({ type: "selectCell", cellIndex })}
    >
      {isGiven && digitText}
      {!isGiven && digit !== EMPTY_DIGIT && (
        <ScaleIn key={digit}>{digitText}</ScaleIn>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.cell,
  },
  outlinedCell: { borderWidth: 2 },
  givenDigit: { fontFamily: fontFamilies.semiBold },
  enteredDigit: { fontFamily: fontFamilies.regular },
  conflictingDigit: { textDecorationLine: "underline" },
});
