import { getMuteDeadlineMs } from "../../../core/ringing/ringSessionReducer";
import { SECOND_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../hooks/useNowMs";
import type { RingSession } from "../../../models/RingSession";

/** Returns the whole seconds until `session` sounds again, or null while it sounds. */
export function useMuteSecondsLeft(session: RingSession): number | null {
  const deadlineMs = getMuteDeadlineMs(session);
  const nowMs = useNowMs(SECOND_MS, deadlineMs ?? 0);
  return deadlineMs === null
    ? null
    : Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}
