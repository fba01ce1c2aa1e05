import {
  findAlarmOccurrence,
  type ModelAlarm,
  type ModelOccurrence,
} from "./schedule";
import { DAY_MS, type ZoneCalendar } from "./ZoneCalendar";

export function getWeekdayKey(alarmId: string, localMs: number): string {
  return `${alarmId}:${new Date(localMs).getUTCDay()}`;
}

/** Returns the weekdays of `alarm` whose coming date is skipped or has fired. iOS uses fixed alarms for them. */
export function listFixedWeekdayKeys(
  alarm: ModelAlarm,
  nowMs: number,
  calendar: ZoneCalendar,
  hasFired: (occurrence: ModelOccurrence) => boolean,
): string[] {
  const next = findAlarmOccurrence(alarm, nowMs, calendar);
  const secondNext = findAlarmOccurrence(alarm, next.fireAtMs, calendar);
  const silentLocalTimesMs = [next, secondNext]
    .filter(hasFired)
    .map(({ scheduledMs }) => scheduledMs);
  if (alarm.skippedLocalMs > next.scheduledMs - DAY_MS) {
    silentLocalTimesMs.push(alarm.skippedLocalMs);
  }
  return silentLocalTimesMs.map((localMs) => getWeekdayKey(alarm.id, localMs));
}
