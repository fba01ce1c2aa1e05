import { screen } from "@testing-library/react-native";

import { flappyBot } from "../../../../../test/bots/flappyBot";
import {
  getSpriteTransform,
  getSvgProps,
  tapField,
  touchField,
} from "../../../../../test/challenges/arcadeField";
import { describeRealTimeInput } from "../../../../../test/challenges/realTimeInput";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { advanceBy } from "../../../../../test/renderApp";

async function playWithBot(getState, isDone: () => boolean) {
  await repeatUntil(isDone, async () => {
    if (flappyBot.getAction(getState()) === "flap") {
      tapField();
    }
    await advanceBy(flappyBot.intervalMs);
  });
}

it("is solved by taps", async () => {
  const { getState, isSolved, onSolved } = await renderChallenge("flappy");

  await playWithBot(getState, isSolved);

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("shows the number of passed gates", async () => {
  const { getState } = await renderChallenge("flappy");

  await playWithBot(getState, () => getState().passedCount === 1);

  expect(screen.getByText("1")).toBeVisible();
});

it("flaps before the finger lifts", async () => {
  const { getState } = await renderChallenge("flappy");

  touchField();

  expect(getState().velocityY).toBeLessThan(0);
});

describeRealTimeInput("flappy", tapField);

it("explains a crash", async () => {
  await renderChallenge("flappy");
  tapField();

  await advanceBy(2000);

  expect(screen.getByText("Crashed! Tap to fly again.")).toBeVisible();
});

it("moves the clock and the gates with no commit and no SVG prop change", async () => {
  const { onCommit } = await renderChallenge("flappy");
  tapField();
  const initialSvgProps = getSvgProps();
  onCommit.mockClear();

  await advanceBy(300);

  expect(getSpriteTransform("flappy-clock").translateY).toBeLessThan(210);
  expect(getSpriteTransform("flappy-gate").translateX).toBeLessThan(275);
  expect(onCommit).not.toHaveBeenCalled();
  expect(getSvgProps()).toEqual(initialSvgProps);
});
