import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { useStateSelector } from "../../hooks/useStateSelector";
import type { GridPosition } from "../../logic/squareGrid";
import type { LayerProps } from "./layerProps";
import { TetrisBlock } from "./TetrisBlock";
import { getPieceCells, type PieceType } from "./tetrominoes";

const MOVE_DURATION_MS = 120;

interface FallingBlockProps extends GridPosition {
  type: PieceType;
  cellSize: number;
}

function FallingBlock({ type, column, row, cellSize }: FallingBlockProps) {
  const moveStyle = useAnimatedStyle(() => {
    const timing = {
      duration: MOVE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    };
    return {
      transform: [
        { translateX: withTiming(column * cellSize, timing) },
        { translateY: withTiming(row * cellSize, timing) },
      ],
    };
  });

  return (
    <Animated.View
      testID="tetris-falling-block"
      style={[styles.block, { width: cellSize, height: cellSize }, moveStyle]}
    >
      <TetrisBlock type={type} cellSize={cellSize} />
    </Animated.View>
  );
}

export function FallingPiece({ stateAtom, cellSize }: LayerProps) {
  const piece = useStateSelector(stateAtom, (state) => state.piece);
  const pieceIndex = useStateSelector(
    stateAtom,
    (state) => state.lockedPieceCount,
  );

  // A new piece has new keys, so it does not animate from where the previous one locked.
  return getPieceCells(piece).map((cell, blockIndex) => (
    <FallingBlock
      key={`${pieceIndex}-${blockIndex}`}
      type={piece.type}
      cellSize={cellSize}
      {...cell}
    />
  ));
}

const styles = StyleSheet.create({
  block: { position: "absolute" },
});
