import { buildAlarm, EVERY_DAY } from "../../test/builders";
import { launchRinging } from "../../test/launchServices";

async function launchSolved(wakeUpCheckEnabled = true) {
  const app = await launchRinging({
    alarms: [
      buildAlarm({
        wakeUpCheckEnabled,
        repeatDays: EVERY_DAY,
        challengeType: "ticTacToe",
      }),
    ],
  });
  await app.solveChallenge();
  return app;
}

it("schedules its reminder 5 minutes after the solve", async () => {
  const { phone } = await launchSolved();

  expect(phone.reminders.scheduledReminders).toMatchObject([
    { title: "Still awake?", showAtMs: Date.parse("2027-01-11T07:05:00Z") },
  ]);
});

it.each([
  [true, "2027-01-11T07:06:59Z", false],
  [true, "2027-01-11T07:07:00Z", true],
  [false, "2027-01-11T07:07:00Z", false],
])(
  "with the check %s and the app killed, at %s audible is %s",
  async (isEnabled, isoTime, expected) => {
    const app = await launchSolved(isEnabled);
    app.terminateApp();

    await app.advanceTo(isoTime);

    expect(app.phone.scheduler.isAudible()).toBe(expected);
  },
);

it("rings with the alarm's challenge", async () => {
  const app = await launchSolved();

  await app.advanceTo("2027-01-11T07:07:00Z");

  expect(app.getActiveSession()).toMatchObject({
    kind: "wakeUpCheck",
    challengeType: "ticTacToe",
  });
});

it("rings only once", async () => {
  const app = await launchSolved();
  await app.advanceTo("2027-01-11T07:07:00Z");

  await app.solveChallenge();
  await app.advanceTo("2027-01-11T07:30:00Z");

  expect(app.getActiveSession()).toBeNull();
});

it.each([
  ["2027-01-11T07:04:59Z", true],
  ["2027-01-11T07:05:00Z", false],
])("confirmed at %s, audible at 07:07 is %s", async (isoTime, expected) => {
  const app = await launchSolved();
  await app.advanceTo(isoTime);

  await app.commands.confirmAwake();
  await app.advanceTo("2027-01-11T07:07:00Z");

  expect(app.phone.scheduler.isAudible()).toBe(expected);
});

it.each(["deleteAlarm", "toggleAlarm"])(
  "is cancelled by %s",
  async (commandName) => {
    const app = await launchSolved();

    await app.commands[commandName]("alarm-a", false);

    expect(app.phone.scheduler.state.entries).toEqual([]);
    expect(app.phone.reminders.scheduledReminders).toEqual([]);
  },
);
