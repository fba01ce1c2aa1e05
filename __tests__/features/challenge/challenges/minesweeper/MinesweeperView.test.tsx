import { fireEvent, screen } from "@testing-library/react-native";

import { minesweeperBot } from "../../../../../test/bots/minesweeperBot";
import {
  getCells,
  listRenderedCellIndexes,
} from "../../../../../test/challenges/boardCells";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { getLastAnnouncement } from "../../../../../test/getLastAnnouncement";

it("is solved by tapping the bot's cells", async () => {
  const { getState, isSolved, onSolved } = await renderChallenge("minesweeper");
  const cells = getCells();

  await repeatUntil(isSolved, () => {
    fireEvent.press(cells[minesweeperBot.getAction(getState()).cellIndex]);
  });

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("restarts after a mine and says why", async () => {
  const { getState } = await renderChallenge("minesweeper");
  fireEvent.press(getCells()[0]);

  fireEvent.press(getCells()[getState().minefield.hasMine.indexOf(true)]);

  expect(screen.getByText("You hit a mine. Here's a new board.")).toBeVisible();
  expect(screen.getAllByLabelText(/covered$/)).toHaveLength(64);
});

it("lowers the mine counter after a tap in flag mode", async () => {
  await renderChallenge("minesweeper");
  fireEvent.press(screen.getByLabelText("Flag"));

  fireEvent.press(getCells()[0]);

  expect(screen.getByLabelText("Mines left: 7")).toBeVisible();
});

it("offers a screen reader an action that plants a flag", async () => {
  await renderChallenge("minesweeper");
  const [cell] = getCells();
  const [{ name, label }] = cell.props.accessibilityActions;

  fireEvent(cell, "accessibilityAction", { nativeEvent: { actionName: name } });

  expect(label).toBe("Plant a flag");
  expect(getLastAnnouncement()).toBe("Row 1, column 1, flagged");
});

it("announces the size of a revealed region", async () => {
  await renderChallenge("minesweeper");

  fireEvent.press(getCells()[0]);

  const revealedCount = screen.getAllByLabelText(/nearby$/).length;
  expect(getLastAnnouncement()).toBe(
    `Opened ${revealedCount} squares around row 1, column 1.`,
  );
});

it("renders only the revealed cells after a tap", async () => {
  const { getState } = await renderChallenge("minesweeper");

  const renderedIndexes = listRenderedCellIndexes(() =>
    fireEvent.press(getCells()[0]),
  );

  const { statuses } = getState();
  expect(renderedIndexes).toEqual(
    [...statuses.keys()].filter((index) => statuses[index] === "revealed"),
  );
});
