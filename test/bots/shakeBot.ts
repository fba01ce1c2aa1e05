import type { ShakeAction } from "../../src/features/challenge/challenges/shake/shakeRules";

export function chooseShakeAction(): ShakeAction {
  return { type: "countShake" };
}
