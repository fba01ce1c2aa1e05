import type {
  MathAction,
  MathState,
} from "../../src/features/challenge/challenges/math/mathRules";

/** Computes the answer independently of the rules. */
export function solveProblem({ leftOperand, operator, rightOperand }): number {
  return {
    add: leftOperand + rightOperand,
    subtract: leftOperand - rightOperand,
    multiply: leftOperand * rightOperand,
  }[operator];
}

export function chooseMathAction({
  problem,
  typedDigits,
}: MathState): MathAction {
  const answer = String(solveProblem(problem));
  return typedDigits === answer
    ? { type: "submitAnswer" }
    : { type: "typeDigit", digit: Number(answer[typedDigits.length]) };
}
