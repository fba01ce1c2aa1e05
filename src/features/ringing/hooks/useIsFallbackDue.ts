import { MINUTE_MS } from "../../../core/time/durations";
import { useIsScreenReaderEnabled } from "../../../hooks/useIsScreenReaderEnabled";
import { useNowMs } from "../../../hooks/useNowMs";
import type { RingSession } from "../../../models/RingSession";
import { CHALLENGE_CATALOG } from "../../challenge/catalog";

const FALLBACK_DELAY_MS = 10 * MINUTE_MS;

/** Returns whether the time since the first Solve, or a screen reader, calls for "Type words instead". */
export function useIsFallbackDue({
  challengeType,
  firstSolveAt,
}: RingSession): boolean {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const firstSolveAtMs =
    firstSolveAt === null ? null : Date.parse(firstSolveAt);
  const nowMs = useNowMs(MINUTE_MS, firstSolveAtMs ?? 0);

  if (
    isScreenReaderEnabled &&
    !CHALLENGE_CATALOG[challengeType].supportsScreenReader
  ) {
    return true;
  }
  // The absolute value keeps a clock that moved back from postponing the offer indefinitely.
  return (
    firstSolveAtMs !== null &&
    Math.abs(nowMs - firstSolveAtMs) >= FALLBACK_DELAY_MS
  );
}
