import { expect, type Page } from "@playwright/test";

import { COLUMN_COUNT } from "../../src/features/challenge/challenges/snake/snakeRules";
import { pauseClock } from "../../test/e2e/pageClock";
import { openPractice, test } from "../../test/e2e/previewPage";
import { dragFinger, getCenter } from "../../test/e2e/touchInput";

const MOVE_INTERVAL_MS = 350;
const SWIPE_DISTANCE = 40;
/** With this seed the first berry is in neither the row nor the column of the head. */
const SEED = 3;

/** Swipes below the board. `signX` and `signY` are -1, 0 or 1. */
async function swipeScreen(page: Page, signX: number, signY: number) {
  const startPoint = { x: 195, y: 780 };
  await dragFinger(page, startPoint, {
    x: startPoint.x + signX * SWIPE_DISTANCE,
    y: startPoint.y + signY * SWIPE_DISTANCE,
  });
}

/** Returns the offset from the drawn head to the drawn berry, in cells. */
async function getFoodOffset(page: Page) {
  const { width } = await page.getByTestId("snake-board").boundingBox();
  const cellSize = width / COLUMN_COUNT;
  const head = await getCenter(page.getByTestId("snake-head"));
  const food = await getCenter(page.getByTestId("snake-food"));
  return {
    column: Math.round((food.x - head.x) / cellSize),
    row: Math.round((food.y - head.y) / cellSize),
  };
}

test("eats a berry with two swipes", async ({ page }) => {
  await page.clock.install();
  await openPractice(page, "Snake", "Easy", SEED);
  await pauseClock(page);
  const { column, row } = await getFoodOffset(page);

  await swipeScreen(page, Math.sign(column), 0);
  await page.clock.runFor((Math.abs(column) - 0.5) * MOVE_INTERVAL_MS);
  await swipeScreen(page, 0, Math.sign(row));
  await page.clock.runFor(Math.abs(row) * MOVE_INTERVAL_MS);

  await expect(page.getByText("1 / 5")).toBeVisible();
});
