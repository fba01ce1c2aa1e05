import { expect } from "@playwright/test";

import { pauseClock } from "../../test/e2e/pageClock";
import { openPractice, test } from "../../test/e2e/previewPage";
import { dragFinger, getCenter } from "../../test/e2e/touchInput";

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openPractice(page, "Breakout");
  await expect(page.getByText("Drag to move")).toBeVisible();
  await pauseClock(page);
});

test("breaks a brick after a tap serves", async ({ page }) => {
  const { x, y } = await getCenter(page.getByText("Tap to serve"));

  await page.touchscreen.tap(x, y);
  await page.clock.runFor(2000);

  await expect(page.getByRole("progressbar")).toHaveAttribute(
    "aria-valuenow",
    "1",
  );
});

test("moves the paddle as far as the finger on the touch pad", async ({
  page,
}) => {
  const { x, y } = await getCenter(page.getByText("Drag to move"));
  const paddle = page.getByTestId("breakout-paddle");
  const initialCenter = await getCenter(paddle);

  await dragFinger(page, { x, y }, { x: x + 80, y });
  await page.clock.runFor(100);

  expect((await getCenter(paddle)).x).toBeCloseTo(initialCenter.x + 80, 0);
});
