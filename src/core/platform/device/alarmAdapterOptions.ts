import type { Clock, RingtonePlayer, TimeZone, Unsubscribe } from "../types";

export interface ForegroundState {
  isForeground(): boolean;
  addChangeListener(listener: () => void): Unsubscribe;
}

/** What the Android and iOS alarm adapters need besides their native modules. */
export interface AlarmAdapterOptions {
  clock: Clock;
  timeZone: TimeZone;
  foregroundState: ForegroundState;
  /** Plays the alarm inside the app when the system does not. Separate from the preview player. */
  fallbackPlayer: RingtonePlayer;
  reportError(error: unknown): void;
}
