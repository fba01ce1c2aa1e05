import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import {
  LARK_TILES,
  MARK_SIZE,
  TILE_STROKE_WIDTH,
} from "../../assets/icon/larkGeometry";

interface LarkMarkProps {
  size: number;
}

export function LarkMark({ size }: LarkMarkProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        {LARK_TILES.map(({ name, color, path }) => (
          <Path
            key={name}
            d={path}
            fill={color}
            stroke={color}
            strokeWidth={TILE_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
