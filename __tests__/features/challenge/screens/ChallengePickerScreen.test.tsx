import { act, fireEvent, screen } from "@testing-library/react-native";
import { StatusBar } from "react-native";

import { buildAlarm } from "../../../../test/builders";
import { createTestPhone } from "../../../../test/createTestPhone";
import {
  advanceBy,
  advanceTo,
  pressControl,
  renderApp,
} from "../../../../test/renderApp";
import { typePhrase } from "../../../../test/typePhrase";

async function openPicker(isPro = false) {
  const phone = await renderApp(
    createTestPhone({ isPro, alarms: [buildAlarm()] }),
  );
  await pressControl(/^07:00, Work/);
  await pressControl(/^Challenge/);
  return phone;
}

it("locks 11 challenges and 2 Password lengths for a free user", async () => {
  await openPicker();

  expect(screen.getAllByLabelText(/, locked$/)).toHaveLength(11 + 2);
});

it("states each goal at the chosen level", async () => {
  await openPicker(true);

  await pressControl("3 words", "radio");

  expect(screen.getByText("Reach the 512 tile")).toBeVisible();
});

it("returns a free choice to the editor", async () => {
  await openPicker();
  await pressControl("Tic-tac-toe", "radio");

  await pressControl("Done");

  expect(screen.getByText("Tic-tac-toe · Easy")).toBeVisible();
});

it("keeps a card that was only highlighted out of the editor", async () => {
  await openPicker();
  await pressControl("Tic-tac-toe", "radio");

  await pressControl("Back");

  expect(screen.getByText("Password · 1 word")).toBeVisible();
});

it("closes only the picker on a double tap of Done", async () => {
  await openPicker();
  const doneButton = screen.getByRole("button", { name: "Done" });

  await act(async () => {
    fireEvent.press(doneButton);
    fireEvent.press(doneButton);
  });

  expect(screen.getByText("Edit alarm")).toBeVisible();
});

it("keeps the other free card unlocked while a locked level is highlighted", async () => {
  await openPicker();
  await pressControl("2 words, locked", "radio");

  await pressControl("Close");

  expect(screen.getByLabelText("Tic-tac-toe")).toBeVisible();
});

describe("Practice", () => {
  let phone;

  beforeEach(async () => {
    phone = await openPicker();
    await pressControl("Try");
  });

  it("shows its banner", () => {
    expect(screen.getByText("Practice")).toBeVisible();
  });

  it("exits before it is solved", async () => {
    await pressControl("Exit practice");

    expect(screen.getByRole("button", { name: "Try" })).toBeVisible();
  });

  it("leaves the status bar to the Ringing Screen when an alarm ends it", async () => {
    await advanceTo("2027-01-11T07:00:00Z");

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      "light-content",
    );
  });

  it("shows the time of a solve", async () => {
    await advanceBy(12_000);

    await typePhrase();

    expect(screen.getByText("Solved in 12s")).toBeVisible();
  });

  it("counts each solved run", async () => {
    await typePhrase();
    await pressControl("Play again");

    await typePhrase();

    expect(phone.storage.readField("settings").practiceRuns).toBe(2);
  });

  it("leaves the alarm scheduled after a solve", async () => {
    await typePhrase();

    expect(phone.scheduler.getWidgetSnapshot().nextFireAt).toBe(
      "2027-01-11T07:00:00.000Z",
    );
  });
});
