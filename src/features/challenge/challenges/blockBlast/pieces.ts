import type { HueName } from "../../../../theme/palette";
import { type GridPosition, parseBlockPositions } from "../../logic/squareGrid";

export interface Piece {
  hueName: HueName;
  rowCount: number;
  columnCount: number;
  /** Relative to the piece's origin, the top left corner of its bounding box. */
  blocks: readonly GridPosition[];
}

/** In `pattern`, "#" is a block, "." is a gap and "/" starts the next row. */
export function parsePiece(pattern: string, hueName: HueName): Piece {
  const rows = pattern.split("/");
  return {
    hueName,
    rowCount: rows.length,
    columnCount: rows[0].length,
    blocks: parseBlockPositions(rows),
  };
}

function parsePieces(hueName: HueName, patterns: string[]): Piece[] {
  return patterns.map((pattern) => parsePiece(pattern, hueName));
}

/** A piece cannot be rotated, so each orientation is a piece of its own. */
export const PIECES: readonly Piece[] = [
  ...parsePieces("rose", ["#", "##", "#/#"]),
  ...parsePieces("sky", ["###", "#/#/#", "####", "#/#/#/#"]),
  ...parsePieces("blue", ["#####", "#/#/#/#/#"]),
  ...parsePieces("amber", ["##/##", "###/###", "##/##/##", "###/###/###"]),
  ...parsePieces("green", ["##/#.", "##/.#", "#./##", ".#/##"]),
  ...parsePieces("orange", ["#./#./##", "###/#..", "##/.#/.#", "..#/###"]),
  ...parsePieces("violet", ["###/.#.", ".#./###", "#./##/#.", ".#/##/.#"]),
  ...parsePieces("coral", [".##/##.", "##./.##", "#./##/.#", ".#/##/#."]),
  ...parsePieces("teal", ["###/#../#..", "..#/..#/###"]),
];
