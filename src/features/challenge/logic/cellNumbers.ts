import { getGridPosition } from "./squareGrid";

/** Returns the one-based row and column of `cellIndex`, for a screen reader's label. */
export function getCellNumbers(cellIndex: number, sideLength: number) {
  const { row, column } = getGridPosition(cellIndex, sideLength);
  return { rowNumber: row + 1, columnNumber: column + 1 };
}
