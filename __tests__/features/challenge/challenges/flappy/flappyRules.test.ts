import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  CLOCK_HALF_SIZE,
  flappyRules,
  type FlappyState,
  GROUND_Y,
} from "../../../../../src/features/challenge/challenges/flappy/flappyRules";
import { DIFFICULTIES } from "../../../../../src/models/Challenge";
import { flappyBot } from "../../../../../test/bots/flappyBot";
import { listSeeds } from "../../../../../test/challenges/playTurns";
import { describeRealTimeContract } from "../../../../../test/challenges/realTimeContract";
import { advanceState } from "../../../../../test/challenges/realTimeRun";

const SEEDS = listSeeds(5);
/** At this `scrollX` the clock is inside the first gate, whose gap on Easy is from 145 to 335. */
const INSIDE_GATE_SCROLL_X = 220;

function buildState(overrides: Partial<FlappyState> = {}): FlappyState {
  return {
    ...flappyRules.createState("easy", createSeededRandom(1)),
    ...overrides,
  };
}

describe("gates", () => {
  it.each(SEEDS)("shifts each gap by 60 to 120 units with seed %i", (seed) => {
    const { gates } = flappyRules.createState("hard", createSeededRandom(seed));

    const shifts = gates
      .slice(1)
      .map((gate, index) => Math.abs(gate.gapTopY - gates[index].gapTopY));

    expect(Math.min(...shifts)).toBeGreaterThanOrEqual(60);
    expect(Math.max(...shifts)).toBeLessThanOrEqual(120);
  });

  it.each(DIFFICULTIES)(
    "keeps each gap inside the field on %s",
    (difficulty) => {
      const gates = SEEDS.flatMap(
        (seed) =>
          flappyRules.createState(difficulty, createSeededRandom(seed)).gates,
      );

      expect(
        gates.filter(
          (gate) => gate.gapTopY <= 0 || gate.gapBottomY >= GROUND_Y,
        ),
      ).toEqual([]);
    },
  );

  it.each([
    ["does not count a gate while the clock is inside it", 400, 0],
    ["counts a gate when the clock leaves it", 440, 1],
    ["counts a gate only once", 700, 1],
  ])("%s", (_title, durationMs, expectedCount) => {
    const state = buildState({ scrollX: INSIDE_GATE_SCROLL_X });

    expect(advanceState(flappyRules, state, durationMs).passedCount).toBe(
      expectedCount,
    );
  });
});

describe("motion", () => {
  it.each([-260, 0, 364])(
    "sets a velocity of %i to -260 on a flap",
    (velocityY) => {
      const state = flappyRules.applyAction(buildState({ velocityY }), "flap");

      expect(state.velocityY).toBe(-260);
    },
  );

  it("limits the fall speed to 364", () => {
    expect(advanceState(flappyRules, buildState(), 700).velocityY).toBe(364);
  });

  it("stops the clock at the ceiling", () => {
    const state = buildState({ clockY: CLOCK_HALF_SIZE, velocityY: -260 });

    expect(advanceState(flappyRules, state, 4)).toMatchObject({
      clockY: CLOCK_HALF_SIZE,
      velocityY: 0,
    });
  });
});

describe("isLost", () => {
  it.each([
    [true, "on the ground", 0, GROUND_Y - CLOCK_HALF_SIZE],
    [false, "at the ceiling between gates", 0, CLOCK_HALF_SIZE],
    [
      true,
      "at the ceiling inside a gate",
      INSIDE_GATE_SCROLL_X,
      CLOCK_HALF_SIZE,
    ],
    [true, "1 unit into the upper column", INSIDE_GATE_SCROLL_X, 156],
    [false, "at the top of the gap", INSIDE_GATE_SCROLL_X, 157],
    [false, "at the bottom of the gap", INSIDE_GATE_SCROLL_X, 323],
    [true, "1 unit into the lower column", INSIDE_GATE_SCROLL_X, 324],
  ])("returns %s %s", (expected, _position, scrollX, clockY) => {
    expect(flappyRules.isLost(buildState({ scrollX, clockY }))).toBe(expected);
  });
});

describeRealTimeContract(
  flappyRules,
  flappyBot,
  ({ clockY }) =>
    clockY >= CLOCK_HALF_SIZE && clockY <= GROUND_Y - CLOCK_HALF_SIZE,
);
