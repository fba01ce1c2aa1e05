import type { ChallengeDefinition } from "../../contract";
import {
  fallbackRules,
  type PasswordAction,
  passwordRules,
  type PasswordState,
} from "./passwordRules";
import { PasswordView } from "./PasswordView";

export const passwordChallenge: ChallengeDefinition<
  PasswordState,
  PasswordAction
> = {
  rules: passwordRules,
  View: PasswordView,
  hintKey: "challenges.password.hint",
};

/** "Type words instead". */
export const fallbackChallenge = { ...passwordChallenge, rules: fallbackRules };
