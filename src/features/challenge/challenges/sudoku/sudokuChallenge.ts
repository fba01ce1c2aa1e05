import type { ChallengeDefinition } from "../../contract";
import {
  type SudokuAction,
  sudokuRules,
  type SudokuState,
} from "./sudokuRules";
import { SudokuView } from "./SudokuView";

export const sudokuChallenge: ChallengeDefinition<SudokuState, SudokuAction> = {
  rules: sudokuRules,
  View: SudokuView,
  hintKey: "challenges.sudoku.hint",
};
