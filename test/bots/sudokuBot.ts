import type {
  SudokuAction,
  SudokuState,
} from "../../src/features/challenge/challenges/sudoku/sudokuRules";
import { findSingle } from "../solvers/sudokuSolver";
import type { Bot } from "./Bot";

export const sudokuBot: Bot<SudokuState, SudokuAction> = {
  getAction({ digits, selectedIndex }) {
    const { cellIndex, digit } = findSingle(digits);
    return cellIndex === selectedIndex
      ? { type: "enterDigit", digit }
      : { type: "selectCell", cellIndex };
  },
};
