export const SIDE_LENGTH = 3;

const CELL_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const LINES = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [0, 3, 6],
  [1, 4, 7],
  [2, 5, 8],
  [0, 4, 8],
  [2, 4, 6],
];

/** The player is X and the opponent is O. */
export type Mark = "X" | "O";

/** Nine cells in row order. */
export type Board = readonly (Mark | null)[];

export function getEmptyIndexes(board: Board): number[] {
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
