import { fireEvent, screen } from "@testing-library/react-native";

import type { G2048State } from "../../../../../src/features/challenge/challenges/g2048/g2048Rules";
import { g2048Bot } from "../../../../../test/bots/g2048Bot";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { listRenderedTestIds } from "../../../../../test/challenges/renderedElements";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { swipeBoard } from "../../../../../test/challenges/swipeGesture";
import { createTestPhone } from "../../../../../test/createTestPhone";

/** Every spawn is a 2 in the first empty cell, so the top row starts as 2, 2. */
function renderFixedBoard() {
  return renderChallenge("g2048", "easy", {
    ...createTestPhone(),
    random: () => 0,
  });
}

it("is solved by the bot's swipes", async () => {
  const { getState, isSolved, onSolved } =
    await renderChallenge<G2048State>("g2048");

  await repeatUntil(isSolved, () => {
    swipeBoard(g2048Bot.getAction(getState()).direction);
  });

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("applies a swipe while the previous one is still animating", async () => {
  await renderFixedBoard();

  swipeBoard("right");
  swipeBoard("down");

  expect(screen.getByTestId("tile-15")).toHaveTextContent("4");
});

it("slides the tiles on an accessibility action", async () => {
  await renderFixedBoard();

  fireEvent(screen.getByLabelText("Board"), "accessibilityAction", {
    nativeEvent: { actionName: "right" },
  });

  expect(screen.getByTestId("tile-3")).toHaveTextContent("4");
});

it("renders only the tiles that a swipe moves or spawns", async () => {
  await renderFixedBoard();
  swipeBoard("right");

  // The top row changes from 2, 0, 0, 4 to 2, 0, 2, 4.
  const testIds = listRenderedTestIds(/^tile-/, () => swipeBoard("right"));

  expect(testIds).toEqual(["tile-2", "tile-0"]);
});
