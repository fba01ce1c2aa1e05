import { buildAlarm } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { launchRinging, launchServices } from "../../test/launchServices";

describe("a new session", () => {
  it("copies the alarm's name, ringtone, challenge and difficulty", async () => {
    const fields = {
      name: "Gym",
      ringtoneId: "klaxon",
      challengeType: "snake",
      difficulty: "hard",
    } as const;

    const app = await launchRinging({
      isPro: true,
      alarms: [buildAlarm(fields)],
    });

    expect(app.getActiveSession()).toMatchObject(fields);
  });

  it("plays the default tone for a missing ringtone", async () => {
    const { phone } = await launchRinging({
      alarms: [buildAlarm({ ringtoneId: "removed" })],
    });

    expect(phone.alarmSound.ringtoneFile).toBe("tone_lark.wav");
  });

  it("opens with Password when the alarm record is gone", async () => {
    const app = await launchServices(
      createTestPhone({
        isPro: true,
        alarms: [buildAlarm({ challengeType: "math" })],
      }),
    );
    app.phone.storage.writeField("alarms", []);

    const { getActiveSession } = await app.restartApp("2027-01-11T07:00:00Z");

    expect(getActiveSession()).toMatchObject({
      challengeType: "password",
      difficulty: "easy",
    });
  });
});

describe("Stop", () => {
  it("plays, pauses and resumes the sound", async () => {
    const app = await launchRinging();

    await app.commands.pauseRinging();
    await app.advanceBy(30_000);

    expect(app.phone.alarmSound.calls).toEqual(["play", "pause", "resume"]);
  });

  it("keeps its deadline across a restart", async () => {
    const app = await launchRinging();
    await app.commands.pauseRinging();

    const { getActiveSession } = await app.restartApp("2027-01-11T07:00:10Z");

    expect(getActiveSession()).toMatchObject({
      state: "paused",
      pausedUntil: "2027-01-11T07:00:30.000Z",
    });
  });

  it("counts each press made while the app was killed", async () => {
    const app = await launchRinging();
    app.terminateApp();
    app.phone.scheduler.pressSystemStop();
    await app.advanceBy(40_000);
    app.phone.scheduler.pressSystemStop();

    const { getActiveSession } = await app.restartApp();

    expect(getActiveSession()).toMatchObject({
      state: "paused",
      pauseCount: 2,
    });
  });
});

describe("solving", () => {
  async function launchSolving() {
    const app = await launchRinging();
    await app.commands.startSolving();
    app.phone.alarmSound.calls.length = 0;
    app.phone.storage.writes.length = 0;
    return app;
  }

  async function sendInputs(app, inputCount: number, intervalMs: number) {
    for (let index = 0; index < inputCount; index++) {
      await app.advanceBy(intervalMs);
      app.commands.reportInput();
    }
  }

  it.each([
    [29_999, false],
    [30_000, true],
  ])(
    "%i ms after the last of several quick inputs, audible is %s",
    async (elapsedMs, expected) => {
      const app = await launchSolving();
      await sendInputs(app, 5, 100);

      await app.advanceBy(elapsedMs);

      expect(app.phone.scheduler.isAudible()).toBe(expected);
    },
  );

  it("makes one sound call a second for continuous input", async () => {
    const app = await launchSolving();

    await sendInputs(app, 50, 100);

    expect(app.phone.alarmSound.calls).toHaveLength(5);
  });

  it("writes nothing for input", async () => {
    const app = await launchSolving();

    await sendInputs(app, 5, 20_000);

    expect(app.phone.storage.writes).toEqual([]);
  });

  it("resumes with the next input after the idle timeout", async () => {
    const app = await launchSolving();

    await sendInputs(app, 1, 31_000);
    await app.advanceBy(0);

    expect(app.getActiveSession().state).toBe("solving");
  });

  it("sounds at once when the app is left", async () => {
    const app = await launchSolving();

    await app.handleBackground();

    expect(app.phone.scheduler.isAudible()).toBe(true);
  });

  it("rings at the launch after a kill", async () => {
    const app = await launchSolving();

    const { getActiveSession } = await app.restartApp();

    expect(getActiveSession().state).toBe("ringing");
  });

  it("repeats a dismissal that the system rejected", async () => {
    const app = await launchSolving();
    jest
      .spyOn(app.phone.systemAlarms, "dismissOccurrence")
      .mockRejectedValueOnce(new Error("busy"));

    await app.solveChallenge();
    await app.advanceBy(5000);

    expect(app.phone.scheduler.listOpenOccurrences()).toEqual([]);
  });
});

describe("overlapping alarms", () => {
  const alarms = [
    buildAlarm({ id: "alarm-b", minute: 1, ringtoneId: "klaxon" }),
    buildAlarm(),
  ];

  it.each([
    ["pauseRinging", "ringing"],
    ["startSolving", "solving"],
  ])(
    "leave the first session, after %s, in %s",
    async (commandName, expectedState) => {
      const app = await launchRinging({ alarms });
      await app.advanceBy(50_000);
      await app.commands[commandName]();

      await app.advanceBy(10_000);

      expect(app.getActiveSession()).toMatchObject({
        alarmId: "alarm-a",
        state: expectedState,
      });
    },
  );

  it("queue by fire time when both are found at launch", async () => {
    const app = await launchServices(createTestPhone({ alarms }));

    const { getState } = await app.restartApp("2027-01-11T07:05:00Z");

    expect(getState().ringSessions).toMatchObject([
      { alarmId: "alarm-a" },
      { alarmId: "alarm-b" },
    ]);
  });

  it("play only the first tone", async () => {
    const app = await launchRinging({ alarms });

    await app.advanceBy(60_000);

    expect(app.phone.alarmSound.ringtoneFile).toBe("tone_lark.wav");
  });

  it("are not both dismissed by one solve that is reported twice", async () => {
    const app = await launchRinging({ alarms });
    await app.advanceBy(60_000);
    const { id } = app.getActiveSession();

    await Promise.all([
      app.commands.completeChallenge(id),
      app.commands.completeChallenge(id),
    ]);

    expect(app.getActiveSession()).toMatchObject({
      alarmId: "alarm-b",
      state: "ringing",
    });
  });
});

it.each([
  ["storage", "setMany"],
  ["reminders", "replaceReminders"],
])(
  "mutes on Stop while %s.%s never settles",
  async (dependencyName, methodName) => {
    const app = await launchRinging();
    jest
      .spyOn(app.phone[dependencyName], methodName)
      .mockReturnValue(new Promise(() => {}));

    void app.commands.syncState();
    void app.commands.pauseRinging();
    await app.advanceBy(0);

    expect(app.phone.scheduler.isAudible()).toBe(false);
  },
);
