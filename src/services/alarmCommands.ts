import type { AppStore } from "../atoms/appStore";
import {
  firedOccurrenceIdsAtom,
  permissionStatusAtom,
  refusedAlarmIdsAtom,
} from "../atoms/systemAtoms";
import { createUuid } from "../core/createUuid";
import type { AppDependencies } from "../core/platform/appDependencies";
import { createOneOffRing, TEST_DELAY_MS } from "../core/ringing/oneOffRings";
import { getEpochDay } from "../core/time/localTime";
import { findUnfiredFireTime } from "../core/time/occurrences";
import type { Alarm, AlarmDraft } from "../models/Alarm";
import { patchSettings } from "../models/StoredState";
import { toIsoString } from "../models/timestamp";
import {
  editAlarm,
  insertAlarms,
  removeAlarm,
  upsertAlarm,
  validateDraft,
} from "./alarmEdits";
import { CommandError } from "./CommandError";
import type { CommandRunner } from "./commandRunner";

/** Each command rejects with `CommandError` when it is refused or fails. */
export function createAlarmCommands(
  store: AppStore,
  runner: CommandRunner,
  { systemAlarms, random }: AppDependencies,
) {
  const isPermissionGranted = () =>
    store.get(permissionStatusAtom) === "granted";

  /** Runs outside the command queue, because the prompt waits for the user. */
  async function requestPermission() {
    if (!isPermissionGranted()) {
      await systemAlarms.requestPermission();
      await runner.syncState();
    }
  }

  /** A missing permission is not an error here: the screens show it as their own state. */
  function assertScheduled(alarmId: string) {
    if (isPermissionGranted() && store.get(refusedAlarmIdsAtom).has(alarmId)) {
      throw new CommandError(
        "scheduleFailed",
        `The system refused alarm ${alarmId}`,
      );
    }
  }

  return {
    requestPermission,

    async saveAlarm(alarmId: string, draft: AlarmDraft) {
      await runner.runEdit((state, context) =>
        upsertAlarm(state, alarmId, validateDraft(draft), context),
      );
      await requestPermission();
      assertScheduled(alarmId);
    },

    async toggleAlarm(alarmId: string, enabled: boolean) {
      await runner.runEdit((state, { nowMs }) =>
        editAlarm(state, alarmId, { enabled, skippedEpochDay: null }, nowMs),
      );
      assertScheduled(alarmId);
    },

    deleteAlarm: (alarmId: string) =>
      runner.runEdit((state) => removeAlarm(state, alarmId)),

    undoDeletions: (alarms: readonly Alarm[]) =>
      runner.runEdit((state, { nowMs }) =>
        insertAlarms(
          state,
          alarms.map((alarm) => ({ ...alarm, updatedAt: toIsoString(nowMs) })),
        ),
      ),

    skipOccurrence: (alarm: Alarm) =>
      runner.runEdit((state, { nowMs, timeZone }) => {
        const schedule = { ...alarm, alarmId: alarm.id, skippedEpochDay: null };
        const { localMs } = findUnfiredFireTime(
          schedule,
          nowMs,
          timeZone,
          store.get(firedOccurrenceIdsAtom),
        );
        return editAlarm(
          state,
          alarm.id,
          { skippedEpochDay: getEpochDay(localMs) },
          nowMs,
        );
      }),

    undoSkip: (alarmId: string) =>
      runner.runEdit((state, { nowMs }) =>
        editAlarm(state, alarmId, { skippedEpochDay: null }, nowMs),
      ),

    /** Rings a copy of `draft` after `TEST_DELAY_MS`, replacing any pending test. */
    async startTest(draft: AlarmDraft) {
      const validDraft = validateDraft(draft);
      await requestPermission();
      if (!isPermissionGranted()) {
        throw new CommandError(
          "permissionDenied",
          "A test requires the alarm permission",
        );
      }
      const testId = createUuid(random);
      await runner.runEdit((state, { nowMs }) =>
        patchSettings(state, {
          pendingTest: createOneOffRing(
            testId,
            validDraft,
            nowMs + TEST_DELAY_MS,
            random,
          ),
        }),
      );
      if (store.get(refusedAlarmIdsAtom).has(testId)) {
        // A test that was reported as failed must not ring on a later retry.
        await runner.runUpdate((state) =>
          patchSettings(state, { pendingTest: null }),
        );
        throw new CommandError(
          "scheduleFailed",
          `The system refused test ${testId}`,
        );
      }
    },
  };
}
