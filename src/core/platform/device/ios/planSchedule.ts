import { DAY_MS } from "../../../time/durations";
import {
  findNextOccurrence,
  findPreviousOccurrence,
} from "../../../time/occurrences";
import type { Occurrence, ScheduleEntry } from "../../systemAlarms";
import type { TimeZone } from "../../types";
import {
  findWeeklyFireTime,
  type PlanningContext,
  planPrimaries,
} from "./planPrimaries";
import type { SystemAlarmRequest, WidgetOccurrence } from "./types";

const WIDGET_OCCURRENCE_COUNT = 30;
/** Two zones can share today's offset and differ in daylight saving. */
const ZONE_SAMPLE_OFFSETS_DAYS = [0, 7, 14, 30];

interface UpcomingOccurrence {
  entry: ScheduleEntry;
  fireAtMs: number;
}

/** The values derived from `entries`. They are valid until an entry's next fire time. */
export interface SchedulePlan {
  entries: readonly ScheduleEntry[];
  validFromMs: number;
  validUntilMs: number;
  zoneKey: string;
  primariesByAlarmId: ReadonlyMap<string, readonly SystemAlarmRequest[]>;
  /** The primaries that are still to fire, by `systemAlarmId`, earliest entry first. */
  pendingPrimaries: ReadonlyMap<string, SystemAlarmRequest>;
  /** The latest past occurrence of each entry. */
  previousOccurrences: readonly Occurrence[];
  /** The next occurrence of each entry, earliest first. */
  nextOccurrences: readonly UpcomingOccurrence[];
  widgetSnapshotJson: string;
}

function getZoneKey(timestampMs: number, timeZone: TimeZone): string {
  return ZONE_SAMPLE_OFFSETS_DAYS.map((dayCount) =>
    timeZone.getUtcOffsetMs(timestampMs + dayCount * DAY_MS),
  ).join();
}

export function compareFireTimes(
  first: { fireAtMs: number },
  second: { fireAtMs: number },
): number {
  return first.fireAtMs - second.fireAtMs;
}

export function listPreviousOccurrences(
  entries: readonly ScheduleEntry[],
  untilMs: number,
  timeZone: TimeZone,
): Occurrence[] {
  return entries.flatMap(
    (entry) => findPreviousOccurrence(entry, untilMs, timeZone) ?? [],
  );
}

function listNextOccurrences(
  entries: readonly ScheduleEntry[],
  afterMs: number,
  { timeZone, firedOccurrenceIds }: PlanningContext,
): UpcomingOccurrence[] {
  return entries.flatMap((entry) => {
    const occurrence = findNextOccurrence(
      entry,
      afterMs,
      timeZone,
      firedOccurrenceIds,
    );
    return occurrence === null ? [] : { entry, fireAtMs: occurrence.fireAtMs };
  });
}

function listWidgetOccurrences(
  nextOccurrences: readonly UpcomingOccurrence[],
  context: PlanningContext,
): WidgetOccurrence[] {
  const widgetOccurrences: WidgetOccurrence[] = [];
  let queue = nextOccurrences.filter(({ entry }) => entry.kind === "localTime");
  let lastFireAtMs = context.nowMs;
  while (
    queue.length > 0 &&
    widgetOccurrences.length < WIDGET_OCCURRENCE_COUNT
  ) {
    const { entry, fireAtMs } = queue[0];
    if (fireAtMs > lastFireAtMs) {
      widgetOccurrences.push({ fireAtMs, name: entry.name });
      lastFireAtMs = fireAtMs;
    }
    queue = queue
      .slice(1)
      .concat(listNextOccurrences([entry], fireAtMs, context))
      .sort(compareFireTimes);
  }
  return widgetOccurrences;
}

/** A skipped fire time also ends a plan, because its weekday can then be restored. */
function getValidUntilMs(
  entries: readonly ScheduleEntry[],
  context: PlanningContext,
): number {
  const fireTimesMs = entries
    .map((entry) =>
      entry.kind === "instant"
        ? entry.fireAtMs
        : findWeeklyFireTime(entry, context).fireAtMs,
    )
    .filter((fireAtMs) => fireAtMs > context.nowMs);
  return Math.min(context.nowMs + DAY_MS, ...fireTimesMs);
}

export function planSchedule(
  entries: readonly ScheduleEntry[],
  context: PlanningContext,
): SchedulePlan {
  const { nowMs, timeZone } = context;
  const primariesByAlarmId = planPrimaries(entries, context);
  const nextOccurrences = listNextOccurrences(entries, nowMs, context).sort(
    compareFireTimes,
  );
  return {
    entries,
    validFromMs: nowMs,
    validUntilMs: getValidUntilMs(entries, context),
    zoneKey: getZoneKey(nowMs, timeZone),
    primariesByAlarmId,
    pendingPrimaries: new Map(
      nextOccurrences
        .flatMap(({ entry }) => primariesByAlarmId.get(entry.alarmId) ?? [])
        .map((request) => [request.systemAlarmId, request]),
    ),
    previousOccurrences: listPreviousOccurrences(entries, nowMs, timeZone),
    nextOccurrences,
    widgetSnapshotJson: JSON.stringify(
      listWidgetOccurrences(nextOccurrences, context),
    ),
  };
}

export function isSchedulePlanCurrent(
  plan: SchedulePlan,
  entries: readonly ScheduleEntry[],
  nowMs: number,
  timeZone: TimeZone,
): boolean {
  return (
    plan.entries === entries &&
    nowMs >= plan.validFromMs &&
    nowMs < plan.validUntilMs &&
    plan.zoneKey === getZoneKey(plan.validFromMs, timeZone)
  );
}
