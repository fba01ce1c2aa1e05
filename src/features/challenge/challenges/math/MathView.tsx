import type { ChallengeViewProps } from "../../contract";
import { MathKeypad } from "./MathKeypad";
import type { MathAction, MathState } from "./mathRules";
import { ProblemPanel } from "./ProblemPanel";

export function MathView({
  stateAtom,
  onAction,
}: ChallengeViewProps<MathState, MathAction>) {
  return (
    <>
      <ProblemPanel stateAtom={stateAtom} />
      <MathKeypad onAction={onAction} />
    </>
  );
}
