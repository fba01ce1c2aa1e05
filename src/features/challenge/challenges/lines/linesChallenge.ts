import type { ChallengeDefinition } from "../../contract";
import { type LinesAction, linesRules, type LinesState } from "./linesRules";
import { LinesView } from "./LinesView";

export const linesChallenge: ChallengeDefinition<LinesState, LinesAction> = {
  rules: linesRules,
  View: LinesView,
  hintKey: "challenges.lines.hint",
  lossKey: "challenges.lines.loss",
};
