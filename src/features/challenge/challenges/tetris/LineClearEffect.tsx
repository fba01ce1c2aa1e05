import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { hues } from "../../../../theme/palette";
import { radii } from "../../../../theme/spacing";
import { ParticleBurst } from "../../components/ParticleBurst";
import { ScorePopup } from "../../components/ScorePopup";
import { useChangeProgress } from "../../hooks/useChangeProgress";
import { useStateSelector } from "../../hooks/useStateSelector";
import type { LayerProps } from "./layerProps";
import { COLUMN_COUNT } from "./playfield";

const BURSTS = [
  { column: 1.5, hue: hues.rose },
  { column: 4, hue: hues.amber },
  { column: 6.5, hue: hues.sky },
];

interface RowFlashProps {
  rowIndex: number;
  cellSize: number;
  progress: SharedValue<number>;
}

function RowFlash({ rowIndex, cellSize, progress }: RowFlashProps) {
  const flashStyle = useAnimatedStyle(() => {
    const intensity = interpolate(progress.value, [0.5, 0.85], [1, 0], "clamp");
    return {
      opacity: intensity,
      transform: [{ scaleY: 0.2 + 0.8 * intensity }],
    };
  });

  return (
    <Animated.View
      style={[
        styles.flash,
        { top: rowIndex * cellSize, height: cellSize },
        flashStyle,
      ]}
    />
  );
}

/** Flashes the cleared rows, and shows their count above them. */
export function LineClearEffect({ stateAtom, cellSize }: LayerProps) {
  const rowIndexes = useStateSelector(
    stateAtom,
    (state) => state.lastClearedRowIndexes,
  );
  const progress = useChangeProgress(rowIndexes);

  if (rowIndexes.length === 0) {
    return null;
  }
  const topY = rowIndexes[0] * cellSize;
  return (
    <>
      {rowIndexes.map((rowIndex) => (
        <RowFlash
          key={rowIndex}
          rowIndex={rowIndex}
          cellSize={cellSize}
          progress={progress}
        />
      ))}
      {BURSTS.map(({ column, hue }) => (
        <ParticleBurst
          key={column}
          x={column * cellSize}
          y={topY}
          hue={hue}
          progress={progress}
        />
      ))}
      <ScorePopup
        x={(COLUMN_COUNT / 2) * cellSize}
        y={topY}
        pointCount={rowIndexes.length}
        progress={progress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: "absolute",
    width: "100%",
    borderWidth: 3,
    borderRadius: radii.cell,
    borderColor: hues.amber.face,
    backgroundColor: hues.sand.highlight,
  },
});
