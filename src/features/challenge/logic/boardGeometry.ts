import { spacing } from "../../../theme/spacing";
import { getGridPosition } from "./squareGrid";

const OUTER_PADDING = spacing.xs;

export interface BoardGeometry {
  boardWidth: number;
  sideLength: number;
  /** The distance between the centres of adjacent cells. */
  cellPitch: number;
  cellSize: number;
  /** The distance from the board's edge to its outer cells. */
  inset: number;
}

/** The style that positions a child of the board on one cell. */
export interface CellFrame {
  position: "absolute";
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getBoardGeometry(
  boardWidth: number,
  sideLength: number,
  gap: number,
): BoardGeometry {
  const cellPitch = (boardWidth - 2 * OUTER_PADDING - gap) / sideLength;
  return {
    boardWidth,
    sideLength,
    cellPitch,
    cellSize: cellPitch - gap,
    inset: OUTER_PADDING + gap,
  };
}

export function getCellFrame(
  { sideLength, cellPitch, cellSize, inset }: BoardGeometry,
  cellIndex: number,
): CellFrame {
  const { row, column } = getGridPosition(cellIndex, sideLength);
  return {
    position: "absolute",
    left: inset + column * cellPitch,
    top: inset + row * cellPitch,
    width: cellSize,
    height: cellSize,
  };
}
