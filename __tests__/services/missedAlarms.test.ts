import { buildAlarm, EVERY_DAY } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { launchRinging, launchServices } from "../../test/launchServices";

const alarm = buildAlarm({ repeatDays: EVERY_DAY });

it.each([
  ["2027-01-11T08:00:00Z", null],
  ["2027-01-11T08:00:01Z", Date.parse("2027-01-11T07:00:00Z")],
])("after a power-on at %s has missedLocalMs %s", async (isoTime, expected) => {
  const app = await launchServices(createTestPhone({ alarms: [alarm] }));

  const { getState } = await app.restartApp(isoTime);

  expect(getState().alarms[0].missedLocalMs).toBe(expected);
});

it("does not report a solved occurrence after the history is cleared", async () => {
  const app = await launchRinging({ alarms: [alarm] });
  await app.solveChallenge();
  await app.commands.clearHistory();

  const { getState } = await app.restartApp("2027-01-11T12:00:00Z");

  expect(getState().alarms[0].missedLocalMs).toBeNull();
});

it("does not report a skipped occurrence", async () => {
  const app = await launchServices(createTestPhone({ alarms: [alarm] }));
  await app.commands.skipOccurrence(alarm);

  const { getState } = await app.restartApp("2027-01-11T12:00:00Z");

  expect(getState().alarms[0].missedLocalMs).toBeNull();
});
