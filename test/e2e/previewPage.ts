import { expect, type Page, test as baseTest } from "@playwright/test";

import {
  serializeValue,
  STORAGE_KEY_BY_FIELD,
} from "../../src/core/storage/storageFormat";
import type { StoredState } from "../../src/models/StoredState";
import { buildEntitlement } from "../builders";

/** Playwright's `test`, which also fails on an uncaught error or a console error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(String(error.stack)));
    page.on(
      "console",
      (message) => message.type() === "error" && errors.push(message.text()),
    );
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with `storedState` in its storage. A reload keeps what the app wrote since. */
export async function openPreview(
  page: Page,
  storedState: Partial<StoredState> = {},
  seed = 1,
) {
  const entries = Object.entries(storedState).map(([field, data]) => [
    STORAGE_KEY_BY_FIELD[field],
    serializeValue(data),
  ]);
  await page.addInitScript((initialEntries) => {
    for (const [key, value] of initialEntries) {
      localStorage.setItem(key, localStorage.getItem(key) ?? value);
    }
  }, entries);
  await page.goto(`/?seed=${seed}`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("main").getByRole("button", { name, exact: true });
}

/** Clicks a control of the device panel without scrolling the phone out of view. */
export async function clickPanelControl(
  page: Page,
  name: string,
  role: "button" | "checkbox" = "button",
) {
  await page
    .getByRole("complementary")
    .getByRole(role, { name })
    .dispatchEvent("click");
}

export function getSoundStatus(page: Page) {
  return page.getByRole("status", { name: "Alarm sound" });
}

/** Opens Practice Mode through the editor and the Challenge Picker, as a Pro user. */
export async function openPractice(
  page: Page,
  challengeTitle: string,
  levelName = "Easy",
  seed = 1,
) {
  await openPreview(page, { entitlement: buildEntitlement() }, seed);
  await getButton(page, "Create alarm").tap();
  await getButton(page, /^Challenge/).tap();
  await page.getByRole("radio", { name: challengeTitle, exact: true }).tap();
  await page.getByRole("radio", { name: levelName, exact: true }).tap();
  await getButton(page, "Try").tap();
  await expect(page.getByRole("progressbar")).toBeVisible();
}

export async function typePhrase(page: Page) {
  for (const letter of await page
    .getByTestId("password-phrase")
    .textContent()) {
    await getButton(page, letter).tap();
  }
}
