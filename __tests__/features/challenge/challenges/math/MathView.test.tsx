import { fireEvent, screen } from "@testing-library/react-native";

import { solveProblem } from "../../../../../test/bots/mathBot";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { getLastAnnouncement } from "../../../../../test/getLastAnnouncement";

function pressKeys(labels: string[]) {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

function submitAnswer(answer: number) {
  pressKeys([...String(answer), "Enter"]);
}

it("shows progress 1, 1, 2 and is then solved for right, wrong, right, right", async () => {
  const { getState, onSolved } = await renderChallenge("math");

  const progressValues = [true, false, true, true].map((isCorrect) => {
    submitAnswer(isCorrect ? solveProblem(getState().problem) : 0);
    return screen.getByRole("progressbar").props["aria-valuenow"];
  });

  expect(progressValues).toEqual([1, 1, 2, 3]);
  expect(onSolved).toHaveBeenCalledTimes(1);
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
