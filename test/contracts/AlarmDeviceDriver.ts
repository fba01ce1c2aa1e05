import { FakeTimeZone } from "../../dev/fakes/FakeTimeZone";
import type {
  AlarmSound,
  SystemAlarms,
} from "../../src/core/platform/systemAlarms";
import { START_TIME } from "../builders";
import type { AlarmDevice, AlarmDeviceOptions } from "./AlarmDevice";
import { buildLocalTimeEntry } from "./entryBuilders";

/** Runs an `AlarmDevice` on Jest's fake timers, from Monday 06:00 in London, with the app open. */
export class AlarmDeviceDriver<Device extends AlarmDevice = AlarmDevice> {
  readonly timeZone = new FakeTimeZone("Europe/London");
  readonly reportedErrors: unknown[] = [];
  readonly device: Device;
  systemAlarms: SystemAlarms;
  alarmSound: AlarmSound;
  beforeNativeCall?: (methodName: string) => void;

  constructor(createDevice: (options: AlarmDeviceOptions) => Device) {
    jest.useFakeTimers({ now: Date.parse(START_TIME) });
    this.device = createDevice({
      clock: { getNowMs: () => Date.now(), uses24HourClock: () => true },
      timeZone: this.timeZone,
      reportError: (error) => this.reportedErrors.push(error),
      beforeNativeCall: (methodName) => this.beforeNativeCall?.(methodName),
    });
    this.launchApp();
  }

  launchApp() {
    const { systemAlarms, alarmSound } = this.device.launchApp();
    this.systemAlarms = systemAlarms;
    this.alarmSound = alarmSound;
  }

  async advanceBy(durationMs: number) {
    const endMs = Date.now() + durationMs;
    do {
      // Short steps let a JavaScript timer move a system alarm before it is delivered.
      const maxStepEndMs =
        endMs - Date.now() <= 120_000 ? Date.now() + 1000 : endMs;
      const stepEndMs = Math.min(
        this.device.getNextWakeMs() ?? endMs,
        maxStepEndMs,
        endMs,
      );
      await jest.advanceTimersByTimeAsync(Math.max(0, stepEndMs - Date.now()));
      this.device.deliverDueAlarms();
      await jest.advanceTimersByTimeAsync(0);
    } while (Date.now() < endMs);
  }

  async advanceTo(isoTime: string) {
    await this.advanceBy(Date.parse(isoTime) - Date.now());
  }

  setClock(isoTime: string) {
    jest.setSystemTime(Date.parse(isoTime));
    this.device.notifyTimeChange();
  }

  setZone(zoneName: string) {
    this.timeZone.setZone(zoneName);
    this.device.notifyTimeChange();
  }

  async listOpenOccurrences() {
    const occurrences = await this.systemAlarms.listOccurrences();
    return occurrences.filter(({ dismissedAtMs }) => dismissedAtMs === null);
  }

  /** Schedules `entries` and advances to Monday 07:00. */
  async startRinging(entries = [buildLocalTimeEntry()]) {
    await this.systemAlarms.replaceSchedule(entries);
    await this.advanceTo("2027-01-11T07:00:00Z");
    await this.systemAlarms.listOccurrences();
    await this.alarmSound.play(entries[0].ringtoneFile);
  }

  async dismissFirstOccurrence() {
    const [{ occurrenceId }] = await this.listOpenOccurrences();
    await this.systemAlarms.dismissOccurrence(occurrenceId);
  }
}
