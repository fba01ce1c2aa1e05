import * as v from "valibot";

import type { Spec } from "../../native/NativeIosAlarms";
import type { AdapterState } from "./adapterState";

type StateKey = keyof AdapterState;

const contentFields = {
  alarmId: v.string(),
  name: v.string(),
  ringtoneFile: v.string(),
};
const entryFields = {
  ...contentFields,
  vibrationEnabled: v.boolean(),
  gradualVolumeEnabled: v.boolean(),
};
const occurrenceFields = {
  occurrenceId: v.string(),
  alarmId: v.string(),
  fireAtMs: v.number(),
  stopTimestampsMs: v.array(v.number()),
  dismissedAtMs: v.nullable(v.number()),
};
const entriesSchema = v.array(
  v.variant("kind", [
    v.object({
      ...entryFields,
      kind: v.literal("instant"),
      fireAtMs: v.number(),
    }),
    v.object({
      ...entryFields,
      kind: v.literal("localTime"),
      hour: v.number(),
      minute: v.number(),
      repeatDays: v.array(v.number()),
      activeFromMs: v.number(),
      skippedEpochDay: v.nullable(v.number()),
    }),
  ]),
);
const dismissedSchema = v.array(v.object(occurrenceFields));
const openSchema = v.array(v.object({ ...occurrenceFields, ...contentFields }));
const muteSchema = v.nullable(
  v.object({
    untilMs: v.number(),
    muteReason: v.picklist(["paused", "solving"]),
  }),
);

/** A dismissal is written first, so that a kill between two writes cannot undo it. */
const WRITE_ORDER: readonly StateKey[] = [
  "dismissedOccurrences",
  "openOccurrences",
  "mute",
  "entries",
];

/** Keeps each field of `AdapterState` in a native file, independently of the app's storage. */
export class AdapterStateStore {
  private savedValues: Partial<Record<StateKey, unknown>> = {};

  constructor(
    private readonly nativeModule: Spec,
    private readonly reportError: (error: unknown) => void,
  ) {}

  async loadState(): Promise<AdapterState> {
    const [entries, dismissed, open, mute] = await Promise.all([
      this.readValue("entries", entriesSchema),
      this.readValue("dismissedOccurrences", dismissedSchema),
      this.readValue("openOccurrences", openSchema),
      this.readValue("mute", muteSchema),
    ]);
    const state = {
      entries: entries ?? [],
      dismissedOccurrences: dismissed ?? [],
      openOccurrences: open ?? [],
      mute,
    };
    this.savedValues = { ...state };
    const openOccurrences = state.openOccurrences.filter(
      ({ occurrenceId }) =>
        !dismissed?.some((other) => other.occurrenceId === occurrenceId),
    );
    const isDismissalIncomplete =
      openOccurrences.length < state.openOccurrences.length;
    return isDismissalIncomplete
      ? { ...state, openOccurrences, mute: null }
      : state;
  }

  /** Writes the changed fields. Reports a failure and resolves with whether all are stored. */
  async saveState(state: AdapterState): Promise<boolean> {
    try {
      for (const key of WRITE_ORDER) {
        if (state[key] !== this.savedValues[key]) {
          await this.nativeModule.writeAdapterState(
            key,
            JSON.stringify(state[key]),
          );
          this.savedValues[key] = state[key];
        }
      }
      return true;
    } catch (error) {
      this.reportError(error);
      return false;
    }
  }

  /** Resolves with null for an absent value, and for an invalid one after reporting it. */
  private async readValue<Value>(
    key: StateKey,
    schema: v.GenericSchema<Value>,
  ): Promise<Value | null> {
    const valueJson = await this.nativeModule.readAdapterState(key);
    if (typeof valueJson !== "string") {
      return null;
    }
    try {
      // `v.parse` would reorder the keys, and `hasSameEntries` compares serialized entries.
      const value: unknown = JSON.parse(valueJson);
      v.assert(schema, value);
      return value;
    } catch (error) {
      this.reportError(error);
      return null;
    }
  }
}
