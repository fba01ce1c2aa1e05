import { i18n } from "../i18n";
import { MINUTE_MS } from "./durations";
import { getEpochDay, getWeekday, type TimeOfDay } from "./localTime";

const WEEKDAY_NAMES = {
  short: i18n.t("time.weekdaysShort", { returnObjects: true }),
  long: i18n.t("time.weekdays", { returnObjects: true }),
};
const MONTH_NAMES = i18n.t("time.monthsShort", { returnObjects: true });

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns "7:05" and "PM" on a 12-hour clock, and "19:05" and null on a 24-hour clock. */
export function getClockParts(
  { hour, minute }: TimeOfDay,
  uses24HourClock: boolean,
): { digits: string; period: string | null } {
  if (uses24HourClock) {
    return {
      digits: `${padTwoDigits(hour)}:${padTwoDigits(minute)}`,
      period: null,
    };
  }
  return {
    digits: `${hour % 12 || 12}:${padTwoDigits(minute)}`,
    period: i18n.t(hour < 12 ? "time.am" : "time.pm"),
  };
}

export function formatTimeOfDay(
  timeOfDay: TimeOfDay,
  uses24HourClock: boolean,
): string {
  const { digits, period } = getClockParts(timeOfDay, uses24HourClock);
  return period === null
    ? digits
    : i18n.t("time.withPeriod", { digits, period });
}

export function getWeekdayName(
  weekday: number,
  length: "short" | "long",
): string {
  return WEEKDAY_NAMES[length][weekday];
}

/** Returns text such as "Mon 11 Jan". */
export function formatLocalDate(localMs: number): string {
  const date = new Date(localMs);
  return i18n.t("time.date", {
    weekday: getWeekdayName(getWeekday(getEpochDay(localMs)), "short"),
    day: date.getUTCDate(),
    month: MONTH_NAMES[date.getUTCMonth()],
  });
}

/** Returns "Today", "Tomorrow" or the date. */
export function formatRelativeDate(
  localMs: number,
  nowLocalMs: number,
): string {
  const dayCount = getEpochDay(localMs) - getEpochDay(nowLocalMs);
  if (dayCount === 0 || dayCount === 1) {
    return i18n.t(dayCount === 0 ? "time.today" : "time.tomorrow");
  }
  return formatLocalDate(localMs);
}

/** Returns text such as "7 h 20 min" or "2 d 3 h". `durationMs` is rounded up to a whole minute. */
export function formatCountdown(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const dayCount = Math.floor(totalMinutes / (24 * 60));
  const parts = [
    { key: "time.days", count: dayCount },
    { key: "time.hours", count: Math.floor(totalMinutes / 60) % 24 },
    { key: "time.minutes", count: dayCount > 0 ? 0 : totalMinutes % 60 },
  ] as const;
  return parts
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => i18n.t(key, { count }))
    .join(" ");
}
