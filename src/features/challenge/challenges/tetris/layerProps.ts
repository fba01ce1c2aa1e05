import type { Atom } from "jotai";

import type { TetrisState } from "./tetrisRules";

/** The props of the board and of each of its layers. A layer selects only the state that it draws. */
export interface LayerProps {
  stateAtom: Atom<TetrisState>;
  cellSize: number;
}
