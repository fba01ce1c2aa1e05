import { act, screen } from "@testing-library/react-native";
import { atom, useAtomValue } from "jotai";
import { Pressable, Text } from "react-native";

import { AppProviders } from "../../../../src/app/AppProviders";
import { ChallengeStage } from "../../../../src/features/challenge/components/ChallengeStage";
import { createAppServices } from "../../../../src/services/appServices";
import { hues } from "../../../../src/theme/palette";
import { createTestPhone } from "../../../../test/createTestPhone";
import {
  advanceBy,
  pressControl,
  renderOnPhone,
} from "../../../../test/renderApp";
import { setAppState } from "../../../../test/systemEvents";

function TimerView({ stateAtom, onAction }) {
  return (
    <Pressable role="button" aria-label="Field" onPress={() => onAction("tap")}>
      <Text testID="elapsed-ms">{useAtomValue(stateAtom)}</Text>
    </Pressable>
  );
}

function getElapsedMs(): number {
  return screen.getByTestId("elapsed-ms").props.children;
}

/** Renders a real-time challenge whose state is the simulated time in ms. */
async function renderTimerStage({
  solvedAtMs = 10_000,
  lostAtMs = Infinity,
} = {}) {
  const phone = createTestPhone();
  const services = createAppServices(phone);
  const rules = {
    createState: () => 0,
    applyAction: (elapsedMs) => elapsedMs,
    advanceTime: jest.fn((elapsedMs, stepMs) => elapsedMs + stepMs),
    getProgress: (elapsedMs) => ({
      currentValue: elapsedMs,
      targetValue: solvedAtMs,
    }),
    isLost: (elapsedMs) => elapsedMs >= lostAtMs,
  };
  const callbacks = {
    onInput: jest.fn(),
    onSolved: jest.fn(),
    onError: jest.fn(),
  };
  const propsAtom = atom({});

  function TimerStage() {
    return (
      <ChallengeStage
        isActive
        goal="Wait"
        hue={hues.sky}
        difficulty="easy"
        getDefinition={() => ({
          rules,
          View: TimerView,
          hintKey: "challenges.flappy.hint",
        })}
        {...callbacks}
        {...useAtomValue(propsAtom)}
      />
    );
  }

  await renderOnPhone(
    phone,
    <AppProviders services={services}>
      <TimerStage />
    </AppProviders>,
  );
  return {
    ...callbacks,
    advanceTime: rules.advanceTime,
    setProps: (props) => act(() => services.store.set(propsAtom, props)),
  };
}

async function startTimerStage(options?) {
  const stage = await renderTimerStage(options);
  await pressControl("Field");
  return stage;
}

describe("the frame loop", () => {
  it("does not run before the first touch", async () => {
    const { advanceTime } = await renderTimerStage();

    await advanceBy(1000);

    expect(advanceTime).not.toHaveBeenCalled();
  });

  it("starts on the first touch", async () => {
    await startTimerStage();

    await advanceBy(160);

    expect(getElapsedMs()).toBe(160);
  });

  it("reports no frame as input", async () => {
    const { onInput } = await startTimerStage();

    await advanceBy(160);

    expect(onInput).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["in the background", () => setAppState("background")],
    ["while the app is inactive", () => setAppState("inactive")],
    [
      "while the stage is inactive",
      (stage) => stage.setProps({ isActive: false }),
    ],
    [
      "while the stage is hidden",
      (stage) => stage.setProps({ isHidden: true }),
    ],
    ["on unmount", () => screen.unmount()],
  ])("stops %s", async (_condition, applyCondition) => {
    const stage = await startTimerStage();

    await applyCondition(stage);
    await advanceBy(1000);

    expect(stage.advanceTime).not.toHaveBeenCalled();
  });

  it("reports a win once", async () => {
    const { onSolved } = await startTimerStage({ solvedAtMs: 100 });

    await advanceBy(1000);

    expect(onSolved).toHaveBeenCalledTimes(1);
  });

  it("reports an error that a step throws", async () => {
    const { advanceTime, onError } = await startTimerStage();
    const error = new Error("advanceTime failed");
    advanceTime.mockImplementationOnce(() => {
      throw error;
    });

    await advanceBy(16);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe.each([
  [
    "in the background",
    (_stage, isInterrupted) =>
      setAppState(isInterrupted ? "background" : "active"),
  ],
  [
    "inactive",
    (stage, isInterrupted) => stage.setProps({ isActive: !isInterrupted }),
  ],
  [
    "hidden",
    (stage, isInterrupted) => stage.setProps({ isHidden: isInterrupted }),
  ],
])("a round that was %s", (_condition, setInterrupted) => {
  beforeEach(async () => {
    const stage = await startTimerStage();
    await advanceBy(160);
    await setInterrupted(stage, true);
    await advanceBy(5000);
    await setInterrupted(stage, false);
  });

  it("keeps its state until the next touch", async () => {
    await advanceBy(1000);

    expect(getElapsedMs()).toBe(160);
  });

  it("shows the hint", () => {
    expect(screen.getByText(/^Tap anywhere/)).toBeVisible();
  });

  it("resumes on a touch without simulating the interruption", async () => {
    await pressControl("Field");
    await advanceBy(80);

    expect(getElapsedMs()).toBe(240);
  });
});

it("reports an action that changes no state as input while the stage is inactive", async () => {
  const { onInput, setProps } = await renderTimerStage();
  setProps({ isActive: false });

  await pressControl("Field");

  expect(onInput).toHaveBeenCalledTimes(1);
});

it("limits the shown progress to the target", async () => {
  await startTimerStage({ solvedAtMs: 1 });

  await advanceBy(16);

  expect(screen.getByText("1 / 1")).toBeVisible();
});

describe("the round after a loss", () => {
  it("appears in the frame of the loss", async () => {
    await startTimerStage({ lostAtMs: 160 });

    await advanceBy(160);

    expect(getElapsedMs()).toBe(0);
  });

  it("waits for a touch", async () => {
    const { advanceTime } = await startTimerStage({ lostAtMs: 160 });
    await advanceBy(160);
    advanceTime.mockClear();

    await advanceBy(1000);

    expect(advanceTime).not.toHaveBeenCalled();
  });

  it("starts on the next touch", async () => {
    await startTimerStage({ lostAtMs: 160 });
    await advanceBy(1000);

    await pressControl("Field");
    await advanceBy(80);

    expect(getElapsedMs()).toBe(80);
  });
});
