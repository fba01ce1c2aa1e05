import type notifeeModule from "@notifee/react-native";
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { v5 } from "uuid";

import { i18n } from "../../i18n";
import { createSerialQueue } from "../../serialQueue";
import type { Clock, Reminder, Reminders } from "../types";
import { escapeHtml } from "./escapeHtml";

type Notifee = typeof notifeeModule;

const NOTIFICATION_ID_PREFIX = "reminder:";
const CHANNEL_ID = "reminders";

/** An edited reminder gets a new id, because notifee can lose a trigger whose id was just cancelled. */
function getNotificationId({ id, showAtMs, title, body }: Reminder): string {
  const contentHash = v5(JSON.stringify([showAtMs, title, body]), v5.URL);
  return `${NOTIFICATION_ID_PREFIX}${id}:${contentHash}`;
}

/** notifee parses text as HTML on Android only. */
function escapeText(text: string): string {
  return Platform.OS === "android" ? escapeHtml(text) : text;
}

function createNotification(reminder: Reminder): Notification {
  return {
    id: getNotificationId(reminder),
    title: escapeText(reminder.title),
    body: escapeText(reminder.body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: "ic_notification",
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: "default" },
    },
    ios: { interruptionLevel: "timeSensitive" },
  };
}

export function createReminders(notifee: Notifee, clock: Clock): Reminders {
  const enqueueTask = createSerialQueue();
  /**
   * The triggers that this process created. notifee's own list on Android omits
   * a trigger just after its creation, and keeps one that a force stop disarmed.
   */
  const createdIds = new Set<string>();

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    // A channel without `sound` is silent. High importance shows a heads-up notification.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t("common.reminderChannel"),
      importance: AndroidImportance.HIGH,
    });
    // notifee throws on a past timestamp, so no `await` may separate this check from the call.
    if (reminder.showAtMs <= clock.getNowMs()) {
      return;
    }
    const createdId = await notifee.createTriggerNotification(
      createNotification(reminder),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.showAtMs,
        // Doze may defer every other alarm type.
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
    createdIds.add(createdId);
  }

  async function reconcileReminders(
    reminders: readonly Reminder[],
  ): Promise<void> {
    const expectedIds = reminders.map(getNotificationId);
    const triggerIds = await notifee.getTriggerNotificationIds();
    const displayedNotifications = await notifee.getDisplayedNotifications();
    const displayedIds = displayedNotifications.map(({ id }) => id);

    for (const id of new Set([...createdIds, ...triggerIds, ...displayedIds])) {
      if (id?.startsWith(NOTIFICATION_ID_PREFIX) && !expectedIds.includes(id)) {
        await notifee.cancelNotification(id);
        createdIds.delete(id);
      }
    }
    for (const reminder of reminders) {
      const id = getNotificationId(reminder);
      const isScheduled = createdIds.has(id) && triggerIds.includes(id);
      if (!isScheduled) {
        await scheduleReminder(reminder);
      }
    }
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return (
        authorizationStatus === AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },
    replaceReminders: (reminders) =>
      enqueueTask(() => reconcileReminders(reminders)),
  };
}
