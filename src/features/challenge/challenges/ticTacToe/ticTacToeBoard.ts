import { listCellIndexes, listColumns, listRows } from "../../logic/squareGrid";

export const SIDE_LENGTH = 3;

const CELL_INDEXES = listCellIndexes(SIDE_LENGTH);
const LINES = [
  ...listRows(SIDE_LENGTH),
  ...listColumns(SIDE_LENGTH),
  [0, 4, 8],
  [2, 4, 6],
];

/** The player is X and the opponent is O. */
export type Mark = "X" | "O";

/** Nine cells in row order. */
export type Board = readonly (Mark | null)[];

export function listEmptyIndexes(board: Board): number[] {
  return CELL_INDEXES.filter((cellIndex) => board[cellIndex] === null);
}

export function setMark(board: Board, cellIndex: number, mark: Mark): Board {
  const nextBoard = board.slice();
  nextBoard[cellIndex] = mark;
  return nextBoard;
}

export function hasLine(board: Board, mark: Mark): boolean {
  return LINES.some(
    (line) =>
      board[line[0]] === mark &&
      board[line[1]] === mark &&
      board[line[2]] === mark,
  );
}
