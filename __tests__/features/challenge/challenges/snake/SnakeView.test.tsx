import { act, fireEvent, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import type { SnakeState } from "../../../../../src/features/challenge/challenges/snake/snakeRules";
import { snakeBot } from "../../../../../test/bots/snakeBot";
import { getSpriteTransform } from "../../../../../test/challenges/arcadeField";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { advanceBy } from "../../../../../test/renderApp";

const PLAY_TIMEOUT_MS = 60_000;
const SWIPE_END_POINTS = {
  up: { x: 0, y: -30 },
  right: { x: 30, y: 0 },
  down: { x: 0, y: 30 },
  left: { x: -30, y: 0 },
};

function renderSnake() {
  return renderChallenge<SnakeState>("snake");
}

/** Moves a finger from the origin through `points`, and leaves it down. */
function startSwipe(...points) {
  const gesture = createGestureController("swipe-area");
  act(() => {
    gesture.begin({ x: 0, y: 0 });
    gesture.activate({ x: 0, y: 0 });
    points.forEach((point) => gesture.update(point));
  });
  return gesture;
}

function swipeBoard(direction) {
  const gesture = startSwipe(SWIPE_END_POINTS[direction]);
  act(() => gesture.end());
}

async function playUntilEaten(getState: () => SnakeState, eatenCount: number) {
  const endMs = Date.now() + PLAY_TIMEOUT_MS;
  while (getState().eatenCount < eatenCount && Date.now() < endMs) {
    const action = snakeBot.getAction(getState());
    if (action !== null) {
      swipeBoard(action.direction);
    }
    await advanceBy(snakeBot.intervalMs);
  }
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

it("does not move before the first swipe", async () => {
  const { getState } = await renderSnake();
  const initialState = getState();

  await advanceBy(2000);

  expect(getState()).toBe(initialState);
});

it("reports no input after the last swipe", async () => {
  const { onInput } = await renderSnake();
  swipeBoard("left");

  await advanceBy(30_000);

  expect(onInput).toHaveBeenCalledTimes(1);
});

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
