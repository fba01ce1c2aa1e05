import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { dawnColors } from "../../theme/palette";

/** Each star's x and y in percent, and its size in dp. They keep to the edges, clear of text. */
const STARS = [
  [4, 6, 2],
  [22, 3, 3],
  [47, 5, 2],
  [66, 9, 3],
  [79, 3, 2],
  [88, 15, 4],
  [96, 6, 2],
  [95, 33, 2],
  [2, 41, 2],
];

/** Fills its parent with a gradient from night to sunrise. */
export function DawnSky() {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={dawnColors.zenith} />
          <Stop offset="0.42" stopColor={dawnColors.sky} />
          <Stop offset="0.7" stopColor={dawnColors.haze} />
          <Stop offset="0.98" stopColor={dawnColors.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      {STARS.map(([x, y, size]) => (
        <Rect
          key={x}
          x={`${x}%`}
          y={`${y}%`}
          width={size}
          height={size}
          rx={1}
          fill={dawnColors.star}
          opacity={0.6}
        />
      ))}
    </Svg>
  );
}
