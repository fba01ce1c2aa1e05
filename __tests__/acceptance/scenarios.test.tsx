import { screen } from "@testing-library/react-native";

import { selectWheelItem } from "../../test/alarmScreens";
import { buildAlarm, buildDraft, EVERY_DAY } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { launchRinging, launchServices } from "../../test/launchServices";
import {
  advanceBy,
  advanceTo,
  pressControl,
  renderApp,
  renderRingingApp,
} from "../../test/renderApp";
import {
  pressSystemBack,
  setAppState,
  tapWidget,
} from "../../test/systemEvents";
import { solvePassword } from "../../test/typePhrase";

const settings = { firstAlarmTested: true };

it("rings a Tuesday and Wednesday alarm on each of its days after a kill", async () => {
  const firstApp = await launchServices(
    createTestPhone({ now: "2027-01-11T10:15:00Z" }),
  );
  await firstApp.commands.saveAlarm(
    "alarm-a",
    buildDraft({ hour: 22, minute: 16, repeatDays: [2, 3] }),
  );
  const app = await firstApp.restartApp("2027-01-12T22:16:00Z");

  await app.solveChallenge();
  await app.advanceTo("2027-01-14T00:00:00Z");
  await app.solveChallenge();
  await app.advanceTo("2027-01-20T00:00:00Z");

  expect(app.getState().ringSessions.map(({ firedAt }) => firedAt)).toEqual([
    "2027-01-12T22:16:00.000Z",
    "2027-01-13T22:16:00.000Z",
    "2027-01-19T22:16:00.000Z",
  ]);
});

it("says that 07:30, saved at 07:30:20, rings tomorrow", async () => {
  await renderApp(createTestPhone({ now: "2027-01-11T07:30:20Z", settings }));
  await pressControl("Create alarm");
  selectWheelItem("Minute", "30");

  await pressControl("Save");

  expect(screen.getByText("Tomorrow, 07:30")).toBeVisible();
});

it("moves the schedule and the header with a zone change in a living process", async () => {
  const alarm = buildAlarm({
    repeatDays: EVERY_DAY,
    updatedAt: "2027-01-11T12:00:00Z",
  });
  const { scheduler, timeZone } = await renderApp(
    createTestPhone({ now: "2027-01-11T18:00:00Z", alarms: [alarm] }),
  );

  timeZone.setZone("Europe/Berlin");
  await setAppState("active");

  expect(scheduler.getWidgetSnapshot().nextFireAt).toBe(
    "2027-01-12T06:00:00.000Z",
  );
  expect(screen.getByText("12 h")).toBeVisible();
});

it("rings the same session after a power cycle, with the next day scheduled", async () => {
  const firstApp = await launchRinging({
    alarms: [buildAlarm({ repeatDays: EVERY_DAY })],
  });
  const { id } = firstApp.getActiveSession();

  const app = await firstApp.restartApp("2027-01-11T07:04:00Z");

  expect(app.getActiveSession()).toMatchObject({ id, state: "ringing" });
  expect(app.getNextFireAt()).toBe("2027-01-12T07:00:00.000Z");
});

describe("two alarms one minute apart", () => {
  beforeEach(async () => {
    await renderRingingApp({
      alarms: [
        buildAlarm(),
        buildAlarm({ id: "alarm-b", minute: 1, name: "Second" }),
      ],
    });
    await advanceTo("2027-01-11T07:02:00Z");
    await solvePassword();
  });

  it("ring the second after the first is solved", () => {
    expect(screen.getByRole("heading", { name: "Second" })).toBeVisible();
    expect(screen.queryByText("Good morning")).toBeNull();
  });

  it("end with Good morning after the second is solved", async () => {
    await solvePassword();

    expect(screen.getByText("Good morning")).toBeVisible();
  });
});

it("leaves a one-time alarm scheduled after its test is solved", async () => {
  const { scheduler } = await renderApp(
    createTestPhone({ alarms: [buildAlarm({ hour: 4, minute: 45 })] }),
  );
  await pressControl(/^04:45/);
  await pressControl("Test");
  await advanceBy(10_000);

  await solvePassword();

  expect(scheduler.getWidgetSnapshot().nextFireAt).toBe(
    "2027-01-12T04:45:00.000Z",
  );
});

it("replaces Snake practice with the Ringing Screen", async () => {
  await renderApp(createTestPhone({ alarms: [buildAlarm()] }));
  await pressControl("Add alarm");
  await pressControl(/^Challenge/);
  await pressControl(/^Snake/, "radio");
  await pressControl("Try");

  await advanceTo("2027-01-11T07:00:00Z");

  expect(screen.getByRole("button", { name: "Stop" })).toBeVisible();
  expect(
    screen.queryByText("Practice", { includeHiddenElements: true }),
  ).toBeNull();
});

it.each([
  ["Back", pressSystemBack],
  ["Home", () => setAppState("background")],
  ["the widget", tapWidget],
])("keeps ringing after %s", async (_exitName, attemptExit) => {
  const { scheduler } = await renderRingingApp();

  await attemptExit();

  expect(screen.getByRole("button", { name: "Stop" })).toBeVisible();
  expect(scheduler.isAudible()).toBe(true);
});

it.each([
  ["12", "05", "AM", 0],
  ["12", "05", "PM", 12],
  ["7", "30", "PM", 19],
])(
  "keeps %s:%s %s at hour %i when it is saved again on a 24-hour clock",
  async (hourText, minuteText, period, expectedHour) => {
    const phone = createTestPhone({ settings });
    phone.clock.uses24HourClock = () => false;
    await renderApp(phone);
    await pressControl("Create alarm");
    selectWheelItem("Hour", hourText);
    selectWheelItem("Minute", minuteText);
    selectWheelItem("AM or PM", period);
    await pressControl("Save");

    phone.clock.uses24HourClock = () => true;
    await setAppState("active");
    await pressControl(/^\d\d:\d\d, Alarm/);
    await pressControl("Save");

    expect(phone.storage.readField("alarms")).toMatchObject([
      { hour: expectedHour },
    ]);
  },
);

it("schedules 13 of 14 stored alarms and shows a notice when one has hour 99", async () => {
  const alarms = Array.from({ length: 14 }, (_, index) =>
    buildAlarm({ id: `alarm-${index}`, hour: index === 5 ? 99 : index + 7 }),
  );

  const { scheduler } = await renderApp(createTestPhone({ alarms }));

  expect(scheduler.state.entries).toHaveLength(13);
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn't be read/);
});
