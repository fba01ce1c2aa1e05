import { i18n } from "../../../core/i18n";
import { getWeekdayName } from "../../../core/time/timeText";

/** Weekdays in display order, Monday first. */
export const DISPLAY_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Returns "Once", "Every day", a range such as "Mon–Fri", or a list such as "Sat, Sun". */
export function formatRepeatDays(repeatDays: readonly number[]): string {
  const weekdays = DISPLAY_WEEKDAYS.filter((weekday) =>
    repeatDays.includes(weekday),
  );
  if (weekdays.length === 0) {
    return i18n.t("alarm.repeat.once");
  }
  if (weekdays.length === DISPLAY_WEEKDAYS.length) {
    return i18n.t("alarm.repeat.everyDay");
  }
  const names = weekdays.map((weekday) => getWeekdayName(weekday, "short"));
  const firstIndex = DISPLAY_WEEKDAYS.indexOf(weekdays[0]);
  const isConsecutive = weekdays.every(
    (weekday, index) => weekday === DISPLAY_WEEKDAYS[firstIndex + index],
  );
  return isConsecutive && names.length >= 3
    ? i18n.t("alarm.repeat.range", {
        first: names[0],
        last: names[names.length - 1],
      })
    : names.join(", ");
}

/** Adds or removes `weekday`, and keeps the result in ascending order. */
export function toggleWeekday(
  repeatDays: readonly number[],
  weekday: number,
): number[] {
  return repeatDays.includes(weekday)
    ? repeatDays.filter((day) => day !== weekday)
    : [...repeatDays, weekday].sort((first, second) => first - second);
}
