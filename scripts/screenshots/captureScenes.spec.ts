import type { Page } from "@playwright/test";

import { applyFontScale } from "../../test/e2e/fontScale";
import { setColorScheme, test } from "../../test/e2e/previewPage";
import { SCENE_SEQUENCES } from "../../test/e2e/scenes/allScenes";
import { visitScenes } from "../../test/e2e/scenes/sceneSequence";
import { REGULAR_VIEWPORT, SMALL_VIEWPORT } from "../../test/e2e/viewports";
import { getScreenshotPath } from "./screenshotPath";

async function captureColorSchemes(page: Page, sceneName: string) {
  const { width, height } = page.viewportSize();
  for (const colorScheme of ["dark", "light"] as const) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({
      path: getScreenshotPath(`${width}x${height}-${colorScheme}`, sceneName),
    });
  }
}

async function captureLargeText(page: Page, sceneName: string) {
  const resetFontScale = await applyFontScale(page, 2);
  await page.screenshot({ path: getScreenshotPath("font-scale-2", sceneName) });
  await resetFontScale();
}

for (const { name, scenes } of SCENE_SEQUENCES) {
  test(name, ({ page }) =>
    visitScenes(page, scenes, async (sceneName) => {
      await captureColorSchemes(page, sceneName);
      await page.setViewportSize(SMALL_VIEWPORT);
      await captureColorSchemes(page, sceneName);
      await captureLargeText(page, sceneName);
      await page.setViewportSize(REGULAR_VIEWPORT);
    }),
  );
}
