import type { Atom } from "jotai";
import { Fragment } from "react";

import { CellBurst } from "../../components/CellBurst";
import { useHasChanged } from "../../hooks/useHasChanged";
import { useStateSelector } from "../../hooks/useStateSelector";
import { type BoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import { BALL_APPEARANCES, TRAVEL_DURATION_MS } from "./ballAppearance";
import type { LinesState } from "./linesRules";
import { TrailDot } from "./TrailDot";

interface TurnEffectsProps {
  stateAtom: Atom<LinesState>;
  geometry: BoardGeometry;
}

/** The trail of the last move, and the bursts of the balls that the turn cleared. */
export function TurnEffects({ stateAtom, geometry }: TurnEffectsProps) {
  const movedBall = useStateSelector(stateAtom, (state) => state.lastMovedBall);
  const clearedBalls = useStateSelector(
    stateAtom,
    (state) => state.clearedBalls,
  );
  const hasChanged = useHasChanged(movedBall);

  if (!hasChanged || movedBall === null) {
    return null;
  }
  return (
    <Fragment key={`${movedBall.id}-${movedBall.cellIndex}`}>
      {movedBall.path?.map((cellIndex, stepIndex, path) => (
        <TrailDot
          key={cellIndex}
          frame={getCellFrame(geometry, cellIndex)}
          color={BALL_APPEARANCES[movedBall.shape].hue.face}
          delayMs={(TRAVEL_DURATION_MS * stepIndex) / (path.length - 1)}
        />
      ))}
      {clearedBalls.map(({ id, cellIndex, shape }) => (
        <CellBurst
          key={id}
          frame={getCellFrame(geometry, cellIndex)}
          hue={BALL_APPEARANCES[shape].hue}
          delayMs={TRAVEL_DURATION_MS}
        />
      ))}
    </Fragment>
  );
}
