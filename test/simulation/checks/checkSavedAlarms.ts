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

/** A one-time alarm whose solve storage missed stays on if it is ringing again, or if `mayStayOn`. */
function waiveLostSwitchOffs({ model, counters }: Simulation, records) {
  const alarms = model.schedule.alarms.map((alarm) => {
    const { id, draft, mayStayOn } = alarm;
    const isWaived =
      !draft.enabled &&
      draft.repeatDays.length === 0 &&
      (mayStayOn || model.rings.has(id)) &&
      records.some((record) => record.id === id && record.enabled);
    if (!isWaived) {
      return alarm;
    }
    counters.countWaivedInterval(
      mayStayOn ? "wrongClock" : "storageUnreadable",
    );
    return { ...alarm, draft: { ...draft, enabled: true } };
  });
  model.schedule = { ...model.schedule, alarms };
}

/** Checks the Alarm List against every confirmed edit. After a launch, the list is what storage held. */
export function checkSavedAlarms(simulation: Simulation) {
  const { phone, model } = simulation;
  const records = phone.services.store.get(savedAlarmsAtom);
  waiveLostSwitchOffs(simulation, records);
  const { alarms } = model.schedule;
  const actual = records.map(formatRecord).sort().join("; ");
  const expected = alarms.map(formatModelAlarm).sort().join("; ");
  if (actual !== expected) {
    throw new Violation(
      "noLostSave",
      `the list has [${actual}] instead of [${expected}]`,
    );
  }
}
