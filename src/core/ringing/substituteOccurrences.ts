import type { RingSession } from "../../models/RingSession";
import { patchSession, type StoredState } from "../../models/StoredState";
import type { FiredOccurrence } from "../platform/systemAlarms";
import type { UpdateContext } from "../stateUpdate";
import { createOccurrenceId, getScheduledMs } from "../time/occurrences";
import { MAX_DELIVERY_DELAY_MS } from "./limits";
import { listOpenSessions } from "./sessionQueue";

// Only an open occurrence sounds. If the system has lost a session's occurrence, the session gets
// a substitute: a one-off schedule entry that is due at once and whose `alarmId` is the session's id.

/** Returns the fire time of the substitute of `session`, or null if it has none. */
export function getSubstituteFireTimeMs({
  id,
  occurrenceId,
}: RingSession): number | null {
  const scheduledMs = getScheduledMs(occurrenceId);
  return occurrenceId === createOccurrenceId(id, scheduledMs)
    ? scheduledMs
    : null;
}

export function substituteLostOccurrences(
  state: StoredState,
  occurrences: readonly FiredOccurrence[],
  { nowMs }: UpdateContext,
): StoredState {
  function needsSubstitute(session: RingSession): boolean {
    const fireAtMs = getSubstituteFireTimeMs(session);
    const isSubstituteDue =
      fireAtMs !== null &&
      fireAtMs <= nowMs &&
      nowMs - fireAtMs <= MAX_DELIVERY_DELAY_MS;
    return (
      !isSubstituteDue &&
      !occurrences.some(
        ({ occurrenceId }) => occurrenceId === session.occurrenceId,
      )
    );
  }

  return listOpenSessions(state)
    .filter(needsSubstitute)
    .reduce(
      (current, { id }) =>
        patchSession(current, id, {
          occurrenceId: createOccurrenceId(id, nowMs),
          externalStopCount: 0,
        }),
      state,
    );
}
