import type { RandomSource } from "../../../../core/platform/types";
import { getRandomItem, shuffleItems } from "../../../../core/random";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import {
  type Ball,
  BALL_SHAPES,
  findLines,
  findPaths,
  listEmptyIndexes,
} from "./ballGrid";

const TARGET_LINE_COUNTS: Record<Difficulty, number> = {
  easy: 3,
  medium: 5,
  hard: 8,
};
const INITIAL_BALL_COUNT = 5;
const SPAWN_BALL_COUNT = 3;

interface Selection {
  ball: Ball;
  /** The path to each cell index that `ball` can reach. */
  paths: ReadonlyMap<number, readonly number[]>;
  /** How many taps were on a cell that `ball` cannot reach. */
  errorCount: number;
}

export interface LinesState {
  balls: readonly Ball[];
  /** The next spawn. These balls are shown in advance and block no path. */
  upcomingBalls: readonly Ball[];
  /** The balls that the last turn cleared. */
  clearedBalls: readonly Ball[];
  lastMovedBall: Ball | null;
  selection: Selection | null;
  nextBallId: number;
  lineCount: number;
  targetLineCount: number;
}

/** A tap on a cell. */
export interface LinesAction {
  cellIndex: number;
}

export function findBall(
  balls: readonly Ball[],
  cellIndex: number,
): Ball | undefined {
  return balls.find((ball) => ball.cellIndex === cellIndex);
}

function planSpawn(
  state: LinesState,
  ballCount: number,
  random: RandomSource,
): LinesState {
  const upcomingBalls = shuffleItems(listEmptyIndexes(state.balls), random)
    .slice(0, ballCount)
    .map((cellIndex, index) => ({
      id: state.nextBallId + index,
      shape: getRandomItem(BALL_SHAPES, random),
      cellIndex,
      path: null,
    }));
  return { ...state, upcomingBalls, nextBallId: state.nextBallId + ballCount };
}

function clearLines(state: LinesState): LinesState {
  const lines = findLines(state.balls);
  const clearedIndexes = new Set(lines.flat());
  const isCleared = (ball: Ball) => clearedIndexes.has(ball.cellIndex);
  return {
    ...state,
    balls: state.balls.filter((ball) => !isCleared(ball)),
    clearedBalls: [...state.clearedBalls, ...state.balls.filter(isCleared)],
    lineCount: state.lineCount + lines.length,
  };
}

/** Adds the upcoming balls, clears the lines that they complete, and plans the next spawn. */
function spawnBalls(state: LinesState, random: RandomSource): LinesState {
  const { balls, upcomingBalls } = state;
  // A move covers at most one upcoming ball, and always frees a cell for it.
  const freeIndexes = listEmptyIndexes([...balls, ...upcomingBalls]);
  const spawnedBalls = upcomingBalls.map((ball) =>
    findBall(balls, ball.cellIndex) === undefined
      ? ball
      : { ...ball, cellIndex: getRandomItem(freeIndexes, random) },
  );
  const spawnedState = clearLines({
    ...state,
    balls: [...balls, ...spawnedBalls],
  });
  return planSpawn(spawnedState, SPAWN_BALL_COUNT, random);
}

function playTurn(
  state: LinesState,
  movedBall: Ball,
  random: RandomSource,
): LinesState {
  let nextState = clearLines({
    ...state,
    balls: state.balls.map((ball) =>
      ball.id === movedBall.id ? movedBall : ball,
    ),
    clearedBalls: [],
    lastMovedBall: movedBall,
    selection: null,
  });
  if (nextState.clearedBalls.length === 0) {
    nextState = spawnBalls(nextState, random);
  }
  // An empty board has no move, whether the move or the spawn emptied it.
  return nextState.balls.length === 0
    ? spawnBalls(nextState, random)
    : nextState;
}

function tapCell(
  state: LinesState,
  { cellIndex }: LinesAction,
  random: RandomSource,
): LinesState {
  const { balls, selection } = state;
  const ball = findBall(balls, cellIndex);
  if (ball !== undefined) {
    return ball === selection?.ball
      ? { ...state, selection: null }
      : {
          ...state,
          selection: {
            ball,
            paths: findPaths(balls, cellIndex),
            errorCount: 0,
          },
        };
  }
  if (selection === null) {
    return state;
  }
  const path = selection.paths.get(cellIndex);
  return path === undefined
    ? {
        ...state,
        selection: { ...selection, errorCount: selection.errorCount + 1 },
      }
    : playTurn(state, { ...selection.ball, cellIndex, path }, random);
}

export const linesRules: ChallengeRules<LinesState, LinesAction> = {
  createState(difficulty, random) {
    const emptyState: LinesState = {
      balls: [],
      upcomingBalls: [],
      clearedBalls: [],
      lastMovedBall: null,
      selection: null,
      nextBallId: 0,
      lineCount: 0,
      targetLineCount: TARGET_LINE_COUNTS[difficulty],
    };
    // Initial balls that form a line would be cleared and leave nothing to move.
    let plannedState: LinesState;
    do {
      plannedState = planSpawn(emptyState, INITIAL_BALL_COUNT, random);
    } while (findLines(plannedState.upcomingBalls).length > 0);
    return spawnBalls(plannedState, random);
  },
  applyAction: tapCell,
  getProgress: (state) => ({
    currentValue: state.lineCount,
    targetValue: state.targetLineCount,
  }),
  isLost: ({ balls }) => listEmptyIndexes(balls).length === 0,
};
