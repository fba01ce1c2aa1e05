import type { Event } from "@notifee/react-native";

import { getRingtone } from "../../../ringtones";
import type { AlarmStatus, Spec } from "../../native/NativeAndroidAlarms";
import type {
  AlarmSound,
  ScheduleEntry,
  SystemAlarms,
} from "../../systemAlarms";
import type { AlarmAdapterOptions } from "../alarmAdapterOptions";
import { FallbackSound } from "../FallbackSound";
import {
  type AlarmNotifee,
  isAlarmDelivery,
  isStopPress,
} from "./alarmNotification";
import { createNativeSchedule, getFirstEpochDay } from "./nativeSchedule";
import { createTriggerScheduler, getSystemAlarmId } from "./triggerScheduler";

interface AndroidAlarmsOptions extends AlarmAdapterOptions {
  nativeModule: Spec;
  notifee: AlarmNotifee;
}

/**
 * Call this once, while the entry file is evaluated: it registers the handler that notifee's
 * headless task runs.
 */
export function createAndroidAlarms(options: AndroidAlarmsOptions): {
  systemAlarms: SystemAlarms;
  alarmSound: AlarmSound;
} {
  const { nativeModule, notifee, clock, foregroundState, reportError } =
    options;
  const triggerScheduler = createTriggerScheduler(notifee, options);
  const fallbackSound = new FallbackSound(options);
  const listeners = new Set<() => void>();
  let sentScheduleJson: string | null = null;
  let ringOccurrenceId: string | undefined;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function applyStatus(status: AlarmStatus): Promise<void> {
    // A new ring must reach the screen even if its change event is lost.
    if (status.ring !== null && status.ring.occurrenceId !== ringOccurrenceId) {
      notifyListeners();
    }
    ringOccurrenceId = status.ring?.occurrenceId;
    const isSoundMissing =
      status.hasSoundFailed && status.ring?.muteReason === null;
    fallbackSound.syncPlayback(isSoundMissing ? getRingtone(null).file : null);
    return triggerScheduler.syncTriggers(status);
  }

  /** The alarm rings without notifee, so no command waits for it. */
  function finishCommand(status: AlarmStatus): void {
    void applyStatus(status);
  }

  function refreshStatus(): Promise<void> {
    return nativeModule.getStatus().then(applyStatus).catch(reportError);
  }

  async function handleNotifeeEvent(event: Event): Promise<void> {
    if (isStopPress(event)) {
      await nativeModule.pressStop().then(applyStatus).catch(reportError);
    } else if (isAlarmDelivery(event)) {
      // The native call also removes a notification that has no audible occurrence.
      await refreshStatus();
    }
  }

  async function sendSchedule(
    entries: readonly ScheduleEntry[],
  ): Promise<AlarmStatus> {
    const firstEpochDay = getFirstEpochDay(clock.getNowMs());
    const scheduleJson = JSON.stringify({ entries, firstEpochDay });
    if (scheduleJson === sentScheduleJson) {
      return nativeModule.getStatus();
    }
    sentScheduleJson = null;
    const status = await nativeModule.setSchedule(
      createNativeSchedule(entries, firstEpochDay),
    );
    sentScheduleJson = scheduleJson;
    // A new entry can be due at once, and `status.ring` describes only the first open occurrence.
    if (status.ring !== null) {
      notifyListeners();
    }
    return status;
  }

  notifee.onBackgroundEvent(handleNotifeeEvent);
  notifee.onForegroundEvent(handleNotifeeEvent);
  nativeModule.onStateChanged(refreshStatus);
  nativeModule.onStateChanged(notifyListeners);
  foregroundState.addChangeListener(refreshStatus);

  const systemAlarms: SystemAlarms = {
    supportsSoundOptions: true,

    async replaceSchedule(entries) {
      const status = await sendSchedule(entries);
      finishCommand(status);
      return Object.fromEntries(
        entries.map(({ alarmId }) => [
          alarmId,
          status.canScheduleExactAlarms ? [getSystemAlarmId(alarmId)] : [],
        ]),
      );
    },

    listOccurrences: () => nativeModule.listOccurrences(),

    async dismissOccurrence(occurrenceId) {
      finishCommand(await nativeModule.dismissOccurrence(occurrenceId));
    },

    getPermissionStatus: () => nativeModule.getPermissionStatus(),

    async requestPermission() {
      if ((await nativeModule.getPermissionStatus()) === "notDetermined") {
        await notifee.requestPermission();
        finishCommand(await nativeModule.recordPermissionPrompt());
      }
      return nativeModule.getPermissionStatus();
    },

    listDeliveryChecks: () => nativeModule.listDeliveryChecks(),

    async openSystemSettings(condition) {
      const { canScheduleExactAlarms } = await nativeModule.getStatus();
      const missingPermission = canScheduleExactAlarms
        ? "notificationPermission"
        : "alarmPermission";
      await nativeModule.openSystemSettings(condition ?? missingPermission);
    },

    leaveLockScreen: () => nativeModule.leaveLockScreen(),

    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const alarmSound: AlarmSound = {
    async play(ringtoneFile) {
      fallbackSound.requestedFile = ringtoneFile;
      await alarmSound.resume();
    },

    async pause(untilMs, muteReason) {
      finishCommand(await nativeModule.muteUntil(untilMs, muteReason));
    },

    async resume() {
      finishCommand(await nativeModule.resumeSound());
    },
  };

  return { systemAlarms, alarmSound };
}
