import type { MinesweeperState } from "../../src/features/challenge/challenges/minesweeper/minesweeperRules";
import { findSafeIndexes } from "../solvers/minesweeperSolver";

/** Starts in a corner, then taps only cells that the revealed numbers prove safe. */
export function chooseMinesweeperAction({
  sideLength,
  statuses,
  minefield,
}: MinesweeperState) {
  if (minefield === null) {
    return { type: "tapCell", cellIndex: 0 } as const;
  }
  const clues = new Map(
    [...minefield.adjacentMineCounts.entries()].filter(
      ([cellIndex]) => statuses[cellIndex] === "revealed",
    ),
  );
  const [cellIndex] = findSafeIndexes(clues, sideLength);
  return { type: "tapCell", cellIndex } as const;
}
