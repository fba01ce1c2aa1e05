import * as v from "valibot";

export const CHALLENGE_TYPES = [
  "math",
  "password",
  "shake",
  "g2048",
  "blockBlast",
  "sudoku",
  "breakout",
  "tetris",
  "flappy",
  "snake",
  "lines",
  "ticTacToe",
  "minesweeper",
] as const;

export const DIFFICULTIES = ["easy", "medium", "hard"] as const;

export const challengeOptionSchema = v.object({
  challengeType: v.picklist(CHALLENGE_TYPES),
  difficulty: v.picklist(DIFFICULTIES),
});

export type ChallengeType = (typeof CHALLENGE_TYPES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
/** A challenge at one difficulty. */
export type ChallengeOption = v.InferOutput<typeof challengeOptionSchema>;

/** Password with 1 word. */
export const DEFAULT_CHALLENGE_OPTION: ChallengeOption = {
  challengeType: "password",
  difficulty: "easy",
};
