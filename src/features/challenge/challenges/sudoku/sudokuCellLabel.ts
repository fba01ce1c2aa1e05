import { i18n } from "../../../../core/i18n";
import { getCellNumbers } from "../../logic/cellNumbers";
import { EMPTY_DIGIT, SIDE_LENGTH } from "./sudokuGrid";

interface CellContent {
  digit: number;
  isGiven: boolean;
  hasConflict: boolean;
}

/** Returns what a screen reader says for a cell, such as "Row 1, column 2, 7, clue". */
export function getCellLabel(
  cellIndex: number,
  { digit, isGiven, hasConflict }: CellContent,
): string {
  const digitKey = isGiven ? "given" : "entered";
  const label = i18n.t(
    `challenges.sudoku.cell.${digit === EMPTY_DIGIT ? "empty" : digitKey}`,
    {
      ...getCellNumbers(cellIndex, SIDE_LENGTH),
      digit,
    },
  );
  return hasConflict
    ? i18n.t("challenges.sudoku.conflictLabel", { label })
    : label;
}
