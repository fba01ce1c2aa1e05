import {
  MAX_DELIVERY_DELAY_MS,
  MUTE_DURATION_MS,
} from "../../../ringing/limits";
import type { Occurrence } from "../../systemAlarms";
import type { TimeZone } from "../../types";
import {
  type AdapterState,
  applyCurrentTime,
  recordDismissal,
} from "./adapterState";
import {
  compareFireTimes,
  listPreviousOccurrences,
  type SchedulePlan,
} from "./planSchedule";
import type { IntentEvent, SystemAlarm } from "./types";

// AlarmKit keeps no history and does not launch the app when an alarm fires. What has fired is
// inferred from the clock, the current alerts and the intent events.

export interface SystemSnapshot {
  nowMs: number;
  isAuthorized: boolean;
  systemAlarms: readonly SystemAlarm[];
  intentEvents: readonly IntentEvent[];
}

/** Returns the timestamps at which the phone is known to have rung. */
function listRingTimestamps(
  { nowMs, systemAlarms, intentEvents }: SystemSnapshot,
  { entries, pendingPrimaries }: SchedulePlan,
  timeZone: TimeZone,
): number[] {
  const listFireTimes = (alarmId: string | undefined, untilMs: number) =>
    listPreviousOccurrences(
      entries.filter((entry) => entry.alarmId === alarmId),
      untilMs,
      timeZone,
    ).map(({ fireAtMs }) => fireAtMs);
  const alertTimestampsMs = systemAlarms
    .filter(({ state }) => state === "alerting")
    .flatMap(
      ({ systemAlarmId, fireAtMs }) =>
        fireAtMs ??
        listFireTimes(pendingPrimaries.get(systemAlarmId)?.alarmId, nowMs),
    );
  const eventTimestampsMs = intentEvents.flatMap(({ alarmId, occurredAtMs }) =>
    listFireTimes(alarmId, occurredAtMs).concat(occurredAtMs),
  );
  return alertTimestampsMs
    .concat(eventTimestampsMs)
    .filter((timestampMs) => timestampMs <= nowMs);
}

/**
 * Returns the occurrences that rang before their entry's `activeFromMs`, which happens after the
 * clock is set back. The proof is the entry's alerting primary, or a press from before that time.
 */
function listEarlyOccurrences(
  { nowMs, systemAlarms, intentEvents }: SystemSnapshot,
  { entries, pendingPrimaries }: SchedulePlan,
  timeZone: TimeZone,
): Occurrence[] {
  const alertingAlarmIds = systemAlarms
    .filter(({ state }) => state === "alerting")
    .map(({ systemAlarmId }) => pendingPrimaries.get(systemAlarmId)?.alarmId);
  return entries
    .filter((entry) => entry.kind === "localTime")
    .flatMap((entry) => {
      const earlyEvent = intentEvents.find(
        ({ alarmId, occurredAtMs }) =>
          alarmId === entry.alarmId && occurredAtMs < entry.activeFromMs,
      );
      const rangAtMs = alertingAlarmIds.includes(entry.alarmId)
        ? nowMs
        : earlyEvent?.occurredAtMs;
      if (rangAtMs === undefined) {
        return [];
      }
      return listPreviousOccurrences(
        [{ ...entry, activeFromMs: 0 }],
        rangAtMs,
        timeZone,
      ).filter(({ fireAtMs }) => rangAtMs - fireAtMs <= MAX_DELIVERY_DELAY_MS);
    });
}

/** Returns the occurrences that are deliverable now, or were while the phone rang. */
function listDeliveredOccurrences(
  snapshot: SystemSnapshot,
  schedulePlan: SchedulePlan,
  timeZone: TimeZone,
): Occurrence[] {
  const { entries, previousOccurrences } = schedulePlan;
  return listRingTimestamps(snapshot, schedulePlan, timeZone)
    .concat(snapshot.isAuthorized ? snapshot.nowMs : [])
    .flatMap((timestampMs) => {
      const occurrences = previousOccurrences.every(
        ({ fireAtMs }) => fireAtMs <= timestampMs,
      )
        ? previousOccurrences
        : listPreviousOccurrences(entries, timestampMs, timeZone);
      return occurrences.filter(
        ({ fireAtMs }) => timestampMs - fireAtMs <= MAX_DELIVERY_DELAY_MS,
      );
    });
}

/** An alarm that is still ringing absorbs its own next occurrence. A new alarm ends a pause. */
function fireOccurrence(
  state: AdapterState,
  occurrence: Occurrence,
  nowMs: number,
): AdapterState {
  const isSameOccurrence = ({ occurrenceId }: Occurrence) =>
    occurrenceId === occurrence.occurrenceId;
  const isSameAlarm = ({ alarmId }: { alarmId: string }) =>
    alarmId === occurrence.alarmId;
  const entry = state.entries.find(isSameAlarm);
  if (
    entry === undefined ||
    state.openOccurrences.some(isSameOccurrence) ||
    state.dismissedOccurrences.some(isSameOccurrence)
  ) {
    return state;
  }
  const firedOccurrence = {
    ...occurrence,
    name: entry.name,
    ringtoneFile: entry.ringtoneFile,
    stopTimestampsMs: [],
    dismissedAtMs: null,
  };
  if (state.openOccurrences.some(isSameAlarm)) {
    return recordDismissal(state, firedOccurrence, nowMs);
  }
  return {
    ...state,
    openOccurrences: [...state.openOccurrences, firedOccurrence],
    mute: state.mute?.muteReason === "solving" ? state.mute : null,
  };
}

/** A kill before the acknowledgement delivers `event` again, so a known Stop is ignored. */
function recordStop(state: AdapterState, event: IntentEvent): AdapterState {
  const [head, ...queuedOccurrences] = state.openOccurrences;
  if (
    event.type !== "stop" ||
    head.stopTimestampsMs.includes(event.occurredAtMs)
  ) {
    return state;
  }
  const stopTimestampsMs = [...head.stopTimestampsMs, event.occurredAtMs];
  return {
    ...state,
    openOccurrences: [{ ...head, stopTimestampsMs }, ...queuedOccurrences],
  };
}

/** Returns `state` with the occurrences, Stop presses and mute that `snapshot` implies. */
export function trackOccurrences(
  state: AdapterState,
  snapshot: SystemSnapshot,
  schedulePlan: SchedulePlan,
  timeZone: TimeZone,
): AdapterState {
  const { nowMs, intentEvents } = snapshot;
  const earlyOccurrences = listEarlyOccurrences(
    snapshot,
    schedulePlan,
    timeZone,
  ).filter(
    ({ alarmId }) =>
      !state.openOccurrences.some((open) => open.alarmId === alarmId),
  );
  const firedState = listDeliveredOccurrences(snapshot, schedulePlan, timeZone)
    .concat(earlyOccurrences)
    .sort(compareFireTimes)
    .reduce(
      (current, occurrence) => fireOccurrence(current, occurrence, nowMs),
      state,
    );
  if (firedState.openOccurrences.length === 0 || intentEvents.length === 0) {
    return firedState;
  }

  // An event from before the first ring belongs to a replayed intent.
  const newOccurrences = firedState.openOccurrences.slice(
    state.openOccurrences.length,
  );
  const wasRinging = state.openOccurrences.length > 0;
  const stoppedState = intentEvents
    .filter(
      ({ occurredAtMs }) =>
        wasRinging || occurredAtMs >= newOccurrences[0].fireAtMs,
    )
    .reduce(recordStop, firedState);

  const lastEventAtMs = intentEvents[intentEvents.length - 1].occurredAtMs;
  const isPauseEnded = newOccurrences.some(
    ({ fireAtMs }) => fireAtMs > lastEventAtMs,
  );
  if (stoppedState.mute !== null || isPauseEnded) {
    return stoppedState;
  }
  const untilMs = lastEventAtMs + MUTE_DURATION_MS;
  return applyCurrentTime(
    { ...stoppedState, mute: { untilMs, muteReason: "paused" } },
    nowMs,
  );
}
