import { MUTE_DURATION_MS } from "../../../ringing/limits";
import { createSerialQueue } from "../../../serialQueue";
import type {
  AlarmSound,
  PermissionStatus,
  ScheduleEntry,
  SystemAlarms,
} from "../../systemAlarms";
import {
  dismissOccurrence,
  hasSameEntries,
  listFiredOccurrences,
} from "./adapterState";
import {
  AlarmReconciler,
  type ReconcileResult,
  type ReconcilerOptions,
} from "./AlarmReconciler";

interface IosAlarmsOptions extends ReconcilerOptions {
  openAppSettings(): Promise<void>;
}

function toPermissionStatus(authorizationState: string): PermissionStatus {
  if (authorizationState === "authorized") {
    return "granted";
  }
  return authorizationState === "notDetermined" ? "notDetermined" : "denied";
}

/** An entry counts as refused when any of its primaries is. */
function getSystemAlarmIds({
  schedulePlan,
  refusedIds,
}: ReconcileResult): Record<string, string[]> {
  const idsByAlarmId: Record<string, string[]> = {};
  schedulePlan.primariesByAlarmId.forEach((requests, alarmId) => {
    const ids = requests.map(({ systemAlarmId }) => systemAlarmId);
    idsByAlarmId[alarmId] = ids.some((id) => refusedIds.has(id)) ? [] : ids;
  });
  return idsByAlarmId;
}

/** Returns the AlarmKit adapters. Call it once per process: its subscriptions never end. */
export function createIosAlarms(options: IosAlarmsOptions): {
  systemAlarms: SystemAlarms;
  alarmSound: AlarmSound;
} {
  const { nativeModule, clock } = options;
  const reconciler = new AlarmReconciler(options);
  const enqueueReplacement = createSerialQueue();

  async function getPermissionStatus(): Promise<PermissionStatus> {
    return toPermissionStatus(await nativeModule.getAuthorizationState());
  }

  async function replaceSchedule(
    entries: readonly ScheduleEntry[],
  ): Promise<Record<string, string[]>> {
    // The first pass opens what is due under the old entries.
    const result = await reconciler.reconcileSystemAlarms();
    return getSystemAlarmIds(
      hasSameEntries(result.state, entries, clock.getNowMs())
        ? result
        : await reconciler.reconcileSystemAlarms((state) => ({
            ...state,
            entries,
          })),
    );
  }

  async function endMute(): Promise<void> {
    await reconciler.reconcileSystemAlarms((state) => ({
      ...state,
      mute: null,
    }));
  }

  return {
    systemAlarms: {
      supportsSoundOptions: false,
      replaceSchedule: (entries) =>
        enqueueReplacement(() => replaceSchedule(entries)),
      async listOccurrences() {
        const { state } = await reconciler.reconcileSystemAlarms();
        return listFiredOccurrences(state);
      },
      async dismissOccurrence(occurrenceId) {
        await reconciler.reconcileSystemAlarms((state) =>
          dismissOccurrence(state, occurrenceId, clock.getNowMs()),
        );
      },
      getPermissionStatus,
      async requestPermission() {
        return toPermissionStatus(await nativeModule.requestAuthorization());
      },
      async listDeliveryChecks() {
        const isGranted = (await getPermissionStatus()) === "granted";
        return [
          {
            condition: "alarmPermission",
            status: isGranted ? "ok" : "problem",
          },
          { condition: "alarmVolume", status: "unknown" },
        ];
      },
      openSystemSettings: () => options.openAppSettings(),
      // iOS never shows an app over the Lock Screen.
      leaveLockScreen: () => Promise.resolve(),
      addChangeListener: (listener) => reconciler.addChangeListener(listener),
    },
    alarmSound: {
      play(ringtoneFile) {
        reconciler.fallbackSound.requestedFile = ringtoneFile;
        return endMute();
      },
      pause(untilMs, muteReason) {
        const maxUntilMs = clock.getNowMs() + MUTE_DURATION_MS;
        return reconciler.setMute({
          untilMs: Math.min(untilMs, maxUntilMs),
          muteReason,
        });
      },
      resume: endMute,
    },
  };
}
