import type { Spec } from "../../src/core/platform/native/NativeAndroidAlarms";
import type {
  DeliveryCheck,
  DeliveryCondition,
  MuteReason,
  PermissionStatus,
} from "../../src/core/platform/systemAlarms";
import type { AlarmCommand } from "./alarmState";
import type { FakeAlarmCoordinator } from "./FakeAlarmCoordinator";
import type { FakeAndroidSystem } from "./FakeAndroidSystem";
import { addListener, type FakeJsRuntime } from "./FakeJsRuntime";

const CONDITIONS: DeliveryCondition[] = [
  "alarmPermission",
  "notificationPermission",
  "fullScreenAccess",
  "alarmVolume",
  "doNotDisturb",
  "backgroundRestriction",
];

/** Returns the fake of AlarmModule.kt for one JavaScript runtime. */
export function createFakeAlarmModule(
  system: FakeAndroidSystem,
  coordinator: FakeAlarmCoordinator,
  runtime: FakeJsRuntime,
): Spec {
  function runCommand(methodName: string, command: AlarmCommand | null) {
    return runtime.callNative(methodName, () =>
      coordinator.reconcileState(command),
    );
  }

  function getPermissionStatus(): PermissionStatus {
    if (!system.canScheduleExactAlarms()) {
      return "denied";
    }
    if (system.areNotificationsEnabled()) {
      return "granted";
    }
    return coordinator.hasShownPermissionPrompt ? "denied" : "notDetermined";
  }

  function listOccurrences() {
    coordinator.reconcileState();
    return coordinator.state.occurrences.map((occurrence) => ({
      occurrenceId: occurrence.occurrenceId,
      alarmId: occurrence.alarmId,
      fireAtMs: occurrence.fireAtMs,
      stopTimestampsMs: occurrence.stopTimestampsMs,
      dismissedAtMs: occurrence.dismissedAtMs,
    }));
  }

  return {
    getStatus: () => runCommand("getStatus", null),
    listOccurrences: () =>
      runtime.callNative("listOccurrences", listOccurrences),
    setSchedule: (entries) =>
      runCommand("setSchedule", { type: "setSchedule", entries }),
    muteUntil: (untilMs, muteReason) =>
      runCommand("muteUntil", {
        type: "mute",
        untilMs,
        muteReason: muteReason as MuteReason,
      }),
    pressStop: () => runCommand("pressStop", { type: "pressStop" }),
    resumeSound: () => runCommand("resumeSound", { type: "resume" }),
    dismissOccurrence: (occurrenceId) =>
      runCommand("dismissOccurrence", { type: "dismiss", occurrenceId }),
    leaveLockScreen: () =>
      runtime.callNative("leaveLockScreen", () => {
        coordinator.isShownOverLockScreen = coordinator.state.sound !== null;
      }),
    getPermissionStatus: () =>
      runtime.callNative("getPermissionStatus", getPermissionStatus),
    recordPermissionPrompt: () =>
      runtime.callNative("recordPermissionPrompt", () => {
        coordinator.hasShownPermissionPrompt = true;
        return coordinator.reconcileState();
      }),
    listDeliveryChecks: () =>
      runtime.callNative("listDeliveryChecks", () =>
        CONDITIONS.map((condition): DeliveryCheck => ({
          condition,
          status: system.failingConditions.has(condition) ? "problem" : "ok",
        })),
      ),
    openSystemSettings: (condition) =>
      runtime.callNative("openSystemSettings", () => {
        system.openedSettings.push(condition);
      }),
    onStateChanged: (listener) =>
      ({
        remove: addListener(runtime.stateListeners, () => listener()),
      }) as ReturnType<Spec["onStateChanged"]>,
  };
}
