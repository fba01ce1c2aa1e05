import type { ChallengeDefinition } from "../../contract";
import {
  type TetrisAction,
  tetrisRules,
  type TetrisState,
} from "./tetrisRules";
import { TetrisView } from "./TetrisView";

export const tetrisChallenge: ChallengeDefinition<TetrisState, TetrisAction> = {
  rules: tetrisRules,
  View: TetrisView,
  hintKey: "challenges.tetris.hint",
  lossKey: "challenges.tetris.loss",
};
