import * as v from "valibot";

import { MUTE_DURATION_MS } from "../../../ringing/limits";
import type { Spec } from "../../native/NativeIosAlarms";
import type { SystemAlarmPlan } from "./planSystemAlarms";
import type { SystemSnapshot } from "./trackOccurrences";
import type { SystemAlarmRequest } from "./types";

const limitErrorSchema = v.object({ code: v.literal("limit_reached") });

/**
 * Schedules first and removes afterwards, so that a kill between two calls leaves an alarm due.
 * Resolves with the ids of the requests that the system refused.
 */
export async function applySystemAlarmPlan(
  plan: SystemAlarmPlan,
  { nowMs, systemAlarms }: SystemSnapshot,
  nativeModule: Spec,
  reportError: (error: unknown) => void,
): Promise<Set<string>> {
  const existingIds = new Set(
    systemAlarms.map(({ systemAlarmId }) => systemAlarmId),
  );
  const refusedIds = new Set<string>();

  async function cancelSystemAlarm(systemAlarmId: string): Promise<void> {
    if (existingIds.delete(systemAlarmId)) {
      await nativeModule.cancelSystemAlarm(systemAlarmId);
    }
  }

  /** Returns an obsolete alarm that is not about to sound, or else a less important one. */
  function findEvictableId(request: SystemAlarmRequest): string | undefined {
    const obsoleteAlarms = plan.alarmsToCancel.filter(
      ({ state, fireAtMs = Infinity }) =>
        state === "scheduled" && fireAtMs > nowMs + MUTE_DURATION_MS,
    );
    const laterRequests = plan.requests
      .slice(plan.requests.indexOf(request) + 1)
      .reverse();
    return [...obsoleteAlarms, ...laterRequests]
      .map(({ systemAlarmId }) => systemAlarmId)
      .find((systemAlarmId) => existingIds.has(systemAlarmId));
  }

  async function scheduleSystemAlarm(
    request: SystemAlarmRequest,
  ): Promise<void> {
    try {
      await nativeModule.scheduleSystemAlarm(JSON.stringify(request));
    } catch (error) {
      const isLimitReached = v.is(limitErrorSchema, error);
      if (!isLimitReached) {
        reportError(error);
      }
      const evictableId = isLimitReached ? findEvictableId(request) : undefined;
      if (evictableId === undefined) {
        refusedIds.add(request.systemAlarmId);
        return;
      }
      await cancelSystemAlarm(evictableId);
      await scheduleSystemAlarm(request);
    }
  }

  for (const request of plan.requests) {
    if (!existingIds.has(request.systemAlarmId)) {
      await scheduleSystemAlarm(request);
    }
  }

  // Without its refire, an open occurrence depends on the current alerts and fixed alarms.
  const isRefireRefused =
    plan.refire !== null && refusedIds.has(plan.refire.systemAlarmId);
  if (!isRefireRefused) {
    for (const systemAlarmId of plan.alertIdsToStop) {
      await nativeModule.stopSystemAlarm(systemAlarmId);
    }
  }
  for (const { systemAlarmId, state, fireAtMs } of plan.alarmsToCancel) {
    if (!isRefireRefused || (state === "scheduled" && fireAtMs === undefined)) {
      await cancelSystemAlarm(systemAlarmId);
    }
  }
  return refusedIds;
}
