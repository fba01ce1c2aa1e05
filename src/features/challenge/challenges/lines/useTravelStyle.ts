import { useEffect } from "react";
import {
  clamp,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useHasChanged } from "../../hooks/useHasChanged";
import type { BoardGeometry } from "../../logic/boardGeometry";
import { getGridPosition } from "../../logic/squareGrid";
import { TRAVEL_DURATION_MS } from "./ballAppearance";
import { type Ball, SIDE_LENGTH } from "./ballGrid";

const TRAVEL_TIMING = { duration: TRAVEL_DURATION_MS, easing: Easing.linear };

/** Returns the offset of `ball` from the first cell. It follows each new `path` of the ball. */
export function useTravelStyle(
  { cellIndex, path }: Ball,
  { cellPitch }: BoardGeometry,
) {
  const hasMoved = useHasChanged(path);
  const positions = useSharedValue([getGridPosition(cellIndex, SIDE_LENGTH)]);
  const progress = useSharedValue(0);

  useEffect(() => {
    const cellIndexes = hasMoved && path !== null ? path : [cellIndex];
    progress.value = 0;
    positions.value = cellIndexes.map((index) =>
      getGridPosition(index, SIDE_LENGTH),
    );
    progress.value = withTiming(1, TRAVEL_TIMING);
  }, [cellIndex, hasMoved, path, positions, progress]);

  return useAnimatedStyle(() => {
    // A frame can be timestamped before the animation starts, which makes `progress` negative.
    const step = clamp(progress.value, 0, 1) * (positions.value.length - 1);
    const from = positions.value[Math.floor(step)];
    const to = positions.value[Math.ceil(step)];
    const column = interpolate(step % 1, [0, 1], [from.column, to.column]);
    const row = interpolate(step % 1, [0, 1], [from.row, to.row]);
    return {
      transform: [
        { translateX: column * cellPitch },
        { translateY: row * cellPitch },
      ],
    };
  });
}
