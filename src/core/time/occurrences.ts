import type { Occurrence, ScheduleEntry } from "../platform/systemAlarms";
import type { TimeZone } from "../platform/types";
import { findFireTime, type FireTime, type Recurrence } from "./nextFireTime";

/**
 * `scheduledMs` is the scheduled local time for a saved alarm, so the id survives a zone change,
 * and the timestamp for a one-off ring. AlarmPlanner.kt builds the same ids.
 */
export function createOccurrenceId(
  alarmId: string,
  scheduledMs: number,
): string {
  return `${alarmId}@${scheduledMs}`;
}

/** Returns the first fire time after `afterMs` whose occurrence has not fired yet. */
export function findUnfiredFireTime(
  schedule: Recurrence & { alarmId: string },
  afterMs: number,
  timeZone: TimeZone,
  firedOccurrenceIds: ReadonlySet<string>,
): FireTime {
  let fireTime = findFireTime(schedule, "next", afterMs, timeZone);
  while (
    firedOccurrenceIds.has(
      createOccurrenceId(schedule.alarmId, fireTime.localMs),
    )
  ) {
    fireTime = findFireTime(schedule, "next", fireTime.fireAtMs, timeZone);
  }
  return fireTime;
}

function createOccurrence(
  alarmId: string,
  fireAtMs: number,
  scheduledMs: number,
): Occurrence {
  return {
    occurrenceId: createOccurrenceId(alarmId, scheduledMs),
    alarmId,
    fireAtMs,
  };
}

/** Returns the first occurrence of `entry` after `afterMs` that has not fired yet. */
export function findNextOccurrence(
  entry: ScheduleEntry,
  afterMs: number,
  timeZone: TimeZone,
  firedOccurrenceIds: ReadonlySet<string>,
): Occurrence | null {
  if (entry.kind === "localTime") {
    const { fireAtMs, localMs } = findUnfiredFireTime(
      entry,
      afterMs,
      timeZone,
      firedOccurrenceIds,
    );
    return createOccurrence(entry.alarmId, fireAtMs, localMs);
  }
  const occurrence = createOccurrence(
    entry.alarmId,
    entry.fireAtMs,
    entry.fireAtMs,
  );
  const isPending =
    entry.fireAtMs > afterMs &&
    !firedOccurrenceIds.has(occurrence.occurrenceId);
  return isPending ? occurrence : null;
}

/** Returns the last occurrence of `entry` at or before `untilMs` and after its `activeFromMs`. */
export function findPreviousOccurrence(
  entry: ScheduleEntry,
  untilMs: number,
  timeZone: TimeZone,
): Occurrence | null {
  if (entry.kind === "localTime") {
    const { fireAtMs, localMs } = findFireTime(
      entry,
      "previous",
      untilMs,
      timeZone,
    );
    return fireAtMs > entry.activeFromMs
      ? createOccurrence(entry.alarmId, fireAtMs, localMs)
      : null;
  }
  return entry.fireAtMs <= untilMs
    ? createOccurrence(entry.alarmId, entry.fireAtMs, entry.fireAtMs)
    : null;
}

/** Returns the `scheduledMs` that `occurrenceId` was created from. */
export function getScheduledMs(occurrenceId: string): number {
  return Number(occurrenceId.slice(occurrenceId.lastIndexOf("@") + 1));
}
