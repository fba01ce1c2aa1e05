export type Unsubscribe = () => void;

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export interface Clock {
  getNowMs(): number;
  uses24HourClock(): boolean;
}

export interface TimeZone {
  /** Returns local time minus UTC at `timestampMs`, in the phone's current zone. */
  getUtcOffsetMs(timestampMs: number): number;
}

export interface KeyValueStorage {
  /** Maps an absent key to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export interface RingtonePlayer {
  /** Loops `ringtoneFile` until `stopTone`, replacing the current tone. */
  startTone(ringtoneFile: string): Promise<void>;
  stopTone(): void;
}

/** Acceleration in g, gravity included. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
  /** Only differences between samples are meaningful. */
  timestampMs: number;
}

export interface Accelerometer {
  /** Delivers a sample about every 20 ms. The sensor stops with its last listener. */
  addSampleListener(
    onSample: (sample: AccelerationSample) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}

/** A notification without sound. A tap opens the app. */
export interface Reminder {
  id: string;
  showAtMs: number;
  title: string;
  body: string;
}

export interface Reminders {
  /** Resolves with whether reminders can be shown. */
  requestPermission(): Promise<boolean>;
  /** Schedules `reminders` and removes every other one, shown or scheduled. Idempotent. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  addChangeListener(listener: (isEnabled: boolean) => void): Unsubscribe;
}

/** Android's Back. */
export interface BackButton {
  /** The newest listener consumes each press. */
  addPressListener(listener: () => void): Unsubscribe;
}
