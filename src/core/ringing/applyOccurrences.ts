import type { OneOffRing } from "../../models/OneOffRing";
import {
  mapAlarms,
  patchSession,
  patchSettings,
  type StoredState,
} from "../../models/StoredState";
import { toIsoString } from "../../models/timestamp";
import type { FiredOccurrence } from "../platform/systemAlarms";
import type { UpdateContext } from "../stateUpdate";
import { createRingSession } from "./createRingSession";
import { MAX_DELIVERY_DELAY_MS } from "./limits";
import { markMissedOccurrences } from "./missedOccurrences";
import type { RingEvent } from "./ringSessionReducer";
import { applyRingEvent, listOpenSessions } from "./sessionQueue";
import { substituteLostOccurrences } from "./substituteOccurrences";
import {
  applyUnrecordedDismissals,
  clampAccountedTimes,
  closeDismissedSessions,
} from "./systemDismissals";

type Occurrences = readonly FiredOccurrence[];

/** Opens a session for each new occurrence, and replays what happened outside the app in time order. */
function applyOpenOccurrences(
  state: StoredState,
  occurrences: Occurrences,
  { random }: UpdateContext,
): StoredState {
  const openOccurrences = occurrences
    .filter(({ dismissedAtMs }) => dismissedAtMs === null)
    .sort((first, second) => first.fireAtMs - second.fireAtMs);
  const timedEvents: { event: RingEvent; eventAtMs: number }[] = [];

  let nextState = state;
  for (const occurrence of openOccurrences) {
    const { alarmId, occurrenceId, fireAtMs, stopTimestampsMs } = occurrence;
    if (
      state.ringSessions.some(
        (session) =>
          session.isDismissalPending && session.occurrenceId === occurrenceId,
      )
    ) {
      continue;
    }
    let session = listOpenSessions(nextState).find(
      (open) => open.alarmId === alarmId || open.id === alarmId,
    );
    if (session === undefined) {
      session = createRingSession(nextState, occurrence, random);
      nextState = {
        ...nextState,
        ringSessions: [...nextState.ringSessions, session],
      };
      timedEvents.push({ event: "otherAlarmFired", eventAtMs: fireAtMs });
    }
    const newStopsMs = stopTimestampsMs.slice(session.externalStopCount);
    if (newStopsMs.length > 0 || session.occurrenceId !== occurrenceId) {
      nextState = patchSession(nextState, session.id, {
        occurrenceId,
        externalStopCount: stopTimestampsMs.length,
      });
      newStopsMs.forEach((eventAtMs) =>
        timedEvents.push({ event: "stop", eventAtMs }),
      );
    }
  }

  return timedEvents
    .sort((first, second) => first.eventAtMs - second.eventAtMs)
    .reduce(
      (current, { event, eventAtMs }) =>
        applyRingEvent(current, event, eventAtMs),
      nextState,
    );
}

/** Removes each one-off ring that has fired, or that a power-off or a clock change left far from now. */
function removeFinishedOneOffRings(
  state: StoredState,
  occurrences: Occurrences,
  { nowMs }: UpdateContext,
): StoredState {
  function isFinished({ id, fireAt }: OneOffRing): boolean {
    return (
      Math.abs(nowMs - Date.parse(fireAt)) > MAX_DELIVERY_DELAY_MS ||
      occurrences.some(({ alarmId }) => alarmId === id)
    );
  }

  const { pendingTest, wakeUpChecks } = state.settings;
  const isTestFinished = pendingTest !== null && isFinished(pendingTest);
  if (!isTestFinished && !wakeUpChecks.some(isFinished)) {
    return state;
  }
  return patchSettings(state, {
    pendingTest: isTestFinished ? null : pendingTest,
    wakeUpChecks: wakeUpChecks.filter(
      (wakeUpCheck) => !isFinished(wakeUpCheck),
    ),
  });
}

/** An `updatedAt` in the future came from a wrong clock and would suppress occurrences. */
function clampUpdateTimes(state: StoredState, nowMs: number): StoredState {
  return mapAlarms(state, (alarm) =>
    Date.parse(alarm.updatedAt) > nowMs
      ? { ...alarm, updatedAt: toIsoString(nowMs) }
      : alarm,
  );
}

/** Brings `state` up to date with what the system has fired. Returns `state` itself if it already is. */
export function applyOccurrences(
  state: StoredState,
  occurrences: Occurrences,
  context: UpdateContext,
): StoredState {
  return [
    clampAccountedTimes,
    closeDismissedSessions,
    applyUnrecordedDismissals,
    markMissedOccurrences,
    applyOpenOccurrences,
    substituteLostOccurrences,
    removeFinishedOneOffRings,
  ].reduce(
    (current, applyStep) => applyStep(current, occurrences, context),
    clampUpdateTimes(state, context.nowMs),
  );
}
