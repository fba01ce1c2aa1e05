import { createRealTimeRun } from "../../../../test/challenges/realTimeRun";

/** Returns a run of rules that count the simulated time and record when each action arrives. */
function createTimerRun({ solvedAtMs = 10_000, lostAtMs = Infinity } = {}) {
  return createRealTimeRun({
    createState: () => ({ elapsedMs: 0, actionTimesMs: [] }),
    applyAction: (state) => ({
      ...state,
      actionTimesMs: [...state.actionTimesMs, state.elapsedMs],
    }),
    advanceTime: (state, stepMs) => ({
      ...state,
      elapsedMs: state.elapsedMs + stepMs,
    }),
    getProgress: ({ elapsedMs }) => ({
      currentValue: elapsedMs,
      targetValue: solvedAtMs,
    }),
    isLost: ({ elapsedMs }) => elapsedMs >= lostAtMs,
  });
}

function startTimerRun(options?) {
  const run = createTimerRun(options);
  run.runner.applyAction("tap", 0);
  return run;
}

describe("time", () => {
  it("does not advance before the first action", () => {
    const run = createTimerRun();

    run.runFramesUntil(1000);

    expect(run.getState().elapsedMs).toBe(0);
  });

  it("starts at the first action", () => {
    const { runner, getState } = createTimerRun();
    runner.applyAction("tap", 5000);

    runner.advanceTo(5016);

    expect(getState().elapsedMs).toBe(16);
  });

  it.each([
    ["runs only whole 4 ms steps", [7], 4],
    ["carries the remainder of a frame into the next frame", [7, 14, 21], 20],
    ["limits a frame to 50 ms", [2000, 2002], 52],
    ["ignores a clock change to an earlier time", [16, -1000, -984], 32],
  ])("%s", (_title, frameTimesMs, expectedElapsedMs) => {
    const { runner, getState } = startTimerRun();

    frameTimesMs.forEach((nowMs) => runner.advanceTo(nowMs));

    expect(getState().elapsedMs).toBe(expectedElapsedMs);
  });

  it("advances to an action that arrives between two frames", () => {
    const { runner, getState } = startTimerRun();
    runner.advanceTo(16);

    runner.applyAction("tap", 24);

    expect(getState().actionTimesMs).toEqual([0, 24]);
  });
});

describe("a loss", () => {
  it("creates the next round in the same frame", () => {
    const { runner, getState, getRound } = startTimerRun({ lostAtMs: 8 });

    runner.advanceTo(16);

    expect(getState()).toEqual({ elapsedMs: 0, actionTimesMs: [] });
    expect(getRound()).toEqual({ phase: "waiting", lossCount: 1 });
  });

  it("stops time until the next action", () => {
    const run = startTimerRun({ lostAtMs: 100 });

    run.runFramesUntil(150);

    expect(run.getState().elapsedMs).toBe(0);
  });

  it("discards an action that arrives between the loss and its frame", () => {
    const { runner, getRound } = startTimerRun({ lostAtMs: 8 });

    runner.applyAction("tap", 12);

    expect(getRound()).toEqual({ phase: "waiting", lossCount: 1 });
  });
});

describe("a win", () => {
  it("stops time at the winning step", () => {
    const run = startTimerRun({ solvedAtMs: 8 });

    run.runFramesUntil(1000);

    expect(run.getState().elapsedMs).toBe(8);
  });

  it("takes precedence over a loss in the same step", () => {
    const { runner, getRound } = startTimerRun({ solvedAtMs: 8, lostAtMs: 8 });

    runner.advanceTo(16);

    expect(getRound()).toEqual({ phase: "solved", lossCount: 0 });
  });

  it("discards later actions", () => {
    const { runner, getState } = startTimerRun({ solvedAtMs: 8 });
    runner.advanceTo(16);

    runner.applyAction("tap", 20);

    expect(getState().actionTimesMs).toEqual([0]);
  });
});
