import {
  formatCountdown,
  formatRelativeDate,
  formatTimeOfDay,
} from "../../../src/core/time/timeText";

it.each([
  [0, false, "12:05 AM"],
  [12, false, "12:05 PM"],
  [19, false, "7:05 PM"],
  [0, true, "00:05"],
  [19, true, "19:05"],
])(
  "formats hour %i with uses24HourClock %s as %s",
  (hour, uses24HourClock, expected) => {
    expect(formatTimeOfDay({ hour, minute: 5 }, uses24HourClock)).toBe(
      expected,
    );
  },
);

it.each([
  [0.01, "1 min"],
  [59.5, "1 h"],
  [440, "7 h 20 min"],
  [1440, "1 d"],
  [3075, "2 d 3 h"],
])("formats a countdown of %f minutes as %s", (minuteCount, expected) => {
  expect(formatCountdown(minuteCount * 60_000)).toBe(expected);
});

it.each([
  ["2027-01-11T23:59Z", "Today"],
  ["2027-01-12T00:00Z", "Tomorrow"],
  ["2027-01-13T00:00Z", "Wed 13 Jan"],
])("formats %s on Monday 11 as %s", (localTime, expected) => {
  expect(
    formatRelativeDate(Date.parse(localTime), Date.parse("2027-01-11T23:00Z")),
  ).toBe(expected);
});
