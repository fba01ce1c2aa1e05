import type { NamedOccurrence } from "../../src/core/platform/native/NativeAndroidAlarms";
import type { DeliveryCondition } from "../../src/core/platform/systemAlarms";
import type { Clock } from "../../src/core/platform/types";

const MAX_ALARM_COUNT = 500;

interface TimedTask {
  atMs: number;
  runTask(): void;
}

interface Alert {
  title: string;
  postedAtMs: number;
  /** The Stop button of notifee's alert needs JavaScript. */
  source: "notifee" | "kotlin";
}

/** Android 12 with its revocable exact alarms, plus the notification prompt of Android 13. */
export class FakeAndroidSystem {
  readonly faults = {
    changeEvents: "delivered" as "delivered" | "lost" | "late" | "duplicated",
    areNotifeeEventsLost: false,
    areNotifeeAlertsLost: false,
    isNotifeeCancelRejected: false,
    isNotifeeUnresponsive: false,
    /** Selects which of two system alarms for one instant arrives first. */
    isNotifeeDeliveredFirst: false,
    isServiceStartRefused: false,
  };
  readonly failingConditions = new Set<DeliveryCondition>();
  readonly openedSettings: string[] = [];
  /** The notifications on the alert channel, by id. */
  readonly alerts = new Map<string, Alert>();
  /** Timers of the app's process, by name. */
  readonly timers = new Map<string, TimedTask>();
  widgetOccurrence?: NamedOccurrence;
  bootState: "off" | "locked" | "unlocked" = "unlocked";
  isAppForeground = false;
  fullScreenLaunchCount = 0;
  mutationCount = 0;
  private readonly alarms = new Map<string, TimedTask>();

  constructor(readonly clock: Clock) {}

  canScheduleExactAlarms(): boolean {
    return !this.failingConditions.has("alarmPermission");
  }

  areNotificationsEnabled(): boolean {
    return !this.failingConditions.has("notificationPermission");
  }

  /** Replaces the alarm with the same `alarmKey`. */
  setAlarm(alarmKey: string, alarm: TimedTask): void {
    if (!this.alarms.has(alarmKey) && this.alarms.size >= MAX_ALARM_COUNT) {
      throw new Error(`An app can have at most ${MAX_ALARM_COUNT} alarms`);
    }
    if (this.alarms.get(alarmKey)?.atMs !== alarm.atMs) {
      this.mutationCount += 1;
    }
    this.alarms.set(alarmKey, alarm);
  }

  cancelAlarm(alarmKey: string): void {
    if (this.alarms.delete(alarmKey)) {
      this.mutationCount += 1;
    }
  }

  cancelAllAlarms(): void {
    this.alarms.clear();
  }

  /** Only a new notification launches its full-screen intent. The screen is off unless the app is open. */
  postAlert(alertId: string, title: string, source: Alert["source"]): void {
    if (!this.areNotificationsEnabled()) {
      return;
    }
    const canLaunch =
      this.bootState === "unlocked" &&
      !this.isAppForeground &&
      !this.failingConditions.has("fullScreenAccess");
    if (canLaunch && !this.alerts.has(alertId)) {
      this.fullScreenLaunchCount += 1;
    }
    const postedAtMs = this.clock.getNowMs();
    this.alerts.set(alertId, { title, source, postedAtMs });
  }

  /** Returns Infinity when no system alarm is armed. */
  getNextAlarmMs(): number {
    return Math.min(...Array.from(this.alarms.values(), ({ atMs }) => atMs));
  }

  getNextWakeMs(): number | null {
    const tasks = [...this.alarms.values(), ...this.timers.values()];
    return tasks.length === 0
      ? null
      : Math.min(...tasks.map(({ atMs }) => atMs));
  }

  runDueTasks(): void {
    const { isNotifeeDeliveredFirst } = this.faults;
    this.runDueTasksIn(
      this.alarms,
      (alarmKey) => alarmKey.startsWith("notifee:") === isNotifeeDeliveredFirst,
    );
    this.runDueTasksIn(this.alarms, () => true);
    this.runDueTasksIn(this.timers, () => true);
  }

  private runDueTasksIn(
    tasks: Map<string, TimedTask>,
    isSelected: (key: string) => boolean,
  ): void {
    const nowMs = this.clock.getNowMs();
    tasks.forEach((task, key) => {
      if (task.atMs <= nowMs && isSelected(key)) {
        tasks.delete(key);
        task.runTask();
      }
    });
  }
}
