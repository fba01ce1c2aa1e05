import { expect } from "@playwright/test";

import {
  clickPanelControl,
  getButton,
  openPreview,
  tapButtons,
  tapRadio,
} from "../previewPage";
import type { SceneSequence } from "./sceneSequence";

export const editorSequence: SceneSequence = {
  name: "First alarm",
  scenes: [
    {
      name: "list-empty",
      openScene: (page) => openPreview(page),
      getReadyElement: (page) => getButton(page, "Create alarm"),
    },
    {
      name: "mornings-empty",
      openScene: (page) => tapButtons(page, "Mornings"),
      getReadyElement: (page) => page.getByText("No mornings yet"),
    },
    {
      name: "editor-new",
      openScene: (page) => tapButtons(page, "Back", "Create alarm"),
      getReadyElement: (page) => getButton(page, "Save"),
    },
    {
      name: "ringtone-picker",
      openScene: (page) => tapButtons(page, /^Ringtone/, "Preview Meadow"),
      getReadyElement: (page) => getButton(page, "Stop preview"),
    },
    {
      name: "challenge-picker",
      openScene: (page) => tapButtons(page, "Back", /^Challenge/),
      getReadyElement: (page) => getButton(page, "Done"),
    },
    {
      name: "challenge-picker-locked",
      openScene: (page) => tapRadio(page, "Flappy Alarm Clock, locked"),
      getReadyElement: (page) => getButton(page, "Unlock"),
    },
    {
      name: "editor-name-error",
      openScene: async (page) => {
        await tapButtons(page, "Back");
        await clickPanelControl(page, "24-hour clock", "checkbox");
        await page.getByRole("textbox").fill("W".repeat(41));
        await page.getByText(/at most 40/).scrollIntoViewIfNeeded();
      },
      getReadyElement: (page) => page.getByText(/at most 40/),
    },
    {
      name: "editor-more-options",
      openScene: async (page) => {
        await tapButtons(page, "More options");
        await expect(page.getByText(/starts quietly/)).toBeInViewport({
          ratio: 1,
        });
      },
      getReadyElement: (page) => page.getByText("Gradual volume"),
    },
    {
      name: "dialog-discard",
      openScene: (page) => tapButtons(page, "Back"),
      getReadyElement: (page) => getButton(page, "Discard"),
    },
    {
      name: "dialog-test-reminder",
      openScene: async (page) => {
        await tapButtons(page, "Keep editing");
        await page.getByRole("textbox").fill("Work");
        await tapButtons(page, "Save");
      },
      getReadyElement: (page) => getButton(page, "Test now"),
    },
    {
      name: "editor-duplicate",
      openScene: (page) => tapButtons(page, "Not now", "Add alarm"),
      getReadyElement: (page) => page.getByText(/already have an alarm/),
    },
  ],
};
