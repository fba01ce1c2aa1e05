import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { getRandomInteger } from "../../../../../src/core/random";
import {
  type Ball,
  BALL_SHAPES,
} from "../../../../../src/features/challenge/challenges/lines/ballGrid";
import {
  linesRules,
  type LinesState,
} from "../../../../../src/features/challenge/challenges/lines/linesRules";
import { listSeeds } from "../../../../../test/challenges/playTurns";

const { createState, applyAction, getProgress, isLost } = linesRules;

/** Each letter is the initial of a shape. */
function parseBalls(rows: string[], pattern: RegExp): Ball[] {
  const symbols = rows.map((row) => row.padEnd(9)).join("");
  return [...symbols.matchAll(pattern)].map((match) => ({
    id: match.index,
    shape: BALL_SHAPES.find((shape) => shape[0] === match[0].toLowerCase()),
    cellIndex: match.index,
    path: null,
  }));
}

/** Builds a board from its top rows. Upper case is a ball, and lower case is an upcoming ball. */
function buildState(...rows: string[]): LinesState {
  return {
    ...createState("easy", createSeededRandom(1)),
    balls: parseBalls(rows, /[A-Z]/g),
    upcomingBalls: parseBalls(rows, /[a-z]/g),
    nextBallId: 81,
  };
}

function tapCells(initialState: LinesState, ...cellIndexes: number[]) {
  const random = createSeededRandom(1);
  return cellIndexes.reduce(
    (state, cellIndex) => applyAction(state, { cellIndex }, random),
    initialState,
  );
}

function listBallIndexes({ balls }: LinesState): number[] {
  return balls.map((ball) => ball.cellIndex);
}

it("starts with five balls and three upcoming balls", () => {
  const { balls, upcomingBalls } = createState("easy", createSeededRandom(1));

  expect([balls.length, upcomingBalls.length]).toEqual([5, 3]);
});

describe("a tap", () => {
  it("moves the selection to another ball", () => {
    expect(tapCells(buildState("SH"), 0, 1).selection.ball.shape).toBe("heart");
  });

  it("deselects the selected ball", () => {
    expect(tapCells(buildState("S"), 0, 0).selection).toBeNull();
  });

  it("does nothing on an empty cell without a selection", () => {
    const state = buildState("S");

    expect(tapCells(state, 1)).toBe(state);
  });
});

describe("a path", () => {
  it("is the shortest one around other balls", () => {
    const { lastMovedBall } = tapCells(buildState("SH"), 0, 2);

    expect(lastMovedBall.path).toEqual([0, 9, 10, 11, 2]);
  });

  it("crosses an upcoming ball", () => {
    const { lastMovedBall } = tapCells(buildState("Sh"), 0, 2);

    expect(lastMovedBall.path).toEqual([0, 1, 2]);
  });

  it.each([
    { step: "diagonally", rows: ["SH", "H"], taps: [0, 10] },
    { step: "off the edge", rows: [".......HS", "........H"], taps: [8, 9] },
  ])("never steps $step", ({ rows, taps }) => {
    const state = buildState(...rows);

    expect(tapCells(state, ...taps)).toMatchObject({
      balls: state.balls,
      selection: { errorCount: 1 },
    });
  });
});

describe("a line", () => {
  it.each([
    { name: "a row", rows: ["SSSS.S"], taps: [5, 4], lineCount: 1 },
    {
      name: "a column",
      rows: [".S", "S", "S", "S", "S"],
      taps: [1, 0],
      lineCount: 1,
    },
    {
      name: "a falling diagonal",
      rows: [".S", ".S", "..S", "...S", "....S"],
      taps: [1, 0],
      lineCount: 1,
    },
    {
      name: "a rising diagonal",
      rows: ["S", "...S", "..S", ".S", "S"],
      taps: [0, 4],
      lineCount: 1,
    },
    {
      name: "a run of nine",
      rows: ["SSSS.SSSS", "S"],
      taps: [9, 4],
      lineCount: 1,
    },
    {
      name: "two crossing runs",
      rows: ["S.SSSS", ".S", ".S", ".S", ".S"],
      taps: [0, 1],
      lineCount: 2,
    },
    { name: "a run of four", rows: ["SSS.S"], taps: [4, 3], lineCount: 0 },
    { name: "mixed shapes", rows: ["SSHS.S"], taps: [5, 4], lineCount: 0 },
    {
      name: "a run that wraps to the next row",
      rows: ["S......SS", "SS"],
      taps: [0, 6],
      lineCount: 0,
    },
  ])("counts $lineCount for $name", ({ rows, taps, lineCount }) => {
    const state = tapCells(buildState(...rows), ...taps);

    expect(getProgress(state).currentValue).toBe(lineCount);
  });

  it("is removed, and no ball spawns", () => {
    const state = tapCells(buildState("SSSS.SHd"), 5, 4);

    expect(listBallIndexes(state)).toEqual([6]);
  });
});

describe("a spawn", () => {
  it("adds the balls that were shown in advance", () => {
    const state = buildState("S.hdt");

    expect(tapCells(state, 0, 1).balls.slice(1)).toEqual(state.upcomingBalls);
  });

  it("relocates the ball whose cell the move took", () => {
    const state = tapCells(buildState("Shdt"), 0, 1);

    expect(new Set(listBallIndexes(state)).size).toBe(4);
  });

  it("can complete a line", () => {
    expect(tapCells(buildState("SSSSsH"), 5, 6).lineCount).toBe(1);
  });

  it.each([
    ["the move", "SSSS.Shdt"],
    ["the spawn", "Ssss.S"],
  ])("refills a board that %s emptied", (_cause, row) => {
    expect(tapCells(buildState(row), 5, 4).balls).toHaveLength(3);
  });
});

it.each(listSeeds(5))(
  "is lost with one ball in each cell after random taps with seed %i",
  (seed) => {
    const random = createSeededRandom(seed);
    let state = createState("hard", random);

    for (let tapCount = 0; tapCount < 10_000 && !isLost(state); tapCount++) {
      state = applyAction(
        state,
        { cellIndex: getRandomInteger(0, 80, random) },
        random,
      );
    }

    expect(isLost(state)).toBe(true);
    expect(
      listBallIndexes(state).sort((first, second) => first - second),
    ).toEqual([...Array(81).keys()]);
  },
);
