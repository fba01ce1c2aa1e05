import Svg, { Circle, G, Path } from "react-native-svg";

import { drawingColors, hues } from "../../../../theme/palette";

const SIDE_SIGNS = [-1, 1];

interface SnakeHeadProps {
  size: number;
}

/** The head from above, facing right. */
export function SnakeHead({ size }: SnakeHeadProps) {
  return (
    <Svg width={size} height={size} viewBox="-22 -22 44 44">
      <Path
        d="M13 0h5l2.6 -2.2M18 0l2.6 2.2"
        fill="none"
        stroke={hues.coral.face}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
      <Path
        d="M-9 0C-9 -7 -4 -10.5 1 -10.5C8 -10.5 14.5 -6.5 14.5 0S8 10.5 1 10.5C-4 10.5 -9 7 -9 0Z"
        fill={hues.green.face}
        stroke={hues.green.edge}
        strokeWidth={1.5}
      />
      {SIDE_SIGNS.map((sign) => (
        <G key={sign}>
          <Circle
            cx={1}
            cy={sign * 6}
            r={5}
            fill={drawingColors.light}
            stroke={hues.green.edge}
            strokeWidth={1.2}
          />
          <Circle cx={2.4} cy={sign * 5.6} r={2.7} fill={drawingColors.dark} />
          <Circle
            cx={3.3}
            cy={sign * 5.6 - 0.9}
            r={0.9}
            fill={drawingColors.light}
          />
          <Circle cx={11} cy={sign * 2.2} r={0.9} fill={hues.green.edge} />
        </G>
      ))}
    </Svg>
  );
}
