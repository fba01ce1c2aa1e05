import type { Page } from "@playwright/test";

import { buildEntitlement, EVERY_DAY } from "../../builders";
import {
  clickPanelControl,
  getButton,
  openPreview,
  STORAGE_FAILURE_MESSAGE,
  tapButtons,
} from "../previewPage";
import { buildSceneAlarm, type SceneSequence } from "./sceneSequence";

const ALARMS = [
  buildSceneAlarm({ challengeType: "math" }),
  buildSceneAlarm({
    id: "alarm-b",
    name: "Long run",
    hour: 8,
    minute: 15,
    repeatDays: [0, 6],
    challengeType: "snake",
  }),
  buildSceneAlarm({
    id: "alarm-c",
    name: "Night shift",
    hour: 22,
    minute: 45,
    repeatDays: [],
    challengeType: "tetris",
    enabled: false,
  }),
];

function failStorageReads(page: Page) {
  return page.addInitScript((message) => {
    Storage.prototype.getItem = (key) => {
      if (key.startsWith("puzzlark:")) {
        throw new Error(message);
      }
      return null;
    };
  }, STORAGE_FAILURE_MESSAGE);
}

export const listSequence: SceneSequence = {
  name: "Alarm List",
  scenes: [
    {
      name: "list",
      openScene: (page) =>
        openPreview(page, { alarms: ALARMS, entitlement: buildEntitlement() }),
      getReadyElement: (page) => getButton(page, "Add alarm"),
    },
    {
      name: "list-skipped",
      openScene: (page) => getButton(page, "Skip next").first().tap(),
      getReadyElement: (page) => getButton(page, "Undo skip"),
    },
    {
      name: "editor-saved",
      openScene: (page) => tapButtons(page, /Long run/),
      getReadyElement: (page) => getButton(page, "Delete"),
    },
    {
      name: "dialog-delete",
      openScene: (page) => tapButtons(page, "Delete"),
      getReadyElement: (page) => getButton(page, "Delete alarm"),
    },
    {
      name: "list-undo",
      openScene: (page) => tapButtons(page, "Delete alarm"),
      getReadyElement: (page) => getButton(page, "Undo"),
    },
    {
      name: "notice-delivery",
      openScene: async (page) => {
        await tapButtons(page, "Undo");
        await clickPanelControl(page, "Low alarm volume", "checkbox");
      },
      getReadyElement: (page) => getButton(page, "Will it ring?"),
    },
    {
      name: "notice-denied",
      openScene: (page) =>
        clickPanelControl(page, "Deny alarm permission", "checkbox"),
      getReadyElement: (page) => getButton(page, "Open Settings"),
    },
    {
      name: "editor-denied",
      openScene: (page) => tapButtons(page, "Add alarm"),
      getReadyElement: (page) => getButton(page, "Save"),
    },
  ],
};

export const noticeSequence: SceneSequence = {
  name: "Stored data notices",
  scenes: [
    {
      name: "notice-missed",
      openScene: (page) =>
        openPreview(page, {
          alarms: [
            buildSceneAlarm({
              name: "Take the children to the swimming lesson",
              hour: 10,
              repeatDays: EVERY_DAY,
              challengeType: "sudoku",
              missedLocalMs: Date.parse("2027-01-11T10:30Z"),
            }),
            buildSceneAlarm({ id: "unreadable", hour: 99 }),
          ],
        }),
      getReadyElement: (page) => page.getByText(/didn't ring/),
    },
    {
      name: "notice-unreadable",
      openScene: async (page) => {
        await getButton(page, "Close").first().tap();
        await page.getByText(/didn't ring/).waitFor({ state: "hidden" });
      },
      getReadyElement: (page) => page.getByText(/couldn't be read/),
    },
    {
      name: "notice-pro-lapsed",
      openScene: async (page) => {
        await tapButtons(page, "Close");
        await getButton(page, "Close").waitFor({ state: "hidden" });
      },
      getReadyElement: (page) => getButton(page, "Get Pro"),
    },
    {
      name: "list-all-off",
      openScene: (page) => page.getByRole("switch").tap(),
      getReadyElement: (page) => page.getByText("No alarm due"),
    },
    {
      name: "dialog-locked",
      openScene: (page) => tapButtons(page, /swimming lesson/, "Save"),
      getReadyElement: (page) => getButton(page, "Use Password"),
    },
  ],
};

export const loadErrorSequence: SceneSequence = {
  name: "Load error",
  scenes: [
    {
      name: "load-error",
      openScene: async (page) => {
        await failStorageReads(page);
        await openPreview(page);
      },
      getReadyElement: (page) => getButton(page, "Retry"),
    },
  ],
};
