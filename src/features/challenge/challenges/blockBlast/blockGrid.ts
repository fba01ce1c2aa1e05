import type { HueName } from "../../../../theme/palette";
import {
  getGridPosition,
  listCellIndexes,
  listColumns,
  listRows,
} from "../../logic/squareGrid";
import type { Piece } from "./pieces";

export const SIDE_LENGTH = 8;
const CELL_INDEXES = listCellIndexes(SIDE_LENGTH);
const LINES = [...listRows(SIDE_LENGTH), ...listColumns(SIDE_LENGTH)];

/** The hue of the block in each cell, in row order, or null for an empty cell. */
export type BlockGrid = readonly (HueName | null)[];

export const EMPTY_GRID: BlockGrid = CELL_INDEXES.map(() => null);

interface PlacementResult {
  grid: BlockGrid;
  lineCount: number;
  clearedIndexes: readonly number[];
}

export function listCoveredIndexes(
  piece: Piece,
  originIndex: number,
): number[] {
  return piece.blocks.map(
    ({ row, column }) => originIndex + row * SIDE_LENGTH + column,
  );
}

/** Returns each origin index at which `piece` is inside `grid` and covers only empty cells. */
export function listValidOrigins(grid: BlockGrid, piece: Piece): number[] {
  const offsets = listCoveredIndexes(piece, 0);
  return CELL_INDEXES.filter((originIndex) => {
    const { row, column } = getGridPosition(originIndex, SIDE_LENGTH);
    return (
      row + piece.rowCount <= SIDE_LENGTH &&
      column + piece.columnCount <= SIDE_LENGTH &&
      offsets.every((offset) => grid[originIndex + offset] === null)
    );
  });
}

/** Adds `piece` at a valid origin, then clears all full rows and columns together. */
export function insertPiece(
  grid: BlockGrid,
  piece: Piece,
  originIndex: number,
): PlacementResult {
  const filledGrid = grid.slice();
  for (const cellIndex of listCoveredIndexes(piece, originIndex)) {
    filledGrid[cellIndex] = piece.hueName;
  }
  const fullLines = LINES.filter((line) =>
    line.every((cellIndex) => filledGrid[cellIndex] !== null),
  );
  const clearedIndexes = new Set(fullLines.flat());
  return {
    grid: filledGrid.map((hueName, cellIndex) =>
      clearedIndexes.has(cellIndex) ? null : hueName,
    ),
    lineCount: fullLines.length,
    clearedIndexes: [...clearedIndexes],
  };
}
