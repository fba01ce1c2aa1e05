import * as v from "valibot";

import { challengeOptionSchema } from "./Challenge";
import { timestampSchema } from "./timestamp";

/** A ring at one instant that belongs to no saved alarm's schedule. */
export const oneOffRingSchema = v.object({
  id: v.string(),
  fireAt: timestampSchema,
  name: v.string(),
  ringtoneId: v.string(),
  ...challengeOptionSchema.entries,
  vibrationEnabled: v.boolean(),
  gradualVolumeEnabled: v.boolean(),
});

/** The ring that follows a solve unless the user confirms being awake. */
export const wakeUpCheckSchema = v.object({
  ...oneOffRingSchema.entries,
  sourceAlarmId: v.string(),
});

export type OneOffRing = v.InferOutput<typeof oneOffRingSchema>;
export type WakeUpCheck = v.InferOutput<typeof wakeUpCheckSchema>;
