import type {
  AlarmSound,
  SystemAlarms,
} from "../../src/core/platform/systemAlarms";
import type { Clock, TimeZone } from "../../src/core/platform/types";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";

export interface AlarmDeviceOptions {
  clock: Clock;
  timeZone: TimeZone;
  /** Receives each error that an adapter reports. */
  reportError(error: unknown): void;
  /**
   * Runs before each asynchronous call from JavaScript into a native fake. If it calls
   * `terminateApp`, the call has no effect and never settles. If it throws, the call rejects.
   */
  beforeNativeCall?(methodName: string): void;
}

/**
 * A phone as the contract suite and the simulation see it: one platform's TypeScript adapter over
 * stateful fakes of its native side. The permission starts as granted. The native side uses no
 * timer: the caller moves the clock to `getNextWakeMs()` and calls `deliverDueAlarms()`.
 */
export interface AlarmDevice {
  /** Starts a JavaScript process in the foreground and returns its adapters. */
  launchApp(): { systemAlarms: SystemAlarms; alarmSound: AlarmSound };
  /** Kills the process: its listeners and timers stop, and its calls never settle. */
  terminateApp(): void;
  setAppForeground(isForeground: boolean): void;
  /** Returns when the operating system next acts by itself, or null. */
  getNextWakeMs(): number | null;
  deliverDueAlarms(): void;
  /** Tells the operating system that `clock` or `timeZone` was changed. */
  notifyTimeChange(): void;
  /** Presses Stop on the notification or the system alert. */
  pressSystemStop(): void;
  /** Also kills the process. */
  powerOff(): void;
  /** Boots and unlocks the phone without launching the app. */
  powerOn(): void;
  setPermissionGranted(isGranted: boolean): void;
  isAudible(): boolean;
  /** Returns what the widget shows at the current time. */
  getWidgetSnapshot(): WidgetSnapshot;
  /** Returns how many native calls have scheduled, cancelled or written something. */
  getMutationCount(): number;
  /** The longest time from `play` or `resume` until the sound is audible. */
  readonly resumeLatencyMs: number;
}

export type CreateAlarmDevice = (options: AlarmDeviceOptions) => AlarmDevice;
