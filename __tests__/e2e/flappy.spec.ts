import { expect } from "@playwright/test";

import { pauseClock } from "../../test/e2e/pageClock";
import { getButton, openPractice, test } from "../../test/e2e/previewPage";
import { getCenter } from "../../test/e2e/touchInput";

/** A flap returns the clock to its previous height after this time. */
const FLAP_PERIOD_MS = 740;

test("passes the first gate with taps", async ({ page }) => {
  await page.clock.install();
  await openPractice(page, "Flappy Alarm Clock");
  await pauseClock(page);
  const { x, y } = await getCenter(getButton(page, "Tap to flap"));

  for (let flapCount = 0; flapCount < 5; flapCount++) {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(FLAP_PERIOD_MS);
  }

  await expect(page.getByRole("progressbar")).toHaveAttribute(
    "aria-valuenow",
    "1",
  );
});
