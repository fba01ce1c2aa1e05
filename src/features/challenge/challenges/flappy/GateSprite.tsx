import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { dawnColors, hues } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";
import { type Gate, GATE_WIDTH, GROUND_Y } from "./flappyRules";

const TILE_HEIGHT = 44;
const GATE_HUES = [hues.teal, hues.sky, hues.violet, hues.rose, hues.green];
const DOWN_CHEVRON_PATH = "M17 18 L26 27 L35 18";
const UP_CHEVRON_PATH = "M17 27 L26 18 L35 27";
const STAR_PATH =
  "M26 14 L28.6 19.6 L34.6 20.3 L30.2 24.5 L31.3 30.4 L26 27.5 L20.7 30.4 L21.8 24.5 L17.4 20.3 L23.4 19.6 Z";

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

    /** Returns enough tiles for `columnHeight`. The first one is at the gap and has the symbol. */
    function renderTiles(columnHeight: number, chevronPath: string) {
      return Array.from(
        { length: Math.ceil(columnHeight / TILE_HEIGHT) },
        (_tile, tileIndex) => (
          <PieceTile
            key={tileIndex}
            hue={hue}
            size={TILE_HEIGHT}
            width={GATE_WIDTH}
          >
            {tileIndex === 0 && (
              <Svg width={GATE_WIDTH} height={TILE_HEIGHT}>
                <Path
                  d={isLast ? STAR_PATH : chevronPath}
                  fill={isLast ? dawnColors.star : "none"}
                  stroke={isLast ? dawnColors.star : hue.edge}
                  strokeWidth={4}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            )}
          </PieceTile>
        ),
      );
    }

    return (
      <Animated.View testID="flappy-gate" style={[styles.gate, positionStyle]}>
        <View style={[styles.upperColumn, { height: gapTopY }]}>
          {renderTiles(gapTopY, DOWN_CHEVRON_PATH)}
        </View>
        <View style={{ marginTop: gapBottomY - gapTopY }}>
          {renderTiles(GROUND_Y - gapBottomY, UP_CHEVRON_PATH)}
        </View>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  gate: { position: "absolute", height: GROUND_Y, overflow: "hidden" },
  upperColumn: { flexDirection: "column-reverse" },
});
