import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { passwordRules } from "../../../../../src/features/challenge/challenges/password/passwordRules";
import { WORDS } from "../../../../../src/features/challenge/challenges/password/words";

const random = createSeededRandom(1);

it("has at least 500 distinct words", () => {
  expect(new Set(WORDS).size).toBe(WORDS.length);
  expect(WORDS.length).toBeGreaterThanOrEqual(500);
});

it("has only words of 4 to 7 letters", () => {
  expect(WORDS.filter((word) => !/^[A-Z]{4,7}$/.test(word))).toEqual([]);
});

it.each([
  ["easy", 1],
  ["medium", 2],
  ["hard", 3],
] as const)(
  "draws, on %s, %i distinct words even from a constant source",
  (difficulty, expectedCount) => {
    expect(
      new Set(passwordRules.createState(difficulty, () => 0).words).size,
    ).toBe(expectedCount);
  },
);

it.each([
  ["LAR", 3],
  ["lar", 3],
  ["LXXA", 2],
  ["LARKSONG", 8],
])("counts %s as %i letters of LARK SONG", (letters, expectedCount) => {
  const initialState = {
    words: ["LARK", "SONG"],
    typedCount: 0,
    errorCount: 0,
    queuedWords: [],
  };

  const state = [...letters].reduce(
    (current, letter) => passwordRules.applyAction(current, { letter }, random),
    initialState,
  );

  expect(passwordRules.getProgress(state)).toEqual({
    currentValue: expectedCount,
    targetValue: 8,
  });
});
