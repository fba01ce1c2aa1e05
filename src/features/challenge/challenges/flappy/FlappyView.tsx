import { useTranslation } from "react-i18next";

import { ArcadeField } from "../../components/ArcadeField";
import type { ChallengeViewProps } from "../../contract";
import { useSharedSelector } from "../../hooks/useSharedSelector";
import { useStateSelector } from "../../hooks/useStateSelector";
import { FlappyBackground } from "./FlappyBackground";
import type { FlappyAction, FlappyState } from "./flappyRules";
import { GateCounter } from "./GateCounter";
import { GateSprite } from "./GateSprite";
import { WingedClock } from "./WingedClock";

const selectScrollX = (state: FlappyState) => state.scrollX;
const selectClockY = (state: FlappyState) => state.clockY;
const selectVelocityY = (state: FlappyState) => state.velocityY;

export function FlappyView({
  stateAtom,
  onAction,
}: ChallengeViewProps<FlappyState, FlappyAction>) {
  const { t } = useTranslation();
  const gates = useStateSelector(stateAtom, (state) => state.gates);
  const passedCount = useStateSelector(stateAtom, (state) => state.passedCount);
  const scrollX = useSharedSelector(stateAtom, selectScrollX);
  const clockY = useSharedSelector(stateAtom, selectClockY);
  const velocityY = useSharedSelector(stateAtom, selectVelocityY);

  return (
    <ArcadeField
      label={t("challenges.flappy.control")}
      icon="gesture-tap"
      onTouchDown={() => onAction("flap")}
    >
      <FlappyBackground
        scrollX={scrollX}
        maxScrollX={gates[gates.length - 1].leftX}
      />
      {gates.map(
        (gate, index) =>
          // Only the next gate and its two neighbours can be inside the field.
          Math.abs(index - passedCount) <= 1 && (
            <GateSprite
              key={index}
              gate={gate}
              index={index}
              isLast={index === gates.length - 1}
              scrollX={scrollX}
            />
          ),
      )}
      <GateCounter passedCount={passedCount} />
      <WingedClock clockY={clockY} velocityY={velocityY} />
    </ArcadeField>
  );
}
