import { expect, type Page } from "@playwright/test";

import { openPractice, test } from "../../test/e2e/previewPage";
import { getCenter, startTouch } from "../../test/e2e/touchInput";

function getHandSlots(page: Page) {
  return page.getByRole("img", { name: /^Piece of/ });
}

/** Drags the first piece until the finger is at the centre of the board. */
async function dragToBoard(page: Page) {
  const fingerPoint = await getCenter(page.getByTestId("square-board"));
  const touch = await startTouch(
    page,
    await getCenter(getHandSlots(page).first()),
  );
  await touch.moveTo(fingerPoint);
  return { touch, fingerPoint };
}

test.beforeEach(({ page }) => openPractice(page, "Block Blast"));

test("a dragged piece stays above the finger", async ({ page }) => {
  const piece = getHandSlots(page).first().locator("> div");

  const { fingerPoint } = await dragToBoard(page);

  await expect(async () => {
    const { y, height } = await piece.boundingBox();
    expect(fingerPoint.y - (y + height)).toBeCloseTo(48, 0);
  }).toPass();
});

test("a release fills the previewed cells", async ({ page }) => {
  const { touch } = await dragToBoard(page);
  const previewId = await page
    .getByTestId(/^preview-/)
    .first()
    .getAttribute("data-testid");
  const previewCount = await page.getByTestId(/^preview-/).count();

  await touch.endTouch();

  const blocks = page.getByTestId(/^block-/);
  await expect(blocks).toHaveCount(previewCount);
  await expect(blocks.first()).toHaveAttribute(
    "data-testid",
    previewId.replace("preview", "block"),
  );
});

test("a tap leaves a piece in the hand", async ({ page }) => {
  await getHandSlots(page).nth(1).tap();

  await expect(getHandSlots(page)).toHaveCount(3);
});
