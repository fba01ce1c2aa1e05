import { createStore } from "jotai";

import { createSeededRandom } from "../../dev/fakes/seededRandom";
import type { ChallengeRules } from "../../src/features/challenge/contract";
import {
  createChallengeRunner,
  STEP_MS,
} from "../../src/features/challenge/logic/challengeRunner";
import type { Difficulty } from "../../src/models/Challenge";
import type { RealTimeBot } from "../bots/Bot";

interface RealTimeRunOptions {
  difficulty?: Difficulty;
  seed?: number;
  frameRateHz?: number;
}

/** Runs `rules` in the real runner, without a view, on a simulated clock that starts at 0 ms. */
export function createRealTimeRun<State, Action>(
  rules: ChallengeRules<State, Action>,
  { difficulty = "easy", seed = 1, frameRateHz = 60 }: RealTimeRunOptions = {},
) {
  const store = createStore();
  const runner = createChallengeRunner(
    rules,
    difficulty,
    createSeededRandom(seed),
    store,
  );
  let nextFrameIndex = 1;
  const getNextFrameMs = () =>
    Math.round((nextFrameIndex * 1000) / frameRateHz);

  return {
    runner,
    getState: () => store.get(runner.stateAtom),
    getRound: () => store.get(runner.roundAtom),
    /** Runs every frame that is due at or before `endMs`. */
    runFramesUntil(endMs: number) {
      for (; getNextFrameMs() <= endMs; nextFrameIndex++) {
        runner.advanceTo(getNextFrameMs());
      }
    },
  };
}

/** Lets `bot` play until it wins, loses the first round or reaches `timeoutMs`. */
export function playRealTimeRound<State, Action>(
  rules: ChallengeRules<State, Action>,
  bot: RealTimeBot<State, Action>,
  {
    timeoutMs = 600_000,
    ...runOptions
  }: RealTimeRunOptions & { timeoutMs?: number } = {},
) {
  const run = createRealTimeRun(rules, runOptions);
  const inputLog: { atMs: number; action: Action }[] = [];
  let nowMs = 0;
  for (; nowMs < timeoutMs; nowMs += bot.intervalMs) {
    run.runFramesUntil(nowMs);
    const { phase, lossCount } = run.getRound();
    if (phase === "solved" || lossCount > 0) {
      break;
    }
    const action = bot.getAction(run.getState());
    if (action !== null) {
      inputLog.push({ atMs: nowMs, action });
      run.runner.applyAction(action, nowMs);
    }
  }
  return { ...run.getRound(), inputLog, durationMs: nowMs };
}

/** Returns `initialState` after `durationMs` of fixed steps, with no input and no restart. */
export function advanceState<State, Action>(
  rules: ChallengeRules<State, Action>,
  initialState: State,
  durationMs: number,
): State {
  const random = createSeededRandom(1);
  let state = initialState;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    state = rules.advanceTime(state, STEP_MS, random);
  }
  return state;
}
