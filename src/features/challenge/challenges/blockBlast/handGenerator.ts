import type { RandomSource } from "../../../../core/platform/types";
import { getRandomItem, shuffleItems } from "../../../../core/random";
import { type BlockGrid, insertPiece, listValidOrigins } from "./blockGrid";
import { type Piece, PIECES } from "./pieces";

export const HAND_SIZE = 3;

function pickPlaceablePiece(grid: BlockGrid, random: RandomSource): Piece {
  const piece = shuffleItems(PIECES, random).find(
    (candidate) => listValidOrigins(grid, candidate).length > 0,
  );
  if (piece === undefined) {
    throw new RangeError("grid must have an empty cell");
  }
  return piece;
}

/**
 * Returns three pieces that can all be placed on `grid` in some order. Each is picked for the
 * grid that the previous one leaves, so no search is needed. The single block always fits,
 * because a full row is cleared.
 */
export function generateHand(grid: BlockGrid, random: RandomSource): Piece[] {
  const hand: Piece[] = [];
  let simulatedGrid = grid;
  while (hand.length < HAND_SIZE) {
    const piece = pickPlaceablePiece(simulatedGrid, random);
    const originIndex = getRandomItem(
      listValidOrigins(simulatedGrid, piece),
      random,
    );
    simulatedGrid = insertPiece(simulatedGrid, piece, originIndex).grid;
    hand.push(piece);
  }
  return hand;
}
