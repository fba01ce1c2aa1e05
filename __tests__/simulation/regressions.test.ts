import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/core/time/durations";
import { EVERY_DAY } from "../../test/builders";
import { PLATFORM_NAMES } from "../../test/simulation/phone/platforms";
import { runSteps } from "../../test/simulation/runSimulation";
import type { Step } from "../../test/simulation/steps/stepDefinition";

// Each test is a shrunk counterexample. `runSteps` starts on Monday 2027-01-11 at 06:00 in London,
// and rejects when a step violates an invariant.

const CREATE_DAILY_ALARM: Step = ["createAlarm", { repeatDays: EVERY_DAY }];
const WAIT_FOR_RING: Step = ["waitForOccurrence", 0];

describe("on Android", () => {
  const options = { platformName: "android" } as const;

  it("a zone change moves notifee's trigger while the app runs", async () => {
    const { phone } = await runSteps(options, [
      CREATE_DAILY_ALARM,
      ["changeZone", "America/New_York"],
    ]);

    expect(phone.platform.getNextSystemAlarmMs()).toBe(
      Date.parse("2027-01-11T12:00:00Z"),
    );
  });

  it("a clock that repeats an instant does not reuse a trigger id", async () => {
    const { phone } = await runSteps(options, [
      CREATE_DAILY_ALARM,
      ["solveAndWait", ["killed"]],
      ["completeChallenge"],
      ["moveClock", -4 * HOUR_MS],
      ["solveAndWait", ["killed"]],
    ]);

    expect([...phone.device.notifee.storedTriggers.keys()]).toContainEqual(
      expect.stringContaining("alarm-1"),
    );
  });

  it("a ring that a launch schedules late opens its session without a change event", async () => {
    const simulation = await runSteps(options, [
      ["setEventDelivery", "lost"],
      ["interruptCommand", [["killAfterCalls", 2], ["startTest"]]],
      ["openApp"],
    ]);

    expect(simulation.getActiveSession()).toMatchObject({ kind: "test" });
  });

  it("a ring that a launch schedules behind another does not wait for its change event", async () => {
    const run = runSteps(options, [
      ["createAlarm", {}],
      ["createAlarm", { hour: 0, repeatDays: EVERY_DAY }],
      ["solveAndWait", ["killed"]],
      ["completeChallenge"],
      [
        "interruptCommand",
        [
          ["killAfterCalls", 2],
          ["createAlarm", { hour: 0 }],
        ],
      ],
      ["setEventDelivery", "late"],
      ["solveAndWait", ["killed"]],
    ]);

    await expect(run).resolves.toBeDefined();
  });
});

describe("on iOS", () => {
  const options = { platformName: "ios" } as const;

  it("the sound returns 3 s after a clock jump that interrupts an alert restart", async () => {
    const { phone } = await runSteps(options, [
      CREATE_DAILY_ALARM,
      ["killApp"],
      WAIT_FOR_RING,
      ["wait", 10_000],
      ["openApp"],
      ["wait", 100],
      ["moveClock", 5 * MINUTE_MS],
      ["wait", 3000],
    ]);

    expect(phone.device.isAudible()).toBe(true);
  });

  it("an unstored Stop in repeated time mutes for at most 30 s on the clock", async () => {
    const { phone } = await runSteps(options, [
      CREATE_DAILY_ALARM,
      ["solveAndWait", ["killed"]],
      [
        "interruptCommand",
        [
          ["failStorage", ["write", 4]],
          ["editAlarm", [0, {}]],
        ],
      ],
      ["delayIosStop"],
      ["moveClock", -5000],
      ["interruptCommand", [["killAfterCalls", 0], ["pressStop"]]],
      ["openApp"],
      ["wait", 4000],
    ]);

    expect(phone.device.isAudible()).toBe(true);
  });

  it("the header follows when a clock change makes the system forget a dismissal", async () => {
    const run = runSteps(options, [
      CREATE_DAILY_ALARM,
      WAIT_FOR_RING,
      ["completeChallenge"],
      ["moveClock", -10 * HOUR_MS],
    ]);

    await expect(run).resolves.toBeDefined();
  });

  it.each([
    ["is alerting", ["wait", 1000]],
    ["was stopped", ["pressSystemStop"]],
  ])(
    "an alarm that %s before its save time needs a solve after the clock is set back",
    async (_title, step: Step) => {
      const simulation = await runSteps(options, [
        CREATE_DAILY_ALARM,
        ["killApp"],
        ["moveClock", -DAY_MS],
        WAIT_FOR_RING,
        step,
        ["openApp"],
      ]);

      expect(simulation.getActiveSession()).toMatchObject({
        firedAt: "2027-01-10T07:00:00.000Z",
      });
    },
  );

  it("opening the app replaces a silent alert that a swiped one had overlapped", async () => {
    const { phone } = await runSteps(options, [
      CREATE_DAILY_ALARM,
      ["createAlarm", { minute: 1 }],
      ["killApp"],
      WAIT_FOR_RING,
      WAIT_FOR_RING,
      ["loseIosStop"],
      ["openApp"],
      ["wait", 3000],
    ]);

    expect(phone.device.isAudible()).toBe(true);
  });

  it("a zone change that repeats two dismissed dates rings neither again", async () => {
    const { phone } = await runSteps(
      options,
      [
        CREATE_DAILY_ALARM,
        ["solveAndWait", ["foreground", "foreground"]],
        ["completeChallenge"],
        ["changeZone", "Pacific/Pago_Pago"],
      ],
      { zoneName: "Pacific/Kiritimati", startTime: "2027-01-11T06:00+14:00" },
    );

    expect(phone.platform.getNextSystemAlarmMs()).toBe(
      Date.parse("2027-01-13T07:00-11:00"),
    );
  });
});

describe.each(PLATFORM_NAMES)("on %s", (platformName) => {
  it("an absorbed occurrence does not replace the wake-up check of the solve", async () => {
    const { phone } = await runSteps({ platformName }, [
      ["createAlarm", { repeatDays: EVERY_DAY, wakeUpCheckEnabled: true }],
      WAIT_FOR_RING,
      ["rebootPhone", DAY_MS],
      ["openApp"],
      ["moveClock", -MINUTE_MS],
      ["completeChallenge"],
      ["leaveApp"],
    ]);

    expect(phone.platform.getNextSystemAlarmMs()).toBe(
      phone.nowMs + 7 * MINUTE_MS,
    );
  });

  it("a kill between storing a solve and dismissing it does not move the wake-up check", async () => {
    const { phone } = await runSteps({ platformName }, [
      ["createAlarm", { wakeUpCheckEnabled: true }],
      WAIT_FOR_RING,
      ["moveClock", -20 * MINUTE_MS],
      ["killAfterCalls", platformName === "android" ? 2 : 4],
      ["completeChallenge"],
      ["openApp"],
    ]);

    expect(phone.platform.getNextSystemAlarmMs()).toBe(
      Date.parse("2027-01-11T06:47:00Z"),
    );
  });

  it("a solve that storage missed gets its wake-up check, not that of an absorbed occurrence", async () => {
    const { phone } = await runSteps({ platformName }, [
      ["createAlarm", { repeatDays: EVERY_DAY, wakeUpCheckEnabled: true }],
      ["failStorage", ["write", 100]],
      WAIT_FOR_RING,
      ["rebootPhone", DAY_MS],
      ["failStorage", ["read", 1]],
      ["sendInputs", [20_000]],
      ["completeChallenge"],
      ["leaveApp"],
      ["openApp"],
    ]);

    expect(phone.platform.getNextSystemAlarmMs()).toBe(
      phone.nowMs + 7 * MINUTE_MS,
    );
  });
});
