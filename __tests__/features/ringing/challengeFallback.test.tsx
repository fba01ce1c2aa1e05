import { act, screen } from "@testing-library/react-native";

import { mathRules } from "../../../src/features/challenge/challenges/math/mathRules";
import { buildAlarm } from "../../../test/builders";
import {
  advanceBy,
  pressControl,
  renderRingingApp,
  restartApp,
} from "../../../test/renderApp";
import { setAppState } from "../../../test/systemEvents";
import { typePhrase } from "../../../test/typePhrase";

describe("Type words instead", () => {
  const isOffered = () =>
    screen.queryByLabelText("Type words instead") !== null;

  async function openChallenge(challengeType) {
    const phone = await renderRingingApp({
      isPro: true,
      alarms: [buildAlarm({ challengeType })],
    });
    await pressControl("Solve to turn off");
    return phone;
  }

  it.each([
    [599_999, false],
    [600_000, true],
  ])(
    "%i ms after the first Solve, offered is %s",
    async (elapsedMs, expected) => {
      await openChallenge("math");

      await advanceBy(elapsedMs);

      expect(isOffered()).toBe(expected);
    },
  );

  it("is offered on the Ringing Screen 10 minutes after a Solve in an earlier process", async () => {
    await openChallenge("math");
    await restartApp();

    await advanceBy(600_000);

    expect(screen.getByLabelText("Stop")).toBeVisible();
    expect(isOffered()).toBe(true);
  });

  it("is offered after the clock moves back an hour", async () => {
    await openChallenge("math");

    jest.setSystemTime(Date.now() - 3_600_000);
    await setAppState("active");

    expect(isOffered()).toBe(true);
  });

  it("is offered on a sensor error", async () => {
    const { accelerometer } = await openChallenge("shake");

    act(() => accelerometer.emitError(new Error("No accelerometer")));

    expect(isOffered()).toBe(true);
  });

  it("is offered after 3 s without a sensor sample", async () => {
    await openChallenge("shake");

    await advanceBy(3000);

    expect(isOffered()).toBe(true);
  });

  it.each([
    ["snake", true],
    ["math", false],
  ])(
    "with a screen reader and %s, offered is %s",
    async (challengeType, expected) => {
      const { screenReader } = await openChallenge(challengeType);

      act(() => screenReader.setEnabled(true));

      expect(isOffered()).toBe(expected);
    },
  );

  async function typeFallbackWords(wordCount: number) {
    const phone = await openChallenge("shake");
    await advanceBy(3000);
    await pressControl("Type words instead");
    for (let index = 0; index < wordCount; index++) {
      await typePhrase();
    }
    return phone;
  }

  it.each([
    [4, "solving"],
    [5, "dismissed"],
  ])("after %i words leaves the session %s", async (wordCount, expected) => {
    const { storage } = await typeFallbackWords(wordCount);

    expect(storage.readField("ringSessions")[0].state).toBe(expected);
  });

  it("leaves the alarm's challenge unchanged", async () => {
    const { storage } = await typeFallbackWords(5);

    expect(storage.readField("alarms")[0].challengeType).toBe("shake");
  });

  describe("when the challenge throws", () => {
    const error = new Error("Injected failure");
    const throwError = () => {
      throw error;
    };

    afterEach(() => jest.restoreAllMocks());

    it("replaces it and reports an error in a move", async () => {
      const { crashReporter } = await openChallenge("math");
      jest.spyOn(mathRules, "applyAction").mockImplementation(throwError);

      await pressControl("7");

      expect(screen.getByText("Type 5 words")).toBeVisible();
      expect(crashReporter.reports).toEqual([error]);
    });

    it("shows the title of the fallback", async () => {
      await openChallenge("math");
      jest.spyOn(mathRules, "applyAction").mockImplementation(throwError);

      await pressControl("7");

      expect(screen.getByRole("heading", { name: "Password" })).toBeVisible();
    });

    it("is not offered after the replacement", async () => {
      await openChallenge("math");
      jest.spyOn(mathRules, "applyAction").mockImplementation(throwError);
      await pressControl("7");

      await advanceBy(600_000);

      expect(isOffered()).toBe(false);
    });

    it("replaces it and reports an error at mount", async () => {
      // React logs each error that a boundary catches.
      jest.spyOn(console, "error").mockImplementation();
      jest.spyOn(mathRules, "createState").mockImplementation(throwError);

      const { crashReporter } = await openChallenge("math");

      expect(screen.getByText("Type 5 words")).toBeVisible();
      expect(crashReporter.reports).toEqual([error]);
    });
  });
});
