import type { Page } from "@playwright/test";

/** `pauseAt` rejects a time in the past, so the pause is this far ahead of the page's clock. */
const PAUSE_OFFSET_MS = 60_000;

/** Stops the installed clock, so that a real-time game moves only during `page.clock.runFor`. */
export async function pauseClock(page: Page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + PAUSE_OFFSET_MS);
}
