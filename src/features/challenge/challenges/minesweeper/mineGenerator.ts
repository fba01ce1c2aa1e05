import type { RandomSource } from "../../../../core/platform/types";
import { shuffleItems } from "../../../../core/random";
import { assertIntegerInRange } from "../../logic/assertIntegerInRange";
import {
  type CellStatus,
  createCoveredStatuses,
  createMinefield,
  createNeighborIndexes,
  type Minefield,
  revealRegion,
} from "./minefield";

const MIN_SIDE_LENGTH = 6;
const MAX_SIDE_LENGTH = 16;
/** On a denser board nearly every layout needs a guess. */
const MAX_MINE_DENSITY = 0.2;
const MIN_TAP_COUNT = 8;
const MAX_ATTEMPT_COUNT = 2000;

interface BoardOptions {
  sideLength: number;
  mineCount: number;
  firstCellIndex: number;
}

/** Returns the fewest taps that clear the board: one for each empty region and each number outside them. */
function countRequiredTaps(minefield: Minefield): number {
  const { hasMine, adjacentMineCounts } = minefield;
  const statuses = createCoveredStatuses(hasMine.length);
  const needsTap = (cellIndex: number) =>
    !hasMine[cellIndex] && statuses[cellIndex] === "covered";
  let regionCount = 0;
  adjacentMineCounts.forEach((adjacentMineCount, cellIndex) => {
    if (adjacentMineCount === 0 && needsTap(cellIndex)) {
      revealRegion(minefield, statuses, cellIndex);
      regionCount++;
    }
  });
  return (
    regionCount +
    statuses.filter((_status, cellIndex) => needsTap(cellIndex)).length
  );
}

/**
 * Flags or reveals the covered neighbours of the revealed cell at `cellIndex` if its number
 * alone decides them. It mutates `statuses` and returns whether they are decided.
 */
function resolveNeighbors(
  minefield: Minefield,
  statuses: CellStatus[],
  cellIndex: number,
): boolean {
  const neighborIndexes = minefield.neighborIndexes[cellIndex];
  const coveredIndexes = neighborIndexes.filter(
    (index) => statuses[index] === "covered",
  );
  const flagCount = neighborIndexes.filter(
    (index) => statuses[index] === "flagged",
  ).length;
  const missingMineCount = minefield.adjacentMineCounts[cellIndex] - flagCount;
  if (missingMineCount > 0 && missingMineCount < coveredIndexes.length) {
    return false;
  }
  for (const coveredIndex of coveredIndexes) {
    statuses[coveredIndex] = missingMineCount === 0 ? "revealed" : "flagged";
  }
  return true;
}

function isSolvableWithoutGuess(
  minefield: Minefield,
  firstCellIndex: number,
): boolean {
  const statuses = createCoveredStatuses(minefield.hasMine.length);
  statuses[firstCellIndex] = "revealed";
  const unresolvedIndexes = new Set(statuses.keys());
  let previousCount;
  do {
    previousCount = unresolvedIndexes.size;
    for (const cellIndex of unresolvedIndexes) {
      if (
        statuses[cellIndex] === "revealed" &&
        resolveNeighbors(minefield, statuses, cellIndex)
      ) {
        unresolvedIndexes.delete(cellIndex);
      }
    }
  } while (unresolvedIndexes.size < previousCount);
  return statuses.every(
    (status, cellIndex) =>
      status === "revealed" || minefield.hasMine[cellIndex],
  );
}

/**
 * Returns the row-order indexes of the mines. None is in the 3 x 3 block around `firstCellIndex`,
 * and clearing the board from there needs no guess and at least 8 taps.
 */
export function generateMines(
  { sideLength, mineCount, firstCellIndex }: BoardOptions,
  random: RandomSource,
): number[] {
  const cellCount = sideLength ** 2;
  const maxMineCount = Math.floor(cellCount * MAX_MINE_DENSITY);
  assertIntegerInRange(
    "sideLength",
    sideLength,
    MIN_SIDE_LENGTH,
    MAX_SIDE_LENGTH,
  );
  // With less than one mine a row, few layouts need `MIN_TAP_COUNT` taps.
  assertIntegerInRange("mineCount", mineCount, sideLength, maxMineCount);
  assertIntegerInRange("firstCellIndex", firstCellIndex, 0, cellCount - 1);

  const neighborIndexes = createNeighborIndexes(sideLength);
  const safeIndexes = [firstCellIndex, ...neighborIndexes[firstCellIndex]];
  const candidateIndexes = [...neighborIndexes.keys()].filter(
    (cellIndex) => !safeIndexes.includes(cellIndex),
  );

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const mineIndexes = shuffleItems(candidateIndexes, random).slice(
      0,
      mineCount,
    );
    const minefield = createMinefield(neighborIndexes, mineIndexes);
    if (
      countRequiredTaps(minefield) >= MIN_TAP_COUNT &&
      isSolvableWithoutGuess(minefield, firstCellIndex)
    ) {
      return mineIndexes.sort((first, second) => first - second);
    }
  }
  throw new Error(
    `No layout with sideLength ${sideLength} and mineCount ${mineCount} was found in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
