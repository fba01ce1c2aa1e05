import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { type Hue, hues } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";
import type { PieceType } from "./tetrominoes";

export const HUE_BY_PIECE_TYPE: Record<PieceType, Hue> = {
  I: hues.coral,
  O: hues.sky,
  T: hues.amber,
  S: hues.orchid,
  Z: hues.teal,
  J: hues.lime,
  L: hues.rose,
};

const BLOCK_GAP = 1;

interface TetrisBlockProps {
  type: PieceType;
  cellSize: number;
  column?: number;
  row?: number;
}

/** One tile, at `column` and `row` of its parent. */
export const TetrisBlock = memo(
  ({ type, cellSize, column = 0, row = 0 }: TetrisBlockProps) => (
    <View
      style={[styles.block, { left: column * cellSize, top: row * cellSize }]}
    >
      <PieceTile hue={HUE_BY_PIECE_TYPE[type]} size={cellSize - BLOCK_GAP} />
    </View>
  ),
);

const styles = StyleSheet.create({
  block: { position: "absolute", padding: BLOCK_GAP / 2 },
});
