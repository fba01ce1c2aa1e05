import {
  MAX_CLOCK_SKEW_MS,
  MAX_DISMISSED_OCCURRENCE_COUNT,
  MUTE_DURATION_MS,
} from "../../../ringing/limits";
import type {
  FiredOccurrence,
  MuteReason,
  ScheduleEntry,
} from "../../systemAlarms";
import type { AlertContent } from "./types";

/** Carries its own content, because its entry may be removed while it rings. */
export type OpenOccurrence = FiredOccurrence & AlertContent;

export interface Mute {
  untilMs: number;
  muteReason: MuteReason;
}

/** An update keeps the identity of each field that it does not change. */
export interface AdapterState {
  entries: readonly ScheduleEntry[];
  dismissedOccurrences: readonly FiredOccurrence[];
  /** In queue order. */
  openOccurrences: readonly OpenOccurrence[];
  mute: Mute | null;
}

function toFiredOccurrence(occurrence: FiredOccurrence): FiredOccurrence {
  const { occurrenceId, alarmId, fireAtMs, stopTimestampsMs, dismissedAtMs } =
    occurrence;
  return { occurrenceId, alarmId, fireAtMs, stopTimestampsMs, dismissedAtMs };
}

export function listFiredOccurrences(state: AdapterState): FiredOccurrence[] {
  return state.dismissedOccurrences.concat(
    state.openOccurrences.map(toFiredOccurrence),
  );
}

export function recordDismissal(
  state: AdapterState,
  occurrence: FiredOccurrence,
  nowMs: number,
): AdapterState {
  return {
    ...state,
    dismissedOccurrences: state.dismissedOccurrences
      .concat({ ...toFiredOccurrence(occurrence), dismissedAtMs: nowMs })
      .slice(-MAX_DISMISSED_OCCURRENCE_COUNT),
  };
}

export function dismissOccurrence(
  state: AdapterState,
  occurrenceId: string,
  nowMs: number,
): AdapterState {
  const occurrence = state.openOccurrences.find(
    (open) => open.occurrenceId === occurrenceId,
  );
  if (occurrence === undefined) {
    return state;
  }
  return {
    ...recordDismissal(state, occurrence, nowMs),
    openOccurrences: state.openOccurrences.filter(
      (open) => open !== occurrence,
    ),
    mute: null,
  };
}

function isActiveInFuture(entry: ScheduleEntry, nowMs: number): boolean {
  return entry.kind === "localTime" && entry.activeFromMs > nowMs;
}

/** A future `activeFromMs` is ignored, since `applyCurrentTime` has replaced the stored one. */
export function hasSameEntries(
  state: AdapterState,
  entries: readonly ScheduleEntry[],
  nowMs: number,
): boolean {
  const comparableEntries = entries.map((entry, index) => {
    const storedEntry: ScheduleEntry | undefined = state.entries[index];
    return isActiveInFuture(entry, nowMs) && storedEntry?.kind === "localTime"
      ? { ...entry, activeFromMs: storedEntry.activeFromMs }
      : entry;
  });
  return JSON.stringify(comparableEntries) === JSON.stringify(state.entries);
}

/** Ends an expired mute and corrects the timestamps that a wrong clock left in the future. */
export function applyCurrentTime(
  state: AdapterState,
  nowMs: number,
): AdapterState {
  const { entries, dismissedOccurrences, openOccurrences, mute } = state;
  const maxDismissedAtMs = nowMs + MAX_CLOCK_SKEW_MS;
  const isPlausible = ({ dismissedAtMs }: FiredOccurrence) =>
    (dismissedAtMs ?? nowMs) <= maxDismissedAtMs;
  const isMuted =
    mute !== null &&
    openOccurrences.length > 0 &&
    mute.untilMs > nowMs &&
    mute.untilMs <= nowMs + MUTE_DURATION_MS;
  return {
    entries: entries.some((entry) => isActiveInFuture(entry, nowMs))
      ? entries.map((entry) =>
          isActiveInFuture(entry, nowMs)
            ? { ...entry, activeFromMs: nowMs }
            : entry,
        )
      : entries,
    dismissedOccurrences: dismissedOccurrences.every(isPlausible)
      ? dismissedOccurrences
      : dismissedOccurrences.filter(isPlausible),
    openOccurrences,
    mute: isMuted ? mute : null,
  };
}
