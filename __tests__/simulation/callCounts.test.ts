import { activeSessionAtom } from "../../src/atoms/storedStateAtoms";
import { HOUR_MS, MINUTE_MS } from "../../src/core/time/durations";
import { buildAlarm, EVERY_DAY, START_TIME } from "../../test/builders";
import { Counters } from "../../test/simulation/Counters";
import { PLATFORM_NAMES } from "../../test/simulation/phone/platforms";
import { SimulatedPhone } from "../../test/simulation/phone/SimulatedPhone";

/** The tests compare 10 alarms with 100, and a toggle leaves 9 and 99 of them enabled. */
const MAX_GROWTH_FACTOR = 99 / 9;

type Action = (phone: SimulatedPhone) => unknown;

const openApp: Action = (phone) => phone.openApp();
const leaveApp: Action = (phone) => phone.leaveApp();
const killApp: Action = (phone) => phone.terminateApp();
const waitTenMinutes: Action = (phone) => (phone.nowMs += 10 * MINUTE_MS);
const waitForFirstAlarm: Action = (phone) => (phone.nowMs += HOUR_MS);
const switchAlarmOff: Action = ({ services }) =>
  services.commands.toggleAlarm("alarm-0", false);
const solveChallenge: Action = ({ services: { commands, store } }) =>
  commands.completeChallenge(store.get(activeSessionAtom).id);

function runActions(phone: SimulatedPhone, actions: Action[]) {
  return phone.timers.runWithGlobals(async () => {
    for (const runAction of actions) {
      runAction(phone);
      await phone.runDueTasks();
    }
  });
}

describe.each(PLATFORM_NAMES)("on %s", (platformName) => {
  /** The alarms are daily, one minute apart from 07:00. */
  function createPhone(alarmCount: number, counters = new Counters()) {
    const phone = new SimulatedPhone({
      platformName,
      zoneName: "Europe/London",
      startMs: Date.parse(START_TIME),
      counters,
    });
    const alarms = Array.from({ length: alarmCount }, (_, index) =>
      buildAlarm({
        id: `alarm-${index}`,
        hour: 7 + Math.floor(index / 60),
        minute: index % 60,
        repeatDays: EVERY_DAY,
      }),
    );
    phone.storage.writeField("alarms", alarms);
    return phone;
  }

  describe.each([
    ["a launch", [openApp]],
    ["a solve", [openApp, waitForFirstAlarm, solveChallenge]],
  ])("a foreground with nothing changed since %s", (_title, setupActions) => {
    it.each([
      ["writes nothing", ({ storage }) => storage.writes.length],
      ["schedules nothing", ({ device }) => device.getMutationCount()],
    ])("%s", async (_behaviour, getCount) => {
      const phone = createPhone(1);
      await runActions(phone, setupActions);
      const previousCount = getCount(phone);

      await runActions(phone, [leaveApp, waitTenMinutes, openApp]);

      expect(getCount(phone)).toBe(previousCount);
    });
  });

  describe.each([
    ["the first launch", [], [openApp]],
    ["a later launch", [openApp, killApp], [openApp]],
    ["a foreground", [openApp, leaveApp], [openApp]],
    ["a toggle", [openApp], [switchAlarmOff]],
    ["a ring and its solve", [openApp], [waitForFirstAlarm, solveChallenge]],
  ])("%s", (_title, setupActions, actions) => {
    let fewAlarmCounts;
    let manyAlarmCounts;

    async function countCalls(alarmCount: number) {
      const counters = new Counters();
      const phone = createPhone(alarmCount, counters);
      await runActions(phone, setupActions);
      counters.events["native calls"] = 0;
      const getUtcOffsetMs = jest.spyOn(phone.timeZone, "getUtcOffsetMs");
      await runActions(phone, actions);
      return {
        native: counters.events["native calls"],
        "time zone": getUtcOffsetMs.mock.calls.length,
      };
    }

    beforeAll(async () => {
      fewAlarmCounts = await countCalls(10);
      manyAlarmCounts = await countCalls(100);
    });

    it.each(["native", "time zone"])(
      "makes %s calls that grow no faster than the alarm count",
      (callType) => {
        expect(manyAlarmCounts[callType]).toBeLessThanOrEqual(
          MAX_GROWTH_FACTOR * fewAlarmCounts[callType],
        );
      },
    );
  });
});
