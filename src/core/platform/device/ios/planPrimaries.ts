import { getEpochDay, getWeekday } from "../../../time/localTime";
import { findFireTime, type FireTime } from "../../../time/nextFireTime";
import {
  createOccurrenceId,
  findUnfiredFireTime,
} from "../../../time/occurrences";
import type { LocalTimeEntry, ScheduleEntry } from "../../systemAlarms";
import type { TimeZone } from "../../types";
import { createFixedRequest, createWeeklyRequest } from "./systemAlarmRequests";
import type { SystemAlarmRequest } from "./types";

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** How many weeks a suspended weekday keeps ringing if the app is never opened. */
const SUBSTITUTE_WEEK_COUNT = 2;

export interface PlanningContext {
  nowMs: number;
  timeZone: TimeZone;
  firedOccurrenceIds: ReadonlySet<string>;
}

/** Returns when a weekly system alarm for `entry` would next fire. It ignores skipped and fired dates. */
export function findWeeklyFireTime(
  { hour, minute, repeatDays }: LocalTimeEntry,
  { nowMs, timeZone }: PlanningContext,
): FireTime {
  return findFireTime({ hour, minute, repeatDays }, "next", nowMs, timeZone);
}

/** Returns the weekdays with a coming date that is skipped or has already fired. */
function listSuspendedWeekdays(
  entry: LocalTimeEntry,
  context: PlanningContext,
): number[] {
  const next = findWeeklyFireTime(entry, context);
  const nextEpochDay = getEpochDay(next.localMs);
  // Zones are up to 26 hours apart, so a zone change can repeat two dates.
  const secondNext = findWeeklyFireTime(entry, {
    ...context,
    nowMs: next.fireAtMs,
  });
  const silentEpochDays = [next, secondNext]
    .filter(({ localMs }) =>
      context.firedOccurrenceIds.has(
        createOccurrenceId(entry.alarmId, localMs),
      ),
    )
    .map(({ localMs }) => getEpochDay(localMs));
  if (entry.skippedEpochDay !== null && entry.skippedEpochDay >= nextEpochDay) {
    silentEpochDays.push(entry.skippedEpochDay);
  }
  return silentEpochDays.map(getWeekday);
}

/** A weekly system alarm cannot omit one date, so fixed alarms replace that whole weekday. */
function createSubstituteRequests(
  entry: LocalTimeEntry,
  weekday: number,
  { nowMs, timeZone, firedOccurrenceIds }: PlanningContext,
): SystemAlarmRequest[] {
  const schedule = { ...entry, repeatDays: [weekday] };
  const requests = [];
  let afterMs = nowMs;
  while (requests.length < SUBSTITUTE_WEEK_COUNT) {
    const { fireAtMs } = findUnfiredFireTime(
      schedule,
      afterMs,
      timeZone,
      firedOccurrenceIds,
    );
    requests.push(createFixedRequest(entry, fireAtMs));
    afterMs = fireAtMs;
  }
  return requests;
}

/** A one-time alarm repeats daily until its dismissal removes the entry. */
function listWeekdays({ repeatDays }: LocalTimeEntry): readonly number[] {
  return repeatDays.length === 0 ? ALL_WEEKDAYS : repeatDays;
}

function getMinuteOfWeek(
  { hour, minute }: LocalTimeEntry,
  weekday: number,
): number {
  return (weekday * 24 + hour) * 60 + minute;
}

/**
 * Returns the primaries that ring each entry, by `alarmId`. Overlapping alerts can silence each
 * other, so entries with the same weekday and time share their requests.
 */
export function planPrimaries(
  entries: readonly ScheduleEntry[],
  context: PlanningContext,
): Map<string, SystemAlarmRequest[]> {
  const requestsByMinuteOfWeek = new Map<number, SystemAlarmRequest[]>();

  function addWeeklyRequest(entry: LocalTimeEntry): void {
    const suspendedWeekdays = listSuspendedWeekdays(entry, context);
    const weekdays = listWeekdays(entry).filter(
      (weekday) =>
        !suspendedWeekdays.includes(weekday) &&
        !requestsByMinuteOfWeek.has(getMinuteOfWeek(entry, weekday)),
    );
    const { hour, minute } = entry;
    const requests = [createWeeklyRequest(entry, { hour, minute, weekdays })];
    for (const weekday of weekdays) {
      requestsByMinuteOfWeek.set(getMinuteOfWeek(entry, weekday), requests);
    }
  }

  function collectRequests(entry: LocalTimeEntry): SystemAlarmRequest[] {
    const entryRequests = new Set<SystemAlarmRequest>();
    for (const weekday of listWeekdays(entry)) {
      const minuteOfWeek = getMinuteOfWeek(entry, weekday);
      const requests =
        requestsByMinuteOfWeek.get(minuteOfWeek) ??
        createSubstituteRequests(entry, weekday, context);
      requestsByMinuteOfWeek.set(minuteOfWeek, requests);
      requests.forEach((request) => entryRequests.add(request));
    }
    return [...entryRequests];
  }

  entries
    .filter((entry) => entry.kind === "localTime")
    .forEach(addWeeklyRequest);
  return new Map(
    entries.map((entry) => [
      entry.alarmId,
      entry.kind === "instant"
        ? [createFixedRequest(entry, entry.fireAtMs)]
        : collectRequests(entry),
    ]),
  );
}
