import {
  getBoxCells,
  getPieceCells,
  type Piece,
  type PieceType,
  translatePiece,
} from "./tetrominoes";

export const COLUMN_COUNT = 8;
export const ROW_COUNT = 16;

export interface Row {
  /** Unique in the playfield, and unchanged when the row moves down. */
  id: number;
  blocks: readonly (PieceType | null)[];
}

/** The locked blocks, from the top row to the bottom row. */
export type Playfield = readonly Row[];

function createEmptyRow(id: number): Row {
  return { id, blocks: Array(COLUMN_COUNT).fill(null) };
}

export function createPlayfield(): Playfield {
  return Array.from({ length: ROW_COUNT }, (_row, id) => createEmptyRow(id));
}

/** Returns whether every cell of `piece`, moved down by `rowOffset`, is inside `playfield` and empty. */
export function canFitPiece(
  playfield: Playfield,
  { type, rotation, column, row }: Piece,
  rowOffset = 0,
): boolean {
  return getBoxCells(type, rotation).every((cell) => {
    const blocks = playfield[row + rowOffset + cell.row]?.blocks;
    return blocks?.[column + cell.column] === null;
  });
}

/** Returns `piece` at the lowest row that it reaches by falling straight down. */
export function getLandedPiece(playfield: Playfield, piece: Piece): Piece {
  let rowOffset = 0;
  while (canFitPiece(playfield, piece, rowOffset + 1)) {
    rowOffset++;
  }
  return translatePiece(piece, 0, rowOffset);
}

/** Adds the blocks of `piece`. The other rows keep their identity, so they do not render again. */
export function addPiece(playfield: Playfield, piece: Piece): Playfield {
  const rows = playfield.slice();
  for (const { column, row } of getPieceCells(piece)) {
    const blocks = rows[row].blocks.slice();
    blocks[column] = piece.type;
    rows[row] = { ...rows[row], blocks };
  }
  return rows;
}

export function findFullRowIndexes(playfield: Playfield): number[] {
  return playfield.flatMap(({ blocks }, rowIndex) =>
    blocks.includes(null) ? [] : [rowIndex],
  );
}

/** Removes the rows at `rowIndexes`, and adds empty rows with their ids at the top. */
export function clearRows(
  playfield: Playfield,
  rowIndexes: readonly number[],
): Playfield {
  return [
    ...rowIndexes.map((rowIndex) => createEmptyRow(playfield[rowIndex].id)),
    ...playfield.filter((_row, rowIndex) => !rowIndexes.includes(rowIndex)),
  ];
}
