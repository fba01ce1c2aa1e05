import type { Page } from "@playwright/test";

/** `pauseAt` rejects a time in the past, so the pause is this far ahead of the page's clock. */
const PAUSE_OFFSET_MS = 60_000;
const MAX_FROZEN_DELAY_MS = 2000;
/** A game simulates at most this much time in one frame. */
const STEP_MS = 50;

/** Stops the installed clock, so that a real-time game moves only during `page.clock.runFor`. */
export async function pauseClock(page: Page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + PAUSE_OFFSET_MS);
}

/**
 * Fixes `Date.now()` at `isoTime` and drops long timeouts, so no game moves and no toast or screen
 * expires. Unlike with `pauseClock`, frames and short timeouts still run, which axe requires.
 */
export async function freezeTime(page: Page, isoTime: string) {
  await page.clock.setFixedTime(isoTime);
  await page.addInitScript((maxDelayMs) => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs = 0, ...args) =>
      delayMs > maxDelayMs ? 0 : startTimeout(callback, delayMs, ...args);
  }, MAX_FROZEN_DELAY_MS);
}

/** Moves the time of `freezeTime` forward by `durationMs`, with a frame after each step. */
export async function advanceFrozenTime(page: Page, durationMs: number) {
  const startMs = await page.evaluate(() => Date.now());
  for (let elapsedMs = STEP_MS; elapsedMs <= durationMs; elapsedMs += STEP_MS) {
    await page.clock.setFixedTime(startMs + elapsedMs);
    await waitForPaint(page);
  }
}

/** Waits for the fonts, then for one frame each to lay out, to deliver `onLayout` and to draw its result. */
export function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 3; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
}
