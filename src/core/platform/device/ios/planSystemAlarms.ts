import { MUTE_DURATION_MS } from "../../../ringing/limits";
import { MINUTE_MS, SECOND_MS } from "../../../time/durations";
import type { Mute, OpenOccurrence } from "./adapterState";
import type { SchedulePlan } from "./planSchedule";
import { createFixedRequest } from "./systemAlarmRequests";
import type { AlertContent, SystemAlarm, SystemAlarmRequest } from "./types";

/** AlarmKit cannot start an alert, so ringing means a refire this far ahead. */
export const REFIRE_LEAD_MS = 3 * SECOND_MS;
/** While solving, the refire moves to the mute deadline once it is this close. */
export const REFIRE_POSTPONE_MARGIN_MS = 5 * SECOND_MS;
/** Watchdogs ring if iOS ends an alert without running its intent. Evenly spaced. */
const WATCHDOG_OFFSETS_MINUTES = [5, 10, 15];
const WATCHDOG_INTERVAL_MS = WATCHDOG_OFFSETS_MINUTES[0] * MINUTE_MS;
const MIN_WATCHDOG_DELAY_MS = MINUTE_MS;
/** A younger alert may itself be the cause of an app state change, so it is never replaced. */
const MIN_REPLACED_ALERT_AGE_MS = 5 * SECOND_MS;

export interface PlannerInput {
  nowMs: number;
  schedulePlan: SchedulePlan;
  openOccurrences: readonly OpenOccurrence[];
  mute: Mute | null;
  systemAlarms: readonly SystemAlarm[];
  /** True after a launch, foreground or background, when a button may have silenced the alert. */
  hasAppStateChanged: boolean;
}

interface Refire {
  systemAlarmId: string;
  fireAtMs: number;
}

export interface SystemAlarmPlan {
  /** The alarms that must exist, most important first. */
  requests: SystemAlarmRequest[];
  refire: Refire | null;
  /** The alert that is left to sound. */
  soundingAlertId: string | null;
  alertIdsToStop: string[];
  alarmsToCancel: SystemAlarm[];
}

/** A weekly alert lists no time, so it takes that of its alarm's open occurrence. */
function getAlertStartMs(
  { systemAlarmId, fireAtMs }: SystemAlarm,
  { schedulePlan, openOccurrences }: PlannerInput,
): number {
  const { alarmId } =
    schedulePlan.pendingPrimaries.get(systemAlarmId) ?? openOccurrences[0];
  const occurrence = openOccurrences.find((open) => open.alarmId === alarmId);
  return fireAtMs ?? occurrence?.fireAtMs ?? -Infinity;
}

/** Returns the alert that can be assumed audible. Overlapping alerts may all be silent. */
function findSoundingAlert(input: PlannerInput): SystemAlarm | undefined {
  const { nowMs, openOccurrences, mute, systemAlarms, hasAppStateChanged } =
    input;
  const alerts = systemAlarms.filter(({ state }) => state === "alerting");
  if (openOccurrences.length === 0 || mute !== null || alerts.length !== 1) {
    return undefined;
  }
  const startedAtMs = getAlertStartMs(alerts[0], input);
  // An alert does not regain the sound after a later one has ended.
  const wasOverlapped = openOccurrences.some(
    ({ fireAtMs }) => fireAtMs > startedAtMs && fireAtMs <= nowMs,
  );
  const mayBeSilenced =
    hasAppStateChanged && nowMs - startedAtMs >= MIN_REPLACED_ALERT_AGE_MS;
  return wasOverlapped || mayBeSilenced ? undefined : alerts[0];
}

/** Prefers a pending fixed alarm: a new refire on each change event would never become due. */
function planRefire(
  head: OpenOccurrence,
  { nowMs, mute, systemAlarms }: PlannerInput,
): Refire {
  const deadlineMs = mute?.untilMs ?? nowMs + REFIRE_LEAD_MS;
  const isAcceptable = (fireAtMs: number) => {
    if (fireAtMs >= deadlineMs) {
      return fireAtMs === deadlineMs;
    }
    if (mute === null) {
      return nowMs - fireAtMs < MUTE_DURATION_MS;
    }
    return (
      mute.muteReason === "solving" &&
      fireAtMs - nowMs > REFIRE_POSTPONE_MARGIN_MS
    );
  };
  for (const { systemAlarmId, state, fireAtMs } of systemAlarms) {
    if (
      state === "scheduled" &&
      fireAtMs !== undefined &&
      isAcceptable(fireAtMs)
    ) {
      return { systemAlarmId, fireAtMs };
    }
  }
  const { systemAlarmId } = createFixedRequest(head, deadlineMs);
  return { systemAlarmId, fireAtMs: deadlineMs };
}

/** Leaves out a watchdog that would overlap the primary of another alarm. */
function createWatchdogRequests(
  content: AlertContent,
  startMs: number,
  { nextOccurrences }: SchedulePlan,
): SystemAlarmRequest[] {
  return WATCHDOG_OFFSETS_MINUTES.map(
    (minuteCount) => startMs + minuteCount * MINUTE_MS,
  )
    .filter(
      (fireAtMs) => !nextOccurrences.some((next) => next.fireAtMs === fireAtMs),
    )
    .map((fireAtMs) => createFixedRequest(content, fireAtMs));
}

/** Watchdogs follow the head of the queue in whole intervals, or else the next occurrence. */
function planWatchdogs(
  { nowMs, schedulePlan, openOccurrences }: PlannerInput,
  refire: Refire | null,
): SystemAlarmRequest[] {
  if (openOccurrences.length > 0) {
    const head = openOccurrences[0];
    const earliestMs = (refire?.fireAtMs ?? nowMs) + MIN_WATCHDOG_DELAY_MS;
    const intervalCount =
      Math.ceil((earliestMs - head.fireAtMs) / WATCHDOG_INTERVAL_MS) - 1;
    const startMs = head.fireAtMs + intervalCount * WATCHDOG_INTERVAL_MS;
    return createWatchdogRequests(head, startMs, schedulePlan);
  }
  if (schedulePlan.nextOccurrences.length > 0) {
    const { entry, fireAtMs } = schedulePlan.nextOccurrences[0];
    return createWatchdogRequests(entry, fireAtMs, schedulePlan);
  }
  return [];
}

/**
 * Returns the system alarms that should exist, and those to stop and cancel afterwards.
 * While an occurrence is open, the plan has a sounding alert or a refire due within 30 s.
 */
export function planSystemAlarms(input: PlannerInput): SystemAlarmPlan {
  const { schedulePlan, openOccurrences, systemAlarms } = input;
  const { pendingPrimaries } = schedulePlan;
  const head = openOccurrences[0];
  const soundingAlertId = findSoundingAlert(input)?.systemAlarmId ?? null;
  const refire =
    openOccurrences.length > 0 && soundingAlertId === null
      ? planRefire(head, input)
      : null;
  const refireRequests: SystemAlarmRequest[] =
    refire === null
      ? []
      : [{ ...createFixedRequest(head, refire.fireAtMs), ...refire }];
  const watchdogRequests = planWatchdogs(input, refire);
  const otherAlarms = systemAlarms.filter(
    ({ systemAlarmId }) =>
      systemAlarmId !== soundingAlertId &&
      systemAlarmId !== refire?.systemAlarmId,
  );
  return {
    requests: refireRequests.concat(
      [...pendingPrimaries.values()],
      watchdogRequests,
    ),
    refire,
    soundingAlertId,
    alertIdsToStop: otherAlarms
      .filter(({ state }) => state === "alerting")
      .map(({ systemAlarmId }) => systemAlarmId),
    alarmsToCancel: otherAlarms.filter(
      ({ systemAlarmId }) =>
        !pendingPrimaries.has(systemAlarmId) &&
        !watchdogRequests.some(
          (request) => request.systemAlarmId === systemAlarmId,
        ),
    ),
  };
}
