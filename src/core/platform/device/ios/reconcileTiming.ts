import { SECOND_MS } from "../../../time/durations";
import type { Unsubscribe } from "../../types";
import type { AdapterState } from "./adapterState";
import type { SchedulePlan } from "./planSchedule";
import { REFIRE_POSTPONE_MARGIN_MS } from "./planSystemAlarms";

/** A system alarm that is not alerting this long after its time is late. */
export const DELIVERY_TOLERANCE_MS = 2 * SECOND_MS;
/** Bounds the effect of a lost change event while an occurrence is open. */
const POLL_INTERVAL_MS = 20 * SECOND_MS;

/** Returns when to reconcile again if no call or change event comes first. */
export function getNextCheckMs(
  { openOccurrences, mute }: AdapterState,
  schedulePlan: SchedulePlan,
  refireAtMs: number | null,
  nowMs: number,
): number {
  const checkTimesMs = [schedulePlan.validUntilMs + DELIVERY_TOLERANCE_MS];
  if (openOccurrences.length > 0) {
    checkTimesMs.push(nowMs + POLL_INTERVAL_MS);
  }
  if (refireAtMs !== null) {
    checkTimesMs.push(refireAtMs + DELIVERY_TOLERANCE_MS);
    if (mute?.muteReason === "solving") {
      checkTimesMs.push(refireAtMs - REFIRE_POSTPONE_MARGIN_MS);
    }
  } else if (mute !== null) {
    checkTimesMs.push(mute.untilMs);
  }
  return Math.min(...checkTimesMs.filter((checkAtMs) => checkAtMs > nowMs));
}

export function startGlobalTimeout(
  callback: () => void,
  delayMs: number,
): Unsubscribe {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
