import type { ChallengeDefinition } from "../../contract";
import { type G2048Action, g2048Rules, type G2048State } from "./g2048Rules";
import { G2048View } from "./G2048View";

export const g2048Challenge: ChallengeDefinition<G2048State, G2048Action> = {
  rules: g2048Rules,
  View: G2048View,
  hintKey: "challenges.g2048.hint",
  lossKey: "challenges.g2048.loss",
};
