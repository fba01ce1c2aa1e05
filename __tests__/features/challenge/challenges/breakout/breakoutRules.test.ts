import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  BALL_ON_PADDLE_Y,
  BALL_RADIUS,
  findHitBrickIndex,
} from "../../../../../src/features/challenge/challenges/breakout/breakoutGeometry";
import {
  breakoutRules,
  type BreakoutState,
} from "../../../../../src/features/challenge/challenges/breakout/breakoutRules";
import { FIELD_WIDTH } from "../../../../../src/features/challenge/logic/arcadeField";
import { breakoutBot } from "../../../../../test/bots/breakoutBot";
import { describeRealTimeContract } from "../../../../../test/challenges/realTimeContract";
import {
  advanceState,
  playRealTimeRound,
} from "../../../../../test/challenges/realTimeRun";

const MISSED_BALL = { x: 20, y: 520, velocityX: 0, velocityY: 300 };

/** Returns an Easy state: one row of bricks, and the paddle at x = 180. */
function buildState(overrides: Partial<BreakoutState> = {}): BreakoutState {
  return { ...breakoutRules.createState("easy"), ...overrides };
}

function getStateAfter100Ms(overrides: Partial<BreakoutState>) {
  return advanceState(breakoutRules, buildState(overrides), 100);
}

function serveBall(state: BreakoutState) {
  return breakoutRules.applyAction(
    state,
    { type: "serve" },
    createSeededRandom(1),
  );
}

function isInsideWalls({ ball, bricks }: BreakoutState): boolean {
  return (
    ball === null ||
    (ball.x >= BALL_RADIUS &&
      ball.x <= FIELD_WIDTH - BALL_RADIUS &&
      ball.y >= BALL_RADIUS &&
      findHitBrickIndex(bricks, ball) === -1)
  );
}

describe("the serve", () => {
  it("does not happen without an action", () => {
    expect(advanceState(breakoutRules, buildState(), 5000).ball).toBeNull();
  });

  it("launches the ball upward from the paddle", () => {
    const { ball } = serveBall(buildState({ paddleX: 70 }));

    expect(ball).toMatchObject({ x: 70, y: BALL_ON_PADDLE_Y });
    expect(ball.velocityY).toBeLessThan(0);
  });

  it("is ignored while the ball is moving", () => {
    const state = buildState({ ball: MISSED_BALL });

    expect(serveBall(state)).toBe(state);
  });
});

describe("the paddle", () => {
  function getBouncedBall(offsetX: number) {
    return getStateAfter100Ms({
      ball: { x: 180 + offsetX, y: 440, velocityX: 0, velocityY: 300 },
    }).ball;
  }

  it.each([
    [30, 210],
    [-500, 50],
    [500, 310],
  ])("moves from 180 by a deltaX of %i to %i", (deltaX, expectedX) => {
    const state = breakoutRules.applyAction(buildState(), {
      type: "movePaddle",
      deltaX,
    });

    expect(state.paddleX).toBe(expectedX);
  });

  it.each([
    [-58, -60, -57],
    [-29, -38, -32],
    [0, 10, 13],
    [29, 32, 38],
    [58, 57, 60],
  ])(
    "returns a ball at offset %i at %i to %i degrees",
    (offsetX, minAngleDeg, maxAngleDeg) => {
      const { velocityX, velocityY } = getBouncedBall(offsetX);

      const angleDeg = Math.round(
        (Math.atan2(velocityX, -velocityY) * 180) / Math.PI,
      );
      expect(angleDeg).toBeGreaterThanOrEqual(minAngleDeg);
      expect(angleDeg).toBeLessThanOrEqual(maxAngleDeg);
    },
  );

  it("preserves the speed of the ball", () => {
    const { velocityX, velocityY } = getBouncedBall(40);

    expect(Math.hypot(velocityX, velocityY)).toBeCloseTo(300);
  });

  it.each([
    ["beside it", { x: 239, y: 440, velocityX: 0, velocityY: 300 }],
    ["below it", { x: 180, y: 470, velocityX: 0, velocityY: 300 }],
    ["rising", { x: 180, y: 450, velocityX: 0, velocityY: -300 }],
  ])("does not deflect a ball that is %s", (_position, ball) => {
    expect(getStateAfter100Ms({ ball }).ball.velocityY).toBe(ball.velocityY);
  });
});

describe("a bounce", () => {
  const bricks = [false, false, true, false, false, false, false, true];

  it.each([
    [
      "the left wall",
      { x: 10, y: 200, velocityX: -180, velocityY: 240 },
      [180, 240],
    ],
    [
      "the right wall",
      { x: 350, y: 200, velocityX: 180, velocityY: 240 },
      [-180, 240],
    ],
    [
      "the ceiling",
      { x: 200, y: 10, velocityX: 180, velocityY: -240 },
      [180, 240],
    ],
    [
      "the bottom of a brick",
      { x: 100, y: 34, velocityX: 180, velocityY: -240 },
      [180, 240],
    ],
    [
      "the side of a brick",
      { x: 80, y: 10, velocityX: 180, velocityY: 240 },
      [-180, 240],
    ],
  ])("reflects the ball from %s", (_surface, ball, [velocityX, velocityY]) => {
    expect(getStateAfter100Ms({ ball, bricks }).ball).toMatchObject({
      velocityX,
      velocityY,
    });
  });
});

describe("a brick hit", () => {
  it("removes the brick", () => {
    const { bricks } = getStateAfter100Ms({
      ball: { x: 110, y: 34, velocityX: 0, velocityY: -300 },
    });

    expect(bricks).toEqual([true, true, false, true, true, true, true, true]);
  });

  it("removes one brick at the boundary of two", () => {
    const state = getStateAfter100Ms({
      ball: { x: 90, y: 34, velocityX: 0, velocityY: -300 },
    });

    expect(breakoutRules.getProgress(state).currentValue).toBe(1);
  });
});

describe("a missed ball", () => {
  it("costs a life and returns to the paddle", () => {
    expect(getStateAfter100Ms({ ball: MISSED_BALL })).toMatchObject({
      ball: null,
      lifeCount: 2,
    });
  });

  it("restores no brick", () => {
    const bricks = [false, false, true, true, true, true, true, true];

    expect(getStateAfter100Ms({ ball: MISSED_BALL, bricks }).bricks).toEqual(
      bricks,
    );
  });

  it.each([
    [2, false],
    [1, true],
  ])("with a lifeCount of %i sets isLost to %s", (lifeCount, expected) => {
    const state = getStateAfter100Ms({ ball: MISSED_BALL, lifeCount });

    expect(breakoutRules.isLost(state)).toBe(expected);
  });
});

it("keeps the ball outside walls and bricks on every step of a game", () => {
  const states: BreakoutState[] = [];
  const recordingRules = {
    ...breakoutRules,
    advanceTime(state, stepMs, random) {
      states.push(state);
      return breakoutRules.advanceTime(state, stepMs, random);
    },
  };

  playRealTimeRound(recordingRules, breakoutBot, { difficulty: "hard" });

  expect(states.filter((state) => !isInsideWalls(state))).toEqual([]);
});

describeRealTimeContract(breakoutRules, breakoutBot, isInsideWalls);
