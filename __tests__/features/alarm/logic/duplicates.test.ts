import { FakeTimeZone } from "../../../../dev/fakes/FakeTimeZone";
import { hasDuplicate } from "../../../../src/features/alarm/logic/duplicates";
import { buildDraft, START_TIME } from "../../../../test/builders";

it.each([
  [{ repeatDays: [1, 2] }, { repeatDays: [2, 3] }, true],
  [{ repeatDays: [1, 2] }, { repeatDays: [3] }, false],
  [{ repeatDays: [1] }, { repeatDays: [1], minute: 1 }, false],
  [{}, {}, true],
  [{}, { repeatDays: [1] }, true],
  [{}, { repeatDays: [2] }, false],
])("on Monday morning, %j duplicating %j is %s", (first, second, expected) => {
  const isDuplicate = hasDuplicate(
    buildDraft(first),
    [buildDraft(second)],
    Date.parse(START_TIME),
    new FakeTimeZone("Europe/London"),
  );

  expect(isDuplicate).toBe(expected);
});
