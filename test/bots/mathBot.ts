import type {
  MathAction,
  MathState,
} from "../../src/features/challenge/challenges/math/mathRules";
import type { Bot } from "./Bot";

/** Computes the answer independently of the rules. */
export function solveProblem({ leftOperand, operator, rightOperand }): number {
  return {
    add: leftOperand + rightOperand,
    subtract: leftOperand - rightOperand,
    multiply: leftOperand * rightOperand,
  }[operator];
}

export const mathBot: Bot<MathState, MathAction> = {
  getAction({ problem, typedDigits }) {
    const answer = String(solveProblem(problem));
    return typedDigits === answer
      ? { type: "submitAnswer" }
      : { type: "typeDigit", digit: Number(answer[typedDigits.length]) };
  },
};
