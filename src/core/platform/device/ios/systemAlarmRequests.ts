import { v5 } from "uuid";

import { i18n } from "../../../i18n";
import { MUTE_DURATION_MS } from "../../../ringing/limits";
import { SECOND_MS } from "../../../time/durations";
import type { AlertContent, SystemAlarmRequest, WeeklySchedule } from "./types";

// AlarmKit lists neither title nor sound and cannot update an alarm. Each id is therefore derived
// from its request: an equal id means an equal request.

const UUID_NAMESPACE = "6f1d7c0e-52b4-4a39-9d68-3c8e1b7a40f5";
const TIMESTAMP_HEX_DIGIT_COUNT = 12;
const MAX_CACHED_REQUEST_COUNT = 2000;

/** Hashing is the slowest step of planning, so each distinct request is hashed once. */
const requestCache = new Map<string, SystemAlarmRequest>();

function createHashedRequest(
  { alarmId, name, ringtoneFile }: AlertContent,
  weeklySchedule?: WeeklySchedule,
): SystemAlarmRequest {
  const cacheKey = JSON.stringify([
    alarmId,
    name,
    ringtoneFile,
    weeklySchedule,
  ]);
  const cachedRequest = requestCache.get(cacheKey);
  if (cachedRequest !== undefined) {
    return cachedRequest;
  }
  const fields = {
    alarmId,
    title: name,
    solveButtonTitle: i18n.t("ringing.solve"),
    soundFileName: ringtoneFile,
    refireDelaySec: MUTE_DURATION_MS / SECOND_MS,
    weeklySchedule,
  };
  const request = {
    ...fields,
    systemAlarmId: v5(JSON.stringify(fields), UUID_NAMESPACE),
  };
  if (requestCache.size >= MAX_CACHED_REQUEST_COUNT) {
    requestCache.clear();
  }
  requestCache.set(cacheKey, request);
  return request;
}

export function createWeeklyRequest(
  content: AlertContent,
  weeklySchedule: WeeklySchedule,
): SystemAlarmRequest {
  return createHashedRequest(content, weeklySchedule);
}

/** The last group of the id is `fireAtMs`, so a new time needs no new hash. */
export function createFixedRequest(
  content: AlertContent,
  fireAtMs: number,
): SystemAlarmRequest {
  const request = createHashedRequest(content);
  const idPrefix = request.systemAlarmId.slice(0, -TIMESTAMP_HEX_DIGIT_COUNT);
  const idSuffix = Math.round(fireAtMs)
    .toString(16)
    .padStart(TIMESTAMP_HEX_DIGIT_COUNT, "0");
  return { ...request, systemAlarmId: idPrefix + idSuffix, fireAtMs };
}
