import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { BALL_APPEARANCES } from "./ballAppearance";
import type { BallShape } from "./ballGrid";

interface BallFigureProps {
  shape: BallShape;
  size: number;
}

export const BallFigure = memo(function BallFigureContent({
  shape,
  size,
}: BallFigureProps) {
  const { hue, outline, highlight } = BALL_APPEARANCES[shape];

  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <G strokeWidth={5} strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={outline}
          transform="translate(0 3.5)"
          fill={hue.edge}
          stroke={hue.edge}
        />
        <Path d={outline} fill={hue.face} stroke={hue.face} />
        <Path
          d={highlight}
          fill="none"
          stroke={hue.highlight}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
});
