import { fireEvent, screen } from "@testing-library/react-native";

import { ticTacToeBot } from "../../../../../test/bots/ticTacToeBot";
import {
  getCells,
  listRenderedCellIndexes,
} from "../../../../../test/challenges/boardCells";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { getLastAnnouncement } from "../../../../../test/getLastAnnouncement";

it("is solved by tapping the bot's moves", async () => {
  const { getState, onSolved } = await renderChallenge("ticTacToe", "hard");

  for (let moveIndex = 0; moveIndex < 5; moveIndex++) {
    fireEvent.press(getCells()[ticTacToeBot.getAction(getState()).cellIndex]);
  }

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("restarts after a loss and says why", async () => {
  await renderChallenge("ticTacToe", "hard");

  [0, 1, 3].forEach((cellIndex) => fireEvent.press(getCells()[cellIndex]));

  expect(screen.getByText("O got three in a row. Try again.")).toBeVisible();
  expect(screen.getAllByLabelText(/empty$/)).toHaveLength(9);
});

it("labels each cell with its position and mark", async () => {
  await renderChallenge("ticTacToe", "hard");

  fireEvent.press(
    screen.getByRole("button", { name: "Row 1, column 3, empty" }),
  );

  expect(screen.getByLabelText("Row 1, column 3, X")).toBeVisible();
  expect(screen.getByLabelText("Row 2, column 2, O")).toBeVisible();
});

it("announces the opponent's reply", async () => {
  await renderChallenge("ticTacToe", "hard");

  fireEvent.press(getCells()[0]);

  expect(getLastAnnouncement()).toBe("O played row 2, column 2.");
});

it("renders only the two marked cells after a tap", async () => {
  await renderChallenge("ticTacToe", "hard");

  const renderedIndexes = listRenderedCellIndexes(() =>
    fireEvent.press(getCells()[0]),
  );

  expect(renderedIndexes).toEqual([0, 4]);
});
