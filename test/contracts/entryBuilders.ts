import type {
  InstantEntry,
  LocalTimeEntry,
} from "../../src/core/platform/systemAlarms";
import { EVERY_DAY, START_TIME } from "../builders";

const ENTRY_DEFAULTS = {
  name: "Work",
  ringtoneFile: "tone_lark.wav",
  vibrationEnabled: true,
  gradualVolumeEnabled: false,
};

/** Returns a daily 07:00 entry that is active from `START_TIME`. */
export function buildLocalTimeEntry(
  overrides: Partial<LocalTimeEntry> = {},
): LocalTimeEntry {
  return {
    ...ENTRY_DEFAULTS,
    kind: "localTime",
    alarmId: "alarm-a",
    hour: 7,
    minute: 0,
    repeatDays: EVERY_DAY,
    activeFromMs: Date.parse(START_TIME),
    skippedEpochDay: null,
    ...overrides,
  };
}

export function buildInstantEntry(fireAtMs: number): InstantEntry {
  return { ...ENTRY_DEFAULTS, kind: "instant", alarmId: "one-off", fireAtMs };
}
