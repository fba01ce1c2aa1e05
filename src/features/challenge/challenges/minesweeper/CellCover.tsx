import { useState } from "react";

import { hues } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";
import { ScaleIn } from "../../components/ScaleIn";
import { FlagIcon } from "./FlagIcon";
import { RevealEffect } from "./RevealEffect";

interface CellCoverProps {
  size: number;
  isFlagged: boolean;
  isRevealed: boolean;
}

/** The tile over a cell. It is static until its reveal, because 100 animated views are slow to mount. */
export function CellCover({ size, isFlagged, isRevealed }: CellCoverProps) {
  const [wasRevealedAtMount] = useState(isRevealed);

  if (isRevealed) {
    return wasRevealedAtMount ? null : <RevealEffect size={size} />;
  }
  return (
    <PieceTile hue={isFlagged ? hues.amber : hues.sand} size={size}>
      {isFlagged && (
        <ScaleIn>
          <FlagIcon size={size * 0.68} />
        </ScaleIn>
      )}
    </PieceTile>
  );
}
