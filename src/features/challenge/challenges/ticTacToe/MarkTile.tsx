import Svg, { Path } from "react-native-svg";

import { hues } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";
import type { Mark } from "./ticTacToeBoard";

const MARK_ART = {
  X: { hue: hues.lime, path: "M26 26L74 74M74 26L26 74" },
  O: { hue: hues.violet, path: "M22 50a28 28 0 1 0 56 0a28 28 0 1 0 -56 0" },
};

interface MarkTileProps {
  mark: Mark;
  size: number;
}

export function MarkTile({ mark, size }: MarkTileProps) {
  const { hue, path } = MARK_ART[mark];
  const pathProps = {
    d: path,
    fill: "none",
    strokeWidth: 16,
    strokeLinecap: "round",
  } as const;

  return (
    <PieceTile hue={hue} size={size}>
      <Svg width={size * 0.76} height={size * 0.76} viewBox="0 0 100 100">
        <Path
          {...pathProps}
          stroke={hue.highlight}
          transform="translate(0 4)"
        />
        <Path {...pathProps} stroke={hue.onFace} />
      </Svg>
    </PieceTile>
  );
}
