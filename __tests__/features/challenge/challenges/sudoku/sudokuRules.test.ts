import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  getCellHighlight,
  sudokuRules,
} from "../../../../../src/features/challenge/challenges/sudoku/sudokuRules";

/** The only given is a 5 in the first cell. */
const GIVENS = Array(81).fill(0).with(0, 5);
const INITIAL_STATE = {
  givens: GIVENS,
  digits: GIVENS,
  conflicts: Array(81).fill(false),
  selectedIndex: 1,
};

function applyAction(state, action) {
  return sudokuRules.applyAction(state, action, createSeededRandom(1));
}

function enterDigit(cellIndex: number, digit: number) {
  const state = applyAction(INITIAL_STATE, { type: "selectCell", cellIndex });
  return applyAction(state, { type: "enterDigit", digit });
}

function listConflictIndexes({ conflicts }) {
  return [...conflicts.keys()].filter((cellIndex) => conflicts[cellIndex]);
}

it("does not overwrite a given", () => {
  expect(enterDigit(0, 9).digits[0]).toBe(5);
});

it.each([
  ["row", 8],
  ["column", 72],
  ["box", 20],
])(
  "marks both copies of a digit in one %s as conflicts",
  (_unit, cellIndex) => {
    expect(listConflictIndexes(enterDigit(cellIndex, 5))).toEqual([
      0,
      cellIndex,
    ]);
  },
);

it("clears a conflict when its digit is erased", () => {
  const state = applyAction(enterDigit(8, 5), { type: "eraseDigit" });

  expect(listConflictIndexes(state)).toEqual([]);
});

it.each([
  ["without", 1, 40],
  ["with", 0, 8],
])(
  "counts a digit %s a conflict as progress %i",
  (_description, expectedValue, cellIndex) => {
    expect(sudokuRules.getProgress(enterDigit(cellIndex, 5)).currentValue).toBe(
      expectedValue,
    );
  },
);

it.each([
  [40, "selected"],
  [0, "equalDigit"],
  [36, "peer"],
  [4, "peer"],
  [30, "peer"],
  [80, "none"],
])(
  "highlights cell %i as %s when a 5 in the centre is selected",
  (cellIndex, expectedHighlight) => {
    expect(getCellHighlight(enterDigit(40, 5), cellIndex)).toBe(
      expectedHighlight,
    );
  },
);
