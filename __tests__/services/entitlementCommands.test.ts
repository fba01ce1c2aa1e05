import { buildAlarm, buildEntitlement } from "../../test/builders";
import {
  createTestPhone,
  type TestPhoneOptions,
} from "../../test/createTestPhone";
import { launchRinging, launchServices } from "../../test/launchServices";

const SUDOKU_HARD = { challengeType: "sudoku", difficulty: "hard" } as const;
const PRO_WITH_SUDOKU = { isPro: true, alarms: [buildAlarm(SUDOKU_HARD)] };

async function launchWithStore(
  storeState = {},
  options: TestPhoneOptions = {},
) {
  const phone = createTestPhone(options);
  Object.assign(phone.billing.state, storeState);
  const app = await launchServices(phone);
  return {
    ...app,
    billing: phone.billing,
    readEntitlement: () => phone.storage.readField("entitlement"),
    async enterForeground() {
      await app.handleForeground();
      await app.advanceBy(0);
    },
  };
}

describe("buyPro", () => {
  it("stores the entitlement", async () => {
    const app = await launchWithStore();

    expect(await app.commands.buyPro()).toBe("purchased");
    expect(app.readEntitlement()).toEqual(buildEntitlement());
  });

  it.each([
    ["cancel", "cancelled"],
    ["offline", "unreachable"],
    ["slow", "unreachable"],
    ["pending", "pending"],
  ])("stores nothing in mode %s", async (mode, expectedOutcome) => {
    const app = await launchWithStore({ mode });

    const outcome = app.commands.buyPro();
    await app.advanceBy(10_000);

    expect(await outcome).toBe(expectedOutcome);
    expect(app.readEntitlement()).toBeUndefined();
  });

  it("unlocks Pro although the storage write fails", async () => {
    const app = await launchWithStore();
    app.phone.storage.failsWrites = true;

    await app.commands.buyPro();

    expect(app.getState().entitlement.pro).toBe(true);
  });

  it("unlocks Pro when the purchase completes after the timeout", async () => {
    const app = await launchWithStore({ mode: "slow" });
    await Promise.all([app.commands.buyPro(), app.advanceBy(10_000)]);

    app.billing.setMode("ok");
    app.billing.setOwned(true);
    await app.advanceBy(0);

    expect(app.readEntitlement().pro).toBe(true);
  });

  it("reports an unexpected error", async () => {
    const app = await launchWithStore();
    const error = new TypeError("Invalid response");
    jest.spyOn(app.billing, "buy").mockRejectedValue(error);

    await app.commands.buyPro();

    expect(app.phone.crashReporter.reports).toEqual([error]);
  });

  it("does not report an unreachable store", async () => {
    const app = await launchWithStore({ mode: "offline" });

    await app.commands.buyPro();

    expect(app.phone.crashReporter.reports).toEqual([]);
  });
});

describe("restorePurchases", () => {
  it.each(["cancel", "offline"])("keeps Pro in mode %s", async (mode) => {
    const app = await launchWithStore({ mode }, { isPro: true });
    app.billing.state.isOwned = false;

    await app.commands.restorePurchases();

    expect(app.readEntitlement().pro).toBe(true);
  });

  it("removes Pro that the store account does not own", async () => {
    const app = await launchWithStore({}, { isPro: true });
    app.billing.state.isOwned = false;

    await app.commands.restorePurchases();

    expect(app.readEntitlement().pro).toBe(false);
  });

  it("keeps the stored transaction id", async () => {
    const app = await launchWithStore({}, { isPro: true });

    await app.commands.restorePurchases();

    expect(app.readEntitlement()).toEqual(buildEntitlement());
  });
});

describe("refreshEntitlement", () => {
  it("unlocks an owned product at launch", async () => {
    const app = await launchWithStore({ isOwned: true });

    expect(app.readEntitlement()).toEqual(buildEntitlement());
  });

  it("removes a refunded product on foreground", async () => {
    const app = await launchWithStore({}, { isPro: true });
    app.billing.state.isOwned = false;

    await app.enterForeground();

    expect(app.readEntitlement().pro).toBe(false);
  });

  it("removes a revoked product even while offline", async () => {
    const app = await launchWithStore({ mode: "offline" }, { isPro: true });
    jest
      .spyOn(app.billing, "getOwnership")
      .mockResolvedValue({ status: "revoked" });

    await app.enterForeground();

    expect(app.readEntitlement().pro).toBe(false);
  });

  it.each(["offline", "slow"])(
    "keeps Pro with an empty device cache in mode %s",
    async (mode) => {
      const app = await launchWithStore(
        { mode, isOwned: false },
        { isPro: true },
      );

      await app.advanceBy(30_000);

      expect(app.readEntitlement().pro).toBe(true);
    },
  );

  it("keeps Pro when an empty device cache fills once the store is reached", async () => {
    const app = await launchWithStore({}, { isPro: true });
    jest
      .spyOn(app.billing, "getOwnership")
      .mockResolvedValueOnce({ status: "absent" });

    await app.enterForeground();

    expect(app.readEntitlement().pro).toBe(true);
  });

  it("ignores an answer that was requested before a purchase", async () => {
    const app = await launchWithStore();
    const lateAnswer = new Promise((resolve) =>
      setTimeout(resolve, 1000, { status: "revoked" }),
    );
    jest.spyOn(app.billing, "getOwnership").mockReturnValueOnce(lateAnswer);
    await app.enterForeground();

    await app.commands.buyPro();
    await app.advanceBy(1000);

    expect(app.readEntitlement().pro).toBe(true);
  });

  it.each([true, false])(
    "writes nothing while isPro stays %s",
    async (isPro) => {
      const app = await launchWithStore({}, { isPro });

      await app.advanceBy(60_000);
      await app.enterForeground();

      expect(app.phone.storage.writes).toEqual([]);
    },
  );

  it("reads only the device cache for a free user", async () => {
    const app = await launchWithStore();
    const getProduct = jest.spyOn(app.billing, "getProduct");

    await app.enterForeground();

    expect(getProduct).not.toHaveBeenCalled();
  });

  it("lets an alarm be solved while the store has not answered", async () => {
    const app = await launchRinging();
    app.phone.billing.setMode("slow");
    await app.handleForeground();

    await app.solveChallenge();

    expect(app.getActiveSession()).toBeNull();
  });
});

describe("a lapse", () => {
  it("rings a locked alarm with a 1-word Password", async () => {
    const app = await launchWithStore({ isOwned: false }, PRO_WITH_SUDOKU);

    await app.advanceTo("2027-01-11T07:00:00Z");

    expect(app.getActiveSession()).toMatchObject({
      challengeType: "password",
      difficulty: "easy",
    });
  });

  it("leaves an open session's challenge", async () => {
    const app = await launchRinging(PRO_WITH_SUDOKU);

    app.phone.billing.setOwned(false);
    await app.advanceBy(0);

    expect(app.getState().entitlement.pro).toBe(false);
    expect(app.getActiveSession()).toMatchObject(SUDOKU_HARD);
  });

  it("ends with a restore, which brings the chosen challenge back", async () => {
    const app = await launchWithStore({ isOwned: false }, PRO_WITH_SUDOKU);
    app.billing.state.isOwned = true;

    await app.commands.restorePurchases();
    await app.advanceTo("2027-01-11T07:00:00Z");

    expect(app.getActiveSession()).toMatchObject(SUDOKU_HARD);
  });
});
