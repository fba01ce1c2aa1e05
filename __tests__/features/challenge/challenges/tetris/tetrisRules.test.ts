import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  canFitPiece,
  ROW_COUNT,
} from "../../../../../src/features/challenge/challenges/tetris/playfield";
import { tetrisRules } from "../../../../../src/features/challenge/challenges/tetris/tetrisRules";
import { PIECE_TYPES } from "../../../../../src/features/challenge/challenges/tetris/tetrominoes";
import { tetrisBot } from "../../../../../test/bots/tetrisBot";
import { describeRealTimeContract } from "../../../../../test/challenges/realTimeContract";
import { advanceState } from "../../../../../test/challenges/realTimeRun";

const EMPTY_LINE = "........";
const VERTICAL_I_AT_LEFT_WALL = { type: "I", rotation: 1, column: -2 };

/** `lines` are the bottom rows of the playfield, with a piece type for a block and "." for an empty cell. */
function buildState(pieceOverrides = {}, lines: string[] = []) {
  const allLines = [
    ...Array(ROW_COUNT - lines.length).fill(EMPTY_LINE),
    ...lines,
  ];
  return {
    ...tetrisRules.createState("easy", createSeededRandom(1)),
    piece: { type: "T", rotation: 0, column: 2, row: 0, ...pieceOverrides },
    playfield: allLines.map((line, id) => ({
      id,
      blocks: [...line].map((symbol) => (symbol === "." ? null : symbol)),
    })),
  };
}

/** Returns the rows from the highest block to the floor, in the format of `buildState`. */
function formatLines({ playfield }) {
  const lines = playfield.map(({ blocks }) =>
    blocks.map((type) => type ?? ".").join(""),
  );
  return lines.slice(lines.findIndex((line) => line !== EMPTY_LINE));
}

function applyActions(initialState, ...actions) {
  const random = createSeededRandom(1);
  return actions.reduce(
    (state, action) => tetrisRules.applyAction(state, action, random),
    initialState,
  );
}

function advanceTime(state, durationMs) {
  return advanceState(tetrisRules, state, durationMs);
}

it.each([
  ["easy", 1000],
  ["medium", 800],
  ["hard", 650],
] as const)("on %s takes %i ms a row", (difficulty, fallIntervalMs) => {
  const state = tetrisRules.createState(difficulty, createSeededRandom(1));

  expect(state).toMatchObject({ fallIntervalMs });
});

describe("bags", () => {
  function getBag(bagIndex: number) {
    const random = createSeededRandom(1);
    let state = tetrisRules.createState("easy", random);
    const { playfield } = state;
    const types = [];
    while (types.length < (bagIndex + 1) * PIECE_TYPES.length) {
      types.push(state.piece.type);
      state = tetrisRules.applyAction({ ...state, playfield }, "drop", random);
    }
    return types.slice(-PIECE_TYPES.length);
  }

  it.each([0, 1, 2])(
    "has each of the seven pieces once in bag %i",
    (bagIndex) => {
      expect(getBag(bagIndex).sort().join("")).toBe("IJLOSTZ");
    },
  );

  it("shuffles each bag separately", () => {
    expect(getBag(1)).not.toEqual(getBag(0));
  });
});

describe("movement", () => {
  it.each([
    [996, 0],
    [1000, 1],
    [3000, 3],
  ])("after %i ms has the piece in row %i", (durationMs, expectedRow) => {
    expect(advanceTime(buildState(), durationMs).piece.row).toBe(expectedRow);
  });

  it.each([
    ["left", 1],
    ["right", 3],
  ])("moves one column %s", (action, expectedColumn) => {
    expect(applyActions(buildState(), action).piece.column).toBe(
      expectedColumn,
    );
  });

  it.each([
    ["left", 0],
    ["right", 5],
  ])("stops at the %s wall", (action, column) => {
    expect(applyActions(buildState({ column }), action).piece.column).toBe(
      column,
    );
  });

  it("stops at a locked block", () => {
    const state = buildState({ row: 14 }, ["OO......"]);

    expect(applyActions(state, "left").piece.column).toBe(2);
  });

  it("drops onto the highest block below the piece", () => {
    const state = applyActions(buildState({}, ["....J..."]), "drop");

    expect(formatLines(state)).toEqual(["...T....", "..TTT...", "....J..."]);
  });
});

describe("rotation", () => {
  it("is clockwise", () => {
    const state = applyActions(buildState(), "rotate", "drop");

    expect(formatLines(state)).toEqual(["...T....", "...TT...", "...T...."]);
  });

  it.each([
    [
      "a T off the left wall",
      { rotation: 1, column: -1 },
      { rotation: 2, column: 0 },
    ],
    [
      "a T off the right wall",
      { rotation: 3, column: 6 },
      { rotation: 0, column: 5 },
    ],
    ["a T off the floor", { row: 14 }, { rotation: 1, row: 13 }],
    [
      "an I off the left wall",
      VERTICAL_I_AT_LEFT_WALL,
      { rotation: 2, column: 0 },
    ],
    ["an I off the floor", { type: "I", row: 14 }, { rotation: 1, row: 12 }],
  ])("kicks %s", (_description, piece, expectedPiece) => {
    expect(applyActions(buildState(piece), "rotate").piece).toMatchObject(
      expectedPiece,
    );
  });

  it("is rejected if no kick fits", () => {
    const state = buildState(
      { ...VERTICAL_I_AT_LEFT_WALL, row: 12 },
      Array(6).fill(".OOOOOO."),
    );

    expect(applyActions(state, "rotate")).toBe(state);
  });
});

describe("lock delay", () => {
  const landedState = buildState({ row: 14 });

  /** Moves the landed piece `moveCount` times, 400 ms apart. */
  function moveRepeatedly(moveCount: number) {
    let state = landedState;
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex++) {
      state = applyActions(
        advanceTime(state, 400),
        moveIndex % 2 === 0 ? "left" : "right",
      );
    }
    return state;
  }

  it("does not lock a landed piece before 500 ms", () => {
    expect(advanceTime(landedState, 496).lockedPieceCount).toBe(0);
  });

  it("locks a landed piece at 500 ms", () => {
    expect(advanceTime(landedState, 500).lockedPieceCount).toBe(1);
  });

  it("is reset by each of 15 moves", () => {
    expect(advanceTime(moveRepeatedly(15), 496).lockedPieceCount).toBe(0);
  });

  it("is not reset by a 16th move", () => {
    expect(advanceTime(moveRepeatedly(16), 100).lockedPieceCount).toBe(1);
  });

  it("does not lock a piece that has moved off its supporting block", () => {
    const state = advanceTime(buildState({ row: 13 }, ["JJJ....."]), 400);

    expect(advanceTime(applyActions(state, "right"), 1000).piece.row).toBe(14);
  });
});

describe("line clears", () => {
  it("moves the remaining rows down past each cleared row", () => {
    const state = buildState(VERTICAL_I_AT_LEFT_WALL, [
      ".OOOOOOO",
      ".SS.....",
      ".OOOOOOO",
    ]);

    expect(formatLines(applyActions(state, "drop"))).toEqual([
      "I.......",
      "ISS.....",
    ]);
  });

  it.each([1, 2, 3, 4])("counts a clear of %i", (lineCount) => {
    const state = buildState(
      VERTICAL_I_AT_LEFT_WALL,
      Array(lineCount).fill(".OOOOOOO"),
    );

    expect(applyActions(state, "drop").clearedLineCount).toBe(lineCount);
  });
});

it("is lost when the next piece overlaps a locked block", () => {
  const state = buildState({}, Array(14).fill("..OO...."));

  expect(tetrisRules.isLost(applyActions(state, "drop"))).toBe(true);
});

describeRealTimeContract(tetrisRules, tetrisBot, ({ playfield, piece }) =>
  canFitPiece(playfield, piece),
);
