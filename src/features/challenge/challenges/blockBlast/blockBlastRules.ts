import type { RandomSource } from "../../../../core/platform/types";
import type { Difficulty } from "../../../../models/Challenge";
import type { HueName } from "../../../../theme/palette";
import type { ChallengeRules } from "../../contract";
import {
  type BlockGrid,
  EMPTY_GRID,
  insertPiece,
  listValidOrigins,
} from "./blockGrid";
import { generateHand } from "./handGenerator";
import type { Piece } from "./pieces";

const TARGET_LINE_COUNTS: Record<Difficulty, number> = {
  easy: 3,
  medium: 6,
  hard: 10,
};

export interface BlockBlastState {
  grid: BlockGrid;
  /** A placed piece leaves null at its index until the next hand is dealt. */
  hand: readonly (Piece | null)[];
  dealCount: number;
  lineCount: number;
  targetLineCount: number;
  /** The cells of the most recent clear, and the hue of the piece that caused it. */
  lastClear: { cellIndexes: readonly number[]; hueName: HueName } | null;
}

export interface BlockBlastAction {
  handIndex: number;
  /** Null if the piece was dropped away from every valid origin. */
  originIndex: number | null;
}

function dropPiece(
  state: BlockBlastState,
  { handIndex, originIndex }: BlockBlastAction,
  random: RandomSource,
): BlockBlastState {
  const piece = state.hand[handIndex];
  if (
    piece === null ||
    originIndex === null ||
    !listValidOrigins(state.grid, piece).includes(originIndex)
  ) {
    return state;
  }
  const { grid, lineCount, clearedIndexes } = insertPiece(
    state.grid,
    piece,
    originIndex,
  );
  const nextState: BlockBlastState = {
    ...state,
    grid,
    hand: state.hand.map((item, index) => (index === handIndex ? null : item)),
    lineCount: state.lineCount + lineCount,
    lastClear:
      lineCount > 0
        ? { cellIndexes: clearedIndexes, hueName: piece.hueName }
        : state.lastClear,
  };
  return nextState.hand.every((item) => item === null)
    ? {
        ...nextState,
        hand: generateHand(grid, random),
        dealCount: state.dealCount + 1,
      }
    : nextState;
}

export function canFitPiece(grid: BlockGrid, piece: Piece | null): boolean {
  return piece !== null && listValidOrigins(grid, piece).length > 0;
}

export const blockBlastRules: ChallengeRules<
  BlockBlastState,
  BlockBlastAction
> = {
  createState: (difficulty, random) => ({
    grid: EMPTY_GRID,
    hand: generateHand(EMPTY_GRID, random),
    dealCount: 1,
    lineCount: 0,
    targetLineCount: TARGET_LINE_COUNTS[difficulty],
    lastClear: null,
  }),
  applyAction: dropPiece,
  getProgress: ({ lineCount, targetLineCount }) => ({
    currentValue: lineCount,
    targetValue: targetLineCount,
  }),
  isLost: ({ grid, hand }) => !hand.some((piece) => canFitPiece(grid, piece)),
};
