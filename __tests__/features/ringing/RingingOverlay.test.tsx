import { act, screen } from "@testing-library/react-native";

import { mathRules } from "../../../src/features/challenge/challenges/math/mathRules";
import { buildAlarm } from "../../../test/builders";
import { createTestPhone } from "../../../test/createTestPhone";
import {
  advanceBy,
  advanceTo,
  pressControl,
  renderApp,
  renderRingingApp,
  restartApp,
} from "../../../test/renderApp";
import { pressSystemBack, setAppState } from "../../../test/systemEvents";
import {
  readPhraseLetters,
  solvePassword,
  typePhrase,
} from "../../../test/typePhrase";

function listButtonNames(): string[] {
  return screen
    .getAllByRole("button")
    .map(({ props }) => props.accessibilityLabel);
}

describe("the Ringing Screen", () => {
  it("is all that can be reached above an open dialog", async () => {
    await renderApp(createTestPhone({ alarms: [buildAlarm()] }));
    await pressControl(/^07:00, Work/);
    await pressControl("Delete");

    await advanceTo("2027-01-11T07:00:00Z");

    expect(listButtonNames()).toEqual(["Stop", "Solve to turn off"]);
  });

  it("opens above a failed read", async () => {
    const { storage } = await renderRingingApp();
    storage.failsReads = true;

    await restartApp();

    expect(listButtonNames()).toEqual(["Stop", "Solve to turn off"]);
  });

  it("consumes Back", async () => {
    await renderRingingApp();

    expect(await pressSystemBack()).toBe(true);
  });

  it("shows the seconds left of a pause", async () => {
    await renderRingingApp();
    await pressControl("Stop");

    await advanceBy(7000);

    expect(screen.getByText("Rings again in 23 s")).toBeVisible();
  });
});

describe("Challenge Run after one correct letter", () => {
  let phone;

  beforeEach(async () => {
    phone = await renderRingingApp();
    await pressControl("Solve to turn off");
    await pressControl(readPhraseLetters()[0]);
  });

  it("shows the seconds until the sound returns", async () => {
    await advanceBy(21_000);

    expect(screen.getByLabelText("Rings again in 9 s")).toBeVisible();
  });

  it("keeps the board on screen at the idle timeout", async () => {
    await advanceBy(30_000);

    expect(screen.getByTestId("password-phrase")).toBeVisible();
  });

  it("sounds at once on Back", async () => {
    await pressSystemBack();

    expect(phone.scheduler.isAudible()).toBe(true);
  });

  it("keeps its progress after the app was left", async () => {
    await setAppState("background");
    await setAppState("active");

    await pressControl("Solve to turn off");

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: 1,
    });
  });
});

describe("after a solve", () => {
  let phone;

  beforeEach(async () => {
    phone = await renderRingingApp({
      alarms: [buildAlarm({ wakeUpCheckEnabled: true })],
    });
    await pressControl("Solve to turn off");
    await typePhrase();
  });

  it("hides the list during Good morning", () => {
    expect(listButtonNames()).toEqual(["Done"]);
  });

  it("leaves the Lock Screen when it returns to the list", async () => {
    phone.systemAlarms.lockScreenExitCount = 0;

    await advanceBy(4000);

    expect(phone.systemAlarms.lockScreenExitCount).toBe(1);
    expect(screen.getByRole("timer")).toBeVisible();
  });

  it("says in the header that a wake-up check follows", async () => {
    await advanceBy(4000);

    expect(screen.getByRole("timer")).toHaveTextContent(/wake-up check/);
  });

  it("does not take Back as an answer to Still awake?", async () => {
    await advanceTo("2027-01-11T07:05:00Z");

    await pressSystemBack();

    expect(listButtonNames()).toEqual(["I'm awake"]);
  });

  it("cancels the wake-up check when Still awake? is confirmed", async () => {
    await advanceTo("2027-01-11T07:05:00Z");

    await pressControl("I'm awake");

    expect(phone.scheduler.getNextFireAtMs()).toBeNull();
  });
});

it("takes another alarm's challenge as the answer to Still awake?", async () => {
  const alarms = [
    buildAlarm({ wakeUpCheckEnabled: true }),
    buildAlarm({ id: "alarm-b", minute: 5 }),
  ];
  const { storage } = await renderRingingApp({ alarms });
  await solvePassword();
  await advanceTo("2027-01-11T07:05:00Z");

  await pressControl("Solve to turn off");

  expect(storage.readField("settings").wakeUpChecks).toEqual([]);
});

it("returns to the list after a ring that began in Settings", async () => {
  await renderApp(createTestPhone({ alarms: [buildAlarm()] }));
  await pressControl("Settings");
  await advanceTo("2027-01-11T07:00:00Z");

  await solvePassword();
  await pressControl("Done");

  expect(screen.getByRole("timer")).toBeVisible();
});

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

    expect(listButtonNames()).toEqual([
      "Stop",
      "Solve to turn off",
      "Type words instead",
    ]);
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
