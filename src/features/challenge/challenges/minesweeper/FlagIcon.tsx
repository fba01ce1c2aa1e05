import Svg, { Path } from "react-native-svg";

import { hues } from "../../../../theme/palette";

interface FlagIconProps {
  size: number;
}

export function FlagIcon({ size }: FlagIconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M8 3L20 8.5L8 14Z"
        fill={hues.coral.edge}
        stroke={hues.coral.edge}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M7 3V21M4 21H12"
        fill="none"
        stroke={hues.coral.onFace}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
