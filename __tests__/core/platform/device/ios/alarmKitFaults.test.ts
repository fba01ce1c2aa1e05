import { AlarmDeviceDriver } from "../../../../../test/contracts/AlarmDeviceDriver";
import { buildLocalTimeEntry } from "../../../../../test/contracts/entryBuilders";
import { createIosAlarmDevice } from "../../../../../test/ios/createIosAlarmDevice";

type IosDevice = ReturnType<typeof createIosAlarmDevice>;

let driver: AlarmDeviceDriver<IosDevice>;
let device: IosDevice;

beforeEach(() => {
  driver = new AlarmDeviceDriver(createIosAlarmDevice);
  device = driver.device;
});

describe("with the app killed while ringing", () => {
  beforeEach(async () => {
    await driver.startRinging();
    device.terminateApp();
  });

  it.each([{ intentRunCount: 0 }, { failsIntentSchedule: true }])(
    "a watchdog rings after a Stop with %j",
    async (faults) => {
      Object.assign(device.faults, faults);

      device.pressSystemStop();
      await driver.advanceTo("2027-01-11T07:05:00Z");

      expect(device.isAudible()).toBe(true);
    },
  );

  it("a watchdog remains after 20 minutes of Stops", async () => {
    for (let stopCount = 0; stopCount < 40; stopCount++) {
      device.pressSystemStop();
      await driver.advanceBy(31_000);
    }
    device.faults.intentRunCount = 0;

    device.pressSystemStop();
    await driver.advanceBy(5 * 60_000);

    expect(device.isAudible()).toBe(true);
  });

  it("an abandoned Solve rings again after 30 s", () => {
    device.pressSystemSolve();

    expect(device.getNextWakeMs()).toBe(Date.now() + 30_000);
  });

  it("a duplicated intent counts as one Stop", async () => {
    device.faults.intentRunCount = 2;

    device.pressSystemStop();
    driver.launchApp();

    expect(await driver.listOpenOccurrences()).toMatchObject([
      { stopTimestampsMs: [Date.now()] },
    ]);
  });
});

describe("with the app running while ringing", () => {
  beforeEach(() => driver.startRinging());

  it.each([
    [{}, 3000],
    [{ changeEventCount: 2 }, 3000],
    [{ changeEventDelayMs: 10_000 }, 13_000],
    [{ changeEventCount: 0 }, 23_000],
  ])(
    "a swiped banner with %j rings again in %i ms",
    async (faults, delayMs) => {
      Object.assign(device.faults, { intentRunCount: 0 }, faults);

      device.pressSystemStop();
      await driver.advanceBy(delayMs);

      expect(device.alarmKit.isAudible()).toBe(true);
    },
  );

  it("an intent that follows its change event still pauses", async () => {
    device.faults.intentDelayMs = 1000;

    device.pressSystemStop();
    await driver.advanceBy(30_000);

    expect(device.isAudible()).toBe(false);
  });

  it("an alert silenced by the side button is replaced on entering the background", async () => {
    await driver.advanceBy(10_000);

    device.alarmKit.silenceAlert();
    device.setAppForeground(false);
    await driver.advanceBy(3000);

    expect(device.isAudible()).toBe(true);
  });

  it("alarms that disappear are scheduled again", async () => {
    device.alarmKit.removeAllAlarms();

    await driver.advanceBy(23_000);

    expect(device.alarmKit.isAudible()).toBe(true);
  });

  it("the alert keeps sounding when the refire is refused", async () => {
    device.faults.failsSchedule = true;

    await driver.alarmSound.pause(Date.now() + 30_000, "paused");

    expect(device.alarmKit.isAudible()).toBe(true);
  });

  it("a dismissal completes by itself after a failed list", async () => {
    const [{ occurrenceId }] = await driver.listOpenOccurrences();
    device.faults.failsList = true;
    await expect(
      driver.systemAlarms.dismissOccurrence(occurrenceId),
    ).rejects.toThrow();

    device.faults.failsList = false;
    await driver.advanceBy(2000);

    expect(device.isAudible()).toBe(false);
  });

  it("an intent replayed after the dismissal leaves no refire", async () => {
    device.pressSystemStop();
    await driver.dismissFirstOccurrence();
    await driver.advanceTo("2027-01-11T12:00:00Z");

    device.replayStopIntent();
    await driver.advanceBy(0);

    expect(device.getNextWakeMs()).toBe(Date.parse("2027-01-12T07:00:00Z"));
  });

  it.each([
    [29_000, false],
    [30_000, true],
  ])(
    "without the permission, %i ms into a pause audible is %s",
    async (elapsedMs, expected) => {
      device.setPermissionGranted(false);

      await driver.alarmSound.pause(Date.now() + 30_000, "paused");
      await driver.advanceBy(elapsedMs);

      expect(device.isAudible()).toBe(expected);
    },
  );
});

it("replaces overlapping alerts that silence each other", async () => {
  device.faults.overlapSilencesEveryAlert = true;
  await driver.startRinging([
    buildLocalTimeEntry(),
    buildLocalTimeEntry({ alarmId: "alarm-b", minute: 1 }),
  ]);

  await driver.advanceTo("2027-01-11T07:01:03Z");

  expect(device.alarmKit.isAudible()).toBe(true);
});

it.each([5000, 46_000])(
  "plays in the app when AlarmKit is %i ms late",
  async (elapsedMs) => {
    device.faults.deliveryDelayMs = 10 * 60_000;
    await driver.startRinging();

    await driver.advanceBy(elapsedMs);

    expect(device.isAudible()).toBe(true);
  },
);

it("refuses the entry that rings last when the alarm limit is reached", async () => {
  const lateEntry = buildLocalTimeEntry({ alarmId: "alarm-b", hour: 9 });
  device.faults.maxAlarmCount = 1;
  await driver.systemAlarms.replaceSchedule([lateEntry]);

  const idsByAlarmId = await driver.systemAlarms.replaceSchedule([
    lateEntry,
    buildLocalTimeEntry(),
  ]);

  expect(idsByAlarmId).toEqual({
    "alarm-a": [expect.any(String)],
    "alarm-b": [],
  });
});
