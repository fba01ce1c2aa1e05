import type { ChallengeDefinition } from "../../contract";
import {
  type BlockBlastAction,
  blockBlastRules,
  type BlockBlastState,
} from "./blockBlastRules";
import { BlockBlastView } from "./BlockBlastView";

export const blockBlastChallenge: ChallengeDefinition<
  BlockBlastState,
  BlockBlastAction
> = {
  rules: blockBlastRules,
  View: BlockBlastView,
  hintKey: "challenges.blockBlast.hint",
  lossKey: "challenges.blockBlast.loss",
};
