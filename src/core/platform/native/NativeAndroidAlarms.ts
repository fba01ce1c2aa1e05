import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

// Codegen resolves no import, so these two types repeat those of ../systemAlarms.
type FiredOccurrence = {
  occurrenceId: string;
  alarmId: string;
  fireAtMs: number;
  stopTimestampsMs: readonly number[];
  dismissedAtMs: number | null;
};

type DeliveryCheck = {
  condition:
    | "alarmPermission"
    | "notificationPermission"
    | "fullScreenAccess"
    | "alarmVolume"
    | "doNotDisturb"
    | "backgroundRestriction";
  status: "ok" | "problem" | "unknown";
};

export type RingOptions = {
  name: string;
  /** The name of a raw resource. */
  ringtoneResource: string;
  vibrationEnabled: boolean;
  gradualVolumeEnabled: boolean;
};

export type NativeScheduleEntry = {
  alarmId: string;
  /** The dates of the occurrences in days since 1970-01-01, ascending. */
  epochDays: number[];
  timeOfDayMs: number;
  /** False for a one-off ring, whose date and time are in UTC. */
  isLocalTime: boolean;
  activeFromMs: number;
  ringOptions: RingOptions;
};

export type NamedOccurrence = {
  occurrenceId: string;
  alarmId: string;
  fireAtMs: number;
  name: string;
};

export type AlarmStatus = {
  /** The next occurrence of each entry. Empty without the exact alarm permission. */
  nextOccurrences: NamedOccurrence[];
  /** Describes the open occurrence that fired first. Null when none is open. */
  ring: {
    occurrenceId: string;
    name: string;
    /** The mute deadline, or the next check of an audible ring. */
    refireAtMs: number;
    muteReason: "paused" | "solving" | null;
  } | null;
  canScheduleExactAlarms: boolean;
  /** Whether the last attempt to start the sound service or its player failed. */
  hasSoundFailed: boolean;
};

/** Each method that returns a status or occurrences first fires the occurrences that are due. */
export interface Spec extends TurboModule {
  getStatus(): Promise<AlarmStatus>;
  listOccurrences(): Promise<FiredOccurrence[]>;
  setSchedule(entries: NativeScheduleEntry[]): Promise<AlarmStatus>;
  muteUntil(untilMs: number, muteReason: string): Promise<AlarmStatus>;
  /** Records a Stop pressed outside the app, and mutes an audible ring for 30 s. */
  pressStop(): Promise<AlarmStatus>;
  resumeSound(): Promise<AlarmStatus>;
  dismissOccurrence(occurrenceId: string): Promise<AlarmStatus>;
  /** On a locked phone, resolves when the Lock Screen covers the app. */
  leaveLockScreen(): Promise<void>;
  getPermissionStatus(): Promise<"notDetermined" | "granted" | "denied">;
  /** Android does not reveal whether the notification prompt was shown, so the app stores it. */
  recordPermissionPrompt(): Promise<AlarmStatus>;
  listDeliveryChecks(): Promise<DeliveryCheck[]>;
  openSystemSettings(condition: string): Promise<void>;
  readonly onStateChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("NativeAndroidAlarms");
