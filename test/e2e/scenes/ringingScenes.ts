import { DAY_MS, SECOND_MS } from "../../../src/core/time/durations";
import { toIsoString } from "../../../src/models/timestamp";
import { buildSession } from "../../builders";
import {
  clickPanelControl,
  getButton,
  openPreview,
  tapButtons,
  typePhrase,
} from "../previewPage";
import { buildSceneAlarm, type SceneSequence } from "./sceneSequence";

const PAST_SESSIONS = [
  { durationSec: 540, pauseCount: 6 },
  { durationSec: 410, pauseCount: 4 },
  { durationSec: 250, pauseCount: 2 },
  { durationSec: 310, pauseCount: 3 },
  { durationSec: 130, pauseCount: 1 },
  { durationSec: 45, pauseCount: 0 },
].map(({ durationSec, pauseCount }, index) => {
  const firedAtMs = Date.parse("2027-01-06T06:30Z") + index * DAY_MS;
  return buildSession({
    id: `session-${index}`,
    state: "dismissed",
    firedAt: toIsoString(firedAtMs),
    dismissedAt: toIsoString(firedAtMs + durationSec * SECOND_MS),
    pauseCount,
  });
});

export const ringingSequence: SceneSequence = {
  name: "Ringing",
  scenes: [
    {
      name: "mornings",
      openScene: async (page) => {
        await openPreview(page, {
          alarms: [buildSceneAlarm({ wakeUpCheckEnabled: true })],
          ringSessions: PAST_SESSIONS,
        });
        await tapButtons(page, "Mornings");
      },
      getReadyElement: (page) => page.getByText("Average time to get up"),
    },
    {
      name: "ringing",
      openScene: (page) => clickPanelControl(page, "Advance to next alarm"),
      getReadyElement: (page) => getButton(page, "Stop"),
    },
    {
      name: "ringing-paused",
      openScene: (page) => tapButtons(page, "Stop"),
      getReadyElement: (page) => page.getByText(/^Rings again in/),
    },
    {
      name: "challenge-run",
      openScene: (page) => tapButtons(page, "Solve to turn off"),
      getReadyElement: (page) => page.getByRole("progressbar"),
    },
    {
      name: "challenge-run-idle",
      openScene: (page) => clickPanelControl(page, "Advance 5 minutes"),
      getReadyElement: (page) => page.getByRole("note", { name: "Ringing" }),
    },
    {
      name: "good-morning",
      openScene: (page) => typePhrase(page),
      getReadyElement: (page) => page.getByText("Good morning"),
    },
    {
      name: "still-awake",
      openScene: async (page) => {
        await tapButtons(page, "Done");
        await clickPanelControl(page, "Advance 5 minutes");
      },
      getReadyElement: (page) => getButton(page, "I'm awake"),
    },
    {
      name: "challenge-run-fallback-offer",
      openScene: async (page) => {
        await tapButtons(page, "I'm awake");
        await getButton(page, "Add alarm").waitFor();
        await clickPanelControl(page, "Advance to next alarm");
        await tapButtons(page, "Solve to turn off");
        await page.getByRole("progressbar").waitFor();
        await clickPanelControl(page, "Advance 5 minutes");
        await clickPanelControl(page, "Advance 5 minutes");
      },
      getReadyElement: (page) => getButton(page, "Type words instead"),
    },
    {
      name: "ringing-fallback-offer",
      openScene: (page) => tapButtons(page, "Back"),
      getReadyElement: (page) => getButton(page, "Stop"),
    },
    {
      name: "challenge-run-fallback",
      openScene: (page) => tapButtons(page, "Type words instead"),
      getReadyElement: (page) => page.getByText("Type 5 words"),
    },
  ],
};
