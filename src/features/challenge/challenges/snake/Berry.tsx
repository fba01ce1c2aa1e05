import { memo } from "react";
import Svg, { Path } from "react-native-svg";

import { hues } from "../../../../theme/palette";

interface BerryProps {
  size: number;
}

export const Berry = memo(({ size }: BerryProps) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d="M12 5.5C17 3.5 22 6 22 11C22 16.5 16 23 12 23S2 16.5 2 11C2 6 7 3.5 12 5.5Z"
      fill={hues.coral.face}
      stroke={hues.coral.edge}
      strokeWidth={1.6}
    />
    <Path
      d="M7 11.5v.8M12 12.5v.8M17 11.5v.8M9.5 16.5v.8M14.5 16.5v.8"
      stroke={hues.sand.highlight}
      strokeWidth={1.6}
      strokeLinecap="round"
    />
    <Path
      d="M12 1l1.6 3L18.5 3.5 16 6.5 16.5 8.5 13.5 7.6 12 9.5 10.5 7.6 7.5 8.5 8 6.5 5.5 3.5 10.4 4Z"
      fill={hues.green.face}
      stroke={hues.green.edge}
      strokeLinejoin="round"
    />
  </Svg>
));
