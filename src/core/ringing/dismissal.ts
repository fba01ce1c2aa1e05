import type { Alarm } from "../../models/Alarm";
import type { RingSession } from "../../models/RingSession";
import {
  patchAlarm,
  patchSettings,
  type StoredState,
} from "../../models/StoredState";
import type { UpdateContext } from "../stateUpdate";
import { toLocalMs } from "../time/localTime";
import { getScheduledMs } from "../time/occurrences";
import {
  createOneOffRing,
  WAKE_UP_CONFIRM_TIMEOUT_MS,
  WAKE_UP_PROMPT_DELAY_MS,
} from "./oneOffRings";
import { drawShuffledRingtoneId } from "./ringtoneShuffle";

const MAX_DISMISSED_SESSION_COUNT = 365;

interface Dismissal {
  occurrenceId: string;
  dismissedAtMs: number;
}

function addWakeUpCheck(
  state: StoredState,
  alarm: Alarm,
  dismissal: Dismissal,
  { random }: UpdateContext,
): StoredState {
  // The id is derived, so a dismissal that is applied again after a kill finds the same ring.
  const id = `wakeUpCheck:${alarm.id}:${getScheduledMs(dismissal.occurrenceId)}`;
  const fireAtMs =
    dismissal.dismissedAtMs +
    WAKE_UP_PROMPT_DELAY_MS +
    WAKE_UP_CONFIRM_TIMEOUT_MS;
  const wakeUpCheck = {
    ...createOneOffRing(id, alarm, fireAtMs, random),
    gradualVolumeEnabled: false,
    sourceAlarmId: alarm.id,
  };
  const { wakeUpChecks } = removeWakeUpCheck(state, alarm.id).settings;
  return patchSettings(state, { wakeUpChecks: [...wakeUpChecks, wakeUpCheck] });
}

export function removeWakeUpCheck(
  state: StoredState,
  alarmId: string,
): StoredState {
  const wakeUpChecks = state.settings.wakeUpChecks.filter(
    ({ sourceAlarmId }) => sourceAlarmId !== alarmId,
  );
  return wakeUpChecks.length === state.settings.wakeUpChecks.length
    ? state
    : patchSettings(state, { wakeUpChecks });
}

/** Updates `alarm` after one of its occurrences was dismissed. */
export function applyAlarmDismissal(
  state: StoredState,
  alarm: Alarm,
  dismissal: Dismissal,
  context: UpdateContext,
): StoredState {
  const nextState = patchAlarm(state, alarm.id, {
    enabled: alarm.enabled && alarm.repeatDays.length > 0,
    accountedUntilLocalMs: Math.max(
      alarm.accountedUntilLocalMs,
      getScheduledMs(dismissal.occurrenceId),
      toLocalMs(dismissal.dismissedAtMs, context.timeZone),
    ),
    shuffledRingtoneId: drawShuffledRingtoneId(
      alarm.ringtoneId,
      alarm.shuffledRingtoneId,
      context.random,
    ),
  });
  return alarm.wakeUpCheckEnabled
    ? addWakeUpCheck(nextState, alarm, dismissal, context)
    : nextState;
}

function pruneSessions(state: StoredState): StoredState {
  const dismissedSessions = state.ringSessions.filter(
    (session) => session.state === "dismissed",
  );
  const expiredSessions = new Set(
    dismissedSessions.slice(0, -MAX_DISMISSED_SESSION_COUNT),
  );
  return {
    ...state,
    ringSessions: state.ringSessions.filter(
      (session) => !expiredSessions.has(session),
    ),
  };
}

/** Updates the rest of `state` after `session` was dismissed at `dismissedAtMs`. */
export function applySessionDismissal(
  state: StoredState,
  session: RingSession,
  dismissedAtMs: number,
  context: UpdateContext,
): StoredState {
  const prunedState = pruneSessions(state);
  if (session.kind === "test") {
    return patchSettings(prunedState, { firstAlarmTested: true });
  }
  const alarm = state.alarms.find(({ id }) => id === session.alarmId);
  const dismissal = { occurrenceId: session.occurrenceId, dismissedAtMs };
  return alarm === undefined
    ? prunedState
    : applyAlarmDismissal(prunedState, alarm, dismissal, context);
}
