import fc from "fast-check";

import { DAY_MS, MINUTE_MS } from "./model/ZoneCalendar";

/** The dates of 2027 on which each zone changes its offset, or any date if it has none. */
const TRANSITION_DATES_BY_ZONE = {
  "Europe/London": ["2027-03-28", "2027-10-31"],
  "Europe/Berlin": ["2027-03-28", "2027-10-31"],
  "America/New_York": ["2027-03-14", "2027-11-07"],
  // Changes at midnight.
  "America/Santiago": ["2027-04-04", "2027-09-05"],
  // Changes by 30 minutes.
  "Australia/Lord_Howe": ["2027-04-04", "2027-10-03"],
  "Asia/Kathmandu": ["2027-12-31"],
  // 25 hours apart, on either side of the date line.
  "Pacific/Kiritimati": ["2027-02-28"],
  "Pacific/Pago_Pago": ["2027-06-30"],
};

export const ZONE_NAMES = Object.keys(TRANSITION_DATES_BY_ZONE);

const TRANSITIONS = Object.entries(TRANSITION_DATES_BY_ZONE).flatMap(
  ([zoneName, dates]) => dates.map((date) => ({ zoneName, date })),
);

export interface StartCondition {
  zoneName: string;
  startTime: string;
}

/** Starts a run one to four days before a daylight saving change. */
export const startConditionArbitrary: fc.Arbitrary<StartCondition> = fc
  .tuple(fc.constantFrom(...TRANSITIONS), fc.nat((3 * DAY_MS) / MINUTE_MS))
  .map(([{ zoneName, date }, minuteCount]) => ({
    zoneName,
    startTime: new Date(
      Date.parse(date) - DAY_MS - minuteCount * MINUTE_MS,
    ).toISOString(),
  }));
