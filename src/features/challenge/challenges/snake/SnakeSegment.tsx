import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { hues } from "../../../../theme/palette";
import { SnakeHead } from "./SnakeHead";
import { getSegmentPose, SEGMENT_LENGTH, type SnakePath } from "./snakePath";

/** The side of the head's drawing, in cells. */
const HEAD_SIZE = 2.2;

interface SnakeSegmentProps {
  path: SharedValue<SnakePath>;
  segmentIndex: number;
  /** In cells. */
  thickness: number;
  cellSize: number;
}

/** The head, or one of the overlapping capsules that form the body. */
export const SnakeSegment = memo(
  ({ path, segmentIndex, thickness, cellSize }: SnakeSegmentProps) => {
    const isHead = segmentIndex === 0;
    const width = (isHead ? HEAD_SIZE : SEGMENT_LENGTH + thickness) * cellSize;
    const height = (isHead ? HEAD_SIZE : thickness) * cellSize;
    const poseStyle = useAnimatedStyle(() => {
      const { column, row, angleRad } = getSegmentPose(
        path.value,
        segmentIndex,
      );
      return {
        transform: [
          { translateX: (column + 0.5) * cellSize - width / 2 },
          { translateY: (row + 0.5) * cellSize - height / 2 },
          { rotate: `${angleRad.toFixed(3)}rad` },
        ],
      };
    });

    if (isHead) {
      return (
        <Animated.View testID="snake-head" style={[styles.head, poseStyle]}>
          <SnakeHead size={width} />
        </Animated.View>
      );
    }
    return (
      <Animated.View
        style={[
          styles.capsule,
          { width, height, borderRadius: height / 2 },
          poseStyle,
        ]}
      >
        <View
          style={[
            styles.marking,
            { width: height * 0.36, marginLeft: height * 0.16 },
          ]}
        />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  head: { position: "absolute" },
  capsule: {
    position: "absolute",
    justifyContent: "center",
    backgroundColor: hues.green.edge,
  },
  marking: {
    aspectRatio: 1,
    borderRadius: 2,
    backgroundColor: hues.green.highlight,
    transform: [{ rotate: "45deg" }],
  },
});
