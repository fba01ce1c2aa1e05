import { screen } from "@testing-library/react-native";

import {
  advanceBy,
  pressControl,
  renderApp,
  renderRingingApp,
} from "../../test/renderApp";
import { readPhraseLetters, typePhrase } from "../../test/typePhrase";

async function openPasswordRun() {
  const phone = await renderRingingApp();
  await pressControl("Solve to turn off");
  return phone;
}

it("3. Stop is only a pause", async () => {
  const { scheduler, storage } = await renderApp();
  await pressControl("Create alarm");
  await pressControl("Test");
  await advanceBy(10_000);

  await pressControl("Stop");
  const isAudibleAfterStop = scheduler.isAudible();
  await advanceBy(30_000);

  expect(isAudibleAfterStop).toBe(false);
  expect(scheduler.isAudible()).toBe(true);
  expect(storage.readField("ringSessions")).toMatchObject([
    { state: "ringing", pauseCount: 1 },
  ]);
});

it("4. Password dismisses", async () => {
  const { scheduler, storage } = await openPasswordRun();

  await typePhrase();
  await advanceBy(60_000);

  expect(storage.readField("ringSessions")).toMatchObject([
    { state: "dismissed" },
  ]);
  expect(scheduler.isAudible()).toBe(false);
  expect(screen.getByRole("switch", { name: "Work, 07:00" })).not.toBeChecked();
});

it("5. A wrong key does not advance", async () => {
  await openPasswordRun();
  const [firstLetter] = readPhraseLetters();

  await pressControl(firstLetter === "Q" ? "W" : "Q");

  expect(screen.getByText(`Wrong letter. Tap ${firstLetter}.`)).toBeVisible();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});

it("6. The sound resumes after 30 s without input", async () => {
  const { scheduler } = await openPasswordRun();

  await advanceBy(29_999);
  const isAudibleBeforeTimeout = scheduler.isAudible();
  await advanceBy(1);

  expect(isAudibleBeforeTimeout).toBe(false);
  expect(scheduler.isAudible()).toBe(true);
});
