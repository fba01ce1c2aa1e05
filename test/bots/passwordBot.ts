import type {
  PasswordAction,
  PasswordState,
} from "../../src/features/challenge/challenges/password/passwordRules";
import type { Bot } from "./Bot";

export const passwordBot: Bot<PasswordState, PasswordAction> = {
  getAction: ({ words, typedCount }) => ({
    letter: words.join("")[typedCount],
  }),
};
