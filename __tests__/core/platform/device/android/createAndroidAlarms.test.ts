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

describe("sound service", () => {
  it("plays the entry's tone with its options", async () => {
    await driver.startRinging([
      buildLocalTimeEntry({
        ringtoneFile: "tone_dew.wav",
        vibrationEnabled: false,
        gradualVolumeEnabled: true,
      }),
    ]);

    expect(device.getServicePlayback()).toMatchObject({
      ringtoneResource: "tone_dew",
      isVibrating: false,
      isGradual: true,
    });
  });

  it("refires at full volume", async () => {
    await driver.startRinging([
      buildLocalTimeEntry({ gradualVolumeEnabled: true }),
    ]);

    device.pressSystemStop();
    await driver.advanceBy(30_000);

    expect(device.getServicePlayback()).toMatchObject({ isGradual: false });
  });

  it("sounds again within 30 s of a process death", async () => {
    await driver.startRinging();

    device.terminateApp();
    await driver.advanceBy(30_000);

    expect(device.isAudible()).toBe(true);
  });

  it("rings before the first unlock", async () => {
    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
    device.powerOff();

    device.powerOnLocked();
    await driver.advanceTo("2027-01-11T07:00:00Z");

    expect(device.isAudible()).toBe(true);
  });

  it("resumes an open occurrence at the launch after a force stop", async () => {
    await driver.startRinging();
    device.forceStopApp();
    await driver.advanceTo("2027-01-11T12:00:00Z");

    driver.launchApp();

    expect(device.isAudible()).toBe(true);
  });

  it("renews the dates of an unchanged schedule", async () => {
    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
    driver.setClock("2029-01-11T06:00:00Z");

    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
    await driver.advanceTo("2029-01-11T07:00:00Z");

    expect(device.isAudible()).toBe(true);
  });

  it("sends a schedule again after the native call rejected", async () => {
    await driver.advanceBy(0);
    driver.beforeNativeCall = jest.fn().mockImplementationOnce(() => {
      throw new Error("setAlarmClock failed");
    });
    await expect(
      driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]),
    ).rejects.toThrow();

    await driver.startRinging();

    expect(device.isAudible()).toBe(true);
  });
});

describe("fallback player", () => {
  it("stays silent while the service plays", async () => {
    await driver.startRinging();

    expect(device.getFallbackRingtoneFile()).toBeNull();
  });

  describe("with the service refused", () => {
    beforeEach(async () => {
      device.faults.isServiceStartRefused = true;
      await driver.startRinging([
        buildLocalTimeEntry({ ringtoneFile: "tone_dew.wav" }),
      ]);
    });

    it("plays the session's tone", () => {
      expect(device.getFallbackRingtoneFile()).toBe("tone_dew.wav");
    });

    it("plays again at the mute deadline", async () => {
      await driver.alarmSound.pause(Date.now() + 30_000, "paused");

      await driver.advanceBy(30_000);

      expect(device.getFallbackRingtoneFile()).toBe("tone_dew.wav");
    });

    it("stops in the background, where the notification sounds", async () => {
      device.setAppForeground(false);
      await driver.advanceBy(0);

      expect(device.getFallbackRingtoneFile()).toBeNull();
      expect(device.isAudible()).toBe(true);
    });
  });
});

describe("change events", () => {
  // One run comes from the first status that shows the ring.
  it.each([
    ["delivered", 0, 2],
    ["duplicated", 0, 3],
    ["lost", 5000, 1],
    ["late", 4000, 1],
    ["late", 5000, 2],
  ] as const)(
    "when %s, after %i ms a reconciling listener has run %i times",
    async (changeEvents, elapsedMs, expectedCount) => {
      device.faults.changeEvents = changeEvents;
      const listener = jest.fn(async () => {
        await driver.systemAlarms.listOccurrences();
        await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
        await driver.alarmSound.play("tone_lark.wav");
      });
      driver.systemAlarms.addChangeListener(listener);

      await driver.startRinging();
      await driver.advanceBy(elapsedMs);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("does not call a removed listener", async () => {
    const listener = jest.fn();
    const removeListener = driver.systemAlarms.addChangeListener(listener);

    removeListener();
    await driver.startRinging();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("Lock Screen", () => {
  it("is left after the last dismissal", async () => {
    await driver.startRinging();
    await driver.dismissFirstOccurrence();

    await driver.systemAlarms.leaveLockScreen();

    expect(device.coordinator.isShownOverLockScreen).toBe(false);
  });
});

describe("permissions", () => {
  it.each([
    [true, "granted"],
    [false, "denied"],
  ])(
    "when isPromptAccepted is %s, the request resolves with %s",
    async (isPromptAccepted, expected) => {
      device.system.failingConditions.add("notificationPermission");
      device.notifee.isPromptAccepted = isPromptAccepted;

      expect(await driver.systemAlarms.requestPermission()).toBe(expected);
    },
  );

  it("still sounds with notifications denied", async () => {
    device.system.failingConditions.add("notificationPermission");

    await driver.startRinging();

    expect(device.isAudible()).toBe(true);
  });

  it("refuses an entry without the exact alarm permission", async () => {
    device.setPermissionGranted(false);
    driver.launchApp();

    const idsByAlarmId = await driver.systemAlarms.replaceSchedule([
      buildLocalTimeEntry(),
    ]);

    expect(idsByAlarmId).toEqual({ "alarm-a": [] });
  });

  it("rings after a grant with the app closed", async () => {
    await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
    device.setPermissionGranted(false);

    device.setPermissionGranted(true);
    await driver.advanceTo("2027-01-11T07:00:00Z");

    expect(device.isAudible()).toBe(true);
  });

  it.each(["alarmPermission", "notificationPermission"] as const)(
    "opens the %s screen when that is missing",
    async (condition) => {
      device.system.failingConditions.add(condition);

      await driver.systemAlarms.openSystemSettings();

      expect(device.system.openedSettings).toEqual([condition]);
    },
  );

  it("opens the screen of a given condition", async () => {
    await driver.systemAlarms.openSystemSettings("alarmVolume");

    expect(device.system.openedSettings).toEqual(["alarmVolume"]);
  });

  it("lists a failing delivery check", async () => {
    device.system.failingConditions.add("doNotDisturb");

    expect(await driver.systemAlarms.listDeliveryChecks()).toContainEqual({
      condition: "doNotDisturb",
      status: "problem",
    });
  });
});
