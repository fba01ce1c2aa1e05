import { buildAlarm, buildDraft, buildSession } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { launchRinging, launchServices } from "../../test/launchServices";

describe("an unreadable value", () => {
  function launchWithUnreadableAlarms() {
    const phone = createTestPhone();
    phone.storage.values["puzzlark:alarms"] = "{broken";
    return launchServices(phone);
  }

  it("is copied before anything overwrites it", async () => {
    const { phone } = await launchWithUnreadableAlarms();

    expect(phone.storage.writes[0]).toEqual(["puzzlark:alarms:unreadable"]);
    expect(phone.storage.values["puzzlark:alarms:unreadable"]).toBe("{broken");
  });

  it("is still flagged after a restart", async () => {
    const app = await launchWithUnreadableAlarms();

    const { getState } = await app.restartApp();

    expect(getState().settings.hasUnreadableData).toBe(true);
  });
});

describe("a failed read", () => {
  async function launchWithFailingReads() {
    const app = await launchServices(
      createTestPhone({
        isPro: true,
        alarms: [buildAlarm({ challengeType: "math" })],
      }),
    );
    app.phone.storage.failsReads = true;
    app.phone.storage.writes.length = 0;
    return app.restartApp();
  }

  it("leaves the schedule alone", async () => {
    const app = await launchWithFailingReads();

    expect(app.getNextFireAt()).toBe("2027-01-11T07:00:00.000Z");
  });

  it("still opens a due occurrence, with Password", async () => {
    const app = await launchWithFailingReads();

    await app.advanceTo("2027-01-11T07:00:00Z");

    expect(app.getActiveSession()).toMatchObject({
      state: "ringing",
      challengeType: "password",
    });
  });

  it("leaves storage alone through a whole session", async () => {
    const app = await launchWithFailingReads();
    await app.advanceTo("2027-01-11T07:00:00Z");

    await app.solveChallenge();

    expect(app.phone.storage.writes).toEqual([]);
  });

  it("disables a one-time alarm that was solved during it, once storage works", async () => {
    const app = await launchWithFailingReads();
    await app.advanceTo("2027-01-11T07:00:00Z");
    await app.solveChallenge();

    app.phone.storage.failsReads = false;
    await app.commands.syncState();

    expect(app.getState().alarms).toMatchObject([{ enabled: false }]);
  });
});

describe("a failed write", () => {
  it("rejects a save and keeps the alarm out of the list", async () => {
    const app = await launchServices();
    app.phone.storage.failsWrites = true;

    await expect(
      app.commands.saveAlarm("alarm-a", buildDraft()),
    ).rejects.toMatchObject({ code: "storageFailed" });

    expect(app.getState().alarms).toEqual([]);
  });

  it.each(["pauseRinging", "startSolving"])(
    "does not keep %s from muting the sound",
    async (commandName) => {
      const app = await launchRinging();
      app.phone.storage.failsWrites = true;

      await app.commands[commandName]();

      expect(app.phone.scheduler.isAudible()).toBe(false);
    },
  );

  it("does not undo a solve at the next launch", async () => {
    const app = await launchRinging();
    app.phone.storage.failsWrites = true;
    await app.solveChallenge();

    const { getActiveSession } = await app.restartApp();

    expect(getActiveSession()).toBeNull();
  });

  it("is repeated once storage works", async () => {
    const app = await launchRinging();
    app.phone.storage.failsWrites = true;
    await app.solveChallenge();

    app.phone.storage.failsWrites = false;
    await app.advanceBy(5000);

    expect(app.phone.storage.readField("ringSessions")).toMatchObject([
      { state: "dismissed" },
    ]);
  });
});

it("keeps the newest 365 dismissed sessions", async () => {
  const ringSessions = Array.from({ length: 365 }, (_, index) =>
    buildSession({
      id: `session-${index}`,
      state: "dismissed",
      firedAt: "2026-01-01T07:00:00Z",
    }),
  );
  const app = await launchRinging({ ringSessions });

  await app.solveChallenge();

  const storedSessions = app.phone.storage.readField("ringSessions");
  expect(storedSessions).toHaveLength(365);
  expect(storedSessions[0].id).toBe("session-1");
});
