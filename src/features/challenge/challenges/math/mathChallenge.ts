import type { ChallengeDefinition } from "../../contract";
import { type MathAction, mathRules, type MathState } from "./mathRules";
import { MathView } from "./MathView";

export const mathChallenge: ChallengeDefinition<MathState, MathAction> = {
  rules: mathRules,
  View: MathView,
  hintKey: "challenges.math.hint",
};
