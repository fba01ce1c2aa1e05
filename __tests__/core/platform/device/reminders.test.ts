import {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
} from "@notifee/react-native";
import { Platform } from "react-native";

import { createReminders } from "../../../../src/core/platform/device/reminders";
import { FakeReminderNotifee } from "../../../../test/fakes/FakeReminderNotifee";

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);

const REMINDER = {
  id: "wakeUpCheck",
  showAtMs: 300_000,
  title: "Still awake?",
  body: "Tap to confirm.",
};

let nowMs;
let notifee;
let reminders;
const clock = { getNowMs: () => nowMs };

function advanceClockTo(timestampMs) {
  nowMs = timestampMs;
  notifee.deliverDueTriggers();
}

function listDisplayedNotifications() {
  return [...notifee.displayedNotifications.values()];
}

function listTriggers() {
  return [...notifee.triggers.values()].map(({ trigger }) => trigger);
}

async function showReminder(reminder = REMINDER) {
  await reminders.replaceReminders([reminder]);
  advanceClockTo(reminder.showAtMs);
  return listDisplayedNotifications()[0];
}

beforeEach(() => {
  jest.restoreAllMocks();
  nowMs = 0;
  notifee = new FakeReminderNotifee(clock);
  reminders = createReminders(notifee, clock);
});

describe("a reminder's notification", () => {
  it("shows the title and body", async () => {
    expect(await showReminder()).toMatchObject({
      title: REMINDER.title,
      body: REMINDER.body,
    });
  });

  it("has an id with the reminder prefix", async () => {
    expect((await showReminder()).id).toMatch(/^reminder:/);
  });

  it("opens the app on a tap", async () => {
    expect((await showReminder()).android.pressAction).toEqual({
      id: "default",
    });
  });

  it("uses its own heads-up channel without sound", async () => {
    const { android } = await showReminder();

    expect(notifee.channels.get(android.channelId)).toEqual({
      id: "reminders",
      name: "Reminders",
      importance: AndroidImportance.HIGH,
    });
  });

  it.each([
    ["android", "&lt;b&gt; &amp; co"],
    ["ios", "<b> & co"],
  ])("encodes markup on %s as %s", async (platform, expectedBody) => {
    jest.replaceProperty(Platform, "OS", platform);

    const { body } = await showReminder({ ...REMINDER, body: "<b> & co" });

    expect(body).toBe(expectedBody);
  });
});

describe("replaceReminders", () => {
  it("uses the alarm type that Doze never defers", async () => {
    await reminders.replaceReminders([REMINDER]);

    expect(listTriggers()).toMatchObject([
      { alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    ]);
  });

  it.each([0, 1])(
    "skips a reminder that was due %i ms ago",
    async (elapsedMs) => {
      advanceClockTo(REMINDER.showAtMs + elapsedMs);

      await reminders.replaceReminders([REMINDER]);

      expect(listTriggers()).toEqual([]);
    },
  );

  it("schedules nothing on an unchanged call", async () => {
    await reminders.replaceReminders([REMINDER]);

    await reminders.replaceReminders([{ ...REMINDER }]);

    expect(notifee.createdTriggerCount).toBe(1);
  });

  it("replaces the trigger of an edited reminder", async () => {
    await reminders.replaceReminders([REMINDER]);

    await reminders.replaceReminders([{ ...REMINDER, showAtMs: 600_000 }]);

    expect(listTriggers()).toMatchObject([{ timestamp: 600_000 }]);
  });

  it("keeps a displayed reminder that is still listed", async () => {
    await showReminder();

    await reminders.replaceReminders([REMINDER]);

    expect(listDisplayedNotifications()).toHaveLength(1);
  });

  it("removes a reminder that an earlier process displayed", async () => {
    await showReminder();

    await createReminders(notifee, clock).replaceReminders([]);

    expect(listDisplayedNotifications()).toEqual([]);
  });

  it("removes a reminder that an earlier process scheduled", async () => {
    await reminders.replaceReminders([REMINDER]);

    await createReminders(notifee, clock).replaceReminders([]);

    expect(listTriggers()).toEqual([]);
  });

  it("removes a trigger that notifee does not list yet", async () => {
    await reminders.replaceReminders([REMINDER]);
    jest.spyOn(notifee, "getTriggerNotificationIds").mockResolvedValueOnce([]);

    await reminders.replaceReminders([]);

    expect(listTriggers()).toEqual([]);
  });

  it("restores a reminder after a force stop", async () => {
    await reminders.replaceReminders([REMINDER]);
    notifee.forceStopApp();

    await createReminders(notifee, clock).replaceReminders([REMINDER]);
    advanceClockTo(REMINDER.showAtMs);

    expect(listDisplayedNotifications()).toHaveLength(1);
  });

  it("keeps notifications that are not reminders", async () => {
    await notifee.createTriggerNotification(
      { id: "alarm:1" },
      { timestamp: 1 },
    );
    await notifee.createTriggerNotification(
      { id: "alarm:2" },
      { timestamp: 2 },
    );
    advanceClockTo(1);

    await reminders.replaceReminders([]);

    expect(listDisplayedNotifications()).toEqual([{ id: "alarm:1" }]);
    expect(listTriggers()).toEqual([{ timestamp: 2 }]);
  });

  it("applies concurrent calls in order", async () => {
    await Promise.all([
      reminders.replaceReminders([REMINDER]),
      reminders.replaceReminders([]),
    ]);

    expect(listTriggers()).toEqual([]);
  });

  it("retries a rejected reminder on the next call", async () => {
    jest
      .spyOn(notifee, "createTriggerNotification")
      .mockRejectedValueOnce(new Error("Database is locked"));
    await expect(reminders.replaceReminders([REMINDER])).rejects.toThrow(
      "Database is locked",
    );

    await reminders.replaceReminders([REMINDER]);

    expect(listTriggers()).toHaveLength(1);
  });
});

describe("requestPermission", () => {
  it.each([
    ["AUTHORIZED", true],
    ["DENIED", false],
  ])("maps status %s to %s", async (statusName, expected) => {
    notifee.authorizationStatus = AuthorizationStatus[statusName];

    expect(await reminders.requestPermission()).toBe(expected);
  });

  it("resolves false when the reminder channel is blocked", async () => {
    notifee.blockedChannelIds.add("reminders");

    expect(await reminders.requestPermission()).toBe(false);
  });
});
