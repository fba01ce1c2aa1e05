import { isOptionLocked } from "../../../src/core/access/accessRules";
import { CHALLENGE_TYPES, DIFFICULTIES } from "../../../src/models/Challenge";

const OPTIONS = CHALLENGE_TYPES.flatMap((challengeType) =>
  DIFFICULTIES.map((difficulty) => ({ challengeType, difficulty })),
);

it("leaves only Password with 1 word and Tic-tac-toe Easy unlocked without Pro", () => {
  expect(OPTIONS.filter((option) => !isOptionLocked(option, false))).toEqual([
    { challengeType: "password", difficulty: "easy" },
    { challengeType: "ticTacToe", difficulty: "easy" },
  ]);
});

it("locks nothing with Pro", () => {
  expect(OPTIONS.filter((option) => isOptionLocked(option, true))).toEqual([]);
});
