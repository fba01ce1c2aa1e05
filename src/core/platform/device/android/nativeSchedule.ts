import { DAY_MS } from "../../../time/durations";
import { createLocalMs, getEpochDay } from "../../../time/localTime";
import { isFireDay } from "../../../time/nextFireTime";
import type { NativeScheduleEntry } from "../../native/NativeAndroidAlarms";
import type { ScheduleEntry } from "../../systemAlarms";

/** The date range moves in steps of this size, so that the stored schedule rarely changes. */
const RANGE_STEP_DAY_COUNT = 30;
/** Covers at least one step into the past, for a clock that is set back, and a year ahead. */
const RANGE_DAY_COUNT = 2 * RANGE_STEP_DAY_COUNT + 368;

export function getFirstEpochDay(nowMs: number): number {
  const stepIndex = Math.floor(getEpochDay(nowMs) / RANGE_STEP_DAY_COUNT);
  return (stepIndex - 1) * RANGE_STEP_DAY_COUNT;
}

/** Expands the recurrence of each entry into dates, starting at `firstEpochDay`. */
export function createNativeSchedule(
  entries: readonly ScheduleEntry[],
  firstEpochDay: number,
): NativeScheduleEntry[] {
  const rangeEpochDays = Array.from(
    { length: RANGE_DAY_COUNT },
    (_, dayIndex) => firstEpochDay + dayIndex,
  );
  return entries.map((entry) => ({
    alarmId: entry.alarmId,
    ...getTiming(entry, rangeEpochDays),
    ringOptions: {
      name: entry.name,
      ringtoneResource: entry.ringtoneFile.replace(/\.\w+$/, ""),
      vibrationEnabled: entry.vibrationEnabled,
      gradualVolumeEnabled: entry.gradualVolumeEnabled,
    },
  }));
}

function getTiming(
  entry: ScheduleEntry,
  rangeEpochDays: number[],
): Omit<NativeScheduleEntry, "alarmId" | "ringOptions"> {
  if (entry.kind === "instant") {
    return {
      epochDays: [getEpochDay(entry.fireAtMs)],
      timeOfDayMs: entry.fireAtMs % DAY_MS,
      isLocalTime: false,
      activeFromMs: 0,
    };
  }
  return {
    epochDays: rangeEpochDays.filter(isFireDay.bind(null, entry)),
    timeOfDayMs: createLocalMs(0, entry),
    isLocalTime: true,
    activeFromMs: entry.activeFromMs,
  };
}
