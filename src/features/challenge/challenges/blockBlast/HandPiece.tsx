import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { hues } from "../../../../theme/palette";
import { useAppTheme } from "../../../../theme/theme";
import { PieceTile } from "../../components/PieceTile";
import { ScaleIn } from "../../components/ScaleIn";
import { canFitPiece } from "./blockBlastRules";
import { getPieceSize } from "./dragGeometry";
import { type PieceDragOptions, usePieceDrag } from "./usePieceDrag";

/** A draggable piece. Its whole slot takes the touch. A piece that fits nowhere is flat and grey. */
export function HandPiece(props: PieceDragOptions) {
  const { geometry, grid, piece, handIndex } = props;
  const { t } = useTranslation();
  const { outline } = useAppTheme().colors;
  const { panGesture, dragStyle } = usePieceDrag(props);
  const hue = canFitPiece(grid, piece)
    ? hues[piece.hueName]
    : { face: outline, highlight: outline, edge: outline };

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={t("challenges.blockBlast.pieceLabel", {
          count: piece.blocks.length,
        })}
        collapsable={false}
        testID={`hand-piece-${handIndex}`}
        style={styles.slot}
      >
        <Animated.View style={[styles.piece, dragStyle]}>
          <ScaleIn style={getPieceSize(geometry, piece)}>
            {piece.blocks.map(({ row, column }) => (
              <View
                key={`${row}-${column}`}
                style={[
                  styles.block,
                  {
                    left: column * geometry.cellPitch,
                    top: row * geometry.cellPitch,
                  },
                ]}
              >
                <PieceTile hue={hue} size={geometry.cellSize} />
              </View>
            ))}
          </ScaleIn>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: "center", justifyContent: "center" },
  piece: { pointerEvents: "none" },
  block: { position: "absolute" },
});
