import { FakeAccelerometer } from "../dev/fakes/FakeAccelerometer";
import { FakeAlarmScheduler } from "../dev/fakes/FakeAlarmScheduler";
import { FakeAlarmSound } from "../dev/fakes/FakeAlarmSound";
import { FakeBilling } from "../dev/fakes/FakeBilling";
import { FakeReminders } from "../dev/fakes/FakeReminders";
import { FakeScreenReader } from "../dev/fakes/FakeScreenReader";
import { FakeSystemAlarms } from "../dev/fakes/FakeSystemAlarms";
import { FakeTimeZone } from "../dev/fakes/FakeTimeZone";
import { createSeededRandom } from "../dev/fakes/seededRandom";
import { createBackButton } from "../src/core/platform/device/backButton";
import type { Alarm } from "../src/models/Alarm";
import type { RingSession } from "../src/models/RingSession";
import { INITIAL_SETTINGS, type Settings } from "../src/models/Settings";
import { buildEntitlement, START_TIME } from "./builders";
import { FakeCrashReporter } from "./fakes/FakeCrashReporter";
import { FakeRingtonePlayer } from "./fakes/FakeRingtonePlayer";
import { FakeStorage } from "./fakes/FakeStorage";

export interface TestPhoneOptions {
  now?: string;
  seed?: number;
  alarms?: Alarm[];
  ringSessions?: RingSession[];
  settings?: Partial<Settings>;
  isPro?: boolean;
}

/**
 * Returns fake `AppDependencies`, plus the `scheduler` behind them, and starts Jest's fake timers.
 * The phone is in London with a 24-hour clock. A second launch on it is a restart.
 */
export function createTestPhone({
  now = START_TIME,
  seed = 1,
  alarms,
  ringSessions,
  settings,
  isPro = false,
}: TestPhoneOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const clock = { getNowMs: () => Date.now(), uses24HourClock: () => true };
  const timeZone = new FakeTimeZone("Europe/London");
  const scheduler = new FakeAlarmScheduler(clock, timeZone);
  const storage = new FakeStorage();
  const storedFields = {
    alarms,
    ringSessions,
    settings: settings && { ...INITIAL_SETTINGS, ...settings },
    entitlement: isPro ? buildEntitlement() : undefined,
  };
  Object.entries(storedFields)
    .filter(([, data]) => data !== undefined)
    .forEach(([field, data]) => storage.writeField(field, data));

  return {
    clock,
    timeZone,
    scheduler,
    storage,
    random: createSeededRandom(seed),
    systemAlarms: new FakeSystemAlarms(scheduler),
    alarmSound: new FakeAlarmSound(scheduler),
    reminders: new FakeReminders(),
    ringtonePlayer: new FakeRingtonePlayer(),
    accelerometer: new FakeAccelerometer(),
    screenReader: new FakeScreenReader(),
    backButton: createBackButton(),
    billing: new FakeBilling(isPro),
    crashReporter: new FakeCrashReporter(),
    appVersion: "1.0.0 (1)",
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Promises settle between timers only in this last part of a wait, because that is slow. */
const PRECISE_DURATION_MS = 60_000;

/** Moves time forward by `durationMs`, running timers and firing each alarm on time. */
export async function advancePhoneTime(
  { scheduler }: TestPhone,
  durationMs: number,
) {
  const endMs = Date.now() + durationMs;
  do {
    const stepEndMs = Math.min(scheduler.getNextFireAtMs() ?? endMs, endMs);
    jest.advanceTimersByTime(
      Math.max(0, stepEndMs - Date.now() - PRECISE_DURATION_MS),
    );
    await jest.advanceTimersByTimeAsync(stepEndMs - Date.now());
    scheduler.deliverDueAlarms();
    await jest.advanceTimersByTimeAsync(0);
  } while (Date.now() < endMs);
}
