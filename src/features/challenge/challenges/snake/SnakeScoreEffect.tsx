import type { Atom } from "jotai";

import { hues } from "../../../../theme/palette";
import { ParticleBurst } from "../../components/ParticleBurst";
import { ScorePopup } from "../../components/ScorePopup";
import { useChangeProgress } from "../../hooks/useChangeProgress";
import { useStateSelector } from "../../hooks/useStateSelector";
import type { SnakeState } from "./snakeRules";

interface SnakeScoreEffectProps {
  stateAtom: Atom<SnakeState>;
  cellSize: number;
}

/** Particles and "+1" at the cell of each eaten berry. */
export function SnakeScoreEffect({
  stateAtom,
  cellSize,
}: SnakeScoreEffectProps) {
  const cell = useStateSelector(stateAtom, (state) => state.lastEatenFood);
  const progress = useChangeProgress(cell);

  if (cell === null) {
    return null;
  }
  const x = (cell.column + 0.5) * cellSize;
  const y = (cell.row + 0.5) * cellSize;
  return (
    <>
      <ParticleBurst x={x} y={y} hue={hues.coral} progress={progress} />
      <ScorePopup x={x} y={y} pointCount={1} progress={progress} />
    </>
  );
}
