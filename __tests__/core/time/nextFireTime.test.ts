import { createIanaTimeZone } from "../../../dev/fakes/ianaTimeZone";
import { getEpochDay } from "../../../src/core/time/localTime";
import { getNextFireTime } from "../../../src/core/time/nextFireTime";
import fireTimeCases from "../../../test/fixtures/fire-time-cases.json";

const LONDON = createIanaTimeZone("Europe/London");

describe("getNextFireTime", () => {
  it.each(fireTimeCases)(
    "fires $hour:$minute on $repeatDays at $expected from $now in $timeZone",
    ({ timeZone, now, expected, ...schedule }) => {
      const fireAtMs = getNextFireTime(
        schedule,
        Date.parse(now),
        createIanaTimeZone(timeZone),
      );

      expect(fireAtMs).toBe(Date.parse(expected));
    },
  );

  it("fires a weekly alarm one week after its skipped date", () => {
    const skippedEpochDay = getEpochDay(Date.parse("2027-01-18T00:00Z"));
    const schedule = { hour: 7, minute: 0, repeatDays: [1], skippedEpochDay };

    const fireAtMs = getNextFireTime(
      schedule,
      Date.parse("2027-01-11T07:01Z"),
      LONDON,
    );

    expect(fireAtMs).toBe(Date.parse("2027-01-25T07:00Z"));
  });

  it("rejects repeatDays without a valid weekday", () => {
    const schedule = { hour: 7, minute: 0, repeatDays: [9] };

    expect(() => getNextFireTime(schedule, 0, LONDON)).toThrow("received [9]");
  });
});
