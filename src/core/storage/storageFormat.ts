import * as v from "valibot";

import { alarmSchema } from "../../models/Alarm";
import { entitlementSchema } from "../../models/Entitlement";
import { wakeUpCheckSchema } from "../../models/OneOffRing";
import { ringSessionSchema } from "../../models/RingSession";
import {
  INITIAL_SETTINGS,
  type Settings,
  settingsSchema,
} from "../../models/Settings";
import type { StoredState } from "../../models/StoredState";

export const STORAGE_KEY_BY_FIELD: Record<keyof StoredState, string> = {
  alarms: "puzzlark:alarms",
  ringSessions: "puzzlark:ringSessions",
  entitlement: "puzzlark:entitlement",
  settings: "puzzlark:settings",
};

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

const rawRecordsSchema = v.array(v.unknown());
const settingsWithRawRingsSchema = v.object({
  ...settingsSchema.entries,
  pendingTest: v.optional(v.unknown()),
  wakeUpChecks: v.optional(rawRecordsSchema, []),
});

interface ParsedStorage {
  state: StoredState;
  /** The fields whose stored value was dropped in whole or in part. */
  unreadableFields: Set<keyof StoredState>;
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Parses the stored `values`, keeping every record that is valid by itself. */
export function parseStorage(
  values: Record<string, string | null>,
): ParsedStorage {
  const unreadableFields = new Set<keyof StoredState>();

  function parseOrFlag<Output>(
    field: keyof StoredState,
    schema: v.GenericSchema<unknown, Output>,
    input: unknown,
  ): Output | null {
    const result = v.safeParse(schema, input);
    if (!result.success) {
      unreadableFields.add(field);
      return null;
    }
    return result.output;
  }

  function parseField<Output>(
    field: keyof StoredState,
    schema: v.GenericSchema<unknown, Output>,
  ): Output | null {
    const text = values[STORAGE_KEY_BY_FIELD[field]];
    const envelope =
      text === null ? null : parseOrFlag(field, envelopeSchema, text);
    return envelope === null ? null : parseOrFlag(field, schema, envelope.data);
  }

  function parseRecords<Output>(
    field: keyof StoredState,
    schema: v.GenericSchema<unknown, Output>,
    records: unknown[] | null,
  ): Output[] {
    return (records ?? []).flatMap(
      (record) => parseOrFlag(field, schema, record) ?? [],
    );
  }

  function parseSettings(): Settings {
    const fields = parseField("settings", settingsWithRawRingsSchema);
    if (fields === null) {
      // Unreadable settings may have had crash reports turned off.
      return {
        ...INITIAL_SETTINGS,
        crashReportsEnabled: !unreadableFields.has("settings"),
      };
    }
    return {
      ...fields,
      pendingTest: parseOrFlag(
        "settings",
        settingsSchema.entries.pendingTest,
        fields.pendingTest,
      ),
      wakeUpChecks: parseRecords(
        "settings",
        wakeUpCheckSchema,
        fields.wakeUpChecks,
      ),
    };
  }

  const alarms = parseRecords(
    "alarms",
    alarmSchema,
    parseField("alarms", rawRecordsSchema),
  );
  const ringSessions = parseRecords(
    "ringSessions",
    ringSessionSchema,
    parseField("ringSessions", rawRecordsSchema),
  );
  const entitlement = parseField("entitlement", v.nullable(entitlementSchema));
  const settings = parseSettings();
  const hasUnreadableData =
    settings.hasUnreadableData || unreadableFields.size > 0;

  return {
    state: {
      alarms,
      ringSessions,
      entitlement,
      settings: { ...settings, hasUnreadableData },
    },
    unreadableFields,
  };
}
