import type { CreateAlarmDevice } from "./AlarmDevice";
import { AlarmDeviceDriver } from "./AlarmDeviceDriver";
import { buildLocalTimeEntry } from "./entryBuilders";

/** Declares the tests of `SystemAlarms` and `AlarmSound` that concern an open occurrence. */
export function describeRingContract(createDevice: CreateAlarmDevice) {
  describe("open occurrence", () => {
    let driver: AlarmDeviceDriver;

    beforeEach(async () => {
      driver = new AlarmDeviceDriver(createDevice);
      await driver.startRinging();
    });

    it.each([
      ["paused", 29_000, false],
      ["paused", 30_000, true],
      ["solving", 29_000, false],
      ["solving", 30_000, true],
    ] as const)(
      "muted as %s and killed, after %i ms audible is %s",
      async (muteReason, elapsedMs, expected) => {
        await driver.alarmSound.pause(Date.now() + 30_000, muteReason);
        driver.device.terminateApp();

        await driver.advanceBy(elapsedMs);

        expect(driver.device.isAudible()).toBe(expected);
      },
    );

    it("limits a mute to 30 s", async () => {
      await driver.alarmSound.pause(Date.now() + 600_000, "paused");

      await driver.advanceBy(30_000);

      expect(driver.device.isAudible()).toBe(true);
    });

    it("stays silent while the mute deadline moves", async () => {
      await driver.alarmSound.pause(Date.now() + 30_000, "solving");
      await driver.advanceBy(20_000);

      await driver.alarmSound.pause(Date.now() + 30_000, "solving");
      await driver.advanceBy(29_000);

      expect(driver.device.isAudible()).toBe(false);
    });

    it("sounds again on resume", async () => {
      await driver.alarmSound.pause(Date.now() + 30_000, "solving");

      await driver.alarmSound.resume();
      await driver.advanceBy(driver.device.resumeLatencyMs);

      expect(driver.device.isAudible()).toBe(true);
    });

    it.each([
      [29_000, false],
      [30_000, true],
    ])(
      "after a system Stop with the app killed, after %i ms audible is %s",
      async (elapsedMs, expected) => {
        driver.device.terminateApp();

        driver.device.pressSystemStop();
        await driver.advanceBy(elapsedMs);

        expect(driver.device.isAudible()).toBe(expected);
      },
    );

    it("lists a system Stop", async () => {
      driver.device.terminateApp();

      driver.device.pressSystemStop();
      driver.launchApp();

      expect(await driver.listOpenOccurrences()).toMatchObject([
        { stopTimestampsMs: [Date.now()] },
      ]);
    });

    it("keeps its refire when its entry is removed", async () => {
      await driver.alarmSound.pause(Date.now() + 30_000, "paused");

      await driver.systemAlarms.replaceSchedule([]);
      await driver.advanceBy(30_000);

      expect(driver.device.isAudible()).toBe(true);
    });

    it("stays open across a reboot of three hours", async () => {
      driver.device.powerOff();
      await driver.advanceTo("2027-01-11T10:00:00Z");

      driver.device.powerOn();
      driver.launchApp();

      expect(await driver.listOpenOccurrences()).toHaveLength(1);
    });

    it.each([
      ["2027-01-11T07:00:00Z", false],
      ["2027-01-11T07:16:00Z", false],
      ["2027-01-12T07:00:00Z", true],
    ])("after a dismissal, at %s audible is %s", async (isoTime, expected) => {
      await driver.dismissFirstOccurrence();
      driver.device.terminateApp();

      await driver.advanceTo(isoTime);

      expect(driver.device.isAudible()).toBe(expected);
    });

    it("remembers a dismissal after a relaunch", async () => {
      await driver.dismissFirstOccurrence();

      driver.device.terminateApp();
      driver.launchApp();

      expect(await driver.systemAlarms.listOccurrences()).toMatchObject([
        { dismissedAtMs: Date.now() },
      ]);
    });

    it("does not reopen after a dismissal when the zone moves back", async () => {
      await driver.dismissFirstOccurrence();

      driver.setZone("Atlantic/Azores");
      await driver.advanceTo("2027-01-11T08:00:05Z");

      expect(await driver.listOpenOccurrences()).toEqual([]);
    });

    it.each([
      ["2027-01-11T06:30:00Z", 0],
      ["2027-01-11T03:00:00Z", 1],
    ])(
      "after a dismissal and a clock change to %s, fires %i more times",
      async (isoTime, expectedCount) => {
        await driver.dismissFirstOccurrence();

        driver.setClock(isoTime);
        await driver.systemAlarms.listOccurrences();
        await driver.advanceTo("2027-01-11T07:00:05Z");

        expect(await driver.listOpenOccurrences()).toHaveLength(expectedCount);
      },
    );
  });

  describe("two occurrences at one time", () => {
    it("sounds until the second is dismissed", async () => {
      const driver = new AlarmDeviceDriver(createDevice);
      await driver.startRinging([
        buildLocalTimeEntry(),
        buildLocalTimeEntry({ alarmId: "alarm-b" }),
      ]);
      await driver.alarmSound.pause(Date.now() + 30_000, "solving");

      await driver.dismissFirstOccurrence();
      await driver.advanceBy(driver.device.resumeLatencyMs);

      expect(driver.device.isAudible()).toBe(true);
    });
  });
}
