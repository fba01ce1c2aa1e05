import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { dawnColors, hues } from "../../../../theme/palette";
import { ArcadeTile } from "../../components/ArcadeTile";
import { type Gate, GATE_WIDTH, GROUND_Y } from "./flappyRules";

const TILE_HEIGHT = 44;
const GATE_HUES = [hues.teal, hues.sky, hues.violet, hues.rose, hues.green];
const DOWN_CHEVRON_PATH = "M17 18 L26 27 L35 18";
const UP_CHEVRON_PATH = "M17 27 L26 18 L35 27";
const STAR_PATH =
  "M26 14 L28.6 19.6 L34.6 20.3 L30.2 24.5 L31.3 30.4 L26 27.5 L20.7 30.4 L21.8 24.5 L17.4 20.3 L23.4 19.6 Z";

/** Returns the offset of each tile in a column that covers `columnHeight`. */
function getTileOffsets(columnHeight: number): number[] {
  return Array.from(
    { length: Math.ceil(columnHeight / TILE_HEIGHT) },
    (_, index) => index * TILE_HEIGHT,
  );
}

interface GateSpriteProps {
  gate: Gate;
  index: number;
  isLast: boolean;
  scrollX: SharedValue<number>;
}

/** Two columns of tiles whose symbols point at the gap. The last gate has stars. */
export const GateSprite = memo(
  ({ gate, index, isLast, scrollX }: GateSpriteProps) => {
    const { leftX, gapTopY, gapBottomY } = gate;
    const positionStyle = useAnimatedStyle(() => ({
      transform: [{ translateX: leftX - scrollX.value }],
    }));
    const hue = GATE_HUES[index % GATE_HUES.length];
    const upperTileY = gapTopY - TILE_HEIGHT;
    const tileTopsY = [
      ...getTileOffsets(gapTopY).map((offset) => upperTileY - offset),
      ...getTileOffsets(GROUND_Y - gapBottomY).map(
        (offset) => gapBottomY + offset,
      ),
    ];
    const symbols = [
      { y: upperTileY, path: isLast ? STAR_PATH : DOWN_CHEVRON_PATH },
      { y: gapBottomY, path: isLast ? STAR_PATH : UP_CHEVRON_PATH },
    ];

    return (
      <Animated.View testID="flappy-gate" style={[styles.gate, positionStyle]}>
        <Svg width={GATE_WIDTH} height={GROUND_Y}>
          {tileTopsY.map((y) => (
            <ArcadeTile
              key={y}
              y={y}
              width={GATE_WIDTH}
              height={TILE_HEIGHT}
              radius={9}
              hue={hue}
            />
          ))}
          {symbols.map(({ y, path }) => (
            <Path
              key={y}
              d={path}
              transform={`translate(0 ${y})`}
              fill={isLast ? dawnColors.star : "none"}
              stroke={isLast ? dawnColors.star : hue.edge}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  gate: { position: "absolute" },
});
