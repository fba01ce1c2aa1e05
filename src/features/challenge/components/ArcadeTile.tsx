import { Rect } from "react-native-svg";

import type { Hue } from "../../../theme/palette";
import { TILE_EDGE_HEIGHT } from "../../../theme/spacing";

interface ArcadeTileProps {
  y?: number;
  width: number;
  height: number;
  radius: number;
  hue: Hue;
}

/** A raised tile with a highlight, for use inside an `Svg`. */
export function ArcadeTile({
  y = 0,
  width,
  height,
  radius,
  hue,
}: ArcadeTileProps) {
  return (
    <>
      <Rect y={y} width={width} height={height} rx={radius} fill={hue.edge} />
      <Rect
        y={y}
        width={width}
        height={height - TILE_EDGE_HEIGHT}
        rx={radius}
        fill={hue.face}
      />
      <Rect
        x={radius}
        y={y + 3}
        width={width - 2 * radius}
        height={3}
        rx={1.5}
        fill={hue.highlight}
      />
    </>
  );
}
