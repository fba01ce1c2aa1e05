import {
  mapAlarms,
  patchAlarm,
  patchSession,
  type StoredState,
} from "../../models/StoredState";
import { toIsoString } from "../../models/timestamp";
import type { FiredOccurrence } from "../platform/systemAlarms";
import type { UpdateContext } from "../stateUpdate";
import { toLocalMs } from "../time/localTime";
import { getScheduledMs } from "../time/occurrences";
import { applyAlarmDismissal, applySessionDismissal } from "./dismissal";
import { listOpenSessions } from "./sessionQueue";

type Occurrences = readonly FiredOccurrence[];

/** A future `accountedUntilLocalMs` holds only as far as the system remembers an occurrence. */
export function clampAccountedTimes(
  state: StoredState,
  occurrences: Occurrences,
  { nowMs, timeZone }: UpdateContext,
): StoredState {
  const nowLocalMs = toLocalMs(nowMs, timeZone);
  return mapAlarms(state, (alarm) => {
    if (alarm.accountedUntilLocalMs <= nowLocalMs) {
      return alarm;
    }
    const firedLocalTimesMs = occurrences
      .filter(({ alarmId }) => alarmId === alarm.id)
      .map(({ occurrenceId }) => getScheduledMs(occurrenceId));
    const maxLocalMs = Math.max(nowLocalMs, ...firedLocalTimesMs);
    return alarm.accountedUntilLocalMs > maxLocalMs
      ? { ...alarm, accountedUntilLocalMs: maxLocalMs }
      : alarm;
  });
}

/** Closes each open session that the system has dismissed, so a failed write cannot undo a solve. */
export function closeDismissedSessions(
  state: StoredState,
  occurrences: Occurrences,
  context: UpdateContext,
): StoredState {
  let nextState = state;
  for (const session of listOpenSessions(state)) {
    const dismissedAtMs =
      occurrences.find(
        ({ occurrenceId }) => occurrenceId === session.occurrenceId,
      )?.dismissedAtMs ?? null;
    if (dismissedAtMs !== null) {
      nextState = patchSession(nextState, session.id, {
        state: "dismissed",
        pausedUntil: null,
        dismissedAt: toIsoString(dismissedAtMs),
      });
      nextState = applySessionDismissal(
        nextState,
        session,
        dismissedAtMs,
        context,
      );
    }
  }
  return nextState;
}

/** Applies each dismissal whose session never reached storage. */
export function applyUnrecordedDismissals(
  state: StoredState,
  occurrences: Occurrences,
  context: UpdateContext,
): StoredState {
  const alarmIndexById = new Map(
    state.alarms.map(({ id }, index) => [id, index]),
  );
  const ringingAlarmIds = new Set(
    [
      ...listOpenSessions(state),
      ...occurrences.filter(({ dismissedAtMs }) => dismissedAtMs === null),
    ].map(({ alarmId }) => alarmId),
  );

  let nextState = state;
  for (const { alarmId, occurrenceId, dismissedAtMs } of occurrences) {
    const alarmIndex = alarmIndexById.get(alarmId);
    if (alarmIndex === undefined || dismissedAtMs === null) {
      continue;
    }
    const scheduledMs = getScheduledMs(occurrenceId);
    if (scheduledMs <= state.alarms[alarmIndex].accountedUntilLocalMs) {
      continue;
    }
    // A ringing alarm absorbs its next occurrence, which is not a solve.
    nextState = ringingAlarmIds.has(alarmId)
      ? patchAlarm(nextState, alarmId, { accountedUntilLocalMs: scheduledMs })
      : applyAlarmDismissal(
          nextState,
          nextState.alarms[alarmIndex],
          { occurrenceId, dismissedAtMs },
          context,
        );
  }
  return nextState;
}
