import type {
  MinesweeperAction,
  MinesweeperState,
} from "../../src/features/challenge/challenges/minesweeper/minesweeperRules";
import { findSafeIndexes } from "../solvers/minesweeperSolver";
import type { Bot } from "./Bot";

/** Starts in a corner, then taps only cells that the revealed numbers prove safe. */
export const minesweeperBot: Bot<MinesweeperState, MinesweeperAction> = {
  getAction({ sideLength, statuses, minefield }) {
    if (minefield === null) {
      return { type: "tapCell", cellIndex: 0 };
    }
    const clues = new Map(
      [...minefield.adjacentMineCounts.entries()].filter(
        ([cellIndex]) => statuses[cellIndex] === "revealed",
      ),
    );
    const [cellIndex] = findSafeIndexes(clues, sideLength);
    return { type: "tapCell", cellIndex };
  },
};
