import type { ChallengeDefinition } from "../../contract";
import {
  type TicTacToeAction,
  ticTacToeRules,
  type TicTacToeState,
} from "./ticTacToeRules";
import { TicTacToeView } from "./TicTacToeView";

export const ticTacToeChallenge: ChallengeDefinition<
  TicTacToeState,
  TicTacToeAction
> = {
  rules: ticTacToeRules,
  View: TicTacToeView,
  hintKey: "challenges.ticTacToe.hint",
  lossKey: "challenges.ticTacToe.loss",
};
