import type { BoardGeometry } from "../../logic/boardGeometry";
import { getBoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import { type BlockGrid, listValidOrigins, SIDE_LENGTH } from "./blockGrid";
import { HAND_SIZE } from "./handGenerator";
import type { Piece } from "./pieces";

const GRID_LINE_WIDTH = 2;
/** The space between the finger and the bottom of the dragged piece. */
const FINGER_CLEARANCE = 48;
/** How far, in cells, a piece can be from a valid origin and still snap to it. */
const MAX_SNAP_DISTANCE = 0.95;

/** Relative to the top left corner of the board, unless a function says otherwise. */
export interface Point {
  x: number;
  y: number;
}

export function getBlockGeometry(boardWidth: number): BoardGeometry {
  return getBoardGeometry(boardWidth, SIDE_LENGTH, GRID_LINE_WIDTH);
}

export function getPieceSize(
  { cellPitch, cellSize }: BoardGeometry,
  piece: Piece,
) {
  return {
    width: (piece.columnCount - 1) * cellPitch + cellSize,
    height: (piece.rowCount - 1) * cellPitch + cellSize,
  };
}

/** The hand is a row of square slots directly below the board. */
export function getSlotFrame({ boardWidth }: BoardGeometry, handIndex: number) {
  const size = boardWidth / HAND_SIZE;
  return { left: handIndex * size, top: boardWidth, size };
}

/** Returns how far above the finger the centre of the dragged `piece` is. */
export function getLiftDistance(geometry: BoardGeometry, piece: Piece): number {
  return FINGER_CLEARANCE + getPieceSize(geometry, piece).height / 2;
}

export function getPlacedCenter(
  geometry: BoardGeometry,
  piece: Piece,
  originIndex: number,
): Point {
  const { left, top } = getCellFrame(geometry, originIndex);
  const { width, height } = getPieceSize(geometry, piece);
  return { x: left + width / 2, y: top + height / 2 };
}

/** Returns the valid origin index that is nearest to `piece` at `center`, or null if none is in range. */
export function findSnapOrigin(
  geometry: BoardGeometry,
  grid: BlockGrid,
  piece: Piece,
  center: Point,
): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = MAX_SNAP_DISTANCE * geometry.cellPitch;
  for (const originIndex of listValidOrigins(grid, piece)) {
    const { x, y } = getPlacedCenter(geometry, piece, originIndex);
    const distance = Math.hypot(x - center.x, y - center.y);
    if (distance < nearestDistance) {
      nearestIndex = originIndex;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}
