import {
  canEnterCell,
  getAdjacentCell,
  type SnakeAction,
  type SnakeState,
} from "../../src/features/challenge/challenges/snake/snakeRules";
import {
  type Direction,
  DIRECTIONS,
} from "../../src/features/challenge/logic/direction";
import type { GridPosition } from "../../src/features/challenge/logic/squareGrid";
import type { RealTimeBot } from "./Bot";

/** Returns whether `moveCount` moves without a collision exist, the first one in `direction`. */
function canSurviveMoves(
  body: readonly GridPosition[],
  direction: Direction,
  moveCount: number,
): boolean {
  const head = getAdjacentCell(body[0], direction);
  if (!canEnterCell(body, head)) {
    return false;
  }
  const movedBody = [head, ...body.slice(0, -1)];
  return (
    moveCount === 1 ||
    DIRECTIONS.some((nextDirection) =>
      canSurviveMoves(movedBody, nextDirection, moveCount - 1),
    )
  );
}

function chooseDirection({ body, food, direction }: SnakeState): Direction {
  function getFoodDistance(candidate: Direction) {
    const { column, row } = getAdjacentCell(body[0], candidate);
    return Math.abs(column - food.column) + Math.abs(row - food.row);
  }
  // The sort is stable, so the current direction wins a tie.
  return (
    [direction, ...DIRECTIONS]
      .sort((first, second) => getFoodDistance(first) - getFoodDistance(second))
      .find((candidate) => canSurviveMoves(body, candidate, body.length)) ??
    direction
  );
}

/** Steers toward the food and avoids dead ends. */
export const snakeBot: RealTimeBot<SnakeState, SnakeAction> = {
  intervalMs: 200,
  getAction(state) {
    const direction = chooseDirection(state);
    const isBeforeFirstMove = state.elapsedMs === state.moveIntervalMs;
    const needsTurn =
      direction !== state.direction && state.queuedTurns.length === 0;
    return isBeforeFirstMove || needsTurn ? { direction } : null;
  },
};
