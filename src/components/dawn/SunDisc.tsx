import Svg, { Circle } from "react-native-svg";

import { dawnColors } from "../../theme/palette";

interface SunDiscProps {
  /** The diameter of the outer halo. The disc is half of it. */
  size: number;
}

export function SunDisc({ size }: SunDiscProps) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={dawnColors.sun} opacity={0.1} />
      <Circle r={37} fill={dawnColors.sun} opacity={0.2} />
      <Circle r={25} fill={dawnColors.sun} />
    </Svg>
  );
}
