import type { Locator, Page } from "@playwright/test";

import type { Alarm } from "../../../src/models/Alarm";
import { buildAlarm } from "../../builders";
import { freezeTime, waitForPaint } from "../pageClock";
import { test } from "../previewPage";

/** A Monday night. */
const SCENE_TIME = "2027-01-11T23:10:00.000Z";

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Navigates from the previous scene of the sequence. The first scene loads the page. */
  openScene(page: Page): Promise<unknown>;
  /** Returns an element that is visible once the scene has rendered. */
  getReadyElement(page: Page): Locator;
}

/** Scenes that share one page load, which is slow. */
export interface SceneSequence {
  name: string;
  scenes: Scene[];
}

/** Returns a 06:30 weekday alarm that was saved at `SCENE_TIME`, so it has no missed occurrence. */
export function buildSceneAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return buildAlarm({
    hour: 6,
    minute: 30,
    repeatDays: [1, 2, 3, 4, 5],
    updatedAt: SCENE_TIME,
    ...overrides,
  });
}

/** Opens each scene and calls `onScene`. Time is frozen and Reduce Motion is on, so a scene is static. */
export async function visitScenes(
  page: Page,
  scenes: Scene[],
  onScene: (sceneName: string) => Promise<void>,
) {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await freezeTime(page, SCENE_TIME);
  for (const { name, openScene, getReadyElement } of scenes) {
    await test.step(name, async () => {
      await openScene(page);
      await getReadyElement(page).filter({ visible: true }).first().waitFor();
      await waitForPaint(page);
      await onScene(name);
    });
  }
}
