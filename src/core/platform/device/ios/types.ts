/** What the system alert of an alarm shows and plays. */
export interface AlertContent {
  alarmId: string;
  name: string;
  ringtoneFile: string;
}

export interface WeeklySchedule {
  hour: number;
  minute: number;
  /** 0 is Sunday. Never empty. */
  weekdays: readonly number[];
}

/** Has either `fireAtMs` or `weeklySchedule`. AlarmRequest.swift decodes it. */
export interface SystemAlarmRequest {
  systemAlarmId: string;
  alarmId: string;
  title: string;
  solveButtonTitle: string;
  soundFileName: string;
  refireDelaySec: number;
  /** Ignores zone changes. */
  fireAtMs?: number;
  /** Follows zone changes. */
  weeklySchedule?: WeeklySchedule;
}

export interface SystemAlarm {
  systemAlarmId: string;
  /** An `alerting` alarm is not always audible. */
  state: "scheduled" | "alerting";
  /** Absent for a weekly alarm. */
  fireAtMs?: number;
}

/** A press on a button of the system alert. The intent has scheduled its own refire. */
export interface IntentEvent {
  eventId: string;
  type: "stop" | "solve";
  alarmId: string;
  occurredAtMs: number;
}

export interface WidgetOccurrence {
  fireAtMs: number;
  name: string;
}
