import {
  type ChallengeOption,
  DEFAULT_CHALLENGE_OPTION,
} from "../../models/Challenge";

/** Returns whether `option` needs Pro that the user lacks. Free are Password and Tic-tac-toe on Easy. */
export function isOptionLocked(
  { challengeType, difficulty }: ChallengeOption,
  isPro: boolean,
): boolean {
  const isFree =
    difficulty === "easy" &&
    (challengeType === "password" || challengeType === "ticTacToe");
  return !isFree && !isPro;
}

/** Returns `option`, or Password with 1 word if it is locked. */
export function getAllowedOption(
  option: ChallengeOption,
  isPro: boolean,
): ChallengeOption {
  const { challengeType, difficulty } = isOptionLocked(option, isPro)
    ? DEFAULT_CHALLENGE_OPTION
    : option;
  return { challengeType, difficulty };
}
