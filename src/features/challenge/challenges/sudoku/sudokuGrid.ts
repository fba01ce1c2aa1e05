import { getGridPosition, listCellIndexes } from "../../logic/squareGrid";

export const BOX_LENGTH = 3;
export const SIDE_LENGTH = 9;
export const EMPTY_DIGIT = 0;

/** The row, column and box of each cell, in row order. */
export const CELL_POSITIONS = listCellIndexes(SIDE_LENGTH).map((cellIndex) => {
  const { row: rowIndex, column: columnIndex } = getGridPosition(
    cellIndex,
    SIDE_LENGTH,
  );
  const boxIndex =
    Math.floor(rowIndex / BOX_LENGTH) * BOX_LENGTH +
    Math.floor(columnIndex / BOX_LENGTH);
  return { rowIndex, columnIndex, boxIndex };
});

/** Returns whether two different cells share a row, a column or a box. */
export function arePeers(firstIndex: number, secondIndex: number): boolean {
  const first = CELL_POSITIONS[firstIndex];
  const second = CELL_POSITIONS[secondIndex];
  return (
    firstIndex !== secondIndex &&
    (first.rowIndex === second.rowIndex ||
      first.columnIndex === second.columnIndex ||
      first.boxIndex === second.boxIndex)
  );
}
