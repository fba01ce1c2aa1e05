import type { RandomSource } from "../../../../core/platform/types";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import {
  type CellStatus,
  createCoveredStatuses,
  createMinefield,
  createNeighborIndexes,
  type Minefield,
  revealRegion,
} from "./minefield";
import { generateMines } from "./mineGenerator";

const LEVELS: Record<Difficulty, { sideLength: number; mineCount: number }> = {
  easy: { sideLength: 8, mineCount: 8 },
  medium: { sideLength: 9, mineCount: 12 },
  hard: { sideLength: 10, mineCount: 16 },
};

export type TapMode = "reveal" | "flag";

export interface MinesweeperState {
  sideLength: number;
  mineCount: number;
  /** Null until the first reveal. */
  minefield: Minefield | null;
  statuses: readonly CellStatus[];
  tapMode: TapMode;
  hasHitMine: boolean;
  /** The latest move that changed a cell. */
  lastMove: { cellIndex: number; revealedCount: number } | null;
}

export type MinesweeperAction =
  | { type: "tapCell"; cellIndex: number }
  | { type: "toggleFlag"; cellIndex: number }
  | { type: "setTapMode"; tapMode: TapMode };

export function countCells(
  { statuses }: MinesweeperState,
  status: CellStatus,
): number {
  return statuses.filter((cellStatus) => cellStatus === status).length;
}

function revealCell(
  state: MinesweeperState,
  cellIndex: number,
  random: RandomSource,
): MinesweeperState {
  if (state.statuses[cellIndex] !== "covered") {
    return state;
  }
  const { sideLength, mineCount } = state;
  const minefield =
    state.minefield ??
    createMinefield(
      createNeighborIndexes(sideLength),
      generateMines(
        { sideLength, mineCount, firstCellIndex: cellIndex },
        random,
      ),
    );
  if (minefield.hasMine[cellIndex]) {
    return { ...state, hasHitMine: true };
  }
  const statuses = state.statuses.slice();
  const revealedCount = revealRegion(minefield, statuses, cellIndex);
  return {
    ...state,
    minefield,
    statuses,
    lastMove: { cellIndex, revealedCount },
  };
}

function toggleFlag(
  state: MinesweeperState,
  cellIndex: number,
): MinesweeperState {
  if (state.statuses[cellIndex] === "revealed") {
    return state;
  }
  const statuses = state.statuses.slice();
  statuses[cellIndex] =
    statuses[cellIndex] === "flagged" ? "covered" : "flagged";
  return { ...state, statuses, lastMove: { cellIndex, revealedCount: 0 } };
}

export const minesweeperRules: ChallengeRules<
  MinesweeperState,
  MinesweeperAction
> = {
  createState: (difficulty) => ({
    ...LEVELS[difficulty],
    minefield: null,
    statuses: createCoveredStatuses(LEVELS[difficulty].sideLength ** 2),
    tapMode: "reveal",
    hasHitMine: false,
    lastMove: null,
  }),
  applyAction(state, action, random) {
    switch (action.type) {
      case "tapCell":
        return state.tapMode === "flag"
          ? toggleFlag(state, action.cellIndex)
          : revealCell(state, action.cellIndex, random);
      case "toggleFlag":
        return toggleFlag(state, action.cellIndex);
      case "setTapMode":
        return { ...state, tapMode: action.tapMode };
    }
  },
  getProgress: (state) => ({
    currentValue: countCells(state, "revealed"),
    targetValue: state.statuses.length - state.mineCount,
  }),
  isLost: ({ hasHitMine }) => hasHitMine,
};
