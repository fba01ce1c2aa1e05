import { expect, type Page } from "@playwright/test";

import {
  clickPanelControl,
  getButton,
  openPreview,
  test,
} from "../../test/e2e/previewPage";

test.beforeEach(({ page }) => openPreview(page));

async function chooseSudoku(page: Page, levelName: string) {
  await getButton(page, "Create alarm").tap();
  await getButton(page, /^Challenge/).tap();
  await page.getByRole("radio", { name: "Sudoku, locked" }).tap();
  await page.getByRole("radio", { name: `${levelName}, locked` }).tap();
}

test("7. A locked option opens the Paywall, and Try needs no purchase", async ({
  page,
}) => {
  await chooseSudoku(page, "Medium");
  await expect(getButton(page, "Buy for $4.99")).toBeVisible();

  await getButton(page, "Try").tap();

  await expect(getButton(page, "Exit practice")).toBeVisible();
  await expect(page.getByLabel("Pro owned")).not.toBeChecked();
});

test("8. A purchase unlocks", async ({ page }) => {
  await chooseSudoku(page, "Hard");

  await getButton(page, "Buy for $4.99").tap();
  await expect(
    page.getByRole("radio", { name: "Hard", exact: true }),
  ).toBeChecked();
  await expect(page.getByRole("radio", { name: "locked" })).toHaveCount(0);
  await getButton(page, "Done").tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Not now").tap();

  await expect(getButton(page, /^07:00, .*Sudoku/)).toBeVisible();
});

test("12. An offline Restore shows a message and leaves the app usable", async ({
  page,
}) => {
  await page.getByLabel("Store mode").selectOption("offline");
  await getButton(page, "Settings").tap();

  await getButton(page, "Restore purchases").tap();
  await expect(page.getByText("Store unreachable, try again")).toBeVisible();
  await getButton(page, "Back").tap();

  await expect(page.getByText("No alarms yet")).toBeVisible();
});

test("the fake store's mode and owned flag survive a reload", async ({
  page,
}) => {
  await clickPanelControl(page, "Pro owned", "checkbox");
  await page.getByLabel("Store mode").selectOption("offline");

  await page.reload();

  await expect(page.getByLabel("Pro owned")).toBeChecked();
  await expect(page.getByLabel("Store mode")).toHaveValue("offline");
});
