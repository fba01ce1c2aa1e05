import { expect, type Page } from "@playwright/test";

import { openPractice, test } from "../../test/e2e/previewPage";
import { getCenter, startTouch } from "../../test/e2e/touchInput";
import { findSafeIndexes } from "../../test/solvers/minesweeperSolver";

const SIDE_LENGTH = 8;

function getCells(page: Page) {
  return page.getByLabel(/^Row \d+, column \d+/);
}

/** Returns the cells that the numbers on screen prove safe. */
async function readSafeIndexes(page: Page): Promise<number[]> {
  const clues = await getCells(page).evaluateAll((cells) =>
    cells.flatMap((cell, cellIndex): [number, number][] =>
      cell.ariaLabel.endsWith("nearby")
        ? [[cellIndex, Number(cell.textContent)]]
        : [],
    ),
  );
  return findSafeIndexes(new Map(clues), SIDE_LENGTH);
}

test("a long press flags a cell before the finger lifts, and reveals nothing", async ({
  page,
}) => {
  await openPractice(page, "Minesweeper");
  const cell = getCells(page).first();

  const touch = await startTouch(page, await getCenter(cell));
  await expect(cell).toHaveAccessibleName("Row 1, column 1, flagged");
  await touch.endTouch();

  await expect(page.getByLabel("Mines left: 7")).toBeVisible();
  await expect(page.getByLabel(/nearby$/)).toHaveCount(0);
});

test("tapping only provably safe cells clears the board", async ({ page }) => {
  await openPractice(page, "Minesweeper");

  let safeIndexes = [0];
  while (safeIndexes.length > 0) {
    await getCells(page).nth(safeIndexes[0]).tap();
    safeIndexes = await readSafeIndexes(page);
  }

  await expect(page.getByText(/^Solved in/)).toBeVisible();
});
