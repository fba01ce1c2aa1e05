import { FIELD_WIDTH } from "../../logic/arcadeField";

// Lengths are in field units, and y grows downward.
export const COLUMN_COUNT = 8;
export const BRICK_WIDTH = FIELD_WIDTH / COLUMN_COUNT;
export const BRICK_HEIGHT = 24;
export const BALL_RADIUS = 8;
export const PADDLE_WIDTH = 100;
export const PADDLE_HEIGHT = 18;
export const PADDLE_TOP_Y = 452;
/** The y of the centre of a ball that touches the top of the paddle. */
export const BALL_ON_PADDLE_Y = PADDLE_TOP_Y - BALL_RADIUS;

export interface Point {
  x: number;
  y: number;
}

export function getBrickRowIndex(brickIndex: number): number {
  return Math.floor(brickIndex / COLUMN_COUNT);
}

export function getBrickCenter(brickIndex: number): Point {
  return {
    x: ((brickIndex % COLUMN_COUNT) + 0.5) * BRICK_WIDTH,
    y: (getBrickRowIndex(brickIndex) + 0.5) * BRICK_HEIGHT,
  };
}

export function overlapsBrick(ballCenter: Point, brickIndex: number): boolean {
  const { x, y } = getBrickCenter(brickIndex);
  const distanceX = Math.max(Math.abs(ballCenter.x - x) - BRICK_WIDTH / 2, 0);
  const distanceY = Math.max(Math.abs(ballCenter.y - y) - BRICK_HEIGHT / 2, 0);
  return Math.hypot(distanceX, distanceY) < BALL_RADIUS;
}

/** Returns the index of an intact brick that the ball overlaps, or -1. */
export function findHitBrickIndex(
  bricks: readonly boolean[],
  ballCenter: Point,
): number {
  const bricksBottomY = (bricks.length / COLUMN_COUNT) * BRICK_HEIGHT;
  if (ballCenter.y - BALL_RADIUS > bricksBottomY) {
    return -1;
  }
  return bricks.findIndex(
    (isIntact, index) => isIntact && overlapsBrick(ballCenter, index),
  );
}
