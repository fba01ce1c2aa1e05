import type { ChallengeDefinition } from "../../contract";
import {
  type MinesweeperAction,
  minesweeperRules,
  type MinesweeperState,
} from "./minesweeperRules";
import { MinesweeperView } from "./MinesweeperView";

export const minesweeperChallenge: ChallengeDefinition<
  MinesweeperState,
  MinesweeperAction
> = {
  rules: minesweeperRules,
  View: MinesweeperView,
  hintKey: "challenges.minesweeper.hint",
  lossKey: "challenges.minesweeper.loss",
};
