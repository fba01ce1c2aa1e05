import * as v from "valibot";

import { oneOffRingSchema, wakeUpCheckSchema } from "./OneOffRing";

export const settingsSchema = v.object({
  crashReportsEnabled: v.boolean(),
  firstAlarmTested: v.boolean(),
  practiceRuns: v.pipe(v.number(), v.integer(), v.minValue(0)),

  pendingTest: v.nullish(oneOffRingSchema, null),
  wakeUpChecks: v.optional(v.array(wakeUpCheckSchema), []),
  /** True from the load that found an unreadable value until the user closes the notice. */
  hasUnreadableData: v.optional(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const INITIAL_SETTINGS: Settings = {
  crashReportsEnabled: true,
  firstAlarmTested: false,
  practiceRuns: 0,
  pendingTest: null,
  wakeUpChecks: [],
  hasUnreadableData: false,
};
