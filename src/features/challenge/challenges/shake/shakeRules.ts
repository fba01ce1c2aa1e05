import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";

const TARGET_COUNTS: Record<Difficulty, number> = {
  easy: 20,
  medium: 40,
  hard: 60,
};

export interface ShakeState {
  shakeCount: number;
  targetCount: number;
}

export interface ShakeAction {
  type: "countShake";
}

export const shakeRules: ChallengeRules<ShakeState, ShakeAction> = {
  createState: (difficulty) => ({
    shakeCount: 0,
    targetCount: TARGET_COUNTS[difficulty],
  }),
  applyAction: (state) => ({ ...state, shakeCount: state.shakeCount + 1 }),
  getProgress: ({ shakeCount, targetCount }) => ({
    currentValue: shakeCount,
    targetValue: targetCount,
  }),
};
