import type { Atom } from "jotai";
import { StyleSheet, View } from "react-native";

import { hues } from "../../../../theme/palette";
import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import { type BoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import type { BlockBlastState } from "./blockBlastRules";
import type { DropPreview } from "./dropPreview";
import { ScalingBlock } from "./ScalingBlock";

interface BlockCellProps {
  stateAtom: Atom<BlockBlastState>;
  previewAtom: Atom<DropPreview | null>;
  geometry: BoardGeometry;
  cellIndex: number;
}

export function BlockCell({
  stateAtom,
  previewAtom,
  geometry,
  cellIndex,
}: BlockCellProps) {
  const { colors } = useAppTheme();
  const hueName = useStateSelector(stateAtom, ({ grid }) => grid[cellIndex]);
  const coveringHue = useStateSelector(previewAtom, (preview) =>
    preview?.coveredIndexes.includes(cellIndex) ? hues[preview.hueName] : null,
  );
  const clearingHue = useStateSelector(previewAtom, (preview) =>
    preview?.clearedIndexes.includes(cellIndex) ? hues[preview.hueName] : null,
  );
  const frame = getCellFrame(geometry, cellIndex);

  return (
    <>
      {hueName !== null && (
        <ScalingBlock
          animation="place"
          frame={frame}
          hue={clearingHue ?? hues[hueName]}
          testID={`block-${cellIndex}`}
        />
      )}
      {coveringHue !== null && (
        <View
          testID={`preview-${cellIndex}`}
          style={[
            frame,
            styles.outline,
            styles.covered,
            {
              backgroundColor: coveringHue.face,
              borderColor: coveringHue.edge,
            },
          ]}
        />
      )}
      {clearingHue !== null && (
        <View
          style={[frame, styles.outline, { borderColor: colors.onSurface }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.cell, borderWidth: 2 },
  covered: { opacity: 0.5 },
});
