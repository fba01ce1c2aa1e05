import * as v from "valibot";

import { isOptionLocked } from "../core/access/accessRules";
import { removeWakeUpCheck } from "../core/ringing/dismissal";
import { drawShuffledRingtoneId } from "../core/ringing/ringtoneShuffle";
import { hasOpenSession } from "../core/ringing/sessionQueue";
import type { UpdateContext } from "../core/stateUpdate";
import {
  type Alarm,
  type AlarmDraft,
  alarmDraftSchema,
  MAX_ALARM_COUNT,
} from "../models/Alarm";
import { hasPro, patchAlarm, type StoredState } from "../models/StoredState";
import { toIsoString } from "../models/timestamp";
import { CommandError } from "./CommandError";

function assertNotRinging(state: StoredState, alarmId: string) {
  if (hasOpenSession(state, alarmId)) {
    throw new CommandError(
      "alarmRinging",
      `Alarm ${alarmId} has an open ring session`,
    );
  }
}

/** Returns `draft` with its name trimmed and with no other fields. */
export function validateDraft(draft: AlarmDraft): AlarmDraft {
  const result = v.safeParse(alarmDraftSchema, draft);
  if (!result.success) {
    throw new CommandError(
      "invalidDraft",
      `draft.${v.getDotPath(result.issues[0])} is invalid`,
    );
  }
  return result.output;
}

export function insertAlarms(
  state: StoredState,
  newAlarms: readonly Alarm[],
): StoredState {
  const existingIds = new Set(state.alarms.map(({ id }) => id));
  const alarms = [
    ...state.alarms,
    ...newAlarms.filter(({ id }) => !existingIds.has(id)),
  ];
  if (alarms.length > MAX_ALARM_COUNT) {
    throw new CommandError(
      "alarmLimit",
      `The alarm count must be at most ${MAX_ALARM_COUNT}, received ${alarms.length}`,
    );
  }
  return { ...state, alarms };
}

/** Applies a user's `patch`. The new `updatedAt` keeps an occurrence in the past from firing. */
export function editAlarm(
  state: StoredState,
  alarmId: string,
  patch: Partial<Alarm>,
  nowMs: number,
): StoredState {
  assertNotRinging(state, alarmId);
  const wasEnabled = state.alarms.some(
    ({ id, enabled }) => id === alarmId && enabled,
  );
  const nextState = patchAlarm(state, alarmId, {
    ...patch,
    updatedAt: toIsoString(nowMs),
  });
  const cancelsWakeUpCheck =
    (wasEnabled && patch.enabled === false) ||
    patch.wakeUpCheckEnabled === false;
  return cancelsWakeUpCheck ? removeWakeUpCheck(nextState, alarmId) : nextState;
}

export function removeAlarm(state: StoredState, alarmId: string): StoredState {
  assertNotRinging(state, alarmId);
  const alarms = state.alarms.filter(({ id }) => id !== alarmId);
  return removeWakeUpCheck({ ...state, alarms }, alarmId);
}

/** Returns the skip that survives saving `draft`. A change to the time, days or switch ends it. */
export function getRetainedSkip(
  alarm: Alarm | undefined,
  draft: AlarmDraft,
): number | null {
  const getScheduleKey = ({ hour, minute, repeatDays, enabled }: AlarmDraft) =>
    [hour, minute, enabled, repeatDays].join();
  return alarm !== undefined && getScheduleKey(alarm) === getScheduleKey(draft)
    ? alarm.skippedEpochDay
    : null;
}

/** Creates or updates the alarm `alarmId` from a validated `draft`. */
export function upsertAlarm(
  state: StoredState,
  alarmId: string,
  draft: AlarmDraft,
  { nowMs, random }: UpdateContext,
): StoredState {
  if (isOptionLocked(draft, hasPro(state))) {
    throw new CommandError(
      "optionLocked",
      `${draft.challengeType} on ${draft.difficulty} requires Pro`,
    );
  }
  const alarm = state.alarms.find(({ id }) => id === alarmId);
  const fields = {
    ...draft,
    skippedEpochDay: getRetainedSkip(alarm, draft),
    shuffledRingtoneId: drawShuffledRingtoneId(draft.ringtoneId, null, random),
  };
  if (alarm !== undefined) {
    return editAlarm(state, alarmId, fields, nowMs);
  }
  return insertAlarms(state, [
    {
      id: alarmId,
      ...fields,
      systemAlarmIds: [],
      createdAt: toIsoString(nowMs),
      updatedAt: toIsoString(nowMs),
      accountedUntilLocalMs: 0,
      missedLocalMs: null,
    },
  ]);
}
