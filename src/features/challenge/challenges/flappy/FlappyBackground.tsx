import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { DawnSky } from "../../../../components/dawn/DawnSky";
import { SunDisc } from "../../../../components/dawn/SunDisc";
import { TileHills } from "../../../../components/dawn/TileHills";
import { dawnColors } from "../../../../theme/palette";
import { radii } from "../../../../theme/spacing";
import { FIELD_WIDTH } from "../../logic/arcadeField";
import { GROUND_Y } from "./flappyRules";

const SUN_SIZE = 220;
const SUN_RISE_DISTANCE = 90;
const GROUND_TILE_WIDTH = 40;
const GROUND_TILE_COUNT = FIELD_WIDTH / GROUND_TILE_WIDTH + 1;
const CLOUD_PATH =
  "M10 36 A10 10 0 0 1 10 16 H18 V10 Q18 0 28 0 H48 Q58 0 58 10 V16 H78 A10 10 0 0 1 78 36 Z";
const CLOUD_POSITIONS = [
  { left: 24, top: 120 },
  { left: 190, top: 270 },
  { left: 330, top: 160 },
  { left: 470, top: 300 },
  { left: 590, top: 110 },
];

interface FlappyBackgroundProps {
  scrollX: SharedValue<number>;
  maxScrollX: number;
}

/** Parallax layers. The sun rises and the hills scroll by one field width until `maxScrollX`. */
export const FlappyBackground = memo(
  ({ scrollX, maxScrollX }: FlappyBackgroundProps) => {
    const sunStyle = useAnimatedStyle(() => ({
      transform: [
        { translateY: (-SUN_RISE_DISTANCE * scrollX.value) / maxScrollX },
      ],
    }));
    const landscapeStyle = useAnimatedStyle(() => ({
      transform: [{ translateX: (-FIELD_WIDTH * scrollX.value) / maxScrollX }],
    }));
    const groundStyle = useAnimatedStyle(() => ({
      transform: [{ translateX: -(scrollX.value % GROUND_TILE_WIDTH) }],
    }));

    return (
      <>
        <View style={styles.sky}>
          <DawnSky />
        </View>
        <Animated.View style={[styles.sun, sunStyle]}>
          <SunDisc size={SUN_SIZE} />
        </Animated.View>
        <Animated.View style={[styles.landscape, landscapeStyle]}>
          {CLOUD_POSITIONS.map((position) => (
            <Svg
              key={position.left}
              width={88}
              height={36}
              style={[styles.cloud, position]}
            >
              <Path d={CLOUD_PATH} fill={dawnColors.star} opacity={0.1} />
            </Svg>
          ))}
          <TileHills groundColor={dawnColors.zenith} />
        </Animated.View>
        <Animated.View style={[styles.ground, groundStyle]}>
          {Array.from({ length: GROUND_TILE_COUNT }, (_, index) => (
            <View key={index} style={styles.groundTile} />
          ))}
        </Animated.View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  sky: { position: "absolute", width: FIELD_WIDTH, height: GROUND_Y },
  sun: { position: "absolute", left: 110, top: GROUND_Y - 16 - SUN_SIZE / 2 },
  landscape: { position: "absolute", width: 2 * FIELD_WIDTH, height: GROUND_Y },
  cloud: { position: "absolute" },
  ground: {
    position: "absolute",
    top: GROUND_Y,
    bottom: 0,
    width: GROUND_TILE_COUNT * GROUND_TILE_WIDTH,
    flexDirection: "row",
    backgroundColor: dawnColors.zenith,
  },
  groundTile: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: radii.cell,
    borderTopRightRadius: radii.cell,
    borderTopWidth: 5,
    borderColor: dawnColors.horizon,
    backgroundColor: dawnColors.haze,
  },
});
