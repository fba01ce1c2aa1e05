import type { Atom } from "jotai";
import { Fragment } from "react";

import { hues } from "../../../../theme/palette";
import { CellBurst } from "../../components/CellBurst";
import { useHasChanged } from "../../hooks/useHasChanged";
import { useStateSelector } from "../../hooks/useStateSelector";
import { type BoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import { getGridPosition } from "../../logic/squareGrid";
import type { BlockBlastState } from "./blockBlastRules";
import { ScalingBlock } from "./ScalingBlock";

const DELAY_PER_CELL_MS = 14;

interface ClearEffectProps {
  stateAtom: Atom<BlockBlastState>;
  geometry: BoardGeometry;
}

/** Bursts the blocks of the most recent clear, in sequence from the top left. */
export function ClearEffect({ stateAtom, geometry }: ClearEffectProps) {
  const lastClear = useStateSelector(stateAtom, (state) => state.lastClear);
  const lineCount = useStateSelector(stateAtom, (state) => state.lineCount);
  const hasChanged = useHasChanged(lastClear);

  if (!hasChanged || lastClear === null) {
    return null;
  }
  const hue = hues[lastClear.hueName];
  return lastClear.cellIndexes.map((cellIndex) => {
    const frame = getCellFrame(geometry, cellIndex);
    const { row, column } = getGridPosition(cellIndex, geometry.sideLength);
    const delayMs = (row + column) * DELAY_PER_CELL_MS;
    return (
      <Fragment key={`${lineCount}-${cellIndex}`}>
        <CellBurst frame={frame} hue={hue} delayMs={delayMs} />
        <ScalingBlock
          animation="clear"
          frame={frame}
          hue={hue}
          delayMs={delayMs}
        />
      </Fragment>
    );
  });
}
