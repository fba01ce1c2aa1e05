import type { ChallengeDefinition } from "../../contract";
import {
  type FlappyAction,
  flappyRules,
  type FlappyState,
} from "./flappyRules";
import { FlappyView } from "./FlappyView";

export const flappyChallenge: ChallengeDefinition<FlappyState, FlappyAction> = {
  rules: flappyRules,
  View: FlappyView,
  hintKey: "challenges.flappy.hint",
  lossKey: "challenges.flappy.loss",
};
