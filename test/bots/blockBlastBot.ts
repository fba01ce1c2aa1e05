import {
  type BlockBlastAction,
  type BlockBlastState,
  canFitPiece,
} from "../../src/features/challenge/challenges/blockBlast/blockBlastRules";
import {
  insertPiece,
  listValidOrigins,
  SIDE_LENGTH,
} from "../../src/features/challenge/challenges/blockBlast/blockGrid";
import {
  listColumns,
  listRows,
} from "../../src/features/challenge/logic/squareGrid";
import type { Bot } from "./Bot";
import { findBestItem } from "./findBestItem";

const LINES = [...listRows(SIDE_LENGTH), ...listColumns(SIDE_LENGTH)];
const CLEARED_LINE_SCORE = 500;
const PLACEABLE_PIECE_SCORE = 1000;

/** Prefers to keep the other pieces placeable, then to clear lines, then to fill the fullest lines. */
function getActionScore(
  state: BlockBlastState,
  { handIndex, originIndex }: BlockBlastAction,
): number {
  const { grid, lineCount } = insertPiece(
    state.grid,
    state.hand[handIndex],
    originIndex,
  );
  const placeableCount = state.hand.filter(
    (piece, index) => index !== handIndex && canFitPiece(grid, piece),
  ).length;
  const fillScore = LINES.reduce(
    (sum, line) =>
      sum + line.filter((cellIndex) => grid[cellIndex] !== null).length ** 2,
    0,
  );
  return (
    placeableCount * PLACEABLE_PIECE_SCORE +
    lineCount * CLEARED_LINE_SCORE +
    fillScore
  );
}

export const blockBlastBot: Bot<BlockBlastState, BlockBlastAction> = {
  getAction(state) {
    const actions = state.hand.flatMap((piece, handIndex) =>
      piece === null
        ? []
        : listValidOrigins(state.grid, piece).map((originIndex) => ({
            handIndex,
            originIndex,
          })),
    );
    return findBestItem(actions, (action) => getActionScore(state, action));
  },
};
