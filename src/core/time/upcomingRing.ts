import type { Alarm } from "../../models/Alarm";
import type { TimeZone } from "../platform/types";
import type { FireTime } from "./nextFireTime";
import { findUnfiredFireTime } from "./occurrences";

interface UpcomingRing extends FireTime {
  alarm: Alarm;
}

/** Returns the earliest occurrence of `alarms` after `nowMs`, or null if `alarms` is empty. */
export function findUpcomingRing(
  alarms: readonly Alarm[],
  nowMs: number,
  timeZone: TimeZone,
  firedOccurrenceIds: ReadonlySet<string>,
): UpcomingRing | null {
  let earliestRing: UpcomingRing | null = null;
  for (const alarm of alarms) {
    const fireTime = findUnfiredFireTime(
      { ...alarm, alarmId: alarm.id },
      nowMs,
      timeZone,
      firedOccurrenceIds,
    );
    if (earliestRing === null || fireTime.fireAtMs < earliestRing.fireAtMs) {
      earliestRing = { ...fireTime, alarm };
    }
  }
  return earliestRing;
}
