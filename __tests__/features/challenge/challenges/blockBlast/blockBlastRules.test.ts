import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  blockBlastRules,
  type BlockBlastState,
} from "../../../../../src/features/challenge/challenges/blockBlast/blockBlastRules";
import {
  type BlockGrid,
  EMPTY_GRID,
  insertPiece,
  listValidOrigins,
} from "../../../../../src/features/challenge/challenges/blockBlast/blockGrid";
import {
  findSnapOrigin,
  getBlockGeometry,
  getPlacedCenter,
} from "../../../../../src/features/challenge/challenges/blockBlast/dragGeometry";
import { generateHand } from "../../../../../src/features/challenge/challenges/blockBlast/handGenerator";
import {
  parsePiece,
  type Piece,
} from "../../../../../src/features/challenge/challenges/blockBlast/pieces";
import { listSeeds } from "../../../../../test/challenges/playTurns";

const { createState, applyAction, isLost } = blockBlastRules;

/** Builds a grid from its top rows. "#" is a block. */
function buildGrid(rows: string[]): BlockGrid {
  const symbols = rows.map((row) => row.padEnd(8)).join("");
  return EMPTY_GRID.map((_cell, index) =>
    symbols[index] === "#" ? "sky" : null,
  );
}

function buildState(rows: string[], patterns: string[]): BlockBlastState {
  return {
    ...createState("easy", createSeededRandom(1)),
    grid: buildGrid(rows),
    hand: patterns.map((pattern) => parsePiece(pattern, "sky")),
  };
}

function dropFirstPiece(state: BlockBlastState, originIndex: number | null) {
  return applyAction(
    state,
    { handIndex: 0, originIndex },
    createSeededRandom(1),
  );
}

/** Tries every order and every origin. */
function canFitHand(grid: BlockGrid, hand: Piece[]): boolean {
  return (
    hand.length === 0 ||
    hand.some((piece, handIndex) =>
      listValidOrigins(grid, piece).some((originIndex) =>
        canFitHand(
          insertPiece(grid, piece, originIndex).grid,
          hand.filter((_piece, index) => index !== handIndex),
        ),
      ),
    )
  );
}

describe("a drop", () => {
  it("fills the cells of the piece", () => {
    const { grid } = dropFirstPiece(buildState([], [".#/##"]), 9);

    expect(grid).toEqual(buildGrid(["", "..#", ".##"]));
  });

  it("fits the gap of a piece around a block", () => {
    const { grid } = dropFirstPiece(buildState(["#"], [".#/##"]), 0);

    expect(grid).toEqual(buildGrid(["##", "##"]));
  });

  it.each([
    ["on a block", 0],
    ["across the right edge", 7],
    ["across the bottom edge", 56],
    ["away from the board", null],
  ])("changes nothing %s", (_position, originIndex) => {
    const state = buildState([".#"], ["##/##"]);

    expect(dropFirstPiece(state, originIndex)).toBe(state);
  });

  it("cannot place the same piece twice", () => {
    const state = dropFirstPiece(buildState([], ["#", "#"]), 0);

    expect(dropFirstPiece(state, 1)).toBe(state);
  });

  it("clears a full row and moves no other block", () => {
    const { grid } = dropFirstPiece(buildState(["#", ".#######"], ["#"]), 8);

    expect(grid).toEqual(buildGrid(["#"]));
  });

  it("clears a row and a column that share a cell", () => {
    const state = buildState([".#######", ...Array(7).fill("#")], ["#"]);

    expect(dropFirstPiece(state, 0)).toMatchObject({
      grid: EMPTY_GRID,
      lineCount: 2,
    });
  });
});

describe("the hand", () => {
  it("is not refilled while it holds a piece", () => {
    const state = buildState([], ["#", "##"]);

    expect(dropFirstPiece(state, 0).hand).toEqual([null, state.hand[1]]);
  });

  it("gets three pieces after its last one is placed", () => {
    const { hand } = dropFirstPiece(buildState([], ["#"]), 0);

    expect(hand.filter((piece) => piece !== null)).toHaveLength(3);
  });

  it.each([0.3, 0.5, 0.7, 1])(
    "can be placed in full when dealt at block density %d",
    (density) => {
      const failingSeeds = listSeeds(100).filter((seed) => {
        const random = createSeededRandom(seed);
        // The diagonal stays empty, so no line is full.
        const grid: BlockGrid = EMPTY_GRID.map((_cell, index) =>
          index % 9 !== 0 && random() < density ? "sky" : null,
        );
        return !canFitHand(grid, generateHand(grid, random));
      });

      expect(failingSeeds).toEqual([]);
    },
  );
});

it.each([
  { patterns: ["##", "#/#"], expected: true },
  { patterns: ["##", "#"], expected: false },
])(
  "returns $expected from isLost for $patterns on a chequered grid",
  ({ patterns, expected }) => {
    const rows = Array(4).fill(["#.#.#.#.", ".#.#.#.#"]).flat();

    expect(isLost(buildState(rows, patterns))).toBe(expected);
  },
);

it.each([
  { row: "...", column: 0.4, expectedIndex: 0 },
  { row: "...", column: 0.6, expectedIndex: 1 },
  { row: "#..", column: 0.4, expectedIndex: 1 },
  { row: "#..", column: 0, expectedIndex: null },
  { row: "...", column: -0.8, expectedIndex: 0 },
])(
  "snaps a block at column $column of row $row to $expectedIndex",
  ({ row, column, expectedIndex }) => {
    const geometry = getBlockGeometry(374);
    const piece = parsePiece("#", "sky");
    const { x, y } = getPlacedCenter(geometry, piece, 0);
    const center = { x: x + column * geometry.cellPitch, y };

    expect(findSnapOrigin(geometry, buildGrid([row]), piece, center)).toBe(
      expectedIndex,
    );
  },
);
