import { expect } from "@playwright/test";

import { getButton, openPractice, test } from "../../test/e2e/previewPage";
import { getCenter } from "../../test/e2e/touchInput";

test("a tapped ball travels to the next tapped cell", async ({ page }) => {
  await openPractice(page, "Lines");
  const ball = page.getByTestId("ball-0");
  const startPoint = await getCenter(ball);
  const endPoint = await getCenter(getButton(page, "Row 1, column 1, empty"));

  await page.touchscreen.tap(startPoint.x, startPoint.y);
  await page.touchscreen.tap(endPoint.x, endPoint.y);

  await expect.poll(() => getCenter(ball)).toEqual(endPoint);
});
