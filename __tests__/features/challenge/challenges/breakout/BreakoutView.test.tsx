import { act, fireEvent, screen } from "@testing-library/react-native";

import { breakoutBot } from "../../../../../test/bots/breakoutBot";
import {
  dragOnField,
  getSpriteTransform,
  getSvgProps,
  tapField,
  touchField,
} from "../../../../../test/challenges/arcadeField";
import { describeRealTimeInput } from "../../../../../test/challenges/realTimeInput";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { advanceBy } from "../../../../../test/renderApp";

function resizeField(width: number, height: number) {
  fireEvent(screen.getByLabelText("Drag to move"), "layout", {
    nativeEvent: { layout: { width, height } },
  });
}

/** Renders Breakout at 1 dp for each field unit. */
async function renderBreakout() {
  const challenge = await renderChallenge("breakout");
  resizeField(360, 520);
  return challenge;
}

/** Serves, and then moves the paddle away from the descending ball. */
async function missBall(getState) {
  tapField();
  while (getState().ball.velocityY < 0 || getState().ball.y < 400) {
    await advanceBy(100);
  }
  dragOnField(getState().ball.x < 180 ? 360 : -360);
  await advanceBy(1000);
}

it("is solved by drags", async () => {
  const { getState, isSolved, onSolved } = await renderBreakout();
  tapField();

  await repeatUntil(isSolved, async () => {
    const action = breakoutBot.getAction(getState());
    if (action?.type === "movePaddle") {
      dragOnField(action.deltaX);
    }
    await advanceBy(breakoutBot.intervalMs);
  });

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("converts a drag from dp to field units", async () => {
  const { getState } = await renderBreakout();
  resizeField(360, 260);
  await advanceBy(16);

  dragOnField(20);

  expect(getState().paddleX).toBe(220);
});

it("does not report the jitter of a resting thumb as input", async () => {
  const { onInput } = await renderBreakout();
  const gesture = touchField();
  onInput.mockClear();

  act(() => {
    gesture.activate({ translationX: 0 });
    [0, 0.7, -0.4, 1.1].forEach((translationX) =>
      gesture.update({ translationX }),
    );
  });

  expect(onInput).not.toHaveBeenCalled();
});

it.each([
  ["increment", 225],
  ["decrement", 135],
])("handles the accessibility action %s", async (actionName, expectedX) => {
  const { getState } = await renderBreakout();

  fireEvent(screen.getByLabelText("Drag to move"), "accessibilityAction", {
    nativeEvent: { actionName },
  });

  expect(getState().paddleX).toBe(expectedX);
});

it("shows the touch pad when there is free height below the field", async () => {
  await renderBreakout();

  resizeField(360, 640);

  expect(screen.getByText("Drag to move")).toBeVisible();
});

it("hides the prompt after the serve", async () => {
  await renderBreakout();

  tapField();

  expect(screen.queryByText("Tap to serve")).toBeNull();
});

it("shows the remaining lives after a miss", async () => {
  const { getState } = await renderBreakout();

  await missBall(getState);

  expect(screen.getByText("2 lives left")).toBeVisible();
  expect(screen.getByText("Tap to serve")).toBeVisible();
});

it("explains the loss after the third miss", async () => {
  const { getState } = await renderBreakout();
  await missBall(getState);
  await missBall(getState);

  await missBall(getState);

  expect(screen.getByText("Out of lives. Tap to start again.")).toBeVisible();
});

describeRealTimeInput("breakout", tapField);

it("moves the ball and the paddle with no commit and no SVG prop change", async () => {
  const { onCommit } = await renderBreakout();
  tapField();
  const initialSvgProps = getSvgProps();
  onCommit.mockClear();

  dragOnField(40);
  await advanceBy(500);

  expect(getSpriteTransform("breakout-ball").translateY).toBeLessThan(350);
  expect(getSpriteTransform("breakout-paddle").translateX).toBe(220);
  expect(onCommit).not.toHaveBeenCalled();
  expect(getSvgProps()).toEqual(initialSvgProps);
});
