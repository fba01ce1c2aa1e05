/* eslint no-bitwise: "off" -- Sets of digits are bit masks, for speed without a JIT. */
import type { RandomSource } from "../../../../core/platform/types";
import { shuffleItems } from "../../../../core/random";
import { assertIntegerInRange } from "../../logic/assertIntegerInRange";
import { CELL_POSITIONS, EMPTY_DIGIT, SIDE_LENGTH } from "./sudokuGrid";

/** Below 24 givens, too few puzzles can be solved by singles to find one quickly. */
const MIN_GIVEN_COUNT = 24;
const MAX_GIVEN_COUNT = 80;
const MAX_ATTEMPT_COUNT = 200;

/** A mask is a set of digits: bit 0 is the digit 1. */
const ALL_DIGITS_MASK = 0b111111111;

/** A row, a column or a box. */
interface Unit {
  /** The digits that are placed in the unit. */
  usedMask: number;
  /** The digits that are a candidate of at least one of its empty cells. */
  candidateMask: number;
  /** The digits that are a candidate of at least two of its empty cells. */
  repeatedMask: number;
}

interface Cell {
  row: Unit;
  column: Unit;
  box: Unit;
  /** The cell's digit in the solution, as a mask. */
  digitBit: number;
}

interface Grid {
  cells: Cell[];
  units: Unit[];
}

function createGrid(): Grid {
  const units = Array.from({ length: 3 * SIDE_LENGTH }, () => ({
    usedMask: 0,
    candidateMask: 0,
    repeatedMask: 0,
  }));
  const cells = CELL_POSITIONS.map(({ rowIndex, columnIndex, boxIndex }) => ({
    row: units[rowIndex],
    column: units[SIDE_LENGTH + columnIndex],
    box: units[2 * SIDE_LENGTH + boxIndex],
    digitBit: 0,
  }));
  return { cells, units };
}

function getDigit({ digitBit }: Cell): number {
  return 32 - Math.clz32(digitBit);
}

function getCandidateMask({ row, column, box }: Cell): number {
  return ALL_DIGITS_MASK & ~(row.usedMask | column.usedMask | box.usedMask);
}

/** Places the cell's digit in its units, or removes it if it is placed. */
function toggleDigit({ row, column, box, digitBit }: Cell): void {
  row.usedMask ^= digitBit;
  column.usedMask ^= digitBit;
  box.usedMask ^= digitBit;
}

function getRandomBit(mask: number, random: RandomSource): number {
  const bits = [];
  for (
    let remainingMask = mask;
    remainingMask !== 0;
    remainingMask &= remainingMask - 1
  ) {
    bits.push(remainingMask & -remainingMask);
  }
  return bits.length === 1 ? mask : bits[Math.floor(random() * bits.length)];
}

/** Fills `cells` from `cellIndex` on by backtracking, and returns whether it succeeded. */
function fillSolution(
  cells: Cell[],
  cellIndex: number,
  random: RandomSource,
): boolean {
  if (cellIndex === cells.length) {
    return true;
  }
  const cell = cells[cellIndex];
  let untriedMask = getCandidateMask(cell);
  while (untriedMask !== 0) {
    cell.digitBit = getRandomBit(untriedMask, random);
    untriedMask ^= cell.digitBit;
    toggleDigit(cell);
    if (fillSolution(cells, cellIndex + 1, random)) {
      return true;
    }
    toggleDigit(cell);
  }
  return false;
}

function clearCandidates(unit: Unit): void {
  unit.candidateMask = 0;
  unit.repeatedMask = 0;
}

function addCandidates({ row, column, box }: Cell, mask: number): void {
  row.repeatedMask |= row.candidateMask & mask;
  row.candidateMask |= mask;
  column.repeatedMask |= column.candidateMask & mask;
  column.candidateMask |= mask;
  box.repeatedMask |= box.candidateMask & mask;
  box.candidateMask |= mask;
}

/** Fills each naked and hidden single of one pass, and returns the cells that stay empty. */
function fillSingles(emptyCells: Cell[], units: Unit[]): Cell[] {
  units.forEach(clearCandidates);
  const ambiguousCells = emptyCells.filter((cell) => {
    const candidateMask = getCandidateMask(cell);
    if (candidateMask === cell.digitBit) {
      toggleDigit(cell);
      return false;
    }
    addCandidates(cell, candidateMask);
    return true;
  });
  return ambiguousCells.filter((cell) => {
    const { row, column, box, digitBit } = cell;
    const isHiddenSingle =
      (row.repeatedMask & column.repeatedMask & box.repeatedMask & digitBit) ===
      0;
    if (isHiddenSingle) {
      toggleDigit(cell);
    }
    return !isHiddenSingle;
  });
}

/** Returns whether singles lead to `targetCell`, one of `emptyCells`. It leaves the placed digits unchanged. */
function isDeducible(
  targetCell: Cell,
  emptyCells: Cell[],
  units: Unit[],
): boolean {
  if (getCandidateMask(targetCell) === targetCell.digitBit) {
    return true;
  }
  const usedMasks = units.map((unit) => unit.usedMask);
  let remainingCells = emptyCells;
  let previousCount;
  do {
    previousCount = remainingCells.length;
    remainingCells = fillSingles(remainingCells, units);
  } while (
    remainingCells.length < previousCount &&
    remainingCells.includes(targetCell)
  );
  units.forEach((unit, unitIndex) => {
    unit.usedMask = usedMasks[unitIndex];
  });
  return !remainingCells.includes(targetCell);
}

/**
 * Removes up to `targetCount` digits in random order, and returns their cells. If singles lead
 * back to a removed digit they also lead to the rest, so the puzzle stays solvable by singles.
 */
function removeDigits(
  { cells, units }: Grid,
  targetCount: number,
  random: RandomSource,
): Cell[] {
  const emptyCells: Cell[] = [];
  for (const cell of shuffleItems(cells, random)) {
    toggleDigit(cell);
    emptyCells.push(cell);
    if (!isDeducible(cell, emptyCells, units)) {
      toggleDigit(cell);
      emptyCells.pop();
    }
    if (emptyCells.length === targetCount) {
      break;
    }
  }
  return emptyCells;
}

/**
 * Returns 81 cells in row order, with 0 for an empty cell. The puzzle has exactly `givenCount`
 * givens, and naked and hidden singles solve it, so its solution is unique.
 */
export function generateSudoku(
  givenCount: number,
  random: RandomSource,
): number[] {
  assertIntegerInRange(
    "givenCount",
    givenCount,
    MIN_GIVEN_COUNT,
    MAX_GIVEN_COUNT,
  );
  const emptyCount = CELL_POSITIONS.length - givenCount;

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const grid = createGrid();
    fillSolution(grid.cells, 0, random);
    const emptyCells = new Set(removeDigits(grid, emptyCount, random));
    if (emptyCells.size === emptyCount) {
      return grid.cells.map((cell) =>
        emptyCells.has(cell) ? EMPTY_DIGIT : getDigit(cell),
      );
    }
  }
  throw new Error(
    `No puzzle with givenCount ${givenCount} was found in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
