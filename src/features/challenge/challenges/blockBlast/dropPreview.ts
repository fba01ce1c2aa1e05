import { type Atom, atom } from "jotai";

import type { HueName } from "../../../../theme/palette";
import type { BlockBlastAction, BlockBlastState } from "./blockBlastRules";
import { insertPiece, listCoveredIndexes } from "./blockGrid";

export interface DropPreview {
  hueName: HueName;
  coveredIndexes: readonly number[];
  clearedIndexes: readonly number[];
}

/** Returns the cells that a drop would cover and clear, or null if it would place nothing. */
function getDropPreview(
  { grid, hand }: BlockBlastState,
  { handIndex, originIndex }: BlockBlastAction,
): DropPreview | null {
  const piece = hand[handIndex];
  if (piece === null || originIndex === null) {
    return null;
  }
  return {
    hueName: piece.hueName,
    coveredIndexes: listCoveredIndexes(piece, originIndex),
    clearedIndexes: insertPiece(grid, piece, originIndex).clearedIndexes,
  };
}

/** Write the pending drop to the atom, or null, and read its preview. An unchanged drop notifies no cell. */
export function createPreviewAtom(stateAtom: Atom<BlockBlastState>) {
  const pendingDropAtom = atom<BlockBlastAction | null>(null);
  return atom(
    (get) => {
      const drop = get(pendingDropAtom);
      return drop === null ? null : getDropPreview(get(stateAtom), drop);
    },
    (get, set, drop: BlockBlastAction | null) => {
      const previousDrop = get(pendingDropAtom);
      if (
        drop?.handIndex !== previousDrop?.handIndex ||
        drop?.originIndex !== previousDrop?.originIndex
      ) {
        set(pendingDropAtom, drop);
      }
    },
  );
}
