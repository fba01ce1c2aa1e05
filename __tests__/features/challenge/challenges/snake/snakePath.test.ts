import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import {
  getSegmentPose,
  getSnakePath,
} from "../../../../../src/features/challenge/challenges/snake/snakePath";
import {
  snakeRules,
  type SnakeState,
} from "../../../../../src/features/challenge/challenges/snake/snakeRules";

const random = createSeededRandom(1);
const initialState = snakeRules.createState("easy", random);
const FOOD_AHEAD = { column: 5, row: 9 };

function getPose(state: SnakeState, segmentIndex: number) {
  return getSegmentPose(getSnakePath(state), segmentIndex);
}

/** Returns the state at the instant after the first move. */
function makeFirstMove(overrides = {}) {
  return snakeRules.advanceTime({ ...initialState, ...overrides }, 0, random);
}

it("moves the head half a cell in half an interval", () => {
  const startState = makeFirstMove();

  const halfwayPose = getPose({ ...startState, elapsedMs: 175 }, 0);

  expect(halfwayPose.row).toBe(getPose(startState, 0).row - 0.5);
});

it.each([
  ["goes straight", {}],
  ["turns", { queuedTurns: ["left"] }],
  ["eats", { food: FOOD_AHEAD }],
])(
  "keeps every pose continuous across a move that %s",
  (_description, overrides) => {
    const listPoses = (state) =>
      [0, 1, 2, 3].map((segmentIndex) => getPose(state, segmentIndex));

    expect(listPoses(makeFirstMove(overrides))).toEqual(
      listPoses(initialState),
    );
  },
);

it("rotates the head gradually through a turn", () => {
  const state = {
    ...makeFirstMove({ queuedTurns: ["right"] }),
    elapsedMs: 350 / 4,
  };

  expect(getPose(state, 0).angleRad).toBeCloseTo(-Math.PI / 4);
});

it("keeps the tail still while the snake grows", () => {
  const tailIndex = 5;
  const startState = makeFirstMove({ food: FOOD_AHEAD });

  const halfwayPose = getPose({ ...startState, elapsedMs: 175 }, tailIndex);

  expect(halfwayPose).toEqual(getPose(startState, tailIndex));
});
