import { type GridPosition, parseBlockPositions } from "../../logic/squareGrid";

export const PIECE_TYPES = ["I", "O", "T", "S", "Z", "J", "L"] as const;
export type PieceType = (typeof PIECE_TYPES)[number];

const ROTATION_COUNT = 4;

/** `column` and `row` locate the top left corner of the square box in which the piece rotates. */
export interface Piece extends GridPosition {
  type: PieceType;
  /** Clockwise quarter turns, from 0 to 3. */
  rotation: number;
}

const SHAPES: Record<PieceType, string[]> = {
  I: ["....", "####", "....", "...."],
  O: ["##", "##"],
  T: [".#.", "###", "..."],
  S: [".##", "##.", "..."],
  Z: ["##.", ".##", "..."],
  J: ["#..", "###", "..."],
  L: ["..#", "###", "..."],
};

/**
 * The clockwise wall kicks of the Super Rotation System: for each starting rotation, the
 * `[column, row]` offsets in the order in which they are tried. Rows grow downward.
 */
// prettier-ignore
const KICK_OFFSETS = {
  standard: [
    [[0, 0], [-1, 0], [-1, -1], [0, 2], [-1, 2]],
    [[0, 0], [1, 0], [1, 1], [0, -2], [1, -2]],
    [[0, 0], [1, 0], [1, -1], [0, 2], [1, 2]],
    [[0, 0], [-1, 0], [-1, 1], [0, -2], [-1, -2]],
  ],
  I: [
    [[0, 0], [-2, 0], [1, 0], [-2, 1], [1, -2]],
    [[0, 0], [-1, 0], [2, 0], [-1, -2], [2, 1]],
    [[0, 0], [2, 0], [-1, 0], [2, -1], [-1, 2]],
    [[0, 0], [1, 0], [-2, 0], [1, 2], [-2, -1]],
  ],
};

export function getBoxSize(type: PieceType): number {
  return SHAPES[type].length;
}

/** Returns the cells of `type` inside its box, for each rotation. */
function listRotations(type: PieceType): GridPosition[][] {
  const rotations = [parseBlockPositions(SHAPES[type])];
  for (let rotation = 1; rotation < ROTATION_COUNT; rotation++) {
    rotations[rotation] = rotations[rotation - 1].map(({ column, row }) => ({
      column: getBoxSize(type) - 1 - row,
      row: column,
    }));
  }
  return rotations;
}

const ROTATIONS_BY_TYPE = Object.fromEntries(
  PIECE_TYPES.map((type) => [type, listRotations(type)]),
);

/** Returns the four cells of `type` inside its box. A block has the same index in every rotation. */
export function getBoxCells(
  type: PieceType,
  rotation: number,
): readonly GridPosition[] {
  return ROTATIONS_BY_TYPE[type][rotation];
}

/** Returns the four playfield cells of `piece`. */
export function getPieceCells(piece: Piece): GridPosition[] {
  return getBoxCells(piece.type, piece.rotation).map((cell) => ({
    column: piece.column + cell.column,
    row: piece.row + cell.row,
  }));
}

export function translatePiece(
  piece: Piece,
  columnOffset: number,
  rowOffset: number,
): Piece {
  return {
    ...piece,
    column: piece.column + columnOffset,
    row: piece.row + rowOffset,
  };
}

/** Returns `piece` rotated clockwise at each wall kick offset, in order of preference. */
export function listRotationCandidates(piece: Piece): Piece[] {
  const rotation = (piece.rotation + 1) % ROTATION_COUNT;
  const offsets = piece.type === "I" ? KICK_OFFSETS.I : KICK_OFFSETS.standard;
  return offsets[piece.rotation].map(([columnOffset, rowOffset]) =>
    translatePiece({ ...piece, rotation }, columnOffset, rowOffset),
  );
}
