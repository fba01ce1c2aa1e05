import { i18n } from "../../../../core/i18n";
import { getCellNumbers } from "../../logic/cellNumbers";
import type { MinesweeperState } from "./minesweeperRules";

/** What the player sees in a cell. A number is the adjacent mine count of a revealed cell. */
type CellContent = "covered" | "flagged" | number;

export function getCellContent(
  { statuses, minefield }: MinesweeperState,
  cellIndex: number,
): CellContent {
  if (minefield !== null && statuses[cellIndex] === "revealed") {
    return minefield.adjacentMineCounts[cellIndex];
  }
  return statuses[cellIndex] === "flagged" ? "flagged" : "covered";
}

export function getCellLabel(
  content: CellContent,
  cellIndex: number,
  sideLength: number,
): string {
  const cellNumbers = getCellNumbers(cellIndex, sideLength);
  return typeof content === "number"
    ? i18n.t("challenges.minesweeper.cell.revealed", {
        ...cellNumbers,
        count: content,
      })
    : i18n.t(`challenges.minesweeper.cell.${content}`, cellNumbers);
}

/** Returns the result of the latest move for a screen reader, or "" before the first move. */
export function getMoveAnnouncement(state: MinesweeperState): string {
  if (state.lastMove === null) {
    return "";
  }
  const { cellIndex, revealedCount } = state.lastMove;
  return revealedCount > 1
    ? i18n.t("challenges.minesweeper.regionRevealed", {
        ...getCellNumbers(cellIndex, state.sideLength),
        revealedCount,
      })
    : getCellLabel(
        getCellContent(state, cellIndex),
        cellIndex,
        state.sideLength,
      );
}
