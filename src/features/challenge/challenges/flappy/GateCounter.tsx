import { StyleSheet, Text } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { radii, TILE_EDGE_HEIGHT } from "../../../../theme/spacing";
import { ParticleBurst } from "../../components/ParticleBurst";
import { useChangeProgress } from "../../hooks/useChangeProgress";
import { FIELD_WIDTH } from "../../logic/arcadeField";

const SIZE = 48;
const CENTER_X = FIELD_WIDTH / 2;
const CENTER_Y = 44;

interface GateCounterProps {
  passedCount: number;
}

/** The number of passed gates, on a tile that pulses when the number changes. */
export function GateCounter({ passedCount }: GateCounterProps) {
  const progress = useChangeProgress(passedCount);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.value, [0, 0.3, 1], [1, 1.3, 1]) },
    ],
  }));

  return (
    <>
      <ParticleBurst
        x={CENTER_X}
        y={CENTER_Y}
        size={3 * SIZE}
        hue={hues.amber}
        progress={progress}
      />
      <Animated.View style={[styles.tile, pulseStyle]}>
        <Text allowFontScaling={false} style={styles.count}>
          {passedCount}
        </Text>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: "absolute",
    left: CENTER_X - SIZE / 2,
    top: CENTER_Y - SIZE / 2,
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderBottomWidth: TILE_EDGE_HEIGHT,
    borderColor: hues.sand.edge,
    backgroundColor: hues.sand.highlight,
  },
  count: {
    color: hues.sand.onFace,
    fontFamily: fontFamilies.semiBold,
    fontSize: 28,
  },
});
