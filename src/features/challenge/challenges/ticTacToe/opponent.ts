import type { Difficulty } from "../../../../models/Challenge";
import {
  type Board,
  hasLine,
  listEmptyIndexes,
  type Mark,
  setMark,
} from "./ticTacToeBoard";

const WIN_SCORE = 1;
const DRAW_SCORE = 0;
const LOSS_SCORE = -1;

/** Returns the negamax score of `board` for `mark`, which has just moved. */
function getScore(
  board: Board,
  mark: Mark,
  scoreCache: Map<string, number>,
): number {
  const cacheKey = board.join();
  const score =
    scoreCache.get(cacheKey) ?? computeScore(board, mark, scoreCache);
  scoreCache.set(cacheKey, score);
  return score;
}

function computeScore(
  board: Board,
  mark: Mark,
  scoreCache: Map<string, number>,
): number {
  if (hasLine(board, mark)) {
    return WIN_SCORE;
  }
  if (!board.includes(null)) {
    return DRAW_SCORE;
  }
  const nextMark = mark === "X" ? "O" : "X";
  let score = WIN_SCORE;
  for (const cellIndex of listEmptyIndexes(board)) {
    const nextBoard = setMark(board, cellIndex, nextMark);
    score = Math.min(score, -getScore(nextBoard, nextMark, scoreCache));
    if (score === LOSS_SCORE) {
      break;
    }
  }
  return score;
}

function getOptimalReplies(board: Board): number[] {
  const scoreCache = new Map<string, number>();
  const emptyIndexes = listEmptyIndexes(board);
  const scores = emptyIndexes.map((cellIndex) =>
    getScore(setMark(board, cellIndex, "O"), "O", scoreCache),
  );
  const bestScore = Math.max(...scores);
  return emptyIndexes.filter(
    (_cellIndex, index) => scores[index] === bestScore,
  );
}

function getWinningIndexes(board: Board, mark: Mark): number[] {
  return listEmptyIndexes(board).filter((cellIndex) =>
    hasLine(setMark(board, cellIndex, mark), mark),
  );
}

function getBlockingReplies(board: Board): number[] {
  const winningIndexes = getWinningIndexes(board, "O");
  if (winningIndexes.length > 0) {
    return winningIndexes;
  }
  const blockingIndexes = getWinningIndexes(board, "X");
  return blockingIndexes.length > 0 ? blockingIndexes : listEmptyIndexes(board);
}

/** Returns the cell indexes among which the opponent picks at random. */
export function getCandidateReplies(
  board: Board,
  difficulty: Difficulty,
): number[] {
  switch (difficulty) {
    case "easy":
      return listEmptyIndexes(board);
    case "medium":
      return getBlockingReplies(board);
    case "hard":
      return getOptimalReplies(board);
  }
}
