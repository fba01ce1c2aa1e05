import type { Page } from "@playwright/test";

import type { BillingMode } from "../../../dev/fakes/FakeBilling";
import {
  clickPanelControl,
  getButton,
  openPreview,
  tapButtons,
  tapRadio,
} from "../previewPage";
import type { SceneSequence } from "./sceneSequence";

function selectStoreMode(page: Page, mode: BillingMode) {
  return page.getByLabel("Store mode").selectOption(mode);
}

export const settingsSequence: SceneSequence = {
  name: "Settings",
  scenes: [
    {
      name: "settings",
      openScene: async (page) => {
        await openPreview(page);
        await tapButtons(page, "Settings");
      },
      getReadyElement: (page) => getButton(page, "Test an alarm now"),
    },
    {
      name: "delivery-checks",
      openScene: (page) => tapButtons(page, /^Will it ring/),
      getReadyElement: (page) => page.getByText("Battery use"),
    },
    {
      name: "delivery-checks-problem",
      openScene: (page) =>
        clickPanelControl(page, "Low alarm volume", "checkbox"),
      getReadyElement: (page) => page.getByText(/^Turn up the alarm volume/),
    },
    {
      name: "privacy",
      openScene: (page) => tapButtons(page, "Back", "About and privacy"),
      getReadyElement: (page) => page.getByText("No account, ads or tracking"),
    },
    {
      name: "licenses",
      openScene: (page) => tapButtons(page, "Back", "Open-source licences"),
      getReadyElement: (page) => page.getByText("Full text"),
    },
    {
      name: "settings-end",
      openScene: async (page) => {
        await tapButtons(page, "Back");
        await getButton(page, "Open-source licences").scrollIntoViewIfNeeded();
      },
      getReadyElement: (page) => page.getByText("Crash reports"),
    },
  ],
};

export const paywallSequence: SceneSequence = {
  name: "Paywall",
  scenes: [
    {
      name: "paywall",
      openScene: async (page) => {
        await openPreview(page);
        await tapButtons(page, "Create alarm", /^Challenge/);
        await tapRadio(page, "Minesweeper, locked");
        await tapButtons(page, "Unlock");
      },
      getReadyElement: (page) => getButton(page, /^Buy/),
    },
    {
      name: "paywall-not-owned",
      openScene: (page) => tapButtons(page, "Restore purchases"),
      getReadyElement: (page) => page.getByText(/^No Pro purchase/),
    },
    {
      name: "paywall-offline",
      openScene: async (page) => {
        await selectStoreMode(page, "offline");
        await tapButtons(page, "Close", "Unlock");
      },
      getReadyElement: (page) => getButton(page, "Retry"),
    },
    {
      name: "paywall-loading",
      openScene: async (page) => {
        await selectStoreMode(page, "slow");
        await tapButtons(page, "Retry");
      },
      getReadyElement: (page) => page.getByText(/^Getting the price/),
    },
    {
      name: "paywall-waiting",
      openScene: (page) => tapButtons(page, "Restore purchases"),
      getReadyElement: (page) => page.getByText(/^Waiting for the store/),
    },
  ],
};

export const purchaseSequence: SceneSequence = {
  name: "Purchase",
  scenes: [
    {
      name: "paywall-pending",
      openScene: async (page) => {
        await openPreview(page);
        await selectStoreMode(page, "pending");
        await tapButtons(page, "Settings", /^Free version/, /^Buy/);
      },
      getReadyElement: (page) => page.getByText(/^Your payment is pending/),
    },
    {
      name: "settings-purchased",
      openScene: (page) => clickPanelControl(page, "Pro owned", "checkbox"),
      getReadyElement: (page) => page.getByText(/^Pro is unlocked/),
    },
    {
      name: "paywall-owned",
      openScene: (page) => tapButtons(page, /^Pro is active/),
      getReadyElement: (page) => page.getByText("You have Pro"),
    },
  ],
};
