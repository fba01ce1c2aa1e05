import {
  formatRepeatDays,
  toggleWeekday,
} from "../../../../src/features/alarm/logic/repeatDays";

it.each([
  [[], "Once"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[0, 5, 6], "Fri–Sun"],
  [[0, 6], "Sat, Sun"],
  [[1, 3, 5], "Mon, Wed, Fri"],
])("formats %j as %s", (repeatDays, expected) => {
  expect(formatRepeatDays(repeatDays)).toBe(expected);
});

it.each([
  [3, [1, 3, 5]],
  [5, [1]],
])("toggles weekday %i in [1, 5] to %j", (weekday, expected) => {
  expect(toggleWeekday([1, 5], weekday)).toEqual(expected);
});
