import { fireEvent, screen } from "@testing-library/react-native";

import { getCellHighlight } from "../../../../../src/features/challenge/challenges/sudoku/sudokuRules";
import { sudokuBot } from "../../../../../test/bots/sudokuBot";
import {
  getCells,
  listRenderedCellIndexes,
} from "../../../../../test/challenges/boardCells";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { getLastAnnouncement } from "../../../../../test/getLastAnnouncement";
import { solveBySingles } from "../../../../../test/solvers/sudokuSolver";

function pressKey(label: string | number) {
  fireEvent.press(screen.getByLabelText(String(label)));
}

/** The first selected cell is in row 1, so any given of that row conflicts with it. */
function getConflictingDigit({ givens }): number {
  return givens.slice(0, 9).find((digit) => digit !== 0);
}

it("is solved by tapping the bot's cells and keys", async () => {
  const { getState, isSolved, onSolved } = await renderChallenge("sudoku");
  const cells = getCells();
  const keys = screen.getAllByLabelText(/^\d$/);

  await repeatUntil(isSolved, () => {
    const action = sudokuBot.getAction(getState());
    fireEvent.press(
      action.type === "selectCell"
        ? cells[action.cellIndex]
        : keys[action.digit - 1],
    );
  });

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("marks the tapped cell as checked", async () => {
  await renderChallenge("sudoku");

  fireEvent.press(getCells()[40]);

  expect(screen.getByLabelText(/^Row 5, column 5/)).toBeChecked();
});

it("announces an entered digit and its conflict", async () => {
  const { getState } = await renderChallenge("sudoku");
  const digit = getConflictingDigit(getState());

  pressKey(digit);

  expect(getLastAnnouncement()).toBe(
    `Row 1, column ${getState().selectedIndex + 1}, ${digit}, conflict`,
  );
});

it("empties the selected cell with Erase", async () => {
  const { getState } = await renderChallenge("sudoku");
  pressKey(7);

  pressKey("Erase");

  expect(getCells()[getState().selectedIndex]).toHaveAccessibleName(/empty$/);
});

it("renders only the cells that hold the digit after its key", async () => {
  const { getState } = await renderChallenge("sudoku");
  const digit = solveBySingles(getState().givens)[getState().selectedIndex];

  const renderedIndexes = listRenderedCellIndexes(() => pressKey(digit));

  const { digits } = getState();
  expect(renderedIndexes).toEqual(
    [...digits.keys()].filter((cellIndex) => digits[cellIndex] === digit),
  );
});

it("renders only the cells whose highlight changes after a cell tap", async () => {
  const { getState } = await renderChallenge("sudoku");
  const previousState = getState();

  const renderedIndexes = listRenderedCellIndexes(() =>
    fireEvent.press(getCells()[40]),
  );

  const changedIndexes = [...previousState.digits.keys()].filter(
    (cellIndex) =>
      getCellHighlight(previousState, cellIndex) !==
      getCellHighlight(getState(), cellIndex),
  );
  expect(renderedIndexes).toEqual(changedIndexes);
});
