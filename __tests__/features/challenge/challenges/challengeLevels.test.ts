import { createSeededRandom } from "../../../../dev/fakes/seededRandom";
import { blockBlastRules } from "../../../../src/features/challenge/challenges/blockBlast/blockBlastRules";
import { breakoutRules } from "../../../../src/features/challenge/challenges/breakout/breakoutRules";
import { flappyRules } from "../../../../src/features/challenge/challenges/flappy/flappyRules";
import { g2048Rules } from "../../../../src/features/challenge/challenges/g2048/g2048Rules";
import { linesRules } from "../../../../src/features/challenge/challenges/lines/linesRules";
import { mathRules } from "../../../../src/features/challenge/challenges/math/mathRules";
import { minesweeperRules } from "../../../../src/features/challenge/challenges/minesweeper/minesweeperRules";
import { passwordRules } from "../../../../src/features/challenge/challenges/password/passwordRules";
import { shakeRules } from "../../../../src/features/challenge/challenges/shake/shakeRules";
import { snakeRules } from "../../../../src/features/challenge/challenges/snake/snakeRules";
import { sudokuRules } from "../../../../src/features/challenge/challenges/sudoku/sudokuRules";
import { tetrisRules } from "../../../../src/features/challenge/challenges/tetris/tetrisRules";
import { ticTacToeRules } from "../../../../src/features/challenge/challenges/ticTacToe/ticTacToeRules";
import { DIFFICULTIES } from "../../../../src/models/Challenge";
import { blockBlastBot } from "../../../../test/bots/blockBlastBot";
import { breakoutBot } from "../../../../test/bots/breakoutBot";
import { flappyBot } from "../../../../test/bots/flappyBot";
import { g2048Bot } from "../../../../test/bots/g2048Bot";
import { linesBot } from "../../../../test/bots/linesBot";
import { mathBot } from "../../../../test/bots/mathBot";
import { minesweeperBot } from "../../../../test/bots/minesweeperBot";
import { passwordBot } from "../../../../test/bots/passwordBot";
import { shakeBot } from "../../../../test/bots/shakeBot";
import { snakeBot } from "../../../../test/bots/snakeBot";
import { sudokuBot } from "../../../../test/bots/sudokuBot";
import { tetrisBot } from "../../../../test/bots/tetrisBot";
import { ticTacToeBot } from "../../../../test/bots/ticTacToeBot";
import { listSeeds, playTurns } from "../../../../test/challenges/playTurns";
import { playRealTimeRound } from "../../../../test/challenges/realTimeRun";

const ROUNDS = DIFFICULTIES.flatMap((difficulty) =>
  listSeeds(2).map((seed) => ({ difficulty, seed })),
);

it.each([
  ["math", [3, 5, 5], mathRules],
  ["shake", [20, 40, 60], shakeRules],
  ["g2048", [128, 256, 512], g2048Rules],
  ["blockBlast", [3, 6, 10], blockBlastRules],
  ["sudoku", [81 - 40, 81 - 32, 81 - 26], sudokuRules],
  ["lines", [3, 5, 8], linesRules],
  ["minesweeper", [64 - 8, 81 - 12, 100 - 16], minesweeperRules],
  ["breakout", [8, 16, 24], breakoutRules],
  ["tetris", [4, 8, 12], tetrisRules],
  ["flappy", [5, 10, 15], flappyRules],
  ["snake", [5, 10, 15], snakeRules],
])("sets the targets of %s to %j", (_challengeType, expectedValues, rules) => {
  const targetValues = DIFFICULTIES.map(
    (difficulty) =>
      rules.getProgress(rules.createState(difficulty, createSeededRandom(1)))
        .targetValue,
  );

  expect(targetValues).toEqual(expectedValues);
});

describe.each([
  ["math", mathRules, mathBot],
  ["password", passwordRules, passwordBot],
  ["shake", shakeRules, shakeBot],
  ["g2048", g2048Rules, g2048Bot],
  ["blockBlast", blockBlastRules, blockBlastBot],
  ["sudoku", sudokuRules, sudokuBot],
  ["lines", linesRules, linesBot],
  ["ticTacToe", ticTacToeRules, ticTacToeBot],
  ["minesweeper", minesweeperRules, minesweeperBot],
])("the %s bot", (_challengeType, rules, bot) => {
  it.each(ROUNDS)(
    "wins on $difficulty with seed $seed",
    ({ difficulty, seed }) => {
      expect(playTurns(rules, bot, difficulty, seed)).toBe("solved");
    },
  );
});

describe.each([
  ["breakout", breakoutRules, breakoutBot],
  ["tetris", tetrisRules, tetrisBot],
  ["flappy", flappyRules, flappyBot],
  ["snake", snakeRules, snakeBot],
])("the real-time %s bot", (_challengeType, rules, bot) => {
  it.each(ROUNDS)("wins on $difficulty with seed $seed", (round) => {
    expect(playRealTimeRound(rules, bot, round).phase).toBe("solved");
  });
});
