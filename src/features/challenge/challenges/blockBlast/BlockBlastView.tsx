import { useSetAtom } from "jotai";
import { useState } from "react";

import { BoardArea } from "../../components/BoardArea";
import { SquareBoard } from "../../components/SquareBoard";
import type { ChallengeViewProps } from "../../contract";
import { listCellIndexes } from "../../logic/squareGrid";
import type { BlockBlastAction, BlockBlastState } from "./blockBlastRules";
import { BlockCell } from "./BlockCell";
import { ClearEffect } from "./ClearEffect";
import { getBlockGeometry } from "./dragGeometry";
import { createPreviewAtom } from "./dropPreview";
import { HAND_SIZE } from "./handGenerator";
import { HandRow } from "./HandRow";

/** A square board above one row of square slots. */
const ASPECT_RATIO = 1 / (1 + 1 / HAND_SIZE);

export function BlockBlastView({
  stateAtom,
  onAction,
}: ChallengeViewProps<BlockBlastState, BlockBlastAction>) {
  const [previewAtom] = useState(() => createPreviewAtom(stateAtom));
  const setPendingDrop = useSetAtom(previewAtom);

  function renderBoard(boardWidth: number) {
    const geometry = getBlockGeometry(boardWidth);
    return (
      <>
        <SquareBoard geometry={geometry}>
          {listCellIndexes(geometry.sideLength).map((cellIndex) => (
            <BlockCell
              key={cellIndex}
              stateAtom={stateAtom}
              previewAtom={previewAtom}
              geometry={geometry}
              cellIndex={cellIndex}
            />
          ))}
          <ClearEffect stateAtom={stateAtom} geometry={geometry} />
        </SquareBoard>
        <HandRow
          stateAtom={stateAtom}
          geometry={geometry}
          onPreview={setPendingDrop}
          onDrop={onAction}
        />
      </>
    );
  }

  return <BoardArea aspectRatio={ASPECT_RATIO} renderBoard={renderBoard} />;
}
