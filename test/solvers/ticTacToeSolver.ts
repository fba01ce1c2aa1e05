/** Three cells are in a line exactly when their values in this magic square sum to 15. */
const CELL_VALUES = [2, 7, 6, 9, 5, 1, 4, 3, 8];
const LINE_SUM = 15;

export function listEmptyIndexes(board): number[] {
  return [...board.keys()].filter((cellIndex) => board[cellIndex] === null);
}

export function hasWon(board, mark): boolean {
  const values = CELL_VALUES.filter((_value, index) => board[index] === mark);
  return values.some((first) =>
    values.some((second) => {
      const third = LINE_SUM - first - second;
      return first < second && second < third && values.includes(third);
    }),
  );
}

/** Returns whether X, after playing `cellIndex`, can win or draw against every reply. */
export function canAvoidLoss(board, cellIndex: number): boolean {
  const boardAfterMove = board.with(cellIndex, "X");
  return (
    hasWon(boardAfterMove, "X") ||
    listEmptyIndexes(boardAfterMove).every((replyIndex) => {
      const boardAfterReply = boardAfterMove.with(replyIndex, "O");
      return (
        !hasWon(boardAfterReply, "O") &&
        listEmptyIndexes(boardAfterReply).some((nextIndex) =>
          canAvoidLoss(boardAfterReply, nextIndex),
        )
      );
    })
  );
}
