import { expect, type Locator, type Page } from "@playwright/test";

import { buildAlarm, EVERY_DAY, START_TIME } from "../../test/builders";
import { applyFontScale } from "../../test/e2e/fontScale";
import { freezeTime } from "../../test/e2e/pageClock";
import {
  clickPanelControl,
  getButton,
  openPreview,
  test,
} from "../../test/e2e/previewPage";
import { SMALL_VIEWPORT } from "../../test/e2e/viewports";

const FONT_SCALE = 2;
const ALARM_NAME = "W".repeat(40);

test.use({ viewport: SMALL_VIEWPORT, locale: "en-US" });

test.beforeEach(async ({ page }) => {
  await freezeTime(page, START_TIME);
  await openPreview(page, {
    alarms: [
      buildAlarm({
        hour: 12,
        minute: 59,
        name: ALARM_NAME,
        repeatDays: EVERY_DAY,
      }),
    ],
  });
  await page.getByText("Next alarm in").waitFor();
});

async function ringAlarm(page: Page) {
  await clickPanelControl(page, "Advance to next alarm");
  await getButton(page, "Stop").waitFor();
}

function getTruncatedWidth(text: Locator) {
  return text.evaluate(
    ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth,
  );
}

test("a row shows its whole time on a small screen at font scale 2", async ({
  page,
}) => {
  await applyFontScale(page, FONT_SCALE);

  expect(await getTruncatedWidth(page.getByText(/^12:59.PM$/))).toBe(0);
});

test("the time, the name, Stop and Solve fit a small screen at font scale 2", async ({
  page,
}) => {
  await ringAlarm(page);
  const time = page.getByText(/^12:59.PM$/).last();

  await applyFontScale(page, FONT_SCALE);

  for (const element of [
    time,
    page.getByRole("heading", { name: ALARM_NAME }),
    getButton(page, "Stop"),
    getButton(page, "Solve to turn off"),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
  expect(await getTruncatedWidth(time)).toBe(0);
});

test("every letter key fits a small screen at font scale 2", async ({
  page,
}) => {
  await ringAlarm(page);
  const keys = getButton(page, /^[A-Z]$/);
  await getButton(page, "Solve to turn off").tap();
  await expect(keys).toHaveCount(26);

  await applyFontScale(page, FONT_SCALE);

  for (const key of await keys.all()) {
    await expect(key).toBeInViewport({ ratio: 1 });
  }
});
