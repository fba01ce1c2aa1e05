import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

/** AlarmKit and WidgetKit. The JSON values are typed in `device/ios/types.ts`. */
export interface Spec extends TurboModule {
  /** Resolves with "notDetermined", "authorized" or "denied". */
  getAuthorizationState(): Promise<string>;
  /** Prompts at most once. Resolves with the new authorization state. */
  requestAuthorization(): Promise<string>;
  /**
   * Takes a `SystemAlarmRequest` whose id is not in use. Rejects with the code
   * "limit_reached", "not_authorized", "invalid_request" or "schedule_failed".
   */
  scheduleSystemAlarm(requestJson: string): Promise<void>;
  /** Deletes an alerting fixed alarm and advances an alerting weekly one. Ignores any other. */
  stopSystemAlarm(systemAlarmId: string): Promise<void>;
  /** Deletes an alarm with all its repetitions. Ignores an unknown id. */
  cancelSystemAlarm(systemAlarmId: string): Promise<void>;
  /** Resolves with `SystemAlarm[]`, in no order. */
  listSystemAlarms(): Promise<string>;
  /** Resolves with the unacknowledged `IntentEvent[]`, oldest first. */
  listIntentEvents(): Promise<string>;
  acknowledgeIntentEvents(eventIds: string[]): Promise<void>;
  /** Resolves with the stored value of `key`. An absent one is null or undefined. */
  readAdapterState(key: string): Promise<string | null>;
  writeAdapterState(key: string, valueJson: string): Promise<void>;
  /** Stores `WidgetOccurrence[]` and reloads the widget. */
  writeWidgetSnapshot(snapshotJson: string): Promise<void>;
  /** While `isDisabled` is true, Auto-Lock does not turn off the display over the app. */
  setIdleTimerDisabled(isDisabled: boolean): Promise<void>;
  /** Follows an AlarmKit update, an intent, and a change of the clock or the zone. */
  readonly onAlarmsChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>("NativeIosAlarms");
