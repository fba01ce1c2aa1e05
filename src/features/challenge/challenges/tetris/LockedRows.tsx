import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useStateSelector } from "../../hooks/useStateSelector";
import type { LayerProps } from "./layerProps";
import type { Row } from "./playfield";
import { TetrisBlock } from "./TetrisBlock";

/** A row moves down after the flash of the cleared row below it. */
const FALL_DELAY_MS = 160;
const FALL_DURATION_MS = 140;

interface LockedRowProps {
  blocks: Row["blocks"];
  rowIndex: number;
  cellSize: number;
}

const LockedRow = memo(({ blocks, rowIndex, cellSize }: LockedRowProps) => {
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withDelay(
          FALL_DELAY_MS,
          withTiming(rowIndex * cellSize, { duration: FALL_DURATION_MS }),
        ),
      },
    ],
  }));

  return (
    <Animated.View
      testID="tetris-locked-row"
      style={[styles.row, { height: cellSize }, fallStyle]}
    >
      {blocks.map(
        (type, column) =>
          type !== null && (
            <TetrisBlock
              key={column}
              type={type}
              column={column}
              cellSize={cellSize}
            />
          ),
      )}
    </Animated.View>
  );
});

export function LockedRows({ stateAtom, cellSize }: LayerProps) {
  const playfield = useStateSelector(stateAtom, (state) => state.playfield);

  return playfield.map(
    ({ id, blocks }, rowIndex) =>
      blocks.some((type) => type !== null) && (
        <LockedRow
          key={id}
          blocks={blocks}
          rowIndex={rowIndex}
          cellSize={cellSize}
        />
      ),
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", width: "100%" },
});
