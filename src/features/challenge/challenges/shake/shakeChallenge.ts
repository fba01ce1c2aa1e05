import type { ChallengeDefinition } from "../../contract";
import { type ShakeAction, shakeRules, type ShakeState } from "./shakeRules";
import { ShakeView } from "./ShakeView";

export const shakeChallenge: ChallengeDefinition<ShakeState, ShakeAction> = {
  rules: shakeRules,
  View: ShakeView,
  hintKey: "challenges.shake.hint",
};
