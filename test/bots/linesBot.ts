import {
  type Ball,
  findPaths,
  SIDE_LENGTH,
} from "../../src/features/challenge/challenges/lines/ballGrid";
import type {
  LinesAction,
  LinesState,
} from "../../src/features/challenge/challenges/lines/linesRules";
import {
  getGridPosition,
  listCellIndexes,
} from "../../src/features/challenge/logic/squareGrid";
import type { Bot } from "./Bot";
import { findBestItem } from "./findBestItem";

const CELL_INDEXES = listCellIndexes(SIDE_LENGTH);
const LINE_STEPS = [
  [0, 1],
  [1, 0],
  [1, 1],
  [1, -1],
];

/** Every five consecutive cells. */
const SEGMENTS = CELL_INDEXES.flatMap((startIndex) => {
  const { row, column } = getGridPosition(startIndex, SIDE_LENGTH);
  return LINE_STEPS.filter(([rowStep, columnStep]) =>
    [row + 4 * rowStep, column + 4 * columnStep].every(
      (end) => end >= 0 && end < SIDE_LENGTH,
    ),
  ).map(([rowStep, columnStep]) =>
    [0, 1, 2, 3, 4].map(
      (distance) =>
        startIndex + distance * (rowStep * SIDE_LENGTH + columnStep),
    ),
  );
});
const SEGMENTS_BY_CELL = CELL_INDEXES.map((cellIndex) =>
  SEGMENTS.filter((segment) => segment.includes(cellIndex)),
);

/** Rates `ball` at `cellIndex`. Each equal shape in a segment multiplies its score, and each other shape divides it. */
function getCellScore(
  ballsByCell: Map<number, Ball>,
  ball: Ball,
  cellIndex: number,
): number {
  let cellScore = 0;
  for (const segment of SEGMENTS_BY_CELL[cellIndex]) {
    let segmentScore = 1;
    for (const index of segment) {
      const otherBall = ballsByCell.get(index);
      if (otherBall !== undefined && otherBall !== ball) {
        segmentScore *= otherBall.shape === ball.shape ? 8 : 1 / 32;
      }
    }
    cellScore += segmentScore;
  }
  return cellScore;
}

/** Selects the ball of the best move, or moves the selected ball. */
export const linesBot: Bot<LinesState, LinesAction> = {
  getAction({ balls, selection }) {
    const ballsByCell = new Map(balls.map((ball) => [ball.cellIndex, ball]));
    const moves = (selection === null ? balls : [selection.ball]).flatMap(
      (ball) => {
        const currentScore = getCellScore(ballsByCell, ball, ball.cellIndex);
        return [...findPaths(balls, ball.cellIndex).keys()]
          .filter((endIndex) => endIndex !== ball.cellIndex)
          .map((endIndex) => ({
            startIndex: ball.cellIndex,
            endIndex,
            score: getCellScore(ballsByCell, ball, endIndex) - currentScore,
          }));
      },
    );
    const { startIndex, endIndex } = findBestItem(moves, (move) => move.score);
    return { cellIndex: selection === null ? startIndex : endIndex };
  },
};
