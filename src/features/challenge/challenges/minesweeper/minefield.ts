import { getGridPosition, listCellIndexes } from "../../logic/squareGrid";

/** Each array has one entry for each cell, in row order. */
export interface Minefield {
  hasMine: readonly boolean[];
  adjacentMineCounts: readonly number[];
  neighborIndexes: readonly (readonly number[])[];
}

/** Returns the indexes of the up to eight cells around each cell of a square board. */
export function createNeighborIndexes(sideLength: number): number[][] {
  return listCellIndexes(sideLength).map((cellIndex) => {
    const { row: rowIndex, column: columnIndex } = getGridPosition(
      cellIndex,
      sideLength,
    );
    const lastRowIndex = Math.min(rowIndex + 1, sideLength - 1);
    const lastColumnIndex = Math.min(columnIndex + 1, sideLength - 1);
    const indexes = [];
    for (let row = Math.max(rowIndex - 1, 0); row <= lastRowIndex; row++) {
      for (
        let column = Math.max(columnIndex - 1, 0);
        column <= lastColumnIndex;
        column++
      ) {
        if (row !== rowIndex || column !== columnIndex) {
          indexes.push(row * sideLength + column);
        }
      }
    }
    return indexes;
  });
}

export function createMinefield(
  neighborIndexes: Minefield["neighborIndexes"],
  mineIndexes: readonly number[],
): Minefield {
  const hasMine = neighborIndexes.map(() => false);
  const adjacentMineCounts = neighborIndexes.map(() => 0);
  for (const mineIndex of mineIndexes) {
    hasMine[mineIndex] = true;
    for (const neighborIndex of neighborIndexes[mineIndex]) {
      adjacentMineCounts[neighborIndex]++;
    }
  }
  return { hasMine, adjacentMineCounts, neighborIndexes };
}

export type CellStatus = "covered" | "flagged" | "revealed";

export function createCoveredStatuses(cellCount: number): CellStatus[] {
  return new Array<CellStatus>(cellCount).fill("covered");
}

/**
 * Reveals the safe cell at `startIndex`, and flood-fills through cells with no adjacent mine.
 * It mutates `statuses` and returns the number of cells that it revealed.
 */
export function revealRegion(
  { adjacentMineCounts, neighborIndexes }: Minefield,
  statuses: CellStatus[],
  startIndex: number,
): number {
  const queue = [startIndex];
  statuses[startIndex] = "revealed";
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const cellIndex = queue[queueIndex];
    if (adjacentMineCounts[cellIndex] > 0) {
      continue;
    }
    for (const neighborIndex of neighborIndexes[cellIndex]) {
      if (statuses[neighborIndex] !== "revealed") {
        statuses[neighborIndex] = "revealed";
        queue.push(neighborIndex);
      }
    }
  }
  return queue.length;
}
