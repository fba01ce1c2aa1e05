import type { AppStore } from "../atoms/appStore";
import { storedStateAtom } from "../atoms/storedStateAtoms";
import { refusedAlarmIdsAtom } from "../atoms/systemAtoms";
import type {
  ScheduleEntry,
  SystemAlarms,
} from "../core/platform/systemAlarms";
import { mapAlarms } from "../models/StoredState";
import { listScheduleEntries } from "./scheduleEntries";

/** Returns a function that sends the current schedule and records what the system accepted. */
export function createScheduleReconciler(
  store: AppStore,
  systemAlarms: SystemAlarms,
): () => Promise<void> {
  let acceptedEntries: readonly ScheduleEntry[] = [];

  function publishRefusals(entries: readonly ScheduleEntry[]) {
    store.set(
      refusedAlarmIdsAtom,
      new Set(entries.map(({ alarmId }) => alarmId)),
    );
  }

  async function sendEntries(entries: readonly ScheduleEntry[]) {
    try {
      return await systemAlarms.replaceSchedule(entries);
    } catch (error) {
      // The system still holds the entries that it accepted before.
      const acceptedTexts = new Set(
        acceptedEntries.map((entry) => JSON.stringify(entry)),
      );
      publishRefusals(
        entries.filter((entry) => !acceptedTexts.has(JSON.stringify(entry))),
      );
      throw error;
    }
  }

  return async () => {
    const entries = listScheduleEntries(store.get(storedStateAtom));
    const idsByAlarmId = await sendEntries(entries);
    const getIds = (alarmId: string) => idsByAlarmId[alarmId] ?? [];

    acceptedEntries = entries.filter(
      ({ alarmId }) => getIds(alarmId).length > 0,
    );
    publishRefusals(
      entries.filter(({ alarmId }) => getIds(alarmId).length === 0),
    );
    store.set(storedStateAtom, (state) =>
      mapAlarms(state, (alarm) => {
        const systemAlarmIds = getIds(alarm.id);
        return systemAlarmIds.join() === alarm.systemAlarmIds.join()
          ? alarm
          : { ...alarm, systemAlarmIds };
      }),
    );
  };
}
