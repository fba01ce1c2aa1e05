import { i18n } from "../../../core/i18n";
import type { TimeZone } from "../../../core/platform/types";
import { MINUTE_MS, SECOND_MS } from "../../../core/time/durations";
import { toLocalMs } from "../../../core/time/localTime";
import { formatCountdown } from "../../../core/time/timeText";
import type { RingSession } from "../../../models/RingSession";

const MAX_WAKE_UP_COUNT = 14;

export interface WakeUp {
  sessionId: string;
  name: string;
  firedLocalMs: number;
  /** The time from the first ring to the solve. */
  durationMs: number;
  stopCount: number;
}

/** Returns the last solved alarms, oldest first. Tests and wake-up checks are left out. */
export function listWakeUps(
  sessions: readonly RingSession[],
  timeZone: TimeZone,
): WakeUp[] {
  return sessions
    .filter(({ kind, state }) => kind === "alarm" && state === "dismissed")
    .slice(-MAX_WAKE_UP_COUNT)
    .map(({ id, name, firedAt, dismissedAt, pauseCount }) => ({
      sessionId: id,
      name,
      firedLocalMs: toLocalMs(Date.parse(firedAt), timeZone),
      // A clock that moved back during the session would make it negative.
      durationMs: Math.max(
        0,
        Date.parse(dismissedAt ?? firedAt) - Date.parse(firedAt),
      ),
      stopCount: pauseCount,
    }));
}

export function getAverage(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns seconds below one minute, and the nearest minute from there. */
export function formatWakeUpDuration(durationMs: number): string {
  return durationMs < MINUTE_MS
    ? i18n.t("time.seconds", { count: Math.floor(durationMs / SECOND_MS) })
    : formatCountdown(Math.round(durationMs / MINUTE_MS) * MINUTE_MS);
}
