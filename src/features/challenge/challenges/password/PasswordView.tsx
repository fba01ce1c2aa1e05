import type { ChallengeViewProps } from "../../contract";
import { LetterKeypad } from "./LetterKeypad";
import type { PasswordAction, PasswordState } from "./passwordRules";
import { PhraseTiles } from "./PhraseTiles";

export function PasswordView({
  stateAtom,
  onAction,
}: ChallengeViewProps<PasswordState, PasswordAction>) {
  return (
    <>
      <PhraseTiles stateAtom={stateAtom} />
      <LetterKeypad onLetterPress={(letter) => onAction({ letter })} />
    </>
  );
}
