import { fireEvent, screen } from "@testing-library/react-native";

import { solveProblem } from "../../../../../test/bots/mathBot";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";
import { getLastAnnouncement } from "../../../../../test/getLastAnnouncement";

function pressKeys(labels: string[]) {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

function submitAnswer(answer: number) {
  pressKeys([...String(answer), "Enter"]);
}

it("is solved by typing each answer", async () => {
  const { getState, isSolved, onSolved } = await renderChallenge("math");

  await repeatUntil(isSolved, () =>
    submitAnswer(solveProblem(getState().problem)),
  );

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("keeps its progress after a wrong answer", async () => {
  const { getState } = await renderChallenge("math");
  submitAnswer(solveProblem(getState().problem));

  submitAnswer(0);

  expect(screen.getByText("1 / 3")).toBeVisible();
});

it("deletes the last digit with Backspace", async () => {
  await renderChallenge("math");

  pressKeys(["4", "2", "Backspace"]);

  expect(screen.getByLabelText("Your answer: 4")).toBeVisible();
});

it("explains a wrong answer", async () => {
  await renderChallenge("math");

  submitAnswer(0);

  expect(screen.getByText("Wrong answer. Here's a new sum.")).toBeVisible();
});

it("announces the first problem in words", async () => {
  const { getState } = await renderChallenge("math", "hard");

  const { leftOperand, rightOperand } = getState().problem;
  expect(getLastAnnouncement()).toBe(
    `What is ${leftOperand} times ${rightOperand}?`,
  );
});

it.each([
  ["Correct", 0],
  ["Wrong answer", 1],
])("announces '%s' with the next problem", async (verdict, answerOffset) => {
  const { getState } = await renderChallenge("math");

  submitAnswer(solveProblem(getState().problem) + answerOffset);

  expect(getLastAnnouncement()).toContain(`${verdict}. What is`);
});
