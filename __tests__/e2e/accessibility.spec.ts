import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { setColorScheme, test } from "../../test/e2e/previewPage";
import { SCENE_SEQUENCES } from "../../test/e2e/scenes/allScenes";
import { visitScenes } from "../../test/e2e/scenes/sceneSequence";

/** axe requires keyboard focus on a scroll view. On a phone the wheel's adjustable parent operates it. */
const WHEEL_SCROLL_VIEW = '[role="slider"] > div';

/** Legacy mode skips the extra page that axe opens to scan frames. The preview has none. */
function createScanner(page: Page) {
  return new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .include("main")
    .exclude(WHEEL_SCROLL_VIEW)
    .setLegacyMode();
}

async function listSeriousFindings(scanner: AxeBuilder): Promise<string[]> {
  const { violations } = await scanner.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`,
      ),
    );
}

for (const { name, scenes } of SCENE_SEQUENCES) {
  test(`${name}: no scene has a serious axe finding`, async ({ page }) => {
    test.slow();

    await visitScenes(page, scenes, async (sceneName) => {
      await setColorScheme(page, "light");
      const lightFindings = await listSeriousFindings(createScanner(page));
      expect.soft(lightFindings, `${sceneName}, light`).toEqual([]);

      // Only the colours differ between the schemes.
      await setColorScheme(page, "dark");
      const darkFindings = await listSeriousFindings(
        createScanner(page).withRules("color-contrast"),
      );
      expect.soft(darkFindings, `${sceneName}, dark`).toEqual([]);
    });
  });
}
