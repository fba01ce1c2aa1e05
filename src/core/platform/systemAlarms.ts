import type { Unsubscribe } from "./types";

interface ScheduleEntryBase {
  alarmId: string;
  /** Plain text for notifications and the widget. Never empty. */
  name: string;
  /** A file name in assets/ringtones, with its extension. */
  ringtoneFile: string;
  vibrationEnabled: boolean;
  /** Applies to the first ring of an occurrence, never to a refire. */
  gradualVolumeEnabled: boolean;
}

/** A saved, enabled alarm. It follows the phone's time zone. */
export interface LocalTimeEntry extends ScheduleEntryBase {
  kind: "localTime";
  hour: number;
  minute: number;
  /** Weekdays, where 0 is Sunday. Empty means any day, until the entry is removed. */
  repeatDays: readonly number[];
  /** No occurrence at or before this timestamp fires. A future value counts as now. */
  activeFromMs: number;
  skippedEpochDay: number | null;
}

/** A test or a wake-up check. The widget leaves it out. */
export interface InstantEntry extends ScheduleEntryBase {
  kind: "instant";
  fireAtMs: number;
}

export type ScheduleEntry = LocalTimeEntry | InstantEntry;

export interface Occurrence {
  /** Stable across clock and zone changes: see `src/core/time/occurrences.ts`. */
  occurrenceId: string;
  alarmId: string;
  fireAtMs: number;
}

export interface FiredOccurrence extends Occurrence {
  /** Every Stop pressed outside the app, oldest first. Append-only until the dismissal. */
  stopTimestampsMs: readonly number[];
  /** Null while the occurrence is open. */
  dismissedAtMs: number | null;
}

export type PermissionStatus = "notDetermined" | "granted" | "denied";

/** A system setting that can silence an alarm. */
export type DeliveryCondition =
  | "alarmPermission"
  | "notificationPermission"
  | "fullScreenAccess"
  | "alarmVolume"
  | "doNotDisturb"
  | "backgroundRestriction";

export interface DeliveryCheck {
  condition: DeliveryCondition;
  /** `unknown` means that the setting matters and the platform does not reveal it. */
  status: "ok" | "problem" | "unknown";
}

/**
 * The operating system's alarm scheduler. Every call is idempotent.
 * An occurrence fires, sounds and refires with no JavaScript running.
 */
export interface SystemAlarms {
  /** Whether `vibrationEnabled` and `gradualVolumeEnabled` have an effect. */
  readonly supportsSoundOptions: boolean;
  /**
   * Replaces the schedule and the widget snapshot. It changes nothing natively when both are
   * current, and never ends an occurrence or cancels its refire.
   * Resolves with the system alarm ids of each `alarmId`. An empty array is a refusal.
   */
  replaceSchedule(
    entries: readonly ScheduleEntry[],
  ): Promise<Record<string, string[]>>;
  /**
   * Returns the open occurrences, at most one for each alarm, and the dismissed ones that must
   * not fire again. An occurrence that is due at the time of the call is included.
   */
  listOccurrences(): Promise<FiredOccurrence[]>;
  /** Ends an occurrence and any mute. The sound stops when no occurrence is open. */
  dismissOccurrence(occurrenceId: string): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the conditions that apply to this phone. */
  listDeliveryChecks(): Promise<DeliveryCheck[]>;
  /** Opens the screen for `condition`, or for the missing permission when it is omitted. */
  openSystemSettings(condition?: DeliveryCondition): Promise<void>;
  /** Stops showing the app over the Lock Screen, unless an occurrence is open. */
  leaveLockScreen(): Promise<void>;
  /** Calls `listener` when the result of `listOccurrences` may have changed. */
  addChangeListener(listener: () => void): Unsubscribe;
}

export type MuteReason = "paused" | "solving";

/** The sound of the open occurrences, on the system alarm channel. */
export interface AlarmSound {
  /** Makes the alarm audible. `ringtoneFile` plays in the app if the system sounds nothing. */
  play(ringtoneFile: string): Promise<void>;
  /** Registers a refire at `untilMs`, at most 30 s ahead, and then mutes the sound. */
  pause(untilMs: number, muteReason: MuteReason): Promise<void>;
  /** Ends a mute before or at its deadline. */
  resume(): Promise<void>;
}
