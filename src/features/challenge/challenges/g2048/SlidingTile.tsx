import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useMountProgress } from "../../hooks/useMountProgress";
import { type BoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import type { NumberTile } from "./g2048Rules";
import { NumberFace } from "./NumberFace";
import { HUE_BY_VALUE } from "./tileHues";

const SLIDE_DURATION_MS = 120;
const POP_DURATION_MS = 140;
/** A new tile appears just before the others stop. */
const POP_DELAY_MS = 80;
const POP_SCALES = { spawn: [0.3, 0.8, 1], merge: [0.9, 1.18, 1] };

interface SlidingTileProps extends Omit<NumberTile, "id"> {
  /** A consumed tile slides under its sum and fades. */
  isConsumed: boolean;
  geometry: BoardGeometry;
}

export const SlidingTile = memo(function SlidingTileContent({
  value,
  cellIndex,
  source,
  isConsumed,
  geometry,
}: SlidingTileProps) {
  const { left, top } = getCellFrame(geometry, cellIndex);
  const popScales = POP_SCALES[source];
  const popProgress = useMountProgress(POP_DURATION_MS, POP_DELAY_MS);

  const slideStyle = useAnimatedStyle(() => {
    const timing = {
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.quad),
    };
    return {
      opacity: withDelay(
        SLIDE_DURATION_MS,
        withTiming(isConsumed ? 0 : 1, timing),
      ),
      transform: [
        { translateX: withTiming(left, timing) },
        { translateY: withTiming(top, timing) },
      ],
    };
  });
  const popStyle = useAnimatedStyle(() => ({
    opacity: popProgress.value > 0 ? 1 : 0,
    transform: [
      { scale: interpolate(popProgress.value, [0, 0.5, 1], popScales) },
    ],
  }));

  return (
    <Animated.View
      testID={isConsumed ? undefined : `tile-${cellIndex}`}
      style={[styles.tile, slideStyle]}
    >
      <Animated.View style={popStyle}>
        <NumberFace
          hue={HUE_BY_VALUE[value]}
          value={value}
          size={geometry.cellSize}
        />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { position: "absolute", top: 0, left: 0 },
});
