import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  g2048Rules,
  type G2048State,
  slideTiles,
} from "../../../../../src/features/challenge/challenges/g2048/g2048Rules";

const { createState, applyAction, getProgress, isLost } = g2048Rules;

/** Builds a board from its top rows. 0 is an empty cell. */
function buildState(...rows: number[][]): G2048State {
  return {
    ...createState("easy", createSeededRandom(1)),
    tiles: rows
      .flat()
      .map((value, cellIndex) => ({
        id: cellIndex,
        value,
        cellIndex,
        source: "spawn" as const,
      }))
      .filter((tile) => tile.value > 0),
    nextTileId: 16,
  };
}

function getTopRow({ tiles }: G2048State): number[] {
  return [0, 1, 2, 3].map(
    (cellIndex) =>
      tiles.find((tile) => tile.cellIndex === cellIndex)?.value ?? 0,
  );
}

it("starts with two tiles", () => {
  expect(createState("easy", createSeededRandom(1)).tiles).toHaveLength(2);
});

it("reports the highest tile as progress", () => {
  expect(getProgress(buildState([2, 64, 8, 0])).currentValue).toBe(64);
});

it.each([
  { row: [2, 2, 2, 2], expectedRow: [4, 4, 0, 0] },
  { row: [2, 2, 2, 0], expectedRow: [4, 2, 0, 0] },
  { row: [2, 2, 4, 0], expectedRow: [4, 4, 0, 0] },
  { row: [4, 2, 2, 0], expectedRow: [4, 4, 0, 0] },
  { row: [2, 0, 0, 2], expectedRow: [4, 0, 0, 0] },
  { row: [0, 2, 4, 2], expectedRow: [2, 4, 2, 0] },
])("slides $row left to $expectedRow", ({ row, expectedRow }) => {
  expect(getTopRow(slideTiles(buildState(row), "left"))).toEqual(expectedRow);
});

it("merges the rightmost pair on a move to the right", () => {
  const state = slideTiles(buildState([2, 2, 2, 0]), "right");

  expect(getTopRow(state)).toEqual([0, 0, 2, 4]);
});

it.each([
  ["up", 1],
  ["right", 7],
  ["down", 13],
  ["left", 4],
] as const)(
  "slides the tile in cell 5 %s to cell %i",
  (direction, cellIndex) => {
    const state = buildState([0, 0, 0, 0], [0, 2, 0, 0]);

    expect(slideTiles(state, direction).tiles).toMatchObject([
      { id: 5, cellIndex },
    ]);
  },
);

it("spawns one tile in an empty cell after a move", () => {
  const state = buildState(
    [0, 2, 4, 8],
    [2, 4, 8, 16],
    [2, 4, 8, 16],
    [2, 4, 8, 16],
  );

  const { tiles } = applyAction(
    state,
    { direction: "left" },
    createSeededRandom(1),
  );

  expect(tiles.filter((tile) => tile.id >= state.nextTileId)).toMatchObject([
    { cellIndex: 3 },
  ]);
});

it("spawns nothing after a swipe that moves no tile", () => {
  const state = buildState([2, 4, 0, 0]);

  const { tiles } = applyAction(
    state,
    { direction: "left" },
    createSeededRandom(1),
  );

  expect(tiles).toBe(state.tiles);
});

it.each([
  [2, 0.89],
  [4, 0.9],
])("spawns a %i for the random value %d", (value, randomValue) => {
  expect(createState("easy", () => randomValue).tiles[0].value).toBe(value);
});

it.each([
  { condition: "no move", lastRow: [4, 2, 4, 2], expected: true },
  { condition: "an empty cell", lastRow: [4, 2, 4, 0], expected: false },
  { condition: "a pair in a row", lastRow: [4, 2, 8, 8], expected: false },
  { condition: "a pair in a column", lastRow: [4, 2, 8, 4], expected: false },
])("returns $expected from isLost with $condition", ({ lastRow, expected }) => {
  const state = buildState([2, 4, 2, 4], [4, 2, 4, 2], [2, 4, 2, 4], lastRow);

  expect(isLost(state)).toBe(expected);
});
