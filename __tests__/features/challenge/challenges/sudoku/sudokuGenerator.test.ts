import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { generateSudoku } from "../../../../../src/features/challenge/challenges/sudoku/sudokuGenerator";
import { listSeeds } from "../../../../../test/challenges/playTurns";
import {
  countSolutions,
  isValidSolution,
  solveBySingles,
} from "../../../../../test/solvers/sudokuSolver";

describe.each([80, 40, 32, 26, 24])(
  "a puzzle with givenCount %i",
  (givenCount) => {
    const puzzles = listSeeds(15).map((seed) =>
      generateSudoku(givenCount, createSeededRandom(seed)),
    );

    it("has exactly that many givens in 81 cells", () => {
      for (const puzzle of puzzles) {
        expect(puzzle).toHaveLength(81);
        expect(puzzle.filter((digit) => digit !== 0)).toHaveLength(givenCount);
      }
    });

    it("is solved by naked and hidden singles", () => {
      expect(
        puzzles.filter((puzzle) => !isValidSolution(solveBySingles(puzzle))),
      ).toEqual([]);
    });

    it("has one solution", () => {
      expect(puzzles.filter((puzzle) => countSolutions(puzzle) !== 1)).toEqual(
        [],
      );
    });

    it("differs from seed to seed", () => {
      expect(new Set(puzzles.map(String)).size).toBe(puzzles.length);
    });
  },
);

it("repeats a puzzle for the same seed", () => {
  expect(generateSudoku(32, createSeededRandom(7))).toEqual(
    generateSudoku(32, createSeededRandom(7)),
  );
});

it.each([23, 81, -1, 30.5, NaN, Infinity])(
  "rejects givenCount %d",
  (givenCount) => {
    expect(() => generateSudoku(givenCount, createSeededRandom(1))).toThrow(
      RangeError,
    );
  },
);
