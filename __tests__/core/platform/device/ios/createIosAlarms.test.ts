import { getEpochDay } from "../../../../../src/core/time/localTime";
import { AlarmDeviceDriver } from "../../../../../test/contracts/AlarmDeviceDriver";
import {
  buildInstantEntry,
  buildLocalTimeEntry,
} from "../../../../../test/contracts/entryBuilders";
import { createIosAlarmDevice } from "../../../../../test/ios/createIosAlarmDevice";

let driver: AlarmDeviceDriver<ReturnType<typeof createIosAlarmDevice>>;

beforeEach(() => {
  driver = new AlarmDeviceDriver(createIosAlarmDevice);
});

function recordNativeCalls() {
  const methodNames: string[] = [];
  driver.beforeNativeCall = (methodName) => methodNames.push(methodName);
  return methodNames;
}

describe("permission", () => {
  it("does not prompt when a schedule is sent", async () => {
    driver.device.alarmKit.authorizationState = "notDetermined";

    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);

    expect(await driver.systemAlarms.getPermissionStatus()).toBe(
      "notDetermined",
    );
  });

  it.each([
    ["authorized", "granted"],
    ["denied", "denied"],
  ] as const)("maps the answer %s to %s", async (promptAnswer, expected) => {
    Object.assign(driver.device.alarmKit, {
      authorizationState: "notDetermined",
      promptAnswer,
    });

    expect(await driver.systemAlarms.requestPermission()).toBe(expected);
  });

  it("lists a denial as a problem", async () => {
    driver.device.setPermissionGranted(false);

    expect(await driver.systemAlarms.listDeliveryChecks()).toContainEqual({
      condition: "alarmPermission",
      status: "problem",
    });
  });

  it("lists the volume as the only other check, with an unknown status", async () => {
    expect(await driver.systemAlarms.listDeliveryChecks()).toEqual([
      { condition: "alarmPermission", status: "ok" },
      { condition: "alarmVolume", status: "unknown" },
    ]);
  });

  it("opens the app's settings", async () => {
    await driver.systemAlarms.openSystemSettings();

    expect(driver.device.settingsOpenCount).toBe(1);
  });
});

describe("idle timer", () => {
  beforeEach(() => driver.startRinging());

  it("is disabled while an occurrence is open", () => {
    expect(driver.device.isIdleTimerDisabled).toBe(true);
  });

  it("is enabled after the dismissal", async () => {
    await driver.dismissFirstOccurrence();

    expect(driver.device.isIdleTimerDisabled).toBe(false);
  });
});

describe("native calls", () => {
  it("changes nothing at a relaunch with the same schedule", async () => {
    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
    const mutationCount = driver.device.getMutationCount();

    driver.launchApp();
    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);

    expect(driver.device.getMutationCount()).toBe(mutationCount);
  });

  it("changes nothing when a future activeFromMs is sent again", async () => {
    const entry = buildLocalTimeEntry({
      activeFromMs: Date.parse("2028-01-01"),
    });
    await driver.systemAlarms.replaceSchedule([entry]);
    const mutationCount = driver.device.getMutationCount();

    await driver.advanceBy(5000);
    await driver.systemAlarms.replaceSchedule([entry]);

    expect(driver.device.getMutationCount()).toBe(mutationCount);
  });

  it("schedules one refire per 25 s of continuous input", async () => {
    await driver.startRinging();
    const methodNames = recordNativeCalls();

    for (let elapsedSec = 0; elapsedSec < 60; elapsedSec++) {
      await driver.alarmSound.pause(Date.now() + 30_000, "solving");
      await driver.advanceBy(1000);
    }

    expect(
      methodNames.filter((name) => name === "scheduleSystemAlarm"),
    ).toHaveLength(3);
  });

  it("notifies once when the listener answers each change with more calls", async () => {
    driver.device.faults.changeEventCount = 2;
    const listener = jest.fn(() => driver.alarmSound.play("tone_lark.wav"));
    driver.systemAlarms.addChangeListener(listener);

    await driver.startRinging();
    await driver.advanceBy(60_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("an occurrence that is hours old at launch", () => {
  beforeEach(async () => {
    await driver.systemAlarms.replaceSchedule([
      buildLocalTimeEntry(),
      buildLocalTimeEntry({ alarmId: "alarm-b" }),
    ]);
    driver.device.terminateApp();
  });

  it("opens, with its duplicate, while its alert is on screen", async () => {
    await driver.advanceTo("2027-01-11T10:00:00Z");

    driver.launchApp();

    expect(await driver.listOpenOccurrences()).toHaveLength(2);
  });

  it("opens, with its duplicate, after a Stop", async () => {
    await driver.advanceTo("2027-01-11T10:00:00Z");
    driver.device.pressSystemStop();

    driver.launchApp();

    expect(await driver.listOpenOccurrences()).toHaveLength(2);
  });

  it("is missed when the app was hidden", async () => {
    driver.device.faults.isAppHidden = true;
    await driver.advanceTo("2027-01-11T10:00:00Z");

    driver.launchApp();

    expect(await driver.listOpenOccurrences()).toEqual([]);
  });
});

describe("schedule", () => {
  it("rings a wake-up check after a dismissal, with the app killed", async () => {
    await driver.startRinging();
    await driver.systemAlarms.replaceSchedule([
      buildLocalTimeEntry(),
      buildInstantEntry(Date.parse("2027-01-11T07:07:00Z")),
    ]);

    await driver.dismissFirstOccurrence();
    driver.device.terminateApp();

    expect(driver.device.getNextWakeMs()).toBe(
      Date.parse("2027-01-11T07:07:00Z"),
    );
  });

  it("has no watchdog on a skipped date", async () => {
    await driver.systemAlarms.replaceSchedule([
      buildLocalTimeEntry({ skippedEpochDay: getEpochDay(Date.now()) }),
    ]);

    expect(driver.device.getNextWakeMs()).toBe(
      Date.parse("2027-01-12T07:00:00Z"),
    );
  });

  it("does not sound a dismissed occurrence again after the zone moves back", async () => {
    await driver.startRinging();
    await driver.dismissFirstOccurrence();

    driver.setZone("Atlantic/Azores");
    await driver.advanceBy(0);

    expect(driver.device.getNextWakeMs()).toBe(
      Date.parse("2027-01-12T08:00:00Z"),
    );
  });

  it.each([
    ["paused", true],
    ["solving", false],
  ] as const)(
    "when a second alarm fires while %s, audible is %s",
    async (muteReason, expected) => {
      await driver.startRinging([
        buildLocalTimeEntry(),
        buildLocalTimeEntry({ alarmId: "alarm-b", minute: 1 }),
      ]);
      await driver.advanceBy(50_000);
      await driver.alarmSound.pause(Date.now() + 30_000, muteReason);

      await driver.advanceBy(10_000);

      expect(driver.device.isAudible()).toBe(expected);
    },
  );
});

describe("stored state", () => {
  it("silences a dismissed alarm when the write fails", async () => {
    await driver.startRinging();
    driver.beforeNativeCall = (methodName) => {
      if (methodName === "writeAdapterState") {
        throw new Error("writeAdapterState failed");
      }
    };

    await driver.dismissFirstOccurrence();

    expect(driver.device.getNextWakeMs()).toBe(
      Date.parse("2027-01-12T07:00:00Z"),
    );
  });

  it("keeps a dismissal whose second write was lost", async () => {
    await driver.startRinging();
    const openJson = driver.device.adapterFiles.get("openOccurrences");
    await driver.dismissFirstOccurrence();

    driver.device.adapterFiles.set("openOccurrences", openJson);
    driver.launchApp();

    expect(await driver.listOpenOccurrences()).toEqual([]);
  });

  it.each(["{", '[{"alarmId":1}]'])(
    "reports the value %s and reopens the due occurrence",
    async (valueJson) => {
      await driver.startRinging();

      driver.device.adapterFiles.set("openOccurrences", valueJson);
      driver.launchApp();

      expect(await driver.listOpenOccurrences()).toHaveLength(1);
      expect(driver.reportedErrors).toHaveLength(1);
    },
  );
});

it("accepts a schedule and reports the error when writeWidgetSnapshot rejects", async () => {
  const error = new Error("Injected failure");
  driver.beforeNativeCall = (methodName) => {
    if (methodName === "writeWidgetSnapshot") {
      throw error;
    }
  };

  const idsByAlarmId = await driver.systemAlarms.replaceSchedule([
    buildLocalTimeEntry(),
  ]);

  expect(idsByAlarmId["alarm-a"]).not.toHaveLength(0);
  expect(driver.reportedErrors).toContain(error);
});
