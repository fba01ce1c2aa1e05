import { expect, type Page, test as baseTest } from "@playwright/test";

import {
  serializeValue,
  STORAGE_KEY_BY_FIELD,
} from "../../src/core/storage/storageFormat";
import type { StoredState } from "../../src/models/StoredState";
import { buildEntitlement } from "../builders";
import { waitForPaint } from "./pageClock";

export const STORAGE_FAILURE_MESSAGE = "Simulated storage read failure";

const EXPECTED_MESSAGES = [
  // The load error scene throws this, and the app reports it.
  STORAGE_FAILURE_MESSAGE,
  // Reanimated notes in development that the scenes run with Reduce Motion.
  "Reduced motion setting is enabled on this device",
];

/** Playwright's `test`, which also fails on an uncaught error, a console error or a console warning in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on("pageerror", (error) => messages.push(String(error.stack)));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    const unexpectedMessages = messages.filter(
      (message) => !EXPECTED_MESSAGES.some((text) => message.includes(text)),
    );
    expect(unexpectedMessages).toEqual([]);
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

/** Taps the buttons with `names`, in order. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

export function tapRadio(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).tap();
}

/** Clicks a control of the device panel without scrolling the phone out of view. */
export async function clickPanelControl(
  page: Page,
  name: string,
  role: "button" | "checkbox" = "button",
) {
  await page
    .getByRole("complementary")
    .getByRole(role, { name, disabled: false })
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
  await tapRadio(page, challengeTitle);
  await tapRadio(page, levelName);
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

export async function setColorScheme(
  page: Page,
  colorScheme: "light" | "dark",
) {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
}
