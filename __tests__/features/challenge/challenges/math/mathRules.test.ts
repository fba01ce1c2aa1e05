import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { mathRules } from "../../../../../src/features/challenge/challenges/math/mathRules";
import { DIFFICULTIES } from "../../../../../src/models/Challenge";
import { solveProblem } from "../../../../../test/bots/mathBot";
import { listSeeds } from "../../../../../test/challenges/playTurns";

const SUBMIT = { type: "submitAnswer" };

function createState(difficulty = "easy", seed = 1) {
  return mathRules.createState(difficulty, createSeededRandom(seed));
}

function applyActions(state, actions, random = createSeededRandom(2)) {
  return actions.reduce(
    (nextState, action) => mathRules.applyAction(nextState, action, random),
    state,
  );
}

function typeDigits(digits) {
  return Array.from(String(digits), (digit) => ({
    type: "typeDigit",
    digit: Number(digit),
  }));
}

function listFirstProblems(difficulty) {
  return listSeeds(200).map((seed) => createState(difficulty, seed).problem);
}

/** Returns the first two problems of 200 rounds, which on Hard cover every operator. */
function listProblems(difficulty) {
  const random = createSeededRandom(3);
  return listSeeds(200).flatMap(() => {
    const state = mathRules.createState(difficulty, random);
    const answerActions = [...typeDigits(solveProblem(state.problem)), SUBMIT];
    return [state.problem, applyActions(state, answerActions, random).problem];
  });
}

it.each(DIFFICULTIES)("has no negative answer on %s", (difficulty) => {
  expect(
    Math.min(...listProblems(difficulty).map(solveProblem)),
  ).toBeGreaterThan(0);
});

it.each([
  ["easy", 2],
  ["medium", 10],
  ["hard", 2],
])("keeps operands on %s between %i and 99", (difficulty, minOperand) => {
  const operands = listProblems(difficulty).flatMap(
    ({ leftOperand, rightOperand }) => [leftOperand, rightOperand],
  );

  expect(Math.min(...operands)).toBeGreaterThanOrEqual(minOperand);
  expect(Math.max(...operands)).toBeLessThanOrEqual(99);
});

it.each([
  ["easy", ["add", "subtract"]],
  ["medium", ["add", "subtract"]],
  ["hard", ["add", "subtract", "multiply"]],
])("uses on %s the operators %j", (difficulty, expectedOperators) => {
  const operators = listProblems(difficulty).map(({ operator }) => operator);

  expect(new Set(operators)).toEqual(new Set(expectedOperators));
});

it("starts every Hard round with a product by one digit", () => {
  const otherProblems = listFirstProblems("hard").filter(
    ({ operator, rightOperand }) => operator !== "multiply" || rightOperand > 9,
  );

  expect(otherProblems).toEqual([]);
});

it("replaces a wrongly answered product with a product", () => {
  const { problem } = applyActions(createState("hard"), [
    ...typeDigits(0),
    SUBMIT,
  ]);

  expect(problem.operator).toBe("multiply");
});

it("changes the problem after a wrong answer even if the random values repeat", () => {
  const state = mathRules.createState("easy", () => 0);

  const { problem } = applyActions(state, [...typeDigits(0), SUBMIT], () => 0);

  expect(problem).not.toEqual(state.problem);
});

it("ignores Enter on an empty field", () => {
  const state = createState();

  expect(applyActions(state, [SUBMIT])).toBe(state);
});

it.each([
  ["1234", "123"],
  ["007", "7"],
  ["100", "100"],
])("shows the keys %s as %s", (keys, expectedDigits) => {
  expect(applyActions(createState(), typeDigits(keys)).typedDigits).toBe(
    expectedDigits,
  );
});
