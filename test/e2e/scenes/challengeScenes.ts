import { readFileSync } from "node:fs";

import {
  CHALLENGE_TYPES,
  type ChallengeType,
} from "../../../src/models/Challenge";
import { waitForPaint } from "../pageClock";
import {
  getButton,
  openPractice,
  tapButtons,
  tapRadio,
  typePhrase,
} from "../previewPage";
import { OPENING_MOVES } from "./openingMoves";
import type { Scene, SceneSequence } from "./sceneSequence";

function readChallengeTitle(challengeType: ChallengeType): string {
  const path = `src/core/i18n/locales/en/challenges/${challengeType}.json`;
  return JSON.parse(readFileSync(path, "utf8")).title;
}

function createMidPlayScene(challengeType: ChallengeType): Scene {
  return {
    name: `practice-${challengeType}`,
    async openScene(page) {
      await tapButtons(page, "Exit practice");
      await tapRadio(page, readChallengeTitle(challengeType));
      await tapButtons(page, "Try");
      await page.getByRole("progressbar").waitFor();
      await waitForPaint(page);
      await OPENING_MOVES[challengeType](page);
    },
    getReadyElement: (page) => page.getByRole("progressbar"),
  };
}

export const challengeSequence: SceneSequence = {
  name: "Challenges",
  scenes: [
    {
      name: "practice-solved",
      async openScene(page) {
        await openPractice(page, "Password", "2 words");
        await typePhrase(page);
      },
      getReadyElement: (page) => getButton(page, "Play again"),
    },
    ...CHALLENGE_TYPES.map(createMidPlayScene),
  ],
};
