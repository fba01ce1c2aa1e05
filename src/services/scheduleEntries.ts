import { i18n } from "../core/i18n";
import { getAlarmTitle } from "../core/i18n/alarmTitle";
import type {
  InstantEntry,
  LocalTimeEntry,
  ScheduleEntry,
} from "../core/platform/systemAlarms";
import type { Reminder } from "../core/platform/types";
import { getPromptTimeMs } from "../core/ringing/oneOffRings";
import { getNextRingtoneId } from "../core/ringing/ringtoneShuffle";
import { listOpenSessions } from "../core/ringing/sessionQueue";
import { getSubstituteFireTimeMs } from "../core/ringing/substituteOccurrences";
import { getRingtone } from "../core/ringtones";
import type { Alarm } from "../models/Alarm";
import type { OneOffRing } from "../models/OneOffRing";
import type { StoredState } from "../models/StoredState";
import { toIsoString } from "../models/timestamp";

function getSharedFields(source: Alarm | OneOffRing, ringtoneId: string) {
  return {
    alarmId: source.id,
    name: getAlarmTitle(source.name),
    ringtoneFile: getRingtone(ringtoneId).file,
    vibrationEnabled: source.vibrationEnabled,
    gradualVolumeEnabled: source.gradualVolumeEnabled,
  };
}

function toLocalTimeEntry(alarm: Alarm): LocalTimeEntry {
  return {
    ...getSharedFields(alarm, getNextRingtoneId(alarm)),
    kind: "localTime",
    hour: alarm.hour,
    minute: alarm.minute,
    repeatDays: alarm.repeatDays,
    activeFromMs: Date.parse(alarm.updatedAt),
    skippedEpochDay: alarm.skippedEpochDay,
  };
}

function toInstantEntry(ring: OneOffRing): InstantEntry {
  return {
    ...getSharedFields(ring, ring.ringtoneId),
    kind: "instant",
    fireAtMs: Date.parse(ring.fireAt),
  };
}

function listSubstituteRings(state: StoredState): OneOffRing[] {
  return listOpenSessions(state).flatMap((session) => {
    const fireAtMs = getSubstituteFireTimeMs(session);
    return fireAtMs === null
      ? []
      : {
          ...session,
          fireAt: toIsoString(fireAtMs),
          vibrationEnabled: true,
          gradualVolumeEnabled: false,
        };
  });
}

export function listScheduleEntries(state: StoredState): ScheduleEntry[] {
  const { pendingTest, wakeUpChecks } = state.settings;
  return [
    ...state.alarms.filter((alarm) => alarm.enabled).map(toLocalTimeEntry),
    ...listSubstituteRings(state).map(toInstantEntry),
    ...wakeUpChecks.map(toInstantEntry),
    ...(pendingTest === null ? [] : [toInstantEntry(pendingTest)]),
  ];
}

export function listReminders({ settings }: StoredState): Reminder[] {
  return settings.wakeUpChecks.map((wakeUpCheck) => ({
    id: wakeUpCheck.id,
    showAtMs: getPromptTimeMs(wakeUpCheck),
    title: i18n.t("ringing.wakeUpCheck.title"),
    body: i18n.t("ringing.wakeUpCheck.reminderBody"),
  }));
}
