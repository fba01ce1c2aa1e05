import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { shakeRules } from "../../../../../src/features/challenge/challenges/shake/shakeRules";
import { DIFFICULTIES } from "../../../../../src/models/Challenge";
import { shakeBot } from "../../../../../test/bots/shakeBot";
import { playTurns } from "../../../../../test/challenges/playTurns";

it.each(DIFFICULTIES)("is won by the bot on %s", (difficulty) => {
  expect(playTurns(shakeRules, shakeBot, difficulty)).toBe("solved");
});

it.each([
  ["easy", 20],
  ["medium", 40],
  ["hard", 60],
])("asks on %s for %i shakes", (difficulty, targetValue) => {
  const state = shakeRules.createState(difficulty, createSeededRandom(1));

  expect(shakeRules.getProgress(state)).toEqual({
    currentValue: 0,
    targetValue,
  });
});
