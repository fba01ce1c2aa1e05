import type { RandomSource } from "../../../../core/platform/types";
import { getRandomInteger, getRandomItem } from "../../../../core/random";
import { SECOND_MS } from "../../../../core/time/durations";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import { FIELD_HEIGHT, FIELD_WIDTH } from "../../logic/arcadeField";
import {
  BALL_ON_PADDLE_Y,
  BALL_RADIUS,
  COLUMN_COUNT,
  findHitBrickIndex,
  overlapsBrick,
  PADDLE_HEIGHT,
  PADDLE_TOP_Y,
  PADDLE_WIDTH,
  type Point,
} from "./breakoutGeometry";

export const MAX_LIFE_COUNT = 3;

// Angles are measured from vertical.
const MIN_ANGLE_DEG = 10;
const MAX_ANGLE_DEG = 60;
const MAX_SERVE_ANGLE_DEG = 30;
const JITTER_DEG = 3;
/** The largest horizontal distance between the centres of the ball and the paddle in a hit. */
const MAX_HIT_OFFSET = PADDLE_WIDTH / 2 + BALL_RADIUS;

/** `ballSpeed` is in field units per second. */
const LEVELS: Record<Difficulty, { rowCount: number; ballSpeed: number }> = {
  easy: { rowCount: 1, ballSpeed: 300 },
  medium: { rowCount: 2, ballSpeed: 310 },
  hard: { rowCount: 3, ballSpeed: 320 },
};

interface Ball extends Point {
  velocityX: number;
  velocityY: number;
}

export interface BreakoutState {
  /** Whether each brick is intact, in row order. */
  bricks: readonly boolean[];
  lastHitBrickIndex: number | null;
  /** Null while the ball is on the paddle before a serve. */
  ball: Ball | null;
  ballSpeed: number;
  /** The x of the paddle's centre. */
  paddleX: number;
  lifeCount: number;
}

export type BreakoutAction =
  { type: "serve" } | { type: "movePaddle"; deltaX: number };

function clampValue(value: number, minValue: number, maxValue: number): number {
  return Math.min(Math.max(value, minValue), maxValue);
}

/** Returns a ball that leaves the paddle at `x`. A positive `angleDeg` points to the right. */
function launchBall(x: number, angleDeg: number, speed: number): Ball {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    x,
    y: BALL_ON_PADDLE_Y,
    velocityX: speed * Math.sin(angleRad),
    velocityY: -speed * Math.cos(angleRad),
  };
}

function serveBall(state: BreakoutState, random: RandomSource): BreakoutState {
  if (state.ball !== null) {
    return state;
  }
  const angleDeg =
    getRandomItem([-1, 1], random) *
    getRandomInteger(MIN_ANGLE_DEG, MAX_SERVE_ANGLE_DEG, random);
  return {
    ...state,
    ball: launchBall(state.paddleX, angleDeg, state.ballSpeed),
  };
}

function movePaddle(state: BreakoutState, deltaX: number): BreakoutState {
  const paddleX = clampValue(
    state.paddleX + deltaX,
    PADDLE_WIDTH / 2,
    FIELD_WIDTH - PADDLE_WIDTH / 2,
  );
  return { ...state, paddleX };
}

/** Moves `ball` for `stepMs`. On an axis where it would enter a wall, it reverses instead. */
function moveBall(ball: Ball, stepMs: number): Ball {
  const x = ball.x + (ball.velocityX * stepMs) / SECOND_MS;
  const y = ball.y + (ball.velocityY * stepMs) / SECOND_MS;
  const hitsSideWall = x < BALL_RADIUS || x > FIELD_WIDTH - BALL_RADIUS;
  const hitsCeiling = y < BALL_RADIUS;
  return {
    x: hitsSideWall ? ball.x : x,
    y: hitsCeiling ? ball.y : y,
    velocityX: hitsSideWall ? -ball.velocityX : ball.velocityX,
    velocityY: hitsCeiling ? -ball.velocityY : ball.velocityY,
  };
}

function hitsPaddle(ball: Ball, paddleX: number): boolean {
  return (
    ball.velocityY > 0 &&
    ball.y >= BALL_ON_PADDLE_Y &&
    ball.y <= PADDLE_TOP_Y + PADDLE_HEIGHT / 2 &&
    Math.abs(ball.x - paddleX) <= MAX_HIT_OFFSET
  );
}

/** Returns the signed angle of a bounce at `offsetX` from the paddle's centre. */
function getBounceAngleDeg(offsetX: number, random: RandomSource): number {
  const offsetFraction = Math.abs(offsetX) / MAX_HIT_OFFSET;
  const angleDeg =
    MIN_ANGLE_DEG +
    offsetFraction * (MAX_ANGLE_DEG - MIN_ANGLE_DEG) +
    getRandomInteger(-JITTER_DEG, JITTER_DEG, random);
  const sign = offsetX < 0 ? -1 : 1;
  return sign * clampValue(angleDeg, MIN_ANGLE_DEG, MAX_ANGLE_DEG);
}

/** Reverses `ball` on the axis whose movement to `movedBall` enters the brick. */
function bounceOffBrick(ball: Ball, movedBall: Ball, brickIndex: number): Ball {
  return overlapsBrick({ x: ball.x, y: movedBall.y }, brickIndex)
    ? { ...ball, velocityY: -ball.velocityY }
    : { ...ball, velocityX: -ball.velocityX };
}

function advanceTime(
  state: BreakoutState,
  stepMs: number,
  random: RandomSource,
): BreakoutState {
  if (state.ball === null) {
    return state;
  }
  const ball = moveBall(state.ball, stepMs);
  if (ball.y - BALL_RADIUS > FIELD_HEIGHT) {
    return { ...state, ball: null, lifeCount: state.lifeCount - 1 };
  }
  if (hitsPaddle(ball, state.paddleX)) {
    const angleDeg = getBounceAngleDeg(ball.x - state.paddleX, random);
    return { ...state, ball: launchBall(ball.x, angleDeg, state.ballSpeed) };
  }
  const hitIndex = findHitBrickIndex(state.bricks, ball);
  if (hitIndex === -1) {
    return { ...state, ball };
  }
  return {
    ...state,
    ball: bounceOffBrick(state.ball, ball, hitIndex),
    bricks: state.bricks.map(
      (isIntact, index) => isIntact && index !== hitIndex,
    ),
    lastHitBrickIndex: hitIndex,
  };
}

export const breakoutRules: Required<
  ChallengeRules<BreakoutState, BreakoutAction>
> = {
  createState(difficulty) {
    const { rowCount, ballSpeed } = LEVELS[difficulty];
    return {
      bricks: new Array<boolean>(rowCount * COLUMN_COUNT).fill(true),
      lastHitBrickIndex: null,
      ball: null,
      ballSpeed,
      paddleX: FIELD_WIDTH / 2,
      lifeCount: MAX_LIFE_COUNT,
    };
  },
  applyAction: (state, action, random) =>
    action.type === "serve"
      ? serveBall(state, random)
      : movePaddle(state, action.deltaX),
  advanceTime,
  getProgress: ({ bricks }) => ({
    currentValue: bricks.filter((isIntact) => !isIntact).length,
    targetValue: bricks.length,
  }),
  isLost: ({ lifeCount }) => lifeCount === 0,
};
