import * as v from "valibot";

import { challengeOptionSchema, DEFAULT_CHALLENGE_OPTION } from "./Challenge";
import { DEFAULT_RINGTONE_ID } from "./Ringtone";
import { timestampSchema } from "./timestamp";

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const ringSessionSchema = v.object({
  id: v.string(),
  /** The id of a saved alarm or of a `OneOffRing`. */
  alarmId: v.string(),
  firedAt: timestampSchema,
  state: v.picklist(["ringing", "paused", "solving", "dismissed"]),
  pauseCount: countSchema,
  pausedUntil: v.nullable(timestampSchema),
  lastInputAt: v.nullable(timestampSchema),
  dismissedAt: v.nullable(timestampSchema),

  kind: v.optional(v.picklist(["alarm", "test", "wakeUpCheck"]), "alarm"),
  occurrenceId: v.optional(v.string(), ""),
  firstSolveAt: v.nullish(timestampSchema, null),
  /** How many of the occurrence's `stopTimestampsMs` have been applied. */
  externalStopCount: v.optional(countSchema, 0),
  /** True from a solve until `SystemAlarms.dismissOccurrence` has succeeded. */
  isDismissalPending: v.optional(v.boolean(), false),

  // Copied from the alarm when the session opens.
  name: v.optional(v.string(), ""),
  ringtoneId: v.optional(v.string(), DEFAULT_RINGTONE_ID),
  challengeType: v.optional(
    challengeOptionSchema.entries.challengeType,
    DEFAULT_CHALLENGE_OPTION.challengeType,
  ),
  difficulty: v.optional(
    challengeOptionSchema.entries.difficulty,
    DEFAULT_CHALLENGE_OPTION.difficulty,
  ),
});

export type RingSession = v.InferOutput<typeof ringSessionSchema>;
