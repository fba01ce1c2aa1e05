import { expect } from "@playwright/test";

import { START_TIME } from "../../test/builders";
import {
  clickPanelControl,
  getButton,
  getSoundStatus,
  openPreview,
  test,
  typePhrase,
} from "../../test/e2e/previewPage";

test("a new alarm rings through Stop and a reload until its phrase is typed", async ({
  page,
}) => {
  await page.clock.install({ time: START_TIME });
  await openPreview(page);
  await getButton(page, "Create alarm").tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Not now").tap();

  await clickPanelControl(page, "Advance to next alarm");
  await expect(getSoundStatus(page)).toHaveText("playing");

  await getButton(page, "Stop").tap();
  await expect(getSoundStatus(page)).toHaveText("silent");
  await page.clock.fastForward(30_000);
  await expect(getSoundStatus(page)).toHaveText("playing");

  await page.reload();
  await expect(getSoundStatus(page)).toHaveText("playing");

  await getButton(page, "Solve to turn off").tap();
  await typePhrase(page);
  await expect(page.getByText("Good morning")).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(page.getByRole("switch")).not.toBeChecked();
  await expect(getSoundStatus(page)).toHaveText("silent");
});
