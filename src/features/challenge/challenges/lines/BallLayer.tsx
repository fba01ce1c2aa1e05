import { type Atom, useAtomValue } from "jotai";

import type { BoardGeometry } from "../../logic/boardGeometry";
import type { Ball } from "./ballGrid";
import type { LinesState } from "./linesRules";
import { type BallStatus, MovingBall } from "./MovingBall";

interface BallLayerProps {
  stateAtom: Atom<LinesState>;
  geometry: BoardGeometry;
}

export function BallLayer({ stateAtom, geometry }: BallLayerProps) {
  const { balls, upcomingBalls, clearedBalls, selection } =
    useAtomValue(stateAtom);

  function getStatus(ball: Ball): BallStatus {
    if (upcomingBalls.includes(ball)) {
      return "upcoming";
    }
    return clearedBalls.includes(ball) ? "cleared" : "placed";
  }

  // In `id` order a change of status reorders no view.
  return [...clearedBalls, ...balls, ...upcomingBalls]
    .sort((first, second) => first.id - second.id)
    .map((ball) => (
      <MovingBall
        key={ball.id}
        ball={ball}
        status={getStatus(ball)}
        isSelected={ball === selection?.ball}
        geometry={geometry}
      />
    ));
}
