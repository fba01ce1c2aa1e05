import {
  addPiece,
  canFitPiece,
  clearRows,
  COLUMN_COUNT,
  findFullRowIndexes,
  getLandedPiece,
  type Playfield,
  ROW_COUNT,
} from "../../src/features/challenge/challenges/tetris/playfield";
import type {
  TetrisAction,
  TetrisState,
} from "../../src/features/challenge/challenges/tetris/tetrisRules";
import type { Piece } from "../../src/features/challenge/challenges/tetris/tetrominoes";
import type { RealTimeBot } from "./Bot";

const HEIGHT_COST = 3;
const HOLE_COST = 2;

/** Returns a cost that grows with column heights, holes and height differences of adjacent columns. */
function getPlayfieldCost(playfield: Playfield): number {
  let cost = 0;
  let previousHeight: number | undefined;
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const blocks = playfield.map((row) => row.blocks[column]);
    const topRowIndex = blocks.findIndex((block) => block !== null);
    const height = topRowIndex === -1 ? 0 : ROW_COUNT - topRowIndex;
    const holeCount = height - blocks.filter((block) => block !== null).length;
    const heightDifference = Math.abs(height - (previousHeight ?? height));
    cost += HEIGHT_COST * height + HOLE_COST * holeCount + heightDifference;
    previousHeight = height;
  }
  return cost;
}

function getDropCost(playfield: Playfield, piece: Piece): number {
  const lockedPlayfield = addPiece(playfield, getLandedPiece(playfield, piece));
  return getPlayfieldCost(
    clearRows(lockedPlayfield, findFullRowIndexes(lockedPlayfield)),
  );
}

function findBestPlacement({ playfield, piece }: TetrisState): Piece {
  let best = { placement: piece, cost: Infinity };
  for (const rotation of [0, 1, 2, 3]) {
    // The box of a vertical I starts two columns to the left of its blocks.
    for (let column = -2; column < COLUMN_COUNT; column++) {
      const placement = { ...piece, rotation, column };
      const cost = canFitPiece(playfield, placement)
        ? getDropCost(playfield, placement)
        : Infinity;
      if (cost < best.cost) {
        best = { placement, cost };
      }
    }
  }
  return best.placement;
}

/** Rotates, moves and drops each piece to the placement with the lowest cost. */
export const tetrisBot: RealTimeBot<TetrisState, TetrisAction> = {
  intervalMs: 300,
  getAction(state) {
    const { rotation, column } = findBestPlacement(state);
    if (rotation !== state.piece.rotation) {
      return "rotate";
    }
    if (column !== state.piece.column) {
      return column < state.piece.column ? "left" : "right";
    }
    return "drop";
  },
};
