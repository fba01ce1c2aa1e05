import type { RingSession } from "../../models/RingSession";
import { toIsoString } from "../../models/timestamp";
import { MUTE_DURATION_MS } from "./limits";

export type RingEvent =
  /** Time has passed. */
  | "tick"
  | "stop"
  | "solve"
  | "input"
  /** The user left the challenge or the app. */
  | "leave"
  | "otherAlarmFired"
  | "success";

/** Returns the timestamp at which `session` sounds again, or null if it is not muted. */
export function getMuteDeadlineMs({
  state,
  pausedUntil,
  lastInputAt,
}: RingSession): number | null {
  if (state === "paused" && pausedUntil !== null) {
    return Date.parse(pausedUntil);
  }
  if (state === "solving" && lastInputAt !== null) {
    return Date.parse(lastInputAt) + MUTE_DURATION_MS;
  }
  return null;
}

function resumeRinging(session: RingSession): RingSession {
  return { ...session, state: "ringing", pausedUntil: null };
}

/** A deadline more than `MUTE_DURATION_MS` ahead means that the clock moved back, and expires too. */
function expireMute(session: RingSession, nowMs: number): RingSession {
  const remainingMuteMs = (getMuteDeadlineMs(session) ?? nowMs) - nowMs;
  const isMuted = remainingMuteMs > 0 && remainingMuteMs <= MUTE_DURATION_MS;
  return isMuted || session.state === "ringing"
    ? session
    : resumeRinging(session);
}

/** Returns the session after `event`. An event without effect returns the same object. */
export function reduceRingSession(
  previousSession: RingSession,
  event: RingEvent,
  nowMs: number,
): RingSession {
  if (previousSession.state === "dismissed") {
    return previousSession;
  }
  const session = expireMute(previousSession, nowMs);

  switch (event) {
    case "tick":
      return session;
    case "stop":
      return session.state === "paused"
        ? session
        : {
            ...session,
            state: "paused",
            pauseCount: session.pauseCount + 1,
            pausedUntil: toIsoString(nowMs + MUTE_DURATION_MS),
          };
    case "solve":
    case "input":
      return {
        ...session,
        state: "solving",
        pausedUntil: null,
        lastInputAt: toIsoString(nowMs),
        firstSolveAt: session.firstSolveAt ?? toIsoString(nowMs),
      };
    case "leave":
      return session.state === "solving" ? resumeRinging(session) : session;
    case "otherAlarmFired":
      return session.state === "paused" ? resumeRinging(session) : session;
    case "success":
      return session.state === "solving"
        ? {
            ...session,
            state: "dismissed",
            dismissedAt: toIsoString(nowMs),
            isDismissalPending: true,
          }
        : session;
  }
}
