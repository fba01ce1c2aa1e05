import { fireEvent, screen } from "@testing-library/react-native";

import type { LinesState } from "../../../../../src/features/challenge/challenges/lines/linesRules";
import { linesBot } from "../../../../../test/bots/linesBot";
import {
  getCells,
  listRenderedCellIndexes,
} from "../../../../../test/challenges/boardCells";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { listRenderedTestIds } from "../../../../../test/challenges/renderedElements";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";

function renderLines() {
  return renderChallenge<LinesState>("lines");
}

function tapCells(...cellIndexes: number[]) {
  cellIndexes.forEach((cellIndex) => fireEvent.press(getCells()[cellIndex]));
}

it("is solved by the bot's taps", async () => {
  const { getState, isSolved, onSolved } = await renderLines();

  const cells = getCells();

  await repeatUntil(isSolved, () => {
    fireEvent.press(cells[linesBot.getAction(getState()).cellIndex]);
  });

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("explains a tap on a cell that has no path", async () => {
  const { getState } = await renderLines();
  const [first, second, third] = getState().balls;
  // Cells 1 and 9 enclose the corner.
  tapCells(first.cellIndex, 1, second.cellIndex, 9);

  tapCells(third.cellIndex, 0);

  expect(screen.getByText("The way there is blocked")).toBeVisible();
});

it("renders only the cell that a tap selects", async () => {
  const { getState } = await renderLines();
  const [{ cellIndex }] = getState().balls;

  expect(listRenderedCellIndexes(() => tapCells(cellIndex))).toEqual([
    cellIndex,
  ]);
});

it("renders only the ball that a tap selects", async () => {
  const { getState } = await renderLines();
  const [{ id, cellIndex }] = getState().balls;

  expect(listRenderedTestIds(/^ball-/, () => tapCells(cellIndex))).toEqual([
    `ball-${id}`,
  ]);
});

it("renders only the start, the end and the spawn cells of a move", async () => {
  const { getState } = await renderLines();
  const { balls, upcomingBalls } = getState();
  tapCells(balls[0].cellIndex);

  const cellIndexes = listRenderedCellIndexes(() => tapCells(0));

  expect(new Set(cellIndexes)).toEqual(
    new Set([
      balls[0].cellIndex,
      0,
      ...upcomingBalls.map((ball) => ball.cellIndex),
    ]),
  );
});
