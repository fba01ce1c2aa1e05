import type { RandomSource } from "../../../../core/platform/types";
import { getRandomItem } from "../../../../core/random";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import { type Direction, OFFSET_BY_DIRECTION } from "../../logic/direction";
import type { GridPosition } from "../../logic/squareGrid";

export const COLUMN_COUNT = 12;
export const ROW_COUNT = 16;
const MAX_QUEUED_TURN_COUNT = 2;

const LEVELS = {
  easy: { targetCount: 5, moveIntervalMs: 350 },
  medium: { targetCount: 10, moveIntervalMs: 300 },
  hard: { targetCount: 15, moveIntervalMs: 260 },
};

export interface SnakeState {
  /** The cells that the snake occupies, head first. */
  body: readonly GridPosition[];
  /** The tail's cell before the last move. */
  previousTail: GridPosition;
  direction: Direction;
  queuedTurns: readonly Direction[];
  food: GridPosition;
  lastEatenFood: GridPosition | null;
  eatenCount: number;
  targetCount: number;
  moveIntervalMs: number;
  /** The time since the last move. */
  elapsedMs: number;
  hasCollided: boolean;
}

export interface SnakeAction {
  direction: Direction;
}

export function isSameCell(first: GridPosition, second: GridPosition): boolean {
  return first.column === second.column && first.row === second.row;
}

export function getAdjacentCell(
  cell: GridPosition,
  direction: Direction,
): GridPosition {
  const offset = OFFSET_BY_DIRECTION[direction];
  return { column: cell.column + offset.column, row: cell.row + offset.row };
}

/** Returns whether the head can move to `cell`. The tail's cell is free, because the tail moves too. */
export function canEnterCell(
  body: readonly GridPosition[],
  cell: GridPosition,
): boolean {
  const { column, row } = cell;
  const isOnBoard =
    column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
  return (
    isOnBoard &&
    !body.slice(0, -1).some((bodyCell) => isSameCell(bodyCell, cell))
  );
}

/** Returns a random cell that is neither in `body` nor on the border. */
function spawnFood(
  body: readonly GridPosition[],
  random: RandomSource,
): GridPosition {
  const occupiedIndexes = new Set(
    body.map(({ column, row }) => row * COLUMN_COUNT + column),
  );
  const freeCells: GridPosition[] = [];
  for (let row = 1; row < ROW_COUNT - 1; row++) {
    for (let column = 1; column < COLUMN_COUNT - 1; column++) {
      if (!occupiedIndexes.has(row * COLUMN_COUNT + column)) {
        freeCells.push({ column, row });
      }
    }
  }
  return getRandomItem(freeCells, random);
}

function createState(difficulty: Difficulty, random: RandomSource): SnakeState {
  const level = LEVELS[difficulty];
  const body = [10, 11, 12].map((row) => ({ column: 5, row }));
  return {
    ...level,
    body,
    previousTail: { column: 5, row: 13 },
    direction: "up",
    queuedTurns: [],
    food: spawnFood(body, random),
    lastEatenFood: null,
    eatenCount: 0,
    // The first move is already due, so the first swipe takes effect at once.
    elapsedMs: level.moveIntervalMs,
    hasCollided: false,
  };
}

function isVertical(direction: Direction): boolean {
  return direction === "up" || direction === "down";
}

function queueTurn(state: SnakeState, { direction }: SnakeAction): SnakeState {
  const { queuedTurns } = state;
  const lastDirection = queuedTurns[queuedTurns.length - 1] ?? state.direction;
  const isPerpendicular = isVertical(direction) !== isVertical(lastDirection);
  if (!isPerpendicular || queuedTurns.length === MAX_QUEUED_TURN_COUNT) {
    return state;
  }
  return { ...state, queuedTurns: [...queuedTurns, direction] };
}

function moveSnake(state: SnakeState, random: RandomSource): SnakeState {
  const direction = state.queuedTurns[0] ?? state.direction;
  const head = getAdjacentCell(state.body[0], direction);
  if (!canEnterCell(state.body, head)) {
    return { ...state, hasCollided: true };
  }
  const grownBody = [head, ...state.body];
  const movedState = {
    ...state,
    body: grownBody.slice(0, -1),
    previousTail: state.body[state.body.length - 1],
    direction,
    queuedTurns: state.queuedTurns.slice(1),
  };
  if (!isSameCell(head, state.food)) {
    return movedState;
  }
  return {
    ...movedState,
    body: grownBody,
    food: spawnFood(grownBody, random),
    lastEatenFood: state.food,
    eatenCount: state.eatenCount + 1,
  };
}

export const snakeRules: ChallengeRules<SnakeState, SnakeAction> = {
  createState,
  applyAction: queueTurn,
  advanceTime(state, stepMs, random) {
    const elapsedMs = state.elapsedMs + stepMs;
    if (elapsedMs < state.moveIntervalMs) {
      return { ...state, elapsedMs };
    }
    return moveSnake(
      { ...state, elapsedMs: elapsedMs - state.moveIntervalMs },
      random,
    );
  },
  getProgress: ({ eatenCount, targetCount }) => ({
    currentValue: eatenCount,
    targetValue: targetCount,
  }),
  isLost: (state) => state.hasCollided,
};
