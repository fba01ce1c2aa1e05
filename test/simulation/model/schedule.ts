import type { AlarmDraft } from "../../../src/models/Alarm";
import type { ExceptionName } from "../exceptions";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type ZoneCalendar,
} from "./ZoneCalendar";

// The model states the product's limits itself, so that a changed constant in src/ is a violation.
export const MAX_SILENCE_MS = 30 * SECOND_MS;
export const MAX_DELAY_MS = 60 * MINUTE_MS;
export const MAX_SKEW_MS = 3 * HOUR_MS;
export const TEST_DELAY_MS = 10 * SECOND_MS;
export const WAKE_UP_TIMEOUT_MS = 2 * MINUTE_MS;
const WAKE_UP_DELAY_MS = 5 * MINUTE_MS + WAKE_UP_TIMEOUT_MS;

export interface ModelAlarm {
  id: string;
  draft: AlarmDraft;
  /** The clock's reading at the last edit. */
  savedAtMs: number;
  /** The clock's lowest reading since the last edit. */
  activeFromMs: number;
  skippedLocalMs: number | null;
  /** A solve may have failed to switch this one-time alarm off. */
  mayStayOn: boolean;
}

/** A wake-up check, or a test if `sourceAlarmId` is null. */
export interface ModelOneOff {
  id: string;
  fireAtMs: number;
  sourceAlarmId: string | null;
  /** The reason why the app may or may not still hold it. */
  exception?: ExceptionName;
}

/** Immutable. */
export interface Schedule {
  alarms: ModelAlarm[];
  oneOffs: ModelOneOff[];
}

export interface ModelOccurrence {
  occurrenceId: string;
  /** The id of `alarm` or `oneOff`. */
  sourceId: string;
  /** The wall-clock time of an alarm, or the timestamp of a one-off ring. */
  scheduledMs: number;
  fireAtMs: number;
  alarm?: ModelAlarm;
  oneOff?: ModelOneOff;
}

/** Returns the first occurrence of `alarm` after `afterMs`, whether or not it is skipped. */
export function findAlarmOccurrence(
  alarm: ModelAlarm,
  afterMs: number,
  calendar: ZoneCalendar,
): ModelOccurrence {
  const { hour, minute, repeatDays } = alarm.draft;
  const localMs = calendar.getLocalMs(afterMs);
  const yesterdayMs = localMs - (localMs % DAY_MS) - DAY_MS;
  let scheduledMs = yesterdayMs + hour * HOUR_MS + minute * MINUTE_MS;
  while (
    calendar.getTimestampMs(scheduledMs) <= afterMs ||
    (repeatDays.length > 0 &&
      !repeatDays.includes(new Date(scheduledMs).getUTCDay()))
  ) {
    scheduledMs += DAY_MS;
  }
  return {
    occurrenceId: `${alarm.id}@${scheduledMs}`,
    sourceId: alarm.id,
    scheduledMs,
    fireAtMs: calendar.getTimestampMs(scheduledMs),
    alarm,
  };
}

/** Returns the first occurrence after `afterMs` of each source, earliest first. */
export function listNextOccurrences(
  { alarms, oneOffs }: Schedule,
  afterMs: number,
  calendar: ZoneCalendar,
  isExcluded: (occurrence: ModelOccurrence) => boolean,
): ModelOccurrence[] {
  const alarmOccurrences = alarms
    .filter(({ draft }) => draft.enabled)
    .map((alarm) => {
      let next = findAlarmOccurrence(alarm, afterMs, calendar);
      while (next.scheduledMs === alarm.skippedLocalMs || isExcluded(next)) {
        next = findAlarmOccurrence(alarm, next.fireAtMs, calendar);
      }
      return next;
    });
  const oneOffOccurrences = oneOffs
    .filter(({ fireAtMs }) => fireAtMs > afterMs)
    .map((oneOff) => ({
      occurrenceId: `${oneOff.id}@${oneOff.fireAtMs}`,
      sourceId: oneOff.id,
      scheduledMs: oneOff.fireAtMs,
      fireAtMs: oneOff.fireAtMs,
      oneOff,
    }))
    .filter((occurrence) => !isExcluded(occurrence));
  return [...alarmOccurrences, ...oneOffOccurrences].sort(
    (first, second) => first.fireAtMs - second.fireAtMs,
  );
}

/** Replaces the wake-up check of `sourceAlarmId`, or the test if it is null. */
export function replaceOneOff(
  schedule: Schedule,
  sourceAlarmId: string | null,
  oneOff?: { id: string; fireAtMs: number },
): Schedule {
  const oneOffs = schedule.oneOffs.filter(
    (other) => other.sourceAlarmId !== sourceAlarmId,
  );
  return {
    ...schedule,
    oneOffs: oneOff ? [...oneOffs, { ...oneOff, sourceAlarmId }] : oneOffs,
  };
}

export function findAlarm(schedule: Schedule, alarmId: string) {
  return schedule.alarms.find(({ id }) => id === alarmId);
}

function putAlarm(schedule: Schedule, alarm: ModelAlarm): Schedule {
  const otherAlarms = schedule.alarms.filter(({ id }) => id !== alarm.id);
  const alarms = [...otherAlarms, alarm].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  return { ...schedule, alarms };
}

export function applyEdit(
  schedule: Schedule,
  alarm: Pick<ModelAlarm, "id" | "draft" | "skippedLocalMs">,
  nowMs: number,
): Schedule {
  const { enabled, wakeUpCheckEnabled } = alarm.draft;
  const isSwitchedOff =
    findAlarm(schedule, alarm.id)?.draft.enabled && !enabled;
  return putAlarm(
    isSwitchedOff || !wakeUpCheckEnabled
      ? replaceOneOff(schedule, alarm.id)
      : schedule,
    { ...alarm, savedAtMs: nowMs, activeFromMs: nowMs, mayStayOn: false },
  );
}

export function applyDeletion(schedule: Schedule, alarmId: string): Schedule {
  const alarms = schedule.alarms.filter(({ id }) => id !== alarmId);
  return replaceOneOff({ ...schedule, alarms }, alarmId);
}

/** A solve switches a one-time alarm off and starts the alarm's wake-up check. */
export function applySolve(
  schedule: Schedule,
  { sourceId, scheduledMs }: ModelOccurrence,
  nowMs: number,
): Schedule {
  const alarm = findAlarm(schedule, sourceId);
  if (alarm === undefined) {
    return schedule;
  }
  const { draft } = alarm;
  const enabled = draft.enabled && draft.repeatDays.length > 0;
  const nextSchedule = putAlarm(schedule, {
    ...alarm,
    draft: { ...draft, enabled },
  });
  return draft.wakeUpCheckEnabled
    ? replaceOneOff(nextSchedule, alarm.id, {
        id: `wakeUpCheck:${alarm.id}:${scheduledMs}`,
        fireAtMs: nowMs + WAKE_UP_DELAY_MS,
      })
    : nextSchedule;
}

/** Marks each one-off ring that `isSelected` accepts as optional. */
export function markOneOffs(
  schedule: Schedule,
  exception: ExceptionName,
  isSelected: (oneOff: ModelOneOff) => boolean,
): Schedule {
  const oneOffs = schedule.oneOffs.map((oneOff) =>
    isSelected(oneOff) ? { exception, ...oneOff } : oneOff,
  );
  return { ...schedule, oneOffs };
}

/** The app recovers an unstored solve by its local time, which fails if that time has passed before. */
export function markSolveUncertain(
  schedule: Schedule,
  alarmId: string,
): Schedule {
  const alarms = schedule.alarms.map((alarm) =>
    alarm.id === alarmId ? { ...alarm, mayStayOn: true } : alarm,
  );
  return markOneOffs(
    { ...schedule, alarms },
    "wrongClock",
    ({ sourceAlarmId }) => sourceAlarmId === alarmId,
  );
}

export function applyClockChange(
  schedule: Schedule,
  previousNowMs: number,
  nowMs: number,
): Schedule {
  const alarms = schedule.alarms.map((alarm) => ({
    ...alarm,
    activeFromMs: Math.min(alarm.activeFromMs, nowMs),
  }));
  return markOneOffs({ ...schedule, alarms }, "wrongClock", ({ fireAtMs }) =>
    [previousNowMs, nowMs].some(
      (timestampMs) => Math.abs(fireAtMs - timestampMs) > MAX_DELAY_MS,
    ),
  );
}
