import type { GridPosition } from "../../logic/squareGrid";
import { isSameCell, type SnakeState } from "./snakeRules";

/** The length of one drawn segment, in cells. */
export const SEGMENT_LENGTH = 0.5;

/** The polyline along which the snake is drawn between two moves. */
export interface SnakePath {
  /** The cell that the head is entering comes first. */
  cells: readonly GridPosition[];
  /** The distance from `cells[0]` to the head, from 1 just after a move to 0 just before the next. */
  headDistance: number;
}

export function getSnakePath({
  body,
  previousTail,
  elapsedMs,
  moveIntervalMs,
}: SnakeState): SnakePath {
  const hasTailMoved = !isSameCell(previousTail, body[body.length - 1]);
  return {
    cells: hasTailMoved ? [...body, previousTail] : body,
    headDistance: 1 - elapsedMs / moveIntervalMs,
  };
}

function interpolateCell(
  cells: readonly GridPosition[],
  distance: number,
): GridPosition {
  "worklet";
  const start = cells[Math.floor(distance)];
  const end = cells[Math.ceil(distance)];
  const fraction = distance % 1;
  return {
    column: start.column + (end.column - start.column) * fraction,
    row: start.row + (end.row - start.row) * fraction,
  };
}

/** Returns the centre of a segment, in cells, and its clockwise angle from "right". Index 0 is the head. */
export function getSegmentPose(
  { cells, headDistance }: SnakePath,
  segmentIndex: number,
) {
  "worklet";
  const backDistance = Math.min(
    headDistance + (segmentIndex + 1) * SEGMENT_LENGTH,
    cells.length - 1,
  );
  const back = interpolateCell(cells, backDistance);
  const front = interpolateCell(cells, backDistance - SEGMENT_LENGTH);
  return {
    column: (front.column + back.column) / 2,
    row: (front.row + back.row) / 2,
    angleRad: Math.atan2(front.row - back.row, front.column - back.column),
  };
}
