import type { ChallengeDefinition } from "../../contract";
import {
  type BreakoutAction,
  breakoutRules,
  type BreakoutState,
} from "./breakoutRules";
import { BreakoutView } from "./BreakoutView";

export const breakoutChallenge: ChallengeDefinition<
  BreakoutState,
  BreakoutAction
> = {
  rules: breakoutRules,
  View: BreakoutView,
  hintKey: "challenges.breakout.hint",
  lossKey: "challenges.breakout.loss",
};
