import type {
  ShakeAction,
  ShakeState,
} from "../../src/features/challenge/challenges/shake/shakeRules";
import type { Bot } from "./Bot";

export const shakeBot: Bot<ShakeState, ShakeAction> = {
  getAction() {
    return { type: "countShake" };
  },
};
