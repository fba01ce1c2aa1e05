import {
  getGridPosition,
  type GridPosition,
  listCellIndexes,
} from "../../logic/squareGrid";

export const SIDE_LENGTH = 9;
const CELL_INDEXES = listCellIndexes(SIDE_LENGTH);
const MIN_LINE_LENGTH = 5;

const PATH_STEPS: GridPosition[] = [
  { row: 0, column: 1 },
  { row: 0, column: -1 },
  { row: 1, column: 0 },
  { row: -1, column: 0 },
];
const LINE_STEPS: GridPosition[] = [
  { row: 0, column: 1 },
  { row: 1, column: 0 },
  { row: 1, column: 1 },
  { row: 1, column: -1 },
];

export const BALL_SHAPES = [
  "circle",
  "heart",
  "diamond",
  "triangle",
  "star",
] as const;

/** Each shape has a colour of its own. */
export type BallShape = (typeof BALL_SHAPES)[number];

export interface Ball {
  /** Stays the same from the ball's preview until it is cleared. */
  id: number;
  shape: BallShape;
  cellIndex: number;
  /** The cells of the ball's last move, ending at `cellIndex`. Null if it has not moved. */
  path: readonly number[] | null;
}

/** The shape in each cell, in row order, or null for an empty cell. */
type BallGrid = readonly (BallShape | null)[];

function createGrid(balls: readonly Ball[]): BallGrid {
  const grid = CELL_INDEXES.map<BallShape | null>(() => null);
  for (const { cellIndex, shape } of balls) {
    grid[cellIndex] = shape;
  }
  return grid;
}

/** Returns the index that is one `step` from `cellIndex`, or null if it is outside the board. */
function getNeighborIndex(
  cellIndex: number,
  step: GridPosition,
): number | null {
  const position = getGridPosition(cellIndex, SIDE_LENGTH);
  const row = position.row + step.row;
  const column = position.column + step.column;
  const isInside =
    row >= 0 && row < SIDE_LENGTH && column >= 0 && column < SIDE_LENGTH;
  return isInside ? row * SIDE_LENGTH + column : null;
}

export function listEmptyIndexes(balls: readonly Ball[]): number[] {
  const grid = createGrid(balls);
  return CELL_INDEXES.filter((cellIndex) => grid[cellIndex] === null);
}

/** Maps each reachable cell index to a shortest orthogonal path from `startIndex`, both ends included. */
export function findPaths(
  balls: readonly Ball[],
  startIndex: number,
): ReadonlyMap<number, readonly number[]> {
  const grid = createGrid(balls);
  const paths = new Map([[startIndex, [startIndex]]]);
  const queue = [[startIndex]];
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const path = queue[queueIndex];
    for (const step of PATH_STEPS) {
      const nextIndex = getNeighborIndex(path[path.length - 1], step);
      if (
        nextIndex !== null &&
        grid[nextIndex] === null &&
        !paths.has(nextIndex)
      ) {
        const nextPath = [...path, nextIndex];
        paths.set(nextIndex, nextPath);
        queue.push(nextPath);
      }
    }
  }
  return paths;
}

/** Returns the consecutive cells with the shape of `ball`, from its cell in the direction of `step`. */
function listRunIndexes(
  grid: BallGrid,
  ball: Ball,
  step: GridPosition,
): number[] {
  const runIndexes: number[] = [];
  let cellIndex: number | null = ball.cellIndex;
  while (cellIndex !== null && grid[cellIndex] === ball.shape) {
    runIndexes.push(cellIndex);
    cellIndex = getNeighborIndex(cellIndex, step);
  }
  return runIndexes;
}

function isRunStart(grid: BallGrid, ball: Ball, step: GridPosition): boolean {
  const previousIndex = getNeighborIndex(ball.cellIndex, {
    row: -step.row,
    column: -step.column,
  });
  return previousIndex === null || grid[previousIndex] !== ball.shape;
}

/** Returns the cell indexes of each run of five or more equal shapes. Crossing runs are separate lines. */
export function findLines(balls: readonly Ball[]): number[][] {
  const grid = createGrid(balls);
  return LINE_STEPS.flatMap((step) =>
    balls
      .filter((ball) => isRunStart(grid, ball, step))
      .map((ball) => listRunIndexes(grid, ball, step))
      .filter((runIndexes) => runIndexes.length >= MIN_LINE_LENGTH),
  );
}
