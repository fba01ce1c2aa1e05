import { screen } from "@testing-library/react-native";

import { flappyBot } from "../../../../../test/bots/flappyBot";
import {
  getSpriteTransform,
  getSvgProps,
  tapField,
  touchField,
} from "../../../../../test/challenges/arcadeField";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { advanceBy } from "../../../../../test/renderApp";

async function playWithBot({ getState, onSolved }, timeoutMs: number) {
  const endMs = Date.now() + timeoutMs;
  while (Date.now() < endMs && onSolved.mock.calls.length === 0) {
    if (flappyBot.getAction(getState()) === "flap") {
      tapField();
    }
    await advanceBy(flappyBot.intervalMs);
  }
}

it("is solved by taps", async () => {
  const challenge = await renderChallenge("flappy");

  await playWithBot(challenge, 30_000);

  expect(challenge.onSolved).toHaveBeenCalledTimes(1);
});

it("shows the number of passed gates", async () => {
  const challenge = await renderChallenge("flappy");

  await playWithBot(challenge, 3500);

  expect(screen.getByText("1")).toBeVisible();
});

it("flaps before the finger lifts", async () => {
  const { getState } = await renderChallenge("flappy");

  touchField();

  expect(getState().velocityY).toBeLessThan(0);
});

it("reports no input after the last touch", async () => {
  const { onInput } = await renderChallenge("flappy");
  tapField();

  await advanceBy(30_000);

  expect(onInput).toHaveBeenCalledTimes(1);
});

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
