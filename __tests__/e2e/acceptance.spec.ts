import { expect, type Page } from "@playwright/test";

import type { Alarm } from "../../src/models/Alarm";
import { buildAlarm, buildEntitlement, START_TIME } from "../../test/builders";
import {
  clickPanelControl,
  getButton,
  getSoundStatus,
  openPreview,
  test,
  typePhrase,
} from "../../test/e2e/previewPage";
import { dragFinger, getCenter } from "../../test/e2e/touchInput";

test.beforeEach(({ page }) => page.clock.install({ time: START_TIME }));

function readStoredSessions(page: Page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem("puzzlark:ringSessions")).data,
  );
}

async function openChallengeRun(page: Page, overrides: Partial<Alarm> = {}) {
  await openPreview(page, {
    alarms: [buildAlarm(overrides)],
    entitlement: buildEntitlement(),
  });
  await getButton(page, "Add alarm").waitFor();
  await page.clock.fastForward("01:00:00");
  await getButton(page, "Solve to turn off").tap();
  await page.getByRole("progressbar").waitFor();
  await expect(getSoundStatus(page)).toHaveText("silent");
}

test("1. Empty start", async ({ page }) => {
  await openPreview(page);

  await expect(page.getByText("No alarms yet")).toBeVisible();
  await expect(page.getByRole("group", { name: "Widget" })).toContainText(
    "No alarm set",
  );
});

test("2. Create an alarm", async ({ page }) => {
  await openPreview(page);
  await getButton(page, "Create alarm").tap();
  await page.getByRole("slider", { name: "Minute" }).getByText("30").tap();
  await page.getByRole("textbox", { name: "Name" }).fill("Work");
  for (const name of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
    await page.getByRole("checkbox", { name }).tap();
  }

  await getButton(page, "Save").tap();
  await getButton(page, "Not now").tap();

  await expect(
    getButton(page, "07:30, Work, Mon–Fri, Password · 1 word"),
  ).toBeVisible();
  await expect(page.getByRole("timer")).toContainText(
    /1 h \d\d minToday, 07:30/,
  );
});

test("3. Stop is only a pause", async ({ page }) => {
  await openPreview(page);
  await getButton(page, "Create alarm").tap();
  await getButton(page, "Test").tap();
  await page.getByText(/The test rings/).waitFor();
  await page.clock.fastForward(10_000);

  await getButton(page, "Stop").tap();
  await expect(getSoundStatus(page)).toHaveText("silent");
  await page.clock.fastForward(30_000);

  await expect(getSoundStatus(page)).toHaveText("playing");
  expect(await readStoredSessions(page)).toMatchObject([{ pauseCount: 1 }]);
});

test("4. Password dismisses", async ({ page }) => {
  await openChallengeRun(page);

  await typePhrase(page);

  await expect(page.getByRole("switch")).not.toBeChecked();
  expect(await readStoredSessions(page)).toMatchObject([
    { state: "dismissed" },
  ]);
});

test("5. A wrong key does not advance", async ({ page }) => {
  await openChallengeRun(page);
  // A stopped clock holds the flash for the assertion.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

  await getButton(page, "X").tap();

  await expect(page.getByText(/^Wrong letter/)).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveAttribute(
    "aria-valuenow",
    "0",
  );
});

test("6. The sound resumes after 30 s without input", async ({ page }) => {
  await openChallengeRun(page);

  await page.clock.fastForward(30_000);

  await expect(getSoundStatus(page)).toHaveText("playing");
});

test("9. Permission denied", async ({ page }) => {
  await openPreview(page);
  await clickPanelControl(page, "Deny alarm permission", "checkbox");
  await getButton(page, "Create alarm").tap();

  await getButton(page, "Save").tap();

  await expect(page.getByText("Won't ring", { exact: true })).toBeVisible();
  await expect(getButton(page, "Open Settings")).toBeVisible();
});

test("10. Shake dismisses", async ({ page }) => {
  await openChallengeRun(page, { challengeType: "shake" });

  for (let index = 0; index < 20; index++) {
    await clickPanelControl(page, "Shake the phone");
  }

  await expect
    .poll(() => readStoredSessions(page))
    .toMatchObject([{ state: "dismissed" }]);
});

test("11. Delete with undo", async ({ page }) => {
  await openPreview(page, { alarms: [buildAlarm()] });
  const row = getButton(page, /^07:00, Work/);
  const { y } = await getCenter(row);
  await dragFinger(page, { x: 260, y }, { x: 40, y });

  await getButton(page, "Undo").tap();

  await expect(row).toBeVisible();
  await expect(page.getByRole("group", { name: "Widget" })).toContainText(
    "2027-01-11T07:00",
  );
});
