import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import { generateSudoku } from "./sudokuGenerator";
import { arePeers, EMPTY_DIGIT } from "./sudokuGrid";

const GIVEN_COUNTS: Record<Difficulty, number> = {
  easy: 40,
  medium: 32,
  hard: 26,
};

/** Each array has 81 cells in row order. */
export interface SudokuState {
  givens: readonly number[];
  /** The givens and the player's digits. */
  digits: readonly number[];
  /** True for a cell whose digit is also in one of its peers. */
  conflicts: readonly boolean[];
  selectedIndex: number;
}

export type SudokuAction =
  | { type: "selectCell"; cellIndex: number }
  | { type: "enterDigit"; digit: number }
  | { type: "eraseDigit" };

export type CellHighlight = "selected" | "equalDigit" | "peer" | "none";

export function getCellHighlight(
  { digits, selectedIndex }: SudokuState,
  cellIndex: number,
): CellHighlight {
  if (cellIndex === selectedIndex) {
    return "selected";
  }
  if (
    digits[cellIndex] !== EMPTY_DIGIT &&
    digits[cellIndex] === digits[selectedIndex]
  ) {
    return "equalDigit";
  }
  return arePeers(cellIndex, selectedIndex) ? "peer" : "none";
}

function findConflicts(digits: readonly number[]): boolean[] {
  return digits.map(
    (digit, cellIndex) =>
      digit !== EMPTY_DIGIT &&
      digits.some(
        (otherDigit, otherIndex) =>
          otherDigit === digit && arePeers(cellIndex, otherIndex),
      ),
  );
}

function setSelectedDigit(state: SudokuState, digit: number): SudokuState {
  if (state.givens[state.selectedIndex] !== EMPTY_DIGIT) {
    return state;
  }
  const digits = state.digits.slice();
  digits[state.selectedIndex] = digit;
  return { ...state, digits, conflicts: findConflicts(digits) };
}

export const sudokuRules: ChallengeRules<SudokuState, SudokuAction> = {
  createState(difficulty, random) {
    const givens = generateSudoku(GIVEN_COUNTS[difficulty], random);
    return {
      givens,
      digits: givens,
      conflicts: givens.map(() => false),
      selectedIndex: givens.indexOf(EMPTY_DIGIT),
    };
  },
  applyAction(state, action) {
    switch (action.type) {
      case "selectCell":
        return { ...state, selectedIndex: action.cellIndex };
      case "enterDigit":
        return setSelectedDigit(state, action.digit);
      case "eraseDigit":
        return setSelectedDigit(state, EMPTY_DIGIT);
    }
  },
  /** Counts the player's digits that have no conflict. Counting correct ones would reveal the solution. */
  getProgress: ({ givens, digits, conflicts }) => ({
    currentValue: digits.filter(
      (digit, cellIndex) =>
        digit !== givens[cellIndex] && !conflicts[cellIndex],
    ).length,
    targetValue: givens.filter((digit) => digit === EMPTY_DIGIT).length,
  }),
};
