import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  COLUMN_COUNT,
  isSameCell,
  ROW_COUNT,
  snakeRules,
} from "../../../../../src/features/challenge/challenges/snake/snakeRules";
import { snakeBot } from "../../../../../test/bots/snakeBot";
import { describeRealTimeContract } from "../../../../../test/challenges/realTimeContract";

function buildCells(...coordinates: [column: number, row: number][]) {
  return coordinates.map(([column, row]) => ({ column, row }));
}

/** By default the head is at column 5, row 10, and moves up. */
function buildState(overrides = {}) {
  return {
    ...snakeRules.createState("easy", createSeededRandom(1)),
    food: { column: 1, row: 1 },
    elapsedMs: 0,
    ...overrides,
  };
}

function advanceTime(state, durationMs) {
  return snakeRules.advanceTime(state, durationMs, createSeededRandom(1));
}

function moveSnake(state) {
  return advanceTime(state, state.moveIntervalMs);
}

function queueTurns(initialState, ...directions) {
  return directions.reduce(
    (state, direction) =>
      snakeRules.applyAction(state, { direction }, createSeededRandom(1)),
    initialState,
  );
}

describe("a new round", () => {
  it.each([
    ["easy", 350],
    ["medium", 300],
    ["hard", 260],
  ] as const)("on %s takes %i ms a cell", (difficulty, moveIntervalMs) => {
    const state = snakeRules.createState(difficulty, createSeededRandom(1));

    expect(state).toMatchObject({ moveIntervalMs });
  });

  it("makes its first move in the first time step", () => {
    const state = snakeRules.createState("easy", createSeededRandom(1));

    expect(advanceTime(state, 4).body[0]).toEqual({ column: 5, row: 9 });
  });
});

describe("movement", () => {
  it("does not move before the interval ends", () => {
    expect(advanceTime(buildState(), 349).body).toEqual(
      buildCells([5, 10], [5, 11], [5, 12]),
    );
  });

  it("moves one cell when the interval ends", () => {
    expect(advanceTime(buildState(), 350).body).toEqual(
      buildCells([5, 9], [5, 10], [5, 11]),
    );
  });

  it("carries the remainder of a time step into the next interval", () => {
    expect(advanceTime(buildState(), 352).elapsedMs).toBe(2);
  });
});

describe("turns", () => {
  it.each([
    ["a reversal", ["down"], []],
    ["the current direction", ["up"], []],
    ["a reversal of a queued turn", ["left", "right"], ["left"]],
    ["a third turn", ["left", "down", "right"], ["left", "down"]],
  ])("does not queue %s", (_description, directions, expectedTurns) => {
    expect(queueTurns(buildState(), ...directions).queuedTurns).toEqual(
      expectedTurns,
    );
  });

  it("applies one queued turn in each move", () => {
    const state = queueTurns(buildState(), "left", "down");

    expect(moveSnake(moveSnake(state)).body).toEqual(
      buildCells([4, 11], [4, 10], [5, 10]),
    );
  });
});

describe("collisions", () => {
  it.each([
    ["up", buildCells([5, 0], [5, 1])],
    ["right", buildCells([11, 5], [10, 5])],
    ["down", buildCells([5, 15], [5, 14])],
    ["left", buildCells([0, 5], [1, 5])],
  ])("loses by moving %s into a wall", (direction, body) => {
    const state = moveSnake(buildState({ direction, body }));

    expect(snakeRules.isLost(state)).toBe(true);
  });

  it("loses by moving into the body", () => {
    const body = buildCells([5, 5], [6, 5], [6, 4], [5, 4], [4, 4]);

    expect(snakeRules.isLost(moveSnake(buildState({ body })))).toBe(true);
  });

  it("enters the cell that the tail leaves", () => {
    const body = buildCells([5, 5], [6, 5], [6, 4], [5, 4]);

    expect(moveSnake(buildState({ body })).body[0]).toEqual({
      column: 5,
      row: 4,
    });
  });
});

describe("food", () => {
  const stateBeforeFood = buildState({ food: { column: 5, row: 9 } });

  it("grows the snake by one cell", () => {
    expect(moveSnake(stateBeforeFood).body).toEqual(
      buildCells([5, 9], [5, 10], [5, 11], [5, 12]),
    );
  });

  it("adds one to the progress", () => {
    expect(snakeRules.getProgress(moveSnake(stateBeforeFood))).toEqual({
      currentValue: 1,
      targetValue: 5,
    });
  });

  describe("over the whole range of random values", () => {
    const states = Array.from({ length: 200 }, (_state, index) =>
      snakeRules.advanceTime(stateBeforeFood, 350, () => index / 200),
    );

    it("never spawns on the snake", () => {
      const invalidStates = states.filter(({ body, food }) =>
        body.some((cell) => isSameCell(cell, food)),
      );

      expect(invalidStates).toEqual([]);
    });

    it("never spawns on the border", () => {
      const invalidStates = states.filter(
        ({ food }) =>
          [0, 11].includes(food.column) || [0, 15].includes(food.row),
      );

      expect(invalidStates).toEqual([]);
    });
  });
});

describeRealTimeContract(snakeRules, snakeBot, ({ body }) =>
  body.every(
    ({ column, row }) =>
      column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT,
  ),
);
