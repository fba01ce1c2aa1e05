import type { Page } from "@playwright/test";

import type { ChallengeType } from "../../../src/models/Challenge";
import { advanceFrozenTime } from "../pageClock";
import { clickPanelControl, getButton, tapButtons } from "../previewPage";
import { dragFinger, getCenter, startTouch } from "../touchInput";

const SWIPE_START = { x: 195, y: 500 };
const SWIPE_ENDS = {
  left: { x: 115, y: 500 },
  right: { x: 275, y: 500 },
  down: { x: 195, y: 580 },
};

async function swipeScreen(page: Page, direction: keyof typeof SWIPE_ENDS) {
  const touch = await startTouch(page, SWIPE_START);
  await touch.moveTo(SWIPE_ENDS[direction], 3);
  await touch.endTouch();
}

function tapCell(page: Page, rowNumber: number, columnNumber: number) {
  return page.getByLabel(`Row ${rowNumber}, column ${columnNumber},`).tap();
}

/** The moves that take each challenge from its start to mid-play. */
export const OPENING_MOVES: Record<
  ChallengeType,
  (page: Page) => Promise<void>
> = {
  math: (page) => tapButtons(page, "4", "2"),
  async password(page) {
    const phrase = await page.getByTestId("password-phrase").textContent();
    await tapButtons(page, ...phrase.slice(0, 3));
  },
  async shake(page) {
    for (let shakeCount = 0; shakeCount < 7; shakeCount++) {
      await clickPanelControl(page, "Shake the phone");
    }
  },
  async g2048(page) {
    for (let roundCount = 0; roundCount < 6; roundCount++) {
      await swipeScreen(page, "left");
      await swipeScreen(page, "down");
      await swipeScreen(page, "right");
    }
  },
  async blockBlast(page) {
    const { x, y } = await getCenter(page.getByTestId("square-board"));
    const piece = page.getByLabel(/^Piece of/).first();
    await dragFinger(page, await getCenter(piece), { x: x - 70, y });
    await dragFinger(page, await getCenter(piece), { x: x + 70, y: y + 170 });
  },
  async sudoku(page) {
    await page
      .getByLabel(/, empty$/)
      .nth(20)
      .tap();
    await tapButtons(page, "5");
  },
  async breakout(page) {
    const { x, y } = await getCenter(page.getByText("Tap to serve"));
    await page.touchscreen.tap(x, y);
    await advanceFrozenTime(page, 800);
  },
  async tetris(page) {
    await tapButtons(page, "Move left", "Move left", "Move left", "Drop");
    await tapButtons(page, "Move right", "Move right", "Move right", "Drop");
    await tapButtons(page, "Drop", "Move left", "Move left", "Drop");
  },
  async flappy(page) {
    const { x, y } = await getCenter(getButton(page, "Tap to flap"));
    for (let flapCount = 0; flapCount < 2; flapCount++) {
      await page.touchscreen.tap(x, y);
      await advanceFrozenTime(page, 700);
    }
  },
  async snake(page) {
    await swipeScreen(page, "right");
    await advanceFrozenTime(page, 600);
  },
  async lines(page) {
    const { x, y } = await getCenter(page.getByTestId("ball-0"));
    await page.touchscreen.tap(x, y);
    await tapCell(page, 1, 1);
  },
  ticTacToe: (page) => tapCell(page, 2, 2),
  minesweeper: (page) => tapCell(page, 1, 1),
};
