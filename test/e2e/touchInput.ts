import type { Locator, Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;
/** A finger that lifts while moving starts a fling, and Chromium drops the tap that ends a fling. */
const LIFT_DELAY_MS = 100;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger down at `startPoint` with real touch events. Playwright's own API only taps. */
export async function startTouch(page: Page, startPoint: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints: Point[]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  let currentPoint = startPoint;
  await sendTouch("touchStart", [startPoint]);

  return {
    async moveTo(endPoint: Point, stepCount = MOVE_STEP_COUNT) {
      const { x, y } = currentPoint;
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        await sendTouch("touchMove", [
          {
            x: x + (endPoint.x - x) * fraction,
            y: y + (endPoint.y - y) * fraction,
          },
        ]);
      }
      currentPoint = endPoint;
    },
    async endTouch() {
      await page.waitForTimeout(LIFT_DELAY_MS);
      await sendTouch("touchEnd", []);
      await session.detach();
    },
  };
}

export async function dragFinger(
  page: Page,
  startPoint: Point,
  endPoint: Point,
) {
  const touch = await startTouch(page, startPoint);
  await touch.moveTo(endPoint);
  await touch.endTouch();
}
