import { DEFAULT_ALARM_DRAFT } from "../../models/Alarm";
import type { RingSession } from "../../models/RingSession";
import { hasPro, type StoredState } from "../../models/StoredState";
import { toIsoString } from "../../models/timestamp";
import { getAllowedOption } from "../access/accessRules";
import { createUuid } from "../createUuid";
import type { Occurrence } from "../platform/systemAlarms";
import type { RandomSource } from "../platform/types";
import { getNextRingtoneId } from "./ringtoneShuffle";

type RingSource = Pick<
  RingSession,
  "kind" | "name" | "ringtoneId" | "challengeType" | "difficulty"
>;

/** Returns the record with the id `alarmId`, or the defaults if it is gone. */
function getRingSource(
  { alarms, settings }: StoredState,
  alarmId: string,
): RingSource {
  if (settings.pendingTest?.id === alarmId) {
    return { ...settings.pendingTest, kind: "test" };
  }
  const wakeUpCheck = settings.wakeUpChecks.find(({ id }) => id === alarmId);
  if (wakeUpCheck !== undefined) {
    return { ...wakeUpCheck, kind: "wakeUpCheck" };
  }
  const alarm = alarms.find(({ id }) => id === alarmId);
  if (alarm !== undefined) {
    return { ...alarm, ringtoneId: getNextRingtoneId(alarm), kind: "alarm" };
  }
  return { ...DEFAULT_ALARM_DRAFT, kind: "alarm" };
}

/** Returns a ringing session for `occurrence`. The access rule applies here and never later. */
export function createRingSession(
  state: StoredState,
  occurrence: Occurrence,
  random: RandomSource,
): RingSession {
  const source = getRingSource(state, occurrence.alarmId);
  return {
    id: createUuid(random),
    alarmId: occurrence.alarmId,
    occurrenceId: occurrence.occurrenceId,
    firedAt: toIsoString(occurrence.fireAtMs),
    state: "ringing",
    pauseCount: 0,
    pausedUntil: null,
    lastInputAt: null,
    dismissedAt: null,
    firstSolveAt: null,
    externalStopCount: 0,
    isDismissalPending: false,
    kind: source.kind,
    name: source.name,
    ringtoneId: source.ringtoneId,
    ...getAllowedOption(source, hasPro(state)),
  };
}
