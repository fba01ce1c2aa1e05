import { expect } from "@playwright/test";

import { buildAlarm, START_TIME } from "../../test/builders";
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
    alarms: [buildAlarm({ hour: 12, minute: 59, name: ALARM_NAME })],
  });
  await page.getByText("Next alarm in").waitFor();
  await clickPanelControl(page, "Advance to next alarm");
  await getButton(page, "Stop").waitFor();
});

test("the time, the name, Stop and Solve fit a small screen at font scale 2", async ({
  page,
}) => {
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
  const truncatedWidth = await time.evaluate(
    ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth,
  );
  expect(truncatedWidth).toBe(0);
});

test("every letter key fits a small screen at font scale 2", async ({
  page,
}) => {
  const keys = getButton(page, /^[A-Z]$/);
  await getButton(page, "Solve to turn off").tap();
  await expect(keys).toHaveCount(26);

  await applyFontScale(page, FONT_SCALE);

  for (const key of await keys.all()) {
    await expect(key).toBeInViewport({ ratio: 1 });
  }
});
