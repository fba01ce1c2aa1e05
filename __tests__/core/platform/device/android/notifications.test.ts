import {
  type AndroidAlarmDevice,
  createAndroidAlarmDevice,
} from "../../../../../test/android/createAndroidAlarmDevice";
import { AlarmDeviceDriver } from "../../../../../test/contracts/AlarmDeviceDriver";
import { buildLocalTimeEntry } from "../../../../../test/contracts/entryBuilders";

let driver: AlarmDeviceDriver<AndroidAlarmDevice>;
let device: AndroidAlarmDevice;

beforeEach(() => {
  driver = new AlarmDeviceDriver(createAndroidAlarmDevice);
  device = driver.device;
});

async function replaceSchedule(entries = [buildLocalTimeEntry()]) {
  await driver.systemAlarms.replaceSchedule(entries);
  await driver.advanceBy(0);
}

function listTriggers() {
  return [...device.notifee.storedTriggers.values()];
}

function listTriggerTimes() {
  return listTriggers()
    .map(({ trigger }) => new Date(trigger.timestamp).toISOString())
    .sort();
}

function listAlerts() {
  return [...device.system.alerts.values()];
}

describe("notifee triggers", () => {
  it("has one trigger for each alarm", async () => {
    await replaceSchedule([
      buildLocalTimeEntry(),
      buildLocalTimeEntry({ alarmId: "alarm-b", hour: 9 }),
    ]);

    expect(listTriggerTimes()).toEqual([
      "2027-01-11T07:00:00.000Z",
      "2027-01-11T09:00:00.000Z",
    ]);
  });

  it("replaces the trigger of a renamed alarm", async () => {
    await replaceSchedule();

    await replaceSchedule([buildLocalTimeEntry({ name: "Gym" })]);

    expect(listTriggers()).toMatchObject([{ notification: { title: "Gym" } }]);
  });

  it("escapes HTML in the title", async () => {
    await replaceSchedule([buildLocalTimeEntry({ name: "<b>R&D" })]);

    expect(listTriggers()[0].notification.title).toBe("&lt;b&gt;R&amp;D");
  });

  it("restores the trigger of an alarm that is deleted and restored", async () => {
    await replaceSchedule();
    await replaceSchedule([]);

    await replaceSchedule();

    expect(listTriggers()).toHaveLength(1);
  });

  it("leaves a reminder's trigger alone", async () => {
    await replaceSchedule();
    device.notifee.createTrigger({
      notification: { id: "reminder:check" },
      trigger: { type: 0, timestamp: Date.now() + 60_000 },
    });

    await replaceSchedule([]);

    expect(listTriggers()).toMatchObject([
      { notification: { id: "reminder:check" } },
    ]);
  });

  it("changes nothing after a relaunch with the same schedule", async () => {
    await replaceSchedule();
    const mutationCount = device.getMutationCount();
    device.terminateApp();

    driver.launchApp();
    await replaceSchedule();

    expect(device.getMutationCount()).toBe(mutationCount);
  });

  it("schedules the refire and the next day from the headless task", async () => {
    await replaceSchedule();
    device.terminateApp();

    await driver.advanceTo("2027-01-11T07:00:00Z");

    expect(listTriggerTimes()).toEqual([
      "2027-01-11T07:00:30.000Z",
      "2027-01-12T07:00:00.000Z",
    ]);
  });

  it("makes one native call for each challenge input", async () => {
    await driver.startRinging();
    await driver.advanceBy(1000);
    driver.beforeNativeCall = jest.fn();

    await driver.alarmSound.pause(Date.now() + 30_000, "solving");
    await driver.advanceBy(0);

    expect(driver.beforeNativeCall).toHaveBeenCalledTimes(1);
  });

  it("skips a trigger whose time passes during the call", async () => {
    await driver.advanceBy(0);
    driver.beforeNativeCall = (methodName) => {
      if (methodName === "notifee.getTriggerNotifications") {
        jest.setSystemTime(Date.parse("2027-01-11T07:00:00Z"));
      }
    };

    await replaceSchedule();

    expect(driver.reportedErrors).toEqual([]);
  });

  it("reports a rejected cancellation", async () => {
    await replaceSchedule();
    device.faults.isNotifeeCancelRejected = true;

    await replaceSchedule([]);

    expect(driver.reportedErrors).toHaveLength(1);
  });

  it("retries a rejected cancellation with the next schedule", async () => {
    await replaceSchedule();
    device.faults.isNotifeeCancelRejected = true;
    await replaceSchedule([]);
    device.faults.isNotifeeCancelRejected = false;

    await replaceSchedule([]);

    expect(listTriggers()).toEqual([]);
  });
});

describe("full-screen alert", () => {
  beforeEach(async () => {
    await replaceSchedule();
    device.setAppForeground(false);
  });

  it.each([false, true])(
    "launches once when isNotifeeDeliveredFirst is %s",
    async (isNotifeeDeliveredFirst) => {
      device.faults.isNotifeeDeliveredFirst = isNotifeeDeliveredFirst;

      await driver.advanceTo("2027-01-11T07:00:29Z");

      expect(device.system.fullScreenLaunchCount).toBe(1);
    },
  );

  it("keeps a due trigger that is delivered after the change event", async () => {
    driver.setClock("2027-01-11T07:00:00Z");

    await driver.advanceBy(0);

    expect(listAlerts()).toMatchObject([{ source: "notifee" }]);
  });

  it.each([
    "areNotifeeAlertsLost",
    "areNotifeeEventsLost",
    "isNotifeeDeliveredFirst",
  ] as const)("launches at every refire while %s", async (faultName) => {
    device.faults[faultName] = true;
    device.terminateApp();

    await driver.advanceTo("2027-01-11T07:01:03Z");

    expect(device.system.fullScreenLaunchCount).toBe(3);
  });

  it("has a native Stop button after 3 s", async () => {
    await driver.advanceTo("2027-01-11T07:00:03Z");

    expect(listAlerts()).toMatchObject([{ title: "Work", source: "kotlin" }]);
  });

  it.each([
    ["Stop", false],
    ["Solve to turn off", true],
  ])("after notifee's %s button, audible is %s", async (title, expected) => {
    device.terminateApp();
    await driver.advanceTo("2027-01-11T07:00:01Z");

    device.notifee.pressAction(title);
    await driver.advanceBy(0);

    expect(device.isAudible()).toBe(expected);
  });

  it("does not stay over the open app", async () => {
    device.setAppForeground(true);

    await driver.advanceTo("2027-01-11T07:00:05Z");

    expect(listAlerts()).toEqual([]);
  });

  it("is removed when a missed occurrence's trigger fires after a boot", async () => {
    device.powerOff();
    await driver.advanceTo("2027-01-11T10:00:00Z");

    device.powerOn();
    await driver.advanceBy(0);

    expect(listAlerts()).toEqual([]);
  });
});
