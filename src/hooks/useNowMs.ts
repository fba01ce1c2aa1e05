import { useAtomValue } from "jotai";
import { useEffect, useReducer } from "react";

import { clockRevisionAtom } from "../atoms/systemAtoms";
import { useServices } from "./useServices";

/**
 * Returns the current time. The component renders again whenever the time is a whole number of
 * `intervalMs` away from `anchorMs`, and after a possible clock or zone change.
 */
export function useNowMs(intervalMs: number, anchorMs = 0): number {
  const { clock } = useServices().dependencies;
  const clockRevision = useAtomValue(clockRevisionAtom);
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    const elapsedMs =
      (((clock.getNowMs() - anchorMs) % intervalMs) + intervalMs) % intervalMs;
    const timer = setTimeout(incrementTickCount, intervalMs - elapsedMs);
    return () => clearTimeout(timer);
  }, [anchorMs, clock, clockRevision, intervalMs, tickCount]);

  return clock.getNowMs();
}
