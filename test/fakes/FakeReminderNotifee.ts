import { AuthorizationStatus } from "@notifee/react-native";

/** A fake of the notifee calls that reminders make. */
export class FakeReminderNotifee {
  authorizationStatus = AuthorizationStatus.AUTHORIZED;
  createdTriggerCount = 0;
  readonly blockedChannelIds = new Set<string>();
  readonly channels = new Map();
  readonly triggers = new Map();
  readonly displayedNotifications = new Map();

  constructor(private readonly clock) {}

  async requestPermission() {
    return { authorizationStatus: this.authorizationStatus };
  }

  async createChannel(channel) {
    this.channels.set(channel.id, channel);
    return channel.id;
  }

  async isChannelBlocked(channelId: string) {
    return this.blockedChannelIds.has(channelId);
  }

  /** Throws synchronously on a past timestamp, as notifee does. */
  createTriggerNotification(notification, trigger) {
    if (trigger.timestamp <= this.clock.getNowMs()) {
      throw new RangeError("trigger.timestamp must be in the future");
    }
    this.createdTriggerCount++;
    this.triggers.set(notification.id, {
      notification,
      trigger,
      isArmed: true,
    });
    return Promise.resolve(notification.id);
  }

  async getTriggerNotificationIds() {
    return [...this.triggers.keys()];
  }

  async getDisplayedNotifications() {
    return [...this.displayedNotifications].map(([id, notification]) => ({
      id,
      notification,
    }));
  }

  async cancelNotification(id: string) {
    this.triggers.delete(id);
    this.displayedNotifications.delete(id);
  }

  /** Android cancels the alarms, and notifee keeps listing their triggers. */
  forceStopApp() {
    for (const entry of this.triggers.values()) {
      entry.isArmed = false;
    }
  }

  deliverDueTriggers() {
    for (const [id, { notification, trigger, isArmed }] of this.triggers) {
      if (isArmed && trigger.timestamp <= this.clock.getNowMs()) {
        this.triggers.delete(id);
        this.displayedNotifications.set(id, notification);
      }
    }
  }
}
