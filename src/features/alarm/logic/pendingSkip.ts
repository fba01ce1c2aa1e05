import type { TimeZone } from "../../../core/platform/types";
import { createLocalMs, toTimestampMs } from "../../../core/time/localTime";
import { findFireTime } from "../../../core/time/nextFireTime";
import type { Alarm } from "../../../models/Alarm";

/** Returns the local time of the next ring while a skipped occurrence lies ahead, and null otherwise. */
export function getRingAfterSkipLocalMs(
  alarm: Alarm,
  nowMs: number,
  timeZone: TimeZone,
): number | null {
  if (alarm.skippedEpochDay === null) {
    return null;
  }
  const skippedAtMs = toTimestampMs(
    createLocalMs(alarm.skippedEpochDay, alarm),
    timeZone,
  );
  return skippedAtMs > nowMs
    ? findFireTime(alarm, "next", nowMs, timeZone).localMs
    : null;
}
