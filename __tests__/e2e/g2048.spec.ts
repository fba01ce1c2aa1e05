import { expect } from "@playwright/test";

import { openPractice, test } from "../../test/e2e/previewPage";
import { dragFinger, getCenter } from "../../test/e2e/touchInput";

test("swipes right and down slide a tile into the bottom right corner", async ({
  page,
}) => {
  await openPractice(page, "2048");
  const board = page.getByTestId("square-board");
  const cornerTile = page.getByTestId("tile-15");
  const center = await getCenter(board);
  const { width } = await board.boundingBox();
  await expect(cornerTile).toHaveCount(0);

  await dragFinger(page, center, { x: center.x + 100, y: center.y });
  await dragFinger(page, center, { x: center.x, y: center.y + 100 });

  await expect(async () => {
    const { x, y } = await getCenter(cornerTile);
    expect(Math.min(x - center.x, y - center.y)).toBeGreaterThan(width / 3);
  }).toPass();
});

test("a swipe below the board is a move", async ({ page }) => {
  await openPractice(page, "2048");
  const hint = page.getByText("Swipe anywhere.");
  await expect(hint).toBeVisible();

  await dragFinger(page, { x: 100, y: 790 }, { x: 200, y: 790 });

  await expect(hint).toBeHidden();
});
