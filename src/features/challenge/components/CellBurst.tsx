import type { Hue } from "../../../theme/palette";
import { useMountProgress } from "../hooks/useMountProgress";
import type { CellFrame } from "../logic/boardGeometry";
import { ParticleBurst } from "./ParticleBurst";

const BURST_DURATION_MS = 320;
const BURST_SIZE_RATIO = 1.7;

interface CellBurstProps {
  frame: CellFrame;
  hue: Hue;
  delayMs: number;
}

/** One burst from the centre of a cleared cell, `delayMs` after mount. */
export function CellBurst({ frame, hue, delayMs }: CellBurstProps) {
  const progress = useMountProgress(BURST_DURATION_MS, delayMs);

  return (
    <ParticleBurst
      x={frame.left + frame.width / 2}
      y={frame.top + frame.height / 2}
      size={frame.width * BURST_SIZE_RATIO}
      hue={hue}
      progress={progress}
    />
  );
}
