import { savedAlarmsAtom } from "../../../src/atoms/storedStateAtoms";
import { DEFAULT_ALARM_DRAFT } from "../../../src/models/Alarm";
import { Violation } from "../invariants";
import type { ModelAlarm } from "../model/schedule";
import { DAY_MS } from "../model/ZoneCalendar";
import type { Simulation } from "../Simulation";

const FIELD_NAMES = [
  "id",
  ...Object.keys(DEFAULT_ALARM_DRAFT),
  "skippedEpochDay",
];

/** Returns the fields of a stored alarm that the user controls, as text. */
export function formatRecord(record): string {
  return FIELD_NAMES.map((fieldName) => record[fieldName]).join(" ");
}

export function formatModelAlarm({ id, draft, skippedLocalMs }: ModelAlarm) {
  const skippedEpochDay = skippedLocalMs && Math.floor(skippedLocalMs / DAY_MS);
  return formatRecord({ id, skippedEpochDay, ...draft });
}

/** Checks the Alarm List against every confirmed edit. After a launch, the list is what storage held. */
export function checkSavedAlarms({ phone, model }: Simulation) {
  const records = phone.services.store.get(savedAlarmsAtom);
  const alarms = model.schedule.alarms.map((alarm) => {
    // A solved one-time alarm that a stale schedule rang again stays on until that solve too.
    const isOnAgain =
      alarm.draft.repeatDays.length === 0 &&
      model.rings.has(alarm.id) &&
      records.some(({ id, enabled }) => id === alarm.id && enabled);
    return isOnAgain
      ? { ...alarm, draft: { ...alarm.draft, enabled: true } }
      : alarm;
  });
  model.schedule = { ...model.schedule, alarms };
  const actual = records.map(formatRecord).sort().join("; ");
  const expected = alarms.map(formatModelAlarm).sort().join("; ");
  if (actual !== expected) {
    throw new Violation(
      "noLostSave",
      `the list has [${actual}] instead of [${expected}]`,
    );
  }
}
