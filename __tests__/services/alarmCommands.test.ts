import { armedAlarmsAtom } from "../../src/atoms/systemAtoms";
import { buildAlarm, buildDraft, EVERY_DAY } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { launchRinging, launchServices } from "../../test/launchServices";

describe("saveAlarm", () => {
  it.each([
    ["  Work \t", "Work"],
    ["起きて ⏰", "起きて ⏰"],
    ["🙂".repeat(40), "🙂".repeat(40)],
    ["<b>$t(common.back) {{name}}</b>", "<b>$t(common.back) {{name}}</b>"],
  ])("stores the name %j as %j", async (name, expected) => {
    const app = await launchServices();

    await app.commands.saveAlarm("alarm-a", buildDraft({ name }));

    expect((await app.restartApp()).getState().alarms[0].name).toBe(expected);
  });

  it.each([
    [{ name: "W".repeat(41) }, "invalidDraft"],
    [{ hour: 24 }, "invalidDraft"],
    [{ challengeType: "sudoku" }, "optionLocked"],
    [{ difficulty: "medium" }, "optionLocked"],
  ] as const)("refuses %j with %s", async (overrides, code) => {
    const { commands } = await launchServices();

    await expect(
      commands.saveAlarm("alarm-a", buildDraft(overrides)),
    ).rejects.toMatchObject({ code });
  });

  it("stores the system alarm ids", async () => {
    const { commands, phone } = await launchServices();

    await commands.saveAlarm("alarm-a", buildDraft());

    expect(phone.storage.readField("alarms")[0].systemAlarmIds).toEqual([
      "system:alarm-a",
    ]);
  });
});

it.each([
  ["saveAlarm", buildDraft()],
  ["toggleAlarm", false],
  ["deleteAlarm", undefined],
])(
  "refuses %s while the alarm has an open session",
  async (commandName, argument) => {
    const { commands } = await launchRinging();

    await expect(
      commands[commandName]("alarm-a", argument),
    ).rejects.toMatchObject({ code: "alarmRinging" });
  },
);

it("does not ring for a time that passed while the alarm was off", async () => {
  const app = await launchServices(
    createTestPhone({
      now: "2027-01-11T07:10:00Z",
      alarms: [buildAlarm({ enabled: false })],
    }),
  );

  await app.commands.toggleAlarm("alarm-a", true);
  await app.advanceBy(0);

  expect(app.getActiveSession()).toBeNull();
});

describe("the permission", () => {
  function launchWithPermission(permissionStatus) {
    const phone = createTestPhone({ alarms: [buildAlarm()] });
    phone.scheduler.state.permissionStatus = permissionStatus;
    return launchServices(phone);
  }

  it("is not requested at launch", async () => {
    const { phone } = await launchWithPermission("notDetermined");

    expect(phone.scheduler.state.permissionStatus).toBe("notDetermined");
  });

  it.each([
    ["saveAlarm", ["alarm-b", buildDraft()]],
    ["startTest", [buildDraft()]],
  ])("is requested by %s", async (commandName, commandArguments) => {
    const { commands, phone } = await launchWithPermission("notDetermined");

    await commands[commandName](...commandArguments);

    expect(phone.scheduler.state.permissionStatus).toBe("granted");
  });

  it("reschedules everything on the foreground after a grant", async () => {
    const app = await launchWithPermission("denied");
    Object.assign(app.phone.scheduler.state, {
      permissionStatus: "granted",
      entries: [],
    });

    await app.handleForeground();

    expect(app.getNextFireAt()).toBe("2027-01-11T07:00:00.000Z");
  });
});

describe("startTest", () => {
  it("survives a kill", async () => {
    const app = await launchServices();
    await app.commands.startTest(buildDraft({ name: "Draft" }));

    const { getActiveSession } = await app.restartApp("2027-01-11T06:00:10Z");

    expect(getActiveSession()).toMatchObject({ kind: "test", name: "Draft" });
  });

  it("replaces the pending test", async () => {
    const app = await launchServices();
    await app.commands.startTest(buildDraft({ name: "First" }));
    await app.advanceBy(5000);

    await app.commands.startTest(buildDraft({ name: "Second" }));
    await app.advanceBy(20_000);

    expect(app.getState().ringSessions).toMatchObject([
      { name: "Second", firedAt: "2027-01-11T06:00:15.000Z" },
    ]);
  });

  it("sets firstAlarmTested when it is solved", async () => {
    const app = await launchServices();
    await app.commands.startTest(buildDraft());
    await app.advanceBy(10_000);

    await app.solveChallenge();

    expect(app.phone.storage.readField("settings").firstAlarmTested).toBe(true);
  });

  it.each([
    [{ permissionStatus: "denied" }, "permissionDenied"],
    [{ maxEntryCount: 0 }, "scheduleFailed"],
  ])(
    "on a phone with %j rejects with %s and leaves no pending test",
    async (schedulerState, code) => {
      const phone = createTestPhone();
      Object.assign(phone.scheduler.state, schedulerState);
      const app = await launchServices(phone);

      await expect(app.commands.startTest(buildDraft())).rejects.toMatchObject({
        code,
      });

      expect(app.getState().settings.pendingTest).toBeNull();
    },
  );
});

describe("a skip", () => {
  const alarm = buildAlarm({ repeatDays: EVERY_DAY });

  async function launchSkipped() {
    const app = await launchServices(createTestPhone({ alarms: [alarm] }));
    await app.commands.skipOccurrence(alarm);
    return app;
  }

  it("lets the following occurrence ring with the app never opened", async () => {
    const app = await launchSkipped();
    app.terminateApp();

    await app.advanceTo("2027-01-12T07:00:00Z");

    expect(app.phone.scheduler.state.occurrences).toMatchObject([
      { fireAtMs: Date.now() },
    ]);
  });

  it("is not rung late by skipping the following occurrence", async () => {
    const app = await launchSkipped();
    await app.advanceTo("2027-01-11T07:10:00Z");

    await app.commands.skipOccurrence(alarm);
    await app.advanceBy(0);

    expect(app.getActiveSession()).toBeNull();
  });

  it.each([
    [{ name: "Renamed" }, "2027-01-12T07:00:00.000Z"],
    [{ minute: 30 }, "2027-01-11T07:30:00.000Z"],
  ])(
    "followed by a save of %j rings next at %s",
    async (overrides, expected) => {
      const app = await launchSkipped();

      await app.commands.saveAlarm(alarm.id, { ...alarm, ...overrides });

      expect(app.getNextFireAt()).toBe(expected);
    },
  );
});

describe("Shuffle", () => {
  async function launchShuffled() {
    const app = await launchServices();
    await app.commands.saveAlarm(
      "alarm-a",
      buildDraft({ ringtoneId: "shuffle", repeatDays: EVERY_DAY }),
    );
    await app.advanceTo("2027-01-11T07:00:00Z");
    return app;
  }

  it("plays a different tone on consecutive mornings", async () => {
    const app = await launchShuffled();
    const mondayFile = app.phone.alarmSound.ringtoneFile;
    await app.solveChallenge();

    await app.advanceTo("2027-01-12T07:00:00Z");

    expect(app.phone.alarmSound.ringtoneFile).not.toBe(mondayFile);
  });

  it("plays the tone that it scheduled", async () => {
    const app = await launchShuffled();
    await app.solveChallenge();
    const [{ ringtoneFile }] = app.phone.scheduler.state.entries;

    await app.advanceTo("2027-01-12T07:00:00Z");

    expect(app.phone.alarmSound.ringtoneFile).toBe(ringtoneFile);
  });
});

it("counts an alarm as armed when listDeliveryChecks rejects", async () => {
  const phone = createTestPhone({ alarms: [buildAlarm()] });
  jest
    .spyOn(phone.systemAlarms, "listDeliveryChecks")
    .mockRejectedValue(new Error("Injected failure"));

  const { store } = await launchServices(phone);

  expect(store.get(armedAlarmsAtom)).toHaveLength(1);
});
