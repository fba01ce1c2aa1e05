import { useTranslation } from "react-i18next";

import { ArcadeField } from "../../components/ArcadeField";
import type { ChallengeViewProps } from "../../contract";
import { BallSprite } from "./BallSprite";
import { BreakoutBackground } from "./BreakoutBackground";
import type { BreakoutAction, BreakoutState } from "./breakoutRules";
import { BrickWall } from "./BrickWall";
import { LifeCounter } from "./LifeCounter";
import { PaddleSprite } from "./PaddleSprite";
import { ServePrompt } from "./ServePrompt";

export function BreakoutView({
  stateAtom,
  onAction,
}: ChallengeViewProps<BreakoutState, BreakoutAction>) {
  const { t } = useTranslation();

  return (
    <ArcadeField
      label={t("challenges.breakout.control")}
      icon="gesture-swipe-horizontal"
      onTouchDown={() => onAction({ type: "serve" })}
      onDrag={(deltaX) => onAction({ type: "movePaddle", deltaX })}
    >
      <BreakoutBackground />
      <LifeCounter stateAtom={stateAtom} />
      <ServePrompt stateAtom={stateAtom} />
      <BrickWall stateAtom={stateAtom} />
      <PaddleSprite stateAtom={stateAtom} />
      <BallSprite stateAtom={stateAtom} />
    </ArcadeField>
  );
}
