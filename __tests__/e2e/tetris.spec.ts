import { expect, type Locator } from "@playwright/test";

import { pauseClock } from "../../test/e2e/pageClock";
import { getButton, openPractice, test } from "../../test/e2e/previewPage";
import { getCenter, startTouch } from "../../test/e2e/touchInput";

/** Returns the centres of `blocks` in row order. */
async function listCenters(blocks: Locator) {
  const centers = await Promise.all((await blocks.all()).map(getCenter));
  return centers.sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openPractice(page, "Tetris");
  await pauseClock(page);
});

test("drops a rotated piece onto its landing preview", async ({ page }) => {
  await getButton(page, "Rotate").tap();
  await getButton(page, "Move right").tap();
  const expectedCenters = await listCenters(
    page.getByTestId("tetris-landing-block"),
  );

  await getButton(page, "Drop").tap();

  const lockedBlocks = page.getByTestId("tetris-locked-row").locator("> *");
  await expect(lockedBlocks).toHaveCount(4);
  expect(await listCenters(lockedBlocks)).toEqual(expectedCenters);
});

test("moves the piece to the wall while a key is held", async ({ page }) => {
  const touch = await startTouch(
    page,
    await getCenter(getButton(page, "Move left")),
  );
  await page.clock.runFor(900);
  await touch.endTouch();

  const board = await page.getByRole("img", { name: "Board" }).boundingBox();
  const blocks = page.getByTestId("tetris-falling-block");
  const { width: cellSize } = await blocks.first().boundingBox();
  const leftmostX = Math.min(...(await listCenters(blocks)).map(({ x }) => x));
  expect(leftmostX - board.x).toBeLessThan(cellSize);
});
