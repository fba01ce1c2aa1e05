import { screen } from "@testing-library/react-native";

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
