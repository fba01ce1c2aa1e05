import {
  parseStorage,
  serializeValue,
  STORAGE_KEY_BY_FIELD,
} from "../../../src/core/storage/storageFormat";
import { buildAlarm } from "../../../test/builders";
import formatOne from "../../../test/fixtures/storage-format-1.json";

/** The fixture is what released versions stored. Never edit it. */
const STORED_VALUES = Object.fromEntries(
  Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]),
);

it.each(Object.entries(STORAGE_KEY_BY_FIELD))(
  "loads the %s of format 1 whole",
  (field, key) => {
    expect(parseStorage(STORED_VALUES).state[field]).toMatchObject(
      formatOne[key].data,
    );
  },
);

it("gives an absent optional field its default", () => {
  expect(parseStorage(STORED_VALUES).state.alarms[0]).toMatchObject({
    wakeUpCheckEnabled: false,
    vibrationEnabled: true,
    gradualVolumeEnabled: false,
    skippedEpochDay: null,
  });
});

it.each([
  null,
  "text",
  { hour: 7 },
  buildAlarm({ hour: 99 }),
  buildAlarm({ repeatDays: [7] }),
  buildAlarm({ updatedAt: "never" }),
])("keeps the valid alarm beside invalid record %#", (invalidRecord) => {
  const values = {
    ...STORED_VALUES,
    "puzzlark:alarms": serializeValue([invalidRecord, buildAlarm()]),
  };

  expect(parseStorage(values).state.alarms).toEqual([buildAlarm()]);
});

it.each([
  "",
  "{",
  "null",
  "[]",
  '{"formatVersion":2,"data":[]}',
  '{"formatVersion":1,"data":{}}',
])("flags only the key that holds %j", (text) => {
  const { unreadableFields } = parseStorage({
    ...STORED_VALUES,
    "puzzlark:ringSessions": text,
  });

  expect([...unreadableFields]).toEqual(["ringSessions"]);
});

it("turns crash reports off when the settings are unreadable", () => {
  const { state } = parseStorage({
    ...STORED_VALUES,
    "puzzlark:settings": "{",
  });

  expect(state.settings.crashReportsEnabled).toBe(false);
});

it("keeps the settings around an invalid test and wake-up check", () => {
  const settings = formatOne["puzzlark:settings"].data;
  const text = serializeValue({
    ...settings,
    pendingTest: 1,
    wakeUpChecks: [{}, ...settings.wakeUpChecks],
  });

  const { state } = parseStorage({
    ...STORED_VALUES,
    "puzzlark:settings": text,
  });

  expect(state.settings).toEqual({
    ...settings,
    pendingTest: null,
    hasUnreadableData: true,
  });
});
