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

/** Returns the distance from the bottom of the first piece down to `fingerY`. */
async function getFingerClearance(page: Page, fingerY: number) {
  const piece = getHandSlots(page).first().locator("> div");
  const { y, height } = await piece.boundingBox();
  return Math.round(fingerY - (y + height));
}

test.beforeEach(({ page }) => openPractice(page, "Block Blast"));

test("a dragged piece stays above the finger", async ({ page }) => {
  const { fingerPoint } = await dragToBoard(page);

  await expect.poll(() => getFingerClearance(page, fingerPoint.y)).toBe(48);
});

test("a release fills the previewed cells", async ({ page }) => {
  const { touch, fingerPoint } = await dragToBoard(page);
  // The preview is final only after the last touch event has been rendered.
  await expect.poll(() => getFingerClearance(page, fingerPoint.y)).toBe(48);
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
