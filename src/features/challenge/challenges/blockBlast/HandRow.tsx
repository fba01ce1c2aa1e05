import { type Atom, useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import type { BlockBlastState } from "./blockBlastRules";
import { getSlotFrame } from "./dragGeometry";
import { HandPiece } from "./HandPiece";
import type { PieceDragOptions } from "./usePieceDrag";

interface HandRowProps extends Pick<
  PieceDragOptions,
  "geometry" | "onPreview" | "onDrop"
> {
  stateAtom: Atom<BlockBlastState>;
}

export function HandRow({
  stateAtom,
  geometry,
  onPreview,
  onDrop,
}: HandRowProps) {
  const { colors } = useAppTheme();
  const { grid, hand, dealCount } = useAtomValue(stateAtom);

  return (
    <View style={styles.row}>
      <View style={[styles.tray, { backgroundColor: colors.surface }]} />
      {hand.map((piece, handIndex) => {
        const { size } = getSlotFrame(geometry, handIndex);
        return (
          <View key={handIndex} style={{ width: size, height: size }}>
            {piece !== null && (
              <HandPiece
                key={dealCount}
                geometry={geometry}
                grid={grid}
                piece={piece}
                handIndex={handIndex}
                onPreview={onPreview}
                onDrop={onDrop}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tray: {
    position: "absolute",
    top: spacing.sm,
    right: 0,
    bottom: spacing.sm,
    left: 0,
    borderRadius: radii.card,
  },
});
