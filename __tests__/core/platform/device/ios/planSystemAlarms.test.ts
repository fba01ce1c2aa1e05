import { planSchedule } from "../../../../../src/core/platform/device/ios/planSchedule";
import { planSystemAlarms } from "../../../../../src/core/platform/device/ios/planSystemAlarms";
import { getEpochDay } from "../../../../../src/core/time/localTime";
import { buildLocalTimeEntry } from "../../../../../test/contracts/entryBuilders";

/** A Monday. */
const NOW_MS = Date.parse("2027-01-11T06:00:00Z");
const OPEN_OCCURRENCE = {
  occurrenceId: "alarm-z@1",
  alarmId: "alarm-z",
  name: "Gym",
  ringtoneFile: "tone_dew.wav",
  fireAtMs: NOW_MS,
  stopTimestampsMs: [],
  dismissedAtMs: null,
};

function createPlan({ entries = [], ...overrides }) {
  return planSystemAlarms({
    nowMs: NOW_MS,
    schedulePlan: planSchedule(entries, {
      nowMs: NOW_MS,
      timeZone: { getUtcOffsetMs: () => 0 },
      firedOccurrenceIds: new Set(),
    }),
    openOccurrences: [],
    mute: null,
    systemAlarms: [],
    hasAppStateChanged: false,
    ...overrides,
  });
}

function listWeekdays({ requests }) {
  return requests
    .filter(({ weeklySchedule }) => weeklySchedule !== undefined)
    .map(({ weeklySchedule }) => weeklySchedule.weekdays);
}

/** Returns the day of the month and the time of each fixed request. */
function listFixedTimes({ requests }) {
  return requests
    .filter(({ fireAtMs }) => fireAtMs !== undefined)
    .map(({ fireAtMs }) => new Date(fireAtMs).toISOString().slice(8, 16));
}

describe("primaries", () => {
  it("carry the entry's name and tone and the Solve title", () => {
    const plan = createPlan({ entries: [buildLocalTimeEntry()] });

    expect(plan.requests[0]).toMatchObject({
      title: "Work",
      soundFileName: "tone_lark.wav",
      solveButtonTitle: "Solve to turn off",
    });
  });

  it.each([
    { name: "Gym" },
    { ringtoneFile: "tone_dew.wav" },
    { minute: 1 },
    { repeatDays: [1] },
  ])("get a new id after the edit %j", (overrides) => {
    const plan = createPlan({ entries: [buildLocalTimeEntry()] });

    const editedPlan = createPlan({
      entries: [buildLocalTimeEntry(overrides)],
    });

    expect(editedPlan.requests[0].systemAlarmId).not.toBe(
      plan.requests[0].systemAlarmId,
    );
  });

  it("ring once on a weekday that two entries share", () => {
    const entries = [
      buildLocalTimeEntry({ repeatDays: [1, 2] }),
      buildLocalTimeEntry({ alarmId: "alarm-b", repeatDays: [2, 3] }),
    ];

    expect(listWeekdays(createPlan({ entries }))).toEqual([[1, 2], [3]]);
  });

  it("replace a skipped weekday with fixed alarms for two weeks", () => {
    const entries = [
      buildLocalTimeEntry({
        repeatDays: [1, 2],
        skippedEpochDay: getEpochDay(NOW_MS),
      }),
    ];

    const plan = createPlan({ entries });

    expect(listWeekdays(plan)).toEqual([[2]]);
    expect(listFixedTimes(plan).slice(0, 2)).toEqual(["18T07:00", "25T07:00"]);
  });

  it("keep a weekday that only one of two duplicates skips", () => {
    const entries = [
      buildLocalTimeEntry({
        repeatDays: [1],
        skippedEpochDay: getEpochDay(NOW_MS),
      }),
      buildLocalTimeEntry({ alarmId: "alarm-b", repeatDays: [1] }),
    ];

    expect(listWeekdays(createPlan({ entries }))).toEqual([[1]]);
  });
});

describe("watchdogs", () => {
  it.each([
    [30, ["11T07:05", "11T07:10", "11T07:15"]],
    [10, ["11T07:05", "11T07:15"]],
  ])("with a second alarm at 07:%i are at %j", (minute, expected) => {
    const entries = [
      buildLocalTimeEntry(),
      buildLocalTimeEntry({ alarmId: "alarm-b", minute }),
    ];

    expect(listFixedTimes(createPlan({ entries }))).toEqual(expected);
  });

  it("start at least 60 s after the refire", () => {
    const plan = createPlan({
      nowMs: NOW_MS + 4 * 60_000,
      openOccurrences: [OPEN_OCCURRENCE],
    });

    expect(listFixedTimes(plan)).toEqual([
      "11T06:04",
      "11T06:10",
      "11T06:15",
      "11T06:20",
    ]);
  });
});

describe("refire", () => {
  it.each([
    [null, 2, 2],
    [null, 4, 3],
    [null, -10, -10],
    [null, -30, 3],
    ["paused", 20, 30],
    ["paused", 31, 30],
    ["solving", 6, 6],
    ["solving", 5, 30],
  ])(
    "with mute %s and one pending in %i s is due in %i s",
    (muteReason, pendingSec, expectedSec) => {
      const plan = createPlan({
        openOccurrences: [OPEN_OCCURRENCE],
        mute: muteReason && { muteReason, untilMs: NOW_MS + 30_000 },
        systemAlarms: [
          {
            systemAlarmId: "pending",
            state: "scheduled",
            fireAtMs: NOW_MS + pendingSec * 1000,
          },
        ],
      });

      expect(plan.refire.fireAtMs).toBe(NOW_MS + expectedSec * 1000);
    },
  );

  it.each([
    [4000, false],
    [5000, true],
  ])(
    "after an app state change, replacing an alert of %i ms is %s",
    (ageMs, expected) => {
      const plan = createPlan({
        nowMs: NOW_MS + ageMs,
        openOccurrences: [OPEN_OCCURRENCE],
        systemAlarms: [{ systemAlarmId: "alert", state: "alerting" }],
        hasAppStateChanged: true,
      });

      expect(plan.refire !== null).toBe(expected);
    },
  );
});
