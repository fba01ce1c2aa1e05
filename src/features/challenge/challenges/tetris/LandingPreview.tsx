import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import type { LayerProps } from "./layerProps";
import { getLandedPiece } from "./playfield";
import { HUE_BY_PIECE_TYPE } from "./TetrisBlock";
import { getPieceCells, type Piece } from "./tetrominoes";

const OUTLINE_INSET = 1.5;
/** 20% opacity, as the last two digits of a hexadecimal colour. */
const FILL_ALPHA = "33";

interface PieceOutlineProps extends Piece {
  cellSize: number;
}

const PieceOutline = memo(({ cellSize, ...piece }: PieceOutlineProps) => {
  const theme = useAppTheme();
  const hue = HUE_BY_PIECE_TYPE[piece.type];

  return getPieceCells(piece).map(({ column, row }, blockIndex) => (
    <View
      key={blockIndex}
      testID="tetris-landing-block"
      style={[
        styles.outline,
        {
          left: column * cellSize + OUTLINE_INSET,
          top: row * cellSize + OUTLINE_INSET,
          width: cellSize - 2 * OUTLINE_INSET,
          height: cellSize - 2 * OUTLINE_INSET,
          borderRadius: cellSize / 5,
          borderColor: theme.dark ? hue.face : hue.edge,
          backgroundColor: hue.face + FILL_ALPHA,
        },
      ]}
    />
  ));
});

/** Outlines the cells in which the piece would lock if it were dropped. */
export function LandingPreview({ stateAtom, cellSize }: LayerProps) {
  const piece = useStateSelector(stateAtom, (state) => state.piece);
  const playfield = useStateSelector(stateAtom, (state) => state.playfield);

  return (
    <PieceOutline cellSize={cellSize} {...getLandedPiece(playfield, piece)} />
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", borderWidth: 2 },
});
