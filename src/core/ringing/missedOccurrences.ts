import type { Alarm } from "../../models/Alarm";
import { mapAlarms, type StoredState } from "../../models/StoredState";
import type { FiredOccurrence } from "../platform/systemAlarms";
import type { UpdateContext } from "../stateUpdate";
import { findFireTime } from "../time/nextFireTime";
import { createOccurrenceId } from "../time/occurrences";
import { MAX_DELIVERY_DELAY_MS } from "./limits";

/** Marks each scheduled alarm whose last occurrence never fired and is too late to fire. */
export function markMissedOccurrences(
  state: StoredState,
  occurrences: readonly FiredOccurrence[],
  { nowMs, timeZone }: UpdateContext,
): StoredState {
  const firedIds = new Set(occurrences.map(({ occurrenceId }) => occurrenceId));
  const lastExpiredMs = nowMs - MAX_DELIVERY_DELAY_MS - 1;

  function markAlarm(alarm: Alarm): Alarm {
    if (!alarm.enabled || alarm.systemAlarmIds.length === 0) {
      return alarm;
    }
    const { fireAtMs, localMs } = findFireTime(
      alarm,
      "previous",
      lastExpiredMs,
      timeZone,
    );
    const isMissed =
      fireAtMs > Date.parse(alarm.updatedAt) &&
      localMs > alarm.accountedUntilLocalMs &&
      !firedIds.has(createOccurrenceId(alarm.id, localMs));
    return isMissed
      ? { ...alarm, missedLocalMs: localMs, accountedUntilLocalMs: localMs }
      : alarm;
  }

  return mapAlarms(state, markAlarm);
}
