import { AlarmDeviceDriver } from "../../../../../test/contracts/AlarmDeviceDriver";
import { buildLocalTimeEntry } from "../../../../../test/contracts/entryBuilders";
import { createIosAlarmDevice } from "../../../../../test/ios/createIosAlarmDevice";

async function solveFor(driver, durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 10) {
    await driver.alarmSound.pause(Date.now() + 30_000, "solving");
    await driver.advanceBy(10_000);
  }
}

/** Each scenario starts with "alarm-a" and "alarm-b" ringing and leaves an occurrence open. */
const SCENARIOS = Object.entries({
  "an unattended ring": (driver) => driver.advanceBy(6 * 60_000),
  "a Stop in the app": async (driver) => {
    await driver.alarmSound.pause(Date.now() + 30_000, "paused");
    await driver.advanceBy(30_000);
    await driver.alarmSound.resume();
  },
  "a Stop on the system alert": async (driver) => {
    driver.device.pressSystemStop();
    await driver.systemAlarms.listOccurrences();
    await driver.alarmSound.pause(Date.now() + 30_000, "paused");
  },
  "a Solve on the system alert": async (driver) => {
    driver.device.pressSystemSolve();
    await driver.alarmSound.play("tone_lark.wav");
    await solveFor(driver, 10);
  },
  "a minute of solving": (driver) => solveFor(driver, 60),
  "leaving the app while solving": async (driver) => {
    await solveFor(driver, 10);
    driver.device.setAppForeground(false);
    await driver.alarmSound.resume();
  },
  "a relaunch": async (driver) => {
    await driver.advanceBy(10_000);
    driver.launchApp();
    await driver.systemAlarms.listOccurrences();
  },
  "a changed entry": async (driver) => {
    await driver.systemAlarms.replaceSchedule([
      buildLocalTimeEntry({ ringtoneFile: "tone_dew.wav" }),
    ]);
    await solveFor(driver, 10);
  },
  "the first of two dismissals": async (driver) => {
    await solveFor(driver, 10);
    await driver.dismissFirstOccurrence();
  },
  "solving at the alarm limit": async (driver) => {
    driver.device.faults.maxAlarmCount = 4;
    await solveFor(driver, 40);
  },
});

async function createRingingDriver() {
  const driver = new AlarmDeviceDriver(createIosAlarmDevice);
  await driver.startRinging([
    buildLocalTimeEntry(),
    buildLocalTimeEntry({ alarmId: "alarm-b" }),
  ]);
  return driver;
}

/** Resolves with the time from the kill to the next sound, or with null if the scenario ends first. */
async function measureSilenceAfterKill(
  runScenario,
  completedCallCount: number,
) {
  const driver = await createRingingDriver();
  let callCount = 0;
  let silenceMs: number | null = null;
  const killed = new Promise<void>((resolve) => {
    driver.beforeNativeCall = () => {
      if (callCount++ === completedCallCount) {
        driver.device.terminateApp();
        silenceMs = driver.device.isAudible()
          ? 0
          : (driver.device.getNextWakeMs() ?? Infinity) - Date.now();
        resolve();
      }
    };
  });
  // A kill inside `advanceBy` must also end the scenario, or it would move the next run's clock.
  const advanceBy = driver.advanceBy.bind(driver);
  let lastAdvance = Promise.resolve();
  driver.advanceBy = async (durationMs) => {
    lastAdvance = advanceBy(durationMs);
    await lastAdvance;
    if (silenceMs !== null) {
      await new Promise(() => {});
    }
  };
  await Promise.race([
    killed,
    runScenario(driver).then(() => driver.systemAlarms.listOccurrences()),
  ]);
  await lastAdvance;
  return silenceMs;
}

describe("a kill after each native call", () => {
  it.each(SCENARIOS)(
    "during %s leaves an alarm audible or due within 30 s",
    async (_title, runScenario) => {
      const silencesMs = [];

      let silenceMs = await measureSilenceAfterKill(runScenario, 0);
      while (silenceMs !== null) {
        silencesMs.push(silenceMs);
        silenceMs = await measureSilenceAfterKill(
          runScenario,
          silencesMs.length,
        );
      }

      expect(silencesMs.length).toBeGreaterThan(5);
      expect(Math.max(...silencesMs)).toBeLessThanOrEqual(30_000);
    },
  );
});

describe("a completed dismissal", () => {
  it.each(SCENARIOS)(
    "after %s leaves nothing to ring before the next occurrence",
    async (_title, runScenario) => {
      const driver = await createRingingDriver();
      await runScenario(driver);

      for (const { occurrenceId } of await driver.listOpenOccurrences()) {
        await driver.systemAlarms.dismissOccurrence(occurrenceId);
      }
      driver.device.terminateApp();

      expect(driver.device.isAudible()).toBe(false);
      expect(driver.device.getNextWakeMs()).toBe(
        Date.parse("2027-01-12T07:00:00Z"),
      );
      expect(driver.reportedErrors).toEqual([]);
    },
  );
});
