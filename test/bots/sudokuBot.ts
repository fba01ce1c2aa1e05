import type {
  SudokuAction,
  SudokuState,
} from "../../src/features/challenge/challenges/sudoku/sudokuRules";
import { findSingle } from "../solvers/sudokuSolver";

export function chooseSudokuAction({
  digits,
  selectedIndex,
}: SudokuState): SudokuAction {
  const { cellIndex, digit } = findSingle(digits);
  return cellIndex === selectedIndex
    ? { type: "enterDigit", digit }
    : { type: "selectCell", cellIndex };
}
