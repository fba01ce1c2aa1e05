import { fireEvent, screen } from "@testing-library/react-native";

import type { SnakeState } from "../../../../../src/features/challenge/challenges/snake/snakeRules";
import { snakeBot } from "../../../../../test/bots/snakeBot";
import { getSpriteTransform } from "../../../../../test/challenges/arcadeField";
import { describeRealTimeInput } from "../../../../../test/challenges/realTimeInput";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import {
  startSwipe,
  swipeBoard,
} from "../../../../../test/challenges/swipeGesture";
import { advanceBy } from "../../../../../test/renderApp";

function renderSnake() {
  return renderChallenge<SnakeState>("snake");
}

async function playUntilEaten(getState: () => SnakeState, eatenCount: number) {
  await repeatUntil(
    () => getState().eatenCount === eatenCount,
    async () => {
      const action = snakeBot.getAction(getState());
      if (action !== null) {
        swipeBoard(action.direction);
      }
      await advanceBy(snakeBot.intervalMs);
    },
  );
}

it("is solved by swipes", async () => {
  const { getState, onSolved } = await renderSnake();

  await playUntilEaten(getState, 5);

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("queues two turns from one touch before the finger lifts", async () => {
  const { getState } = await renderSnake();

  startSwipe({ x: 30, y: 0 }, { x: 30, y: 30 });

  expect(getState().queuedTurns).toEqual(["right", "down"]);
});

it("queues a turn from an accessibility action", async () => {
  const { getState } = await renderSnake();

  fireEvent(screen.getByLabelText("Board"), "accessibilityAction", {
    nativeEvent: { actionName: "left" },
  });

  expect(getState().queuedTurns).toEqual(["left"]);
});

describeRealTimeInput("snake", () => swipeBoard("left"));

it("shows a point for an eaten berry", async () => {
  const { getState } = await renderSnake();

  await playUntilEaten(getState, 1);

  expect(screen.getByText("+1")).toBeOnTheScreen();
});

it("explains a collision", async () => {
  await renderSnake();
  swipeBoard("left");

  await advanceBy(2000);

  expect(screen.getByText("You crashed. Swipe to try again.")).toBeVisible();
});

it("moves the head in the frames between two moves", async () => {
  await renderSnake();
  swipeBoard("up");
  await advanceBy(100);
  const { translateY } = getSpriteTransform("snake-head");

  await advanceBy(100);

  expect(getSpriteTransform("snake-head").translateY).toBeLessThan(translateY);
});

it("causes no commit in moves that eat nothing", async () => {
  const { getState, onCommit } = await renderSnake();
  swipeBoard("up");
  onCommit.mockClear();

  await advanceBy(1000);

  expect(getState().body[0]).toEqual({ column: 5, row: 7 });
  expect(onCommit).not.toHaveBeenCalled();
});
