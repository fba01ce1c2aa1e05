import * as v from "valibot";

import { challengeOptionSchema, DEFAULT_CHALLENGE_OPTION } from "./Challenge";
import { DEFAULT_RINGTONE_ID } from "./Ringtone";
import { timestampSchema } from "./timestamp";

export const MAX_ALARM_COUNT = 100;
export const MAX_NAME_LENGTH = 40;

/** Returns the length of `name` in Unicode code points, so a surrogate pair counts once. */
export function getNameLength(name: string): number {
  return Array.from(name).length;
}

function createIntegerSchema(maxValue: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(maxValue));
}

/** The fields that the user edits. */
export const alarmDraftSchema = v.object({
  hour: createIntegerSchema(23),
  minute: createIntegerSchema(59),
  name: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (name) => getNameLength(name) <= MAX_NAME_LENGTH,
      `name must have at most ${MAX_NAME_LENGTH} code points`,
    ),
  ),
  /** Weekdays, where 0 is Sunday. Empty for a one-time alarm. */
  repeatDays: v.array(createIntegerSchema(6)),
  ringtoneId: v.string(),
  ...challengeOptionSchema.entries,
  enabled: v.boolean(),
  wakeUpCheckEnabled: v.optional(v.boolean(), false),
  vibrationEnabled: v.optional(v.boolean(), true),
  gradualVolumeEnabled: v.optional(v.boolean(), false),
});

export const alarmSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  ...alarmDraftSchema.entries,
  systemAlarmIds: v.array(v.string()),
  createdAt: timestampSchema,
  /** The last save, toggle or undo. No occurrence at or before it fires. */
  updatedAt: timestampSchema,
  /** The local date whose occurrence does not fire, in days since 1970-01-01. */
  skippedEpochDay: v.nullish(v.pipe(v.number(), v.integer()), null),
  /** The tone of the next occurrence while `ringtoneId` is `SHUFFLE_RINGTONE_ID`. */
  shuffledRingtoneId: v.nullish(v.string(), null),
  /** Every occurrence up to this local time was dismissed or reported as missed. */
  accountedUntilLocalMs: v.optional(v.number(), 0),
  /** The local time of a missed occurrence, until the user closes its notice. */
  missedLocalMs: v.nullish(v.number(), null),
});

export type AlarmDraft = v.InferOutput<typeof alarmDraftSchema>;
export type Alarm = v.InferOutput<typeof alarmSchema>;

export const DEFAULT_ALARM_DRAFT: AlarmDraft = {
  hour: 7,
  minute: 0,
  name: "",
  repeatDays: [],
  ringtoneId: DEFAULT_RINGTONE_ID,
  ...DEFAULT_CHALLENGE_OPTION,
  enabled: true,
  wakeUpCheckEnabled: false,
  vibrationEnabled: true,
  gradualVolumeEnabled: false,
};
