import type { RingSession } from "../../models/RingSession";
import { patchSession, type StoredState } from "../../models/StoredState";
import { reduceRingSession, type RingEvent } from "./ringSessionReducer";

export function listOpenSessions(state: StoredState): RingSession[] {
  return state.ringSessions.filter((session) => session.state !== "dismissed");
}

/** Returns the first open session. It alone is shown and decides the sound; the others wait. */
export function getActiveSession(state: StoredState): RingSession | null {
  return listOpenSessions(state)[0] ?? null;
}

export function hasOpenSession(state: StoredState, alarmId: string): boolean {
  return listOpenSessions(state).some((session) => session.alarmId === alarmId);
}

/** Applies `event` to the active session, if there is one. */
export function applyRingEvent(
  state: StoredState,
  event: RingEvent,
  eventAtMs: number,
): StoredState {
  const session = getActiveSession(state);
  if (session === null) {
    return state;
  }
  const nextSession = reduceRingSession(session, event, eventAtMs);
  return nextSession === session
    ? state
    : patchSession(state, session.id, nextSession);
}
