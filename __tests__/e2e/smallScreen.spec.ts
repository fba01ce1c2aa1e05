import { expect } from "@playwright/test";

import { buildAlarm } from "../../test/builders";
import {
  getButton,
  openPreview,
  tapButtons,
  test,
} from "../../test/e2e/previewPage";
import { SMALL_VIEWPORT } from "../../test/e2e/viewports";

test.use({ viewport: SMALL_VIEWPORT });

test("the empty list shows Create alarm without scrolling", async ({
  page,
}) => {
  await openPreview(page);

  await expect(getButton(page, "Create alarm")).toBeInViewport({ ratio: 1 });
});

test("the Challenge Picker opens at the alarm's challenge", async ({
  page,
}) => {
  await openPreview(page, {
    alarms: [buildAlarm({ challengeType: "ticTacToe", enabled: false })],
  });

  await tapButtons(page, /^07:00, Work/, /^Challenge/);

  await expect(page.getByRole("radio", { name: "Tic-tac-toe" })).toBeInViewport(
    { ratio: 1 },
  );
});
