import type { ChallengeRules } from "../../src/features/challenge/contract";
import type { RealTimeBot } from "../bots/Bot";
import { createRealTimeRun, playRealTimeRound } from "./realTimeRun";

const DIFFICULTY = "hard";
const LOG_DURATION_MS = 10_000;
const STALL_MS = 2000;
const STALL_START_TIMES_MS = [500, 2100, 4700, 8300];

/**
 * Declares the tests that all real-time rules must pass. `bot` records the input log, and
 * `isInsideWalls` returns whether every moving object of a state is clear of the walls.
 */
export function describeRealTimeContract<State, Action>(
  rules: ChallengeRules<State, Action>,
  bot: RealTimeBot<State, Action>,
  isInsideWalls: (state: State) => boolean,
) {
  describe("real-time contract", () => {
    const { inputLog } = playRealTimeRound(rules, bot, {
      difficulty: DIFFICULTY,
      timeoutMs: LOG_DURATION_MS,
    });

    function replayInputLog(endMs: number, frameRateHz = 60) {
      const run = createRealTimeRun(rules, {
        difficulty: DIFFICULTY,
        frameRateHz,
      });
      for (const input of inputLog.filter(({ atMs }) => atMs <= endMs)) {
        run.runFramesUntil(input.atMs);
        run.runner.applyAction(input.action, input.atMs);
      }
      run.runFramesUntil(endMs);
      run.runner.advanceTo(endMs);
      return run;
    }

    it("is still in the first round at the end of the input log", () => {
      expect(replayInputLog(LOG_DURATION_MS).getRound()).toEqual({
        phase: "playing",
        lossCount: 0,
      });
    });

    it.each([30, 120])(
      "reaches the same state at %i Hz as at 60 Hz",
      (frameRateHz) => {
        const expectedState = replayInputLog(LOG_DURATION_MS, 60).getState();

        const run = replayInputLog(LOG_DURATION_MS, frameRateHz);

        expect(run.getState()).toEqual(expectedState);
      },
    );

    it.each(STALL_START_TIMES_MS)(
      "moves nothing through a wall in a 2 s stall at %i ms",
      (stallStartMs) => {
        const run = replayInputLog(stallStartMs);

        run.runner.advanceTo(stallStartMs + STALL_MS);

        expect(isInsideWalls(run.getState())).toBe(true);
        expect(run.getRound().lossCount).toBe(0);
      },
    );

    it("advances only 50 ms in a 2 s stall", () => {
      const stalledRun = replayInputLog(LOG_DURATION_MS);
      const referenceRun = replayInputLog(LOG_DURATION_MS);

      stalledRun.runner.advanceTo(LOG_DURATION_MS + STALL_MS);
      referenceRun.runner.advanceTo(LOG_DURATION_MS + 50);

      expect(stalledRun.getState()).toEqual(referenceRun.getState());
    });
  });
}
