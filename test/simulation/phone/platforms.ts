import { createAndroidAlarmDevice } from "../../android/createAndroidAlarmDevice";
import type {
  AlarmDevice,
  AlarmDeviceOptions,
} from "../../contracts/AlarmDevice";
import { createIosAlarmDevice } from "../../ios/createIosAlarmDevice";

export const PLATFORM_NAMES = ["android", "ios"] as const;

export type PlatformName = (typeof PLATFORM_NAMES)[number];
export type EventDelivery = "delivered" | "lost" | "late" | "duplicated";

const IOS_EVENT_COUNTS = { delivered: 1, lost: 0, late: 1, duplicated: 2 };
const IOS_LATE_EVENT_DELAY_MS = 5000;

/** An `AlarmDevice`, plus what the simulation needs from the native fakes behind it. */
export interface SimulatedPlatform {
  device: AlarmDevice;
  setEventDelivery(eventDelivery: EventDelivery): void;
  areTimersRunning(): boolean;
  /** Returns Infinity when no system alarm is armed. */
  getNextSystemAlarmMs(): number;
  /** Returns when the native store says that `occurrenceId` ended, or null. */
  getDismissalMs(occurrenceId: string): number | null;
}

function findDismissalMs(occurrences, occurrenceId: string): number | null {
  const match = occurrences.find(
    (other) => other.occurrenceId === occurrenceId,
  );
  return match?.dismissedAtMs ?? null;
}

function createAndroidPlatform(options: AlarmDeviceOptions): SimulatedPlatform {
  const device = createAndroidAlarmDevice(options);
  device.coordinator.hasShownPermissionPrompt = true;
  return {
    device,
    setEventDelivery(eventDelivery) {
      device.faults.changeEvents = eventDelivery;
      device.faults.areNotifeeEventsLost = eventDelivery === "lost";
      device.faults.isNotifeeDeliveredFirst = eventDelivery !== "delivered";
    },
    areTimersRunning: () => device.system.isAppForeground,
    getNextSystemAlarmMs: () => device.system.getNextAlarmMs(),
    getDismissalMs: (occurrenceId) =>
      findDismissalMs(device.coordinator.state.occurrences, occurrenceId),
  };
}

function createIosPlatform(options: AlarmDeviceOptions): SimulatedPlatform {
  const device = createIosAlarmDevice(options);
  return {
    device,
    setEventDelivery(eventDelivery) {
      device.faults.changeEventCount = IOS_EVENT_COUNTS[eventDelivery];
      device.faults.changeEventDelayMs =
        eventDelivery === "late" ? IOS_LATE_EVENT_DELAY_MS : 0;
    },
    areTimersRunning: () => device.isAppRunning(),
    getNextSystemAlarmMs: () => device.alarmKit.getNextDeliveryMs(),
    getDismissalMs: (occurrenceId) =>
      findDismissalMs(
        JSON.parse(device.adapterFiles.get("dismissedOccurrences") ?? "[]"),
        occurrenceId,
      ),
  };
}

export function createPlatform(
  platformName: PlatformName,
  options: AlarmDeviceOptions,
): SimulatedPlatform {
  return platformName === "android"
    ? createAndroidPlatform(options)
    : createIosPlatform(options);
}
