import type { Reminder, Reminders } from "../../src/core/platform/types";

export class FakeReminders implements Reminders {
  isPermitted = true;
  scheduledReminders: readonly Reminder[] = [];

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
  }
}
