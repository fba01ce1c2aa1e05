import type { Atom } from "jotai";

import { useSharedSelector } from "../../hooks/useSharedSelector";
import { useStateSelector } from "../../hooks/useStateSelector";
import { getSnakePath, SEGMENT_LENGTH } from "./snakePath";
import type { SnakeState } from "./snakeRules";
import { SnakeSegment } from "./SnakeSegment";

/** Segment thicknesses in cells, from the tip of the tail. The last one applies to the rest of the body. */
const THICKNESSES = [0.36, 0.52, 0.66, 0.74, 0.8];

interface SnakeBodyProps {
  stateAtom: Atom<SnakeState>;
  cellSize: number;
}

/** The snake. It moves through a shared value, and renders again only when it grows. */
export function SnakeBody({ stateAtom, cellSize }: SnakeBodyProps) {
  const path = useSharedSelector(stateAtom, getSnakePath);
  const cellCount = useStateSelector(stateAtom, (state) => state.body.length);
  const segmentCount = (cellCount - 1) / SEGMENT_LENGTH;

  // The tail comes first, so each segment overlaps the one behind it.
  return Array.from({ length: segmentCount }, (_segment, indexFromTail) => {
    const segmentIndex = segmentCount - 1 - indexFromTail;
    return (
      <SnakeSegment
        key={segmentIndex}
        path={path}
        segmentIndex={segmentIndex}
        thickness={THICKNESSES[Math.min(indexFromTail, THICKNESSES.length - 1)]}
        cellSize={cellSize}
      />
    );
  });
}
