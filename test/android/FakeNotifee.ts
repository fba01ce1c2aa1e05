import type {
  Event,
  Notification,
  NotificationSettings,
  TimestampTrigger,
} from "@notifee/react-native";

import type { AlarmNotifee } from "../../src/core/platform/device/android/alarmNotification";
import { MINUTE_MS } from "../../src/core/time/durations";
import type { FakeAndroidSystem } from "./FakeAndroidSystem";
import { addListener, type FakeJsRuntime } from "./FakeJsRuntime";

const ACTION_PRESS = 2;
const DELIVERED = 3;
const TRIGGER_NOTIFICATION_CREATED = 7;
const SET_ALARM_CLOCK = 4;
/** Doze defers every other kind of trigger. */
const DOZE_DELAY_MS = 15 * MINUTE_MS;

interface StoredTrigger {
  notification: Notification;
  trigger: TimestampTrigger;
}

/** notifee's native side for one-shot triggers. Stored, armed and displayed are separate sets. */
export class FakeNotifee {
  readonly storedTriggers = new Map<string, StoredTrigger>();
  /** The user's answer to the notification prompt. */
  isPromptAccepted = true;
  private lastCancelledIds: string[] = [];
  private lastDelivered?: Notification;

  constructor(
    private readonly system: FakeAndroidSystem,
    private readonly onEvent: (event: Event) => void,
  ) {}

  createModule(runtime: FakeJsRuntime): AlarmNotifee {
    const callNotifee = <Result>(methodName: string, runMethod: () => Result) =>
      runtime.callNative(`notifee.${methodName}`, () =>
        this.system.faults.isNotifeeUnresponsive
          ? new Promise<Result>(() => {})
          : runMethod(),
      );
    return {
      getTriggerNotifications: () =>
        callNotifee("getTriggerNotifications", () => [
          ...this.storedTriggers.values(),
        ]),
      createTriggerNotification: (notification, trigger: TimestampTrigger) => {
        // notifee's validation throws synchronously.
        if (trigger.timestamp <= this.system.clock.getNowMs()) {
          throw new Error("trigger.timestamp must be in the future");
        }
        return callNotifee("createTriggerNotification", () =>
          this.createTrigger({ notification, trigger }),
        );
      },
      cancelTriggerNotifications: (ids = [...this.storedTriggers.keys()]) =>
        callNotifee("cancelTriggerNotifications", () =>
          this.cancelTriggers(ids),
        ),
      requestPermission: () =>
        callNotifee("requestPermission", () => this.showPrompt()),
      onForegroundEvent: (listener) =>
        addListener(runtime.notifeeForegroundListeners, listener),
      onBackgroundEvent(listener) {
        runtime.notifeeBackgroundListeners.clear();
        runtime.notifeeBackgroundListeners.add(listener);
      },
    };
  }

  /** Runs after a boot or a permission grant. Every expired trigger is then due at once. */
  rearmTriggers(): void {
    this.storedTriggers.forEach((stored) => this.armTrigger(stored));
  }

  /** Presses the button `title` on the last delivered notification. */
  pressAction(title: string): void {
    const notification = this.lastDelivered!;
    const { pressAction } = notification.android!.actions!.find(
      (action) => action.title === title,
    )!;
    this.emitEvent({
      type: ACTION_PRESS,
      detail: { notification, pressAction },
    });
  }

  createTrigger(stored: StoredTrigger): string {
    const { notification } = stored;
    const id = notification.id!;
    this.system.mutationCount += 1;
    // The database can apply the preceding cancellation after this insertion.
    if (!this.lastCancelledIds.includes(id)) {
      this.storedTriggers.set(id, stored);
    }
    this.armTrigger(stored);
    this.emitEvent({
      type: TRIGGER_NOTIFICATION_CREATED,
      detail: { notification },
    });
    return id;
  }

  private cancelTriggers(ids: string[]): void {
    if (this.system.faults.isNotifeeCancelRejected) {
      throw new Error("WorkManager is not initialized");
    }
    this.system.mutationCount += 1;
    this.lastCancelledIds = ids;
    for (const id of ids) {
      this.storedTriggers.delete(id);
      this.system.cancelAlarm(`notifee:${id}`);
    }
  }

  private armTrigger({ notification, trigger }: StoredTrigger): void {
    if (!this.system.canScheduleExactAlarms()) {
      return;
    }
    const { alarmManager, timestamp } = trigger;
    const isAlarmClock =
      typeof alarmManager === "object" && alarmManager.type === SET_ALARM_CLOCK;
    this.system.setAlarm(`notifee:${notification.id}`, {
      atMs: isAlarmClock ? timestamp : timestamp + DOZE_DELAY_MS,
      runTask: () => this.deliverTrigger(notification.id!),
    });
  }

  private deliverTrigger(id: string): void {
    const notification = this.storedTriggers.get(id)?.notification;
    if (notification === undefined || this.system.faults.areNotifeeAlertsLost) {
      return;
    }
    this.storedTriggers.delete(id);
    this.lastDelivered = notification;
    if (notification.android?.channelId === "alarm_alert") {
      this.system.postAlert(id, notification.title!, "notifee");
    }
    this.emitEvent({ type: DELIVERED, detail: { notification } });
  }

  private showPrompt(): NotificationSettings {
    if (this.isPromptAccepted) {
      this.system.failingConditions.delete("notificationPermission");
    }
    const authorizationStatus = Number(this.isPromptAccepted);
    return { authorizationStatus } as NotificationSettings;
  }

  private emitEvent(event: Event): void {
    if (!this.system.faults.areNotifeeEventsLost) {
      this.onEvent(event);
    }
  }
}
