import * as v from "valibot";

import { alarmSchema } from "../../models/Alarm";
import { entitlementSchema } from "../../models/Entitlement";
import { ringSessionSchema } from "../../models/RingSession";
import { INITIAL_SETTINGS, settingsSchema } from "../../models/Settings";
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
  ): Output[] {
    const records = parseField(field, v.array(v.unknown())) ?? [];
    return records.flatMap(
      (record) => parseOrFlag(field, schema, record) ?? [],
    );
  }

  const alarms = parseRecords("alarms", alarmSchema);
  const ringSessions = parseRecords("ringSessions", ringSessionSchema);
  const entitlement = parseField("entitlement", v.nullable(entitlementSchema));
  const settings = parseField("settings", settingsSchema) ?? {
    ...INITIAL_SETTINGS,
    // Unreadable settings may have had crash reports turned off.
    crashReportsEnabled: !unreadableFields.has("settings"),
  };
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
