import { getEpochDay } from "../../src/core/time/localTime";
import type { CreateAlarmDevice } from "./AlarmDevice";
import { AlarmDeviceDriver } from "./AlarmDeviceDriver";
import { buildInstantEntry, buildLocalTimeEntry } from "./entryBuilders";

/** Declares the tests of `SystemAlarms` that concern when an occurrence fires. */
export function describeScheduleContract(createDevice: CreateAlarmDevice) {
  describe("schedule", () => {
    let driver: AlarmDeviceDriver;

    beforeEach(async () => {
      driver = new AlarmDeviceDriver(createDevice);
      await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);
    });

    it("returns a system alarm id for an accepted entry", async () => {
      const idsByAlarmId = await driver.systemAlarms.replaceSchedule([
        buildLocalTimeEntry(),
      ]);

      expect(idsByAlarmId["alarm-a"]).not.toHaveLength(0);
    });

    it.each([
      ["2027-01-11T06:59:59Z", false],
      ["2027-01-11T07:00:00Z", true],
    ])(
      "with the app killed, at %s audible is %s",
      async (isoTime, expected) => {
        driver.device.terminateApp();

        await driver.advanceTo(isoTime);

        expect(driver.device.isAudible()).toBe(expected);
      },
    );

    it("lists the occurrence after a relaunch", async () => {
      const fireAtMs = Date.parse("2027-01-11T07:00:00Z");
      driver.device.terminateApp();
      await driver.advanceTo("2027-01-11T07:01:00Z");

      driver.launchApp();

      expect(await driver.systemAlarms.listOccurrences()).toEqual([
        {
          occurrenceId: `alarm-a@${fireAtMs}`,
          alarmId: "alarm-a",
          fireAtMs,
          stopTimestampsMs: [],
          dismissedAtMs: null,
        },
      ]);
    });

    it("calls the change listener when an alarm fires", async () => {
      await driver.advanceTo("2027-01-11T06:59:00Z");
      const listener = jest.fn();
      driver.systemAlarms.addChangeListener(listener);

      await driver.advanceTo("2027-01-11T07:00:00Z");

      expect(listener).toHaveBeenCalled();
    });

    it("changes nothing when the same schedule is sent again", async () => {
      const mutationCount = driver.device.getMutationCount();
      await driver.advanceBy(60_000);

      await driver.systemAlarms.listOccurrences();
      await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);

      expect(driver.device.getMutationCount()).toBe(mutationCount);
    });

    it("does not ring a removed entry", async () => {
      await driver.systemAlarms.replaceSchedule([]);

      await driver.advanceTo("2027-01-11T07:16:00Z");

      expect(driver.device.isAudible()).toBe(false);
    });

    it("does not fire an occurrence from before activeFromMs", async () => {
      await driver.systemAlarms.replaceSchedule([
        buildLocalTimeEntry({ hour: 5, minute: 59 }),
      ]);

      expect(await driver.listOpenOccurrences()).toEqual([]);
    });

    it("rings an instant entry", async () => {
      await driver.systemAlarms.replaceSchedule([
        buildInstantEntry(Date.now() + 10_000),
      ]);

      await driver.advanceBy(10_000);

      expect(driver.device.isAudible()).toBe(true);
    });

    it.each([
      ["2027-01-11T07:00:00Z", false],
      ["2027-01-18T07:00:00Z", true],
    ])(
      "with Monday 11 skipped and the app killed, at %s audible is %s",
      async (isoTime, expected) => {
        const entry = buildLocalTimeEntry({
          repeatDays: [1],
          skippedEpochDay: getEpochDay(Date.now()),
        });
        await driver.systemAlarms.replaceSchedule([entry]);
        driver.device.terminateApp();

        await driver.advanceTo(isoTime);

        expect(driver.device.isAudible()).toBe(expected);
      },
    );

    it("follows a zone change with the app killed", async () => {
      await driver.systemAlarms.replaceSchedule([
        buildLocalTimeEntry({ hour: 9 }),
      ]);
      driver.device.terminateApp();

      driver.setZone("Europe/Berlin");
      await driver.advanceTo("2027-01-11T08:00:00Z");

      expect(driver.device.isAudible()).toBe(true);
    });

    it.each([
      ["2027-01-11T08:00:00Z", 1],
      ["2027-01-11T08:00:01Z", 0],
    ])(
      "after a power-on at %s has %i open occurrences",
      async (isoTime, expectedCount) => {
        driver.device.powerOff();
        await driver.advanceTo(isoTime);

        driver.device.powerOn();
        driver.launchApp();

        expect(await driver.listOpenOccurrences()).toHaveLength(expectedCount);
      },
    );

    it("shows the next occurrence in the widget", () => {
      expect(driver.device.getWidgetSnapshot()).toEqual({
        nextFireAt: "2027-01-11T07:00:00.000Z",
        name: "Work",
      });
    });

    it("moves the widget to the following occurrence with the app killed", async () => {
      driver.device.terminateApp();

      await driver.advanceTo("2027-01-11T07:00:01Z");

      expect(driver.device.getWidgetSnapshot().nextFireAt).toBe(
        "2027-01-12T07:00:00.000Z",
      );
    });

    it("leaves an instant entry out of the widget", async () => {
      await driver.systemAlarms.replaceSchedule([
        buildInstantEntry(Date.now() + 10_000),
      ]);

      expect(driver.device.getWidgetSnapshot()).toEqual({
        nextFireAt: null,
        name: "",
      });
    });

    it("empties the widget while the permission is denied", async () => {
      driver.device.terminateApp();
      driver.device.setPermissionGranted(false);
      driver.launchApp();

      await driver.systemAlarms.replaceSchedule([buildLocalTimeEntry()]);

      expect(driver.device.getWidgetSnapshot().nextFireAt).toBeNull();
    });
  });
}
