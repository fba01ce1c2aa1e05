import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useChangeProgress } from "../../hooks/useChangeProgress";
import { useStateSelector } from "../../hooks/useStateSelector";
import type { LayerProps } from "./layerProps";
import { HUE_BY_PIECE_TYPE } from "./TetrisBlock";
import { getPieceCells } from "./tetrominoes";

const TRAIL_OPACITY = 0.45;

/** A trail that collapses onto each piece as it locks. */
export function LockEffect({ stateAtom, cellSize }: LayerProps) {
  const piece = useStateSelector(stateAtom, (state) => state.lastLockedPiece);
  const progress = useChangeProgress(piece);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: TRAIL_OPACITY * (1 - progress.value) ** 2,
    transform: [{ scaleY: 1 - 0.9 * progress.value }],
  }));

  if (piece === null) {
    return null;
  }
  const cells = getPieceCells(piece);
  const columns = cells.map((cell) => cell.column);
  const topRow = Math.min(...cells.map((cell) => cell.row));
  return (
    <Animated.View
      style={[
        styles.trail,
        {
          left: Math.min(...columns) * cellSize,
          width: new Set(columns).size * cellSize,
          height: (topRow + 1) * cellSize,
          backgroundColor: HUE_BY_PIECE_TYPE[piece.type].face,
        },
        collapseStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  trail: { position: "absolute", transformOrigin: "bottom" },
});
