import { act, fireEvent, screen } from "@testing-library/react-native";

import type { TetrisState } from "../../../../../src/features/challenge/challenges/tetris/tetrisRules";
import { tetrisBot } from "../../../../../test/bots/tetrisBot";
import { describeRealTimeInput } from "../../../../../test/challenges/realTimeInput";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { listRenderedElements } from "../../../../../test/challenges/renderedElements";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { advanceBy, pressControl } from "../../../../../test/renderApp";

const FALL_INTERVAL_MS = 1000;
const LABEL_BY_ACTION = {
  left: "Move left",
  right: "Move right",
  rotate: "Rotate",
  drop: "Drop",
};

function renderTetris() {
  return renderChallenge<TetrisState>("tetris");
}

function holdKey(label: string) {
  fireEvent(screen.getByLabelText(label), "pressIn");
}

function tapKey(label: string) {
  const key = screen.getByLabelText(label);
  fireEvent(key, "pressIn");
  fireEvent(key, "pressOut");
  fireEvent.press(key);
}

async function playUntilCleared(
  getState: () => TetrisState,
  lineCount: number,
) {
  await repeatUntil(
    () => getState().clearedLineCount >= lineCount,
    () => tapKey(LABEL_BY_ACTION[tetrisBot.getAction(getState())]),
  );
}

function listNativeElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
}

it("is solved with the four keys", async () => {
  const { getState, onSolved } = await renderTetris();

  await playUntilCleared(getState, 4);

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("shows the number of cleared lines", async () => {
  const { getState } = await renderTetris();

  await playUntilCleared(getState, 1);

  expect(screen.getByText(`+${getState().clearedLineCount}`)).toBeOnTheScreen();
});

it("explains a loss", async () => {
  const { getState } = await renderTetris();

  do {
    tapKey("Drop");
  } while (getState().lockedPieceCount > 0);

  expect(screen.getByText(/Stacked too high/)).toBeVisible();
});

describeRealTimeInput("tetris", () => tapKey("Move left"));

describe("the keys", () => {
  it("moves the piece to the wall while a key is held", async () => {
    const { getState } = await renderTetris();
    holdKey("Move left");

    await advanceBy(500);

    expect(getState().piece.column).toBe(0);
  });

  it.each([
    [8, "Move left"],
    [8, "Move right"],
    [1, "Rotate"],
    [1, "Drop"],
  ])(
    "reports input %i times while %s is held",
    async (expectedCount, label) => {
      const { onInput } = await renderTetris();
      holdKey(label);

      await advanceBy(3000);

      expect(onInput).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("stops repeating when the view unmounts", async () => {
    const { onInput } = await renderTetris();
    holdKey("Move left");

    screen.unmount();
    await advanceBy(1000);

    expect(onInput).toHaveBeenCalledTimes(1);
  });

  it("accepts a press that has no touch down", async () => {
    const { getState } = await renderTetris();

    await pressControl("Rotate");

    expect(getState().piece.rotation).toBe(1);
  });
});

describe("rendering", () => {
  it("causes no commit in the frames between two falls", async () => {
    const { onCommit } = await renderTetris();
    tapKey("Drop");
    onCommit.mockClear();

    await advanceBy(FALL_INTERVAL_MS - 100);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it("renders only the four falling blocks in a fall", async () => {
    await renderTetris();
    tapKey("Drop");

    const renderedTestIds = listRenderedElements(listNativeElements, () =>
      act(() => jest.advanceTimersByTime(FALL_INTERVAL_MS + 100)),
    ).map(({ props }) => props.testID);
    expect(renderedTestIds).toEqual(Array(4).fill("tetris-falling-block"));
  });
});
