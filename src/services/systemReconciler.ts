import type { AppStore } from "../atoms/appStore";
import { ringSessionsAtom, storedStateAtom } from "../atoms/storedStateAtoms";
import {
  clockRevisionAtom,
  deliveryChecksAtom,
  firedOccurrenceIdsAtom,
  permissionStatusAtom,
  uses24HourClockAtom,
} from "../atoms/systemAtoms";
import type { AppDependencies } from "../core/platform/appDependencies";
import { applyOccurrences } from "../core/ringing/applyOccurrences";
import { patchSession } from "../models/StoredState";
import { listReminders } from "./scheduleEntries";
import { createScheduleReconciler } from "./scheduleReconciler";
import { createSoundReconciler } from "./soundReconciler";

/** Returns the idempotent steps that exchange state between `store` and the operating system. */
export function createSystemReconciler(
  store: AppStore,
  dependencies: AppDependencies,
) {
  const { alarmSound, clock, random, reminders, systemAlarms, timeZone } =
    dependencies;
  const { reconcileSound, invalidateSound } = createSoundReconciler(
    store,
    alarmSound,
  );

  async function readOccurrences() {
    const occurrences = await systemAlarms.listOccurrences();
    const context = { nowMs: clock.getNowMs(), timeZone, random };
    store.set(
      firedOccurrenceIdsAtom,
      new Set(occurrences.map(({ occurrenceId }) => occurrenceId)),
    );
    store.set(storedStateAtom, (state) =>
      applyOccurrences(state, occurrences, context),
    );
  }

  async function readSystemSettings() {
    store.set(uses24HourClockAtom, clock.uses24HourClock());
    store.set(clockRevisionAtom, (revision) => revision + 1);
    store.set(permissionStatusAtom, await systemAlarms.getPermissionStatus());
    store.set(deliveryChecksAtom, await systemAlarms.listDeliveryChecks());
  }

  async function reconcileDismissals() {
    const sessions = store
      .get(ringSessionsAtom)
      .filter((session) => session.isDismissalPending);
    for (const { id, occurrenceId } of sessions) {
      await systemAlarms.dismissOccurrence(occurrenceId);
      // A dismissal also ends the native mute.
      invalidateSound();
      store.set(storedStateAtom, (state) =>
        patchSession(state, id, { isDismissalPending: false }),
      );
    }
  }

  return {
    readOccurrences,
    readSystemSettings,
    reconcileSchedule: createScheduleReconciler(store, systemAlarms),
    reconcileDismissals,
    reconcileSound,
    reconcileReminders: () =>
      reminders.replaceReminders(listReminders(store.get(storedStateAtom))),
  };
}
