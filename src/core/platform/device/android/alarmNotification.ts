import type notifee from "@notifee/react-native";
import type {
  AlarmType,
  AndroidCategory,
  AndroidVisibility,
  Event,
  EventType,
  Notification,
  TimestampTrigger,
  TriggerType,
} from "@notifee/react-native";

import { i18n } from "../../../i18n";
import { MUTE_DURATION_MS } from "../../../ringing/limits";
import { escapeHtml } from "../escapeHtml";

export type AlarmNotifee = Pick<
  typeof notifee,
  | "cancelTriggerNotifications"
  | "createTriggerNotification"
  | "getTriggerNotifications"
  | "onBackgroundEvent"
  | "onForegroundEvent"
  | "requestPermission"
>;

// Importing a value from notifee loads its native module. The compiler checks these against its enums.
const TIMESTAMP_TRIGGER: TriggerType.TIMESTAMP = 0;
const SET_ALARM_CLOCK: AlarmType.SET_ALARM_CLOCK = 4;
const PUBLIC_VISIBILITY: AndroidVisibility.PUBLIC = 1;
const ACTION_PRESS_EVENT: EventType.ACTION_PRESS = 2;
const DELIVERED_EVENT: EventType.DELIVERED = 3;

/** Distinguishes alarm notifications from the app's other ones. */
export const ALARM_ID_PREFIX = "alarm:";
/** AlarmNotifications.kt creates this channel. */
const ALERT_CHANNEL_ID = "alarm_alert";
const STOP_ACTION_ID = "stop";
/** notifee launches the main activity for this action id. */
const OPEN_APP_ACTION_ID = "default";

export function createAlarmNotification(alarmName: string): Notification {
  return {
    title: escapeHtml(alarmName),
    body: i18n.t("notification.ringing"),
    android: {
      channelId: ALERT_CHANNEL_ID,
      category: "alarm" as AndroidCategory.ALARM,
      visibility: PUBLIC_VISIBILITY,
      smallIcon: "ic_notification",
      autoCancel: false,
      timeoutAfter: MUTE_DURATION_MS,
      pressAction: { id: OPEN_APP_ACTION_ID },
      fullScreenAction: { id: OPEN_APP_ACTION_ID },
      actions: [
        { title: i18n.t("ringing.stop"), pressAction: { id: STOP_ACTION_ID } },
        {
          title: i18n.t("ringing.solve"),
          pressAction: { id: OPEN_APP_ACTION_ID },
        },
      ],
    },
  };
}

export function createAlarmClockTrigger(timestampMs: number): TimestampTrigger {
  return {
    type: TIMESTAMP_TRIGGER,
    timestamp: timestampMs,
    alarmManager: { type: SET_ALARM_CLOCK },
  };
}

export function isAlarmDelivery({ type, detail }: Event): boolean {
  const deliveredId = detail.notification?.id ?? "";
  return type === DELIVERED_EVENT && deliveredId.startsWith(ALARM_ID_PREFIX);
}

export function isStopPress({ type, detail }: Event): boolean {
  return (
    type === ACTION_PRESS_EVENT && detail.pressAction?.id === STOP_ACTION_ID
  );
}
