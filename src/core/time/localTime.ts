import type { TimeZone } from "../platform/types";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";

// A `localMs` value is a wall-clock reading: milliseconds since 1970-01-01T00:00 with no zone.

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export function toLocalMs(timestampMs: number, timeZone: TimeZone): number {
  return timestampMs + timeZone.getUtcOffsetMs(timestampMs);
}

/**
 * Returns the timestamp of `localMs`. A repeated local time maps to its first instant.
 * A skipped local time moves forward by the length of the gap.
 */
export function toTimestampMs(localMs: number, timeZone: TimeZone): number {
  const withEarlierOffsetMs =
    localMs - timeZone.getUtcOffsetMs(localMs - DAY_MS);
  if (toLocalMs(withEarlierOffsetMs, timeZone) === localMs) {
    return withEarlierOffsetMs;
  }
  const withLaterOffsetMs = localMs - timeZone.getUtcOffsetMs(localMs + DAY_MS);
  const isSkipped = toLocalMs(withLaterOffsetMs, timeZone) !== localMs;
  return isSkipped ? withEarlierOffsetMs : withLaterOffsetMs;
}

/** Returns the date of `localMs` in days since 1970-01-01. */
export function getEpochDay(localMs: number): number {
  return Math.floor(localMs / DAY_MS);
}

/** Returns the weekday of `epochDay`, where 0 is Sunday. */
export function getWeekday(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getTimeOfDay(localMs: number): TimeOfDay {
  const date = new Date(localMs);
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

export function createLocalMs(
  epochDay: number,
  { hour, minute }: TimeOfDay,
): number {
  return epochDay * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
}
