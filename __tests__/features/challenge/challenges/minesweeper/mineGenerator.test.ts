import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { generateMines } from "../../../../../src/features/challenge/challenges/minesweeper/mineGenerator";
import {
  countDeducibleCells,
  countFewestTaps,
  listBlockIndexes,
} from "../../../../../test/solvers/minesweeperSolver";

describe.each([
  [6, 6],
  [8, 8],
  [9, 12],
  [10, 16],
])(
  "a board of side %i with %i mines, from every first cell",
  (sideLength, mineCount) => {
    const cellCount = sideLength ** 2;
    const boards = Array.from(
      { length: cellCount },
      (_cell, firstCellIndex) => {
        const options = { sideLength, mineCount, firstCellIndex };
        return {
          ...options,
          mineIndexes: generateMines(
            options,
            createSeededRandom(firstCellIndex),
          ),
        };
      },
    );

    it("has that many distinct mines on the board", () => {
      for (const { mineIndexes } of boards) {
        const validIndexes = mineIndexes.filter(
          (index) => index >= 0 && index < cellCount,
        );
        expect(new Set(validIndexes).size).toBe(mineCount);
      }
    });

    it("has no mine in the first cell's 3 x 3 block", () => {
      const unsafeBoards = boards.filter(({ firstCellIndex, mineIndexes }) =>
        listBlockIndexes(firstCellIndex, sideLength).some((index) =>
          mineIndexes.includes(index),
        ),
      );

      expect(unsafeBoards).toEqual([]);
    });

    it("needs no guess", () => {
      expect(
        boards.filter(
          (board) => countDeducibleCells(board) !== cellCount - mineCount,
        ),
      ).toEqual([]);
    });

    it("needs at least 8 taps", () => {
      expect(Math.min(...boards.map(countFewestTaps))).toBeGreaterThanOrEqual(
        8,
      );
    });
  },
);

it("generates the largest and densest board that it accepts", () => {
  const options = { sideLength: 16, mineCount: 51, firstCellIndex: 0 };

  expect(generateMines(options, createSeededRandom(1))).toHaveLength(51);
});

it.each([
  { sideLength: 5 },
  { sideLength: 1_000_000 },
  { sideLength: 8.5 },
  { mineCount: 7 },
  { mineCount: 13 },
  { mineCount: NaN },
  { firstCellIndex: -1 },
  { firstCellIndex: 64 },
])("rejects %p", (overrides) => {
  const options = {
    sideLength: 8,
    mineCount: 8,
    firstCellIndex: 0,
    ...overrides,
  };

  expect(() => generateMines(options, createSeededRandom(1))).toThrow(
    RangeError,
  );
});

it("throws instead of looping when the random source is constant", () => {
  const options = { sideLength: 6, mineCount: 6, firstCellIndex: 35 };

  expect(() => generateMines(options, () => 0.999)).toThrow("No layout");
});
