import type { RandomSource } from "../../../../core/platform/types";
import { getRandomInteger, getRandomItem } from "../../../../core/random";
import type { Difficulty } from "../../../../models/Challenge";

const OPERAND_RANGES: Record<
  Difficulty,
  { minOperand: number; maxOperand: number }
> = {
  easy: { minOperand: 2, maxOperand: 30 },
  medium: { minOperand: 10, maxOperand: 99 },
  hard: { minOperand: 11, maxOperand: 99 },
};
const MIN_MULTIPLIER = 2;
const MAX_MULTIPLIER = 9;

export interface ArithmeticProblem {
  leftOperand: number;
  operator: "add" | "subtract" | "multiply";
  rightOperand: number;
}

export function getAnswer({
  leftOperand,
  operator,
  rightOperand,
}: ArithmeticProblem): number {
  switch (operator) {
    case "add":
      return leftOperand + rightOperand;
    case "subtract":
      return leftOperand - rightOperand;
    case "multiply":
      return leftOperand * rightOperand;
  }
}

/**
 * Returns a problem that has a positive answer and differs from `previousProblem`.
 * On Hard each even `problemIndex` is a product, so a wrong answer cannot skip one.
 */
export function generateProblem(
  difficulty: Difficulty,
  problemIndex: number,
  previousProblem: ArithmeticProblem | null,
  random: RandomSource,
): ArithmeticProblem {
  const { minOperand, maxOperand } = OPERAND_RANGES[difficulty];
  const randomOperand = getRandomInteger(
    minOperand + 1,
    maxOperand - 1,
    random,
  );
  const leftOperand =
    randomOperand === previousProblem?.leftOperand
      ? randomOperand + 1
      : randomOperand;

  if (difficulty === "hard" && problemIndex % 2 === 0) {
    return {
      leftOperand,
      operator: "multiply",
      rightOperand: getRandomInteger(MIN_MULTIPLIER, MAX_MULTIPLIER, random),
    };
  }
  const operator = getRandomItem(["add", "subtract"] as const, random);
  const maxRightOperand = operator === "add" ? maxOperand : leftOperand - 1;
  return {
    leftOperand,
    operator,
    rightOperand: getRandomInteger(minOperand, maxRightOperand, random),
  };
}
