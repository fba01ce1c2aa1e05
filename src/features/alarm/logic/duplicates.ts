import type { TimeZone } from "../../../core/platform/types";
import { getEpochDay, getWeekday } from "../../../core/time/localTime";
import { findFireTime } from "../../../core/time/nextFireTime";
import type { AlarmDraft } from "../../../models/Alarm";

/** Returns whether one of `otherAlarms` shares the time of `draft` and any of its days. */
export function hasDuplicate(
  draft: AlarmDraft,
  otherAlarms: readonly AlarmDraft[],
  nowMs: number,
  timeZone: TimeZone,
): boolean {
  /** A one-time alarm has the weekday on which it would ring. */
  function listWeekdays(alarm: AlarmDraft): readonly number[] {
    return alarm.repeatDays.length > 0
      ? alarm.repeatDays
      : [
          getWeekday(
            getEpochDay(findFireTime(alarm, "next", nowMs, timeZone).localMs),
          ),
        ];
  }

  return otherAlarms
    .filter(
      ({ hour, minute }) => hour === draft.hour && minute === draft.minute,
    )
    .flatMap(listWeekdays)
    .some((weekday) => listWeekdays(draft).includes(weekday));
}
