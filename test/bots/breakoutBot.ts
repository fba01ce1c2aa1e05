import {
  BALL_ON_PADDLE_Y,
  BALL_RADIUS,
  getBrickCenter,
} from "../../src/features/challenge/challenges/breakout/breakoutGeometry";
import type {
  BreakoutAction,
  BreakoutState,
} from "../../src/features/challenge/challenges/breakout/breakoutRules";
import { FIELD_WIDTH } from "../../src/features/challenge/logic/arcadeField";
import type { RealTimeBot } from "./Bot";

/** The longest paddle movement in one interval: 600 units per second. */
const MAX_DELTA_X = 60;

/** Returns the x at which a descending `ball` reaches the paddle, after any wall bounces. */
function predictLandingX(ball): number {
  const maxX = FIELD_WIDTH - BALL_RADIUS;
  let x =
    ball.x + (ball.velocityX * (BALL_ON_PADDLE_Y - ball.y)) / ball.velocityY;
  while (x < BALL_RADIUS || x > maxX) {
    x = 2 * (x < BALL_RADIUS ? BALL_RADIUS : maxX) - x;
  }
  return x;
}

/** Returns the paddle position that directs a ball at `landingX` to the last intact brick. */
function getAimedPaddleX(landingX: number, bricks: readonly boolean[]): number {
  const target = getBrickCenter(bricks.lastIndexOf(true));
  const angleDeg =
    (Math.atan2(target.x - landingX, BALL_ON_PADDLE_Y - target.y) * 180) /
    Math.PI;
  // Above the minimum of 10 degrees, one unit of offset adds about one degree.
  return landingX - Math.sign(angleDeg) * Math.max(Math.abs(angleDeg) - 10, 1);
}

export const breakoutBot: RealTimeBot<BreakoutState, BreakoutAction> = {
  intervalMs: 100,
  getAction({ ball, bricks, paddleX }) {
    if (ball === null) {
      return { type: "serve" };
    }
    if (ball.velocityY < 0) {
      return null;
    }
    const distance = getAimedPaddleX(predictLandingX(ball), bricks) - paddleX;
    const deltaX =
      Math.sign(distance) * Math.min(Math.abs(distance), MAX_DELTA_X);
    return Math.abs(deltaX) < 0.5 ? null : { type: "movePaddle", deltaX };
  },
};
