import type { RandomSource } from "../../../../core/platform/types";
import { getRandomInteger, getRandomItem } from "../../../../core/random";
import { SECOND_MS } from "../../../../core/time/durations";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";

// Lengths are in field units, speeds are in field units per second, and y grows downward.
export const CLOCK_X = 96;
/** Half the side of the clock's hit box, which is smaller than its sprite. */
export const CLOCK_HALF_SIZE = 12;
export const GROUND_Y = 480;
export const GATE_WIDTH = 52;
export const FLAP_SPEED = 260;
export const MAX_FALL_SPEED = 364;
const GRAVITY = 700;
const START_Y = GROUND_Y / 2;
const FIRST_GATE_X = 290;
const MIN_GAP_SHIFT = 60;
const MAX_GAP_SHIFT = 120;

interface FlappyLevel {
  gateCount: number;
  gapHeight: number;
  gateSpacing: number;
  scrollSpeed: number;
}

const LEVELS: Record<Difficulty, FlappyLevel> = {
  easy: { gateCount: 5, gapHeight: 190, gateSpacing: 360, scrollSpeed: 90 },
  medium: { gateCount: 10, gapHeight: 175, gateSpacing: 280, scrollSpeed: 110 },
  hard: { gateCount: 15, gapHeight: 165, gateSpacing: 260, scrollSpeed: 120 },
};

export interface Gate {
  /** The left edge when `scrollX` is 0. */
  leftX: number;
  gapTopY: number;
  gapBottomY: number;
}

export interface FlappyState {
  gates: readonly Gate[];
  scrollSpeed: number;
  scrollX: number;
  clockY: number;
  velocityY: number;
  /** Also the index of the next gate. */
  passedCount: number;
}

export type FlappyAction = "flap";

/** Returns a gap centre 60 to 120 units from `previousY` and at most 120 units from `START_Y`. */
function getNextGapCenterY(previousY: number, random: RandomSource): number {
  const shift = getRandomInteger(MIN_GAP_SHIFT, MAX_GAP_SHIFT, random);
  const candidates = [previousY - shift, previousY + shift].filter(
    (centerY) => Math.abs(centerY - START_Y) <= MAX_GAP_SHIFT,
  );
  return getRandomItem(candidates, random);
}

function createGates(level: FlappyLevel, random: RandomSource): Gate[] {
  const gates: Gate[] = [];
  let gapCenterY = START_Y;
  for (let index = 0; index < level.gateCount; index++) {
    gates.push({
      leftX: FIRST_GATE_X + index * level.gateSpacing,
      gapTopY: gapCenterY - level.gapHeight / 2,
      gapBottomY: gapCenterY + level.gapHeight / 2,
    });
    gapCenterY = getNextGapCenterY(gapCenterY, random);
  }
  return gates;
}

function advanceTime(state: FlappyState, stepMs: number): FlappyState {
  const stepSec = stepMs / SECOND_MS;
  const scrollX = state.scrollX + state.scrollSpeed * stepSec;
  const velocityY = Math.min(
    state.velocityY + GRAVITY * stepSec,
    MAX_FALL_SPEED,
  );
  const clockY = state.clockY + velocityY * stepSec;
  const hitsCeiling = clockY < CLOCK_HALF_SIZE;
  const gateRightX =
    state.gates[state.passedCount].leftX + GATE_WIDTH - scrollX;
  const passesGate = gateRightX < CLOCK_X - CLOCK_HALF_SIZE;

  return {
    ...state,
    scrollX,
    clockY: hitsCeiling ? CLOCK_HALF_SIZE : clockY,
    velocityY: hitsCeiling ? 0 : velocityY,
    passedCount: state.passedCount + (passesGate ? 1 : 0),
  };
}

function hitsNextGate({
  gates,
  passedCount,
  scrollX,
  clockY,
}: FlappyState): boolean {
  if (passedCount === gates.length) {
    return false;
  }
  const { leftX, gapTopY, gapBottomY } = gates[passedCount];
  const isInsideGap =
    clockY - CLOCK_HALF_SIZE >= gapTopY &&
    clockY + CLOCK_HALF_SIZE <= gapBottomY;
  return leftX - scrollX < CLOCK_X + CLOCK_HALF_SIZE && !isInsideGap;
}

export const flappyRules: Required<ChallengeRules<FlappyState, FlappyAction>> =
  {
    createState: (difficulty, random) => ({
      gates: createGates(LEVELS[difficulty], random),
      scrollSpeed: LEVELS[difficulty].scrollSpeed,
      scrollX: 0,
      clockY: START_Y,
      velocityY: 0,
      passedCount: 0,
    }),
    applyAction: (state) => ({ ...state, velocityY: -FLAP_SPEED }),
    advanceTime,
    getProgress: ({ passedCount, gates }) => ({
      currentValue: passedCount,
      targetValue: gates.length,
    }),
    isLost: (state) =>
      state.clockY + CLOCK_HALF_SIZE >= GROUND_Y || hitsNextGate(state),
  };
