import { act, fireEvent, screen } from "@testing-library/react-native";

import type { BillingMode } from "../../dev/fakes/FakeBilling";
import { typeName } from "../../test/alarmScreens";
import { buildAlarm } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import {
  advanceBy,
  advanceTo,
  pressControl,
  renderApp,
} from "../../test/renderApp";

const BUY_LABEL = "Buy for $4.99";
const UNREACHABLE_MESSAGE = "Store unreachable, try again";

async function openPaywall(mode: BillingMode = "ok", levelName = "Hard") {
  const phone = await renderApp(createTestPhone({ alarms: [buildAlarm()] }));
  phone.billing.setMode(mode);
  await pressControl(/^07:00, Work/);
  await pressControl(/^Challenge/);
  await pressControl("Sudoku, locked", "radio");
  await pressControl(`${levelName}, locked`, "radio");
  return phone;
}

it("7. A locked option opens the Paywall, and Try needs no purchase", async () => {
  const { billing } = await openPaywall("ok", "Medium");
  expect(screen.getByText("Puzzlark Pro")).toBeVisible();

  await pressControl("Try");

  expect(screen.getByText("Practice")).toBeVisible();
  expect(screen.getByText("Solve it from 32 clues")).toBeVisible();
  expect(billing.buyCallCount).toBe(0);
});

it("8. A purchase unlocks", async () => {
  const { storage } = await openPaywall();

  await pressControl(BUY_LABEL);
  expect(screen.queryAllByLabelText(/, locked$/)).toHaveLength(0);
  await pressControl("Done");
  await pressControl("Save");

  expect(storage.readField("alarms")).toMatchObject([
    { challengeType: "sudoku", difficulty: "hard" },
  ]);
});

it("12. An offline Restore shows a message and leaves the app usable", async () => {
  const { billing } = await renderApp();
  billing.setMode("offline");
  await pressControl("Settings");

  await pressControl("Restore purchases");
  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  await pressControl("Back");

  expect(screen.getByText("No alarms yet")).toBeVisible();
});

describe("the Paywall", () => {
  it("selects the chosen option after a restore", async () => {
    const { billing } = await openPaywall();
    billing.state.isOwned = true;

    await pressControl("Restore purchases");
    await pressControl("Back");

    expect(screen.getByText("Sudoku · Hard")).toBeVisible();
  });

  it("says when there is nothing to restore", async () => {
    await openPaywall();

    await pressControl("Restore purchases");

    expect(screen.getByText(/^No Pro purchase was found/)).toBeVisible();
  });

  it("buys once on a double tap", async () => {
    const { billing } = await openPaywall();
    const buyButton = screen.getByLabelText(BUY_LABEL);

    await act(async () => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });

    expect(billing.buyCallCount).toBe(1);
  });

  it("shows no message after a cancel", async () => {
    await openPaywall("cancel");

    await pressControl(BUY_LABEL);

    expect(screen.getByText(BUY_LABEL)).toBeVisible();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("opens Practice offline", async () => {
    await openPaywall("offline");

    await pressControl("Try Password");

    expect(screen.getByTestId("password-phrase")).toBeVisible();
  });

  it("loads the price on Retry", async () => {
    const { billing } = await openPaywall("offline");
    billing.setMode("ok");

    await pressControl("Retry");

    expect(screen.getByText(BUY_LABEL)).toBeVisible();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  it("waits 10 s for a slow store", async () => {
    await openPaywall("slow");

    await advanceBy(9999);
    expect(screen.getByText("Getting the price…")).toBeVisible();
    await advanceBy(1);
    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
  });

  it("replaces Buy with a notice while the payment is pending", async () => {
    await openPaywall("pending");

    await pressControl(BUY_LABEL);

    expect(screen.getByText(/^Your payment is pending/)).toBeVisible();
    expect(screen.queryByText(BUY_LABEL)).toBeNull();
  });

  it("offers Buy again when a pending payment is declined", async () => {
    const { billing } = await openPaywall("pending");
    await pressControl(BUY_LABEL);

    await act(async () => billing.setOwned(false));

    expect(screen.getByText(BUY_LABEL)).toBeVisible();
  });

  it("returns only after Practice when a pending payment completes during it", async () => {
    const { billing } = await openPaywall("pending");
    await pressControl(BUY_LABEL);
    await pressControl("Try Password");

    await act(async () => billing.setOwned(true));
    await pressControl("Exit practice");

    expect(screen.getByRole("radio", { name: "Hard" })).toBeChecked();
  });

  it("gives way to a ringing alarm", async () => {
    await openPaywall();

    await advanceTo("2027-01-11T07:00:00Z");

    expect(screen.getByText("Solve to turn off")).toBeVisible();
    expect(screen.queryByText(BUY_LABEL)).toBeNull();
  });
});

describe("after a refund", () => {
  async function refundPro() {
    const alarms = [buildAlarm({ challengeType: "sudoku" })];
    const phone = await renderApp(createTestPhone({ isPro: true, alarms }));
    await act(async () => phone.billing.setOwned(false));
    return phone;
  }

  it("the list shows a notice", async () => {
    await refundPro();

    expect(screen.getByText(/^Pro is no longer active/)).toBeVisible();
  });

  it("a purchase from the notice removes it", async () => {
    await refundPro();

    await pressControl("Get Pro");
    await pressControl(BUY_LABEL);

    expect(screen.getByLabelText("Add alarm")).toBeVisible();
    expect(screen.queryByText(/^Pro is no longer active/)).toBeNull();
  });

  it("the editor saves a locked alarm with Password and keeps the rest of the edit", async () => {
    const { storage } = await refundPro();
    await pressControl(/^07:00, Work/);
    typeName("Gym");

    await pressControl("Save");
    await pressControl("Use Password");

    expect(storage.readField("alarms")).toMatchObject([
      { name: "Gym", challengeType: "password", difficulty: "easy" },
    ]);
  });
});
