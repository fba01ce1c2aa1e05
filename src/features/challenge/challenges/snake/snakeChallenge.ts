import type { ChallengeDefinition } from "../../contract";
import { type SnakeAction, snakeRules, type SnakeState } from "./snakeRules";
import { SnakeView } from "./SnakeView";

export const snakeChallenge: ChallengeDefinition<SnakeState, SnakeAction> = {
  rules: snakeRules,
  View: SnakeView,
  hintKey: "challenges.snake.hint",
  lossKey: "challenges.snake.loss",
};
