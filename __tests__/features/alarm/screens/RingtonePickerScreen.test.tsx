import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../../../test/builders";
import { createTestPhone } from "../../../../test/createTestPhone";
import { advanceTo, pressControl, renderApp } from "../../../../test/renderApp";
import { setAppState } from "../../../../test/systemEvents";

describe("the Ringtone Picker", () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(createTestPhone({ alarms: [buildAlarm()] }));
    await pressControl(/^07:00, Work/);
    await pressControl(/^Ringtone/);
    await pressControl("Preview Klaxon");
  });

  it("previews a tone", () => {
    expect(phone.ringtonePlayer.playingFile).toBe("tone_klaxon.wav");
  });

  it.each(["Belfry", "Shuffle"])(
    "returns to the editor with %s",
    async (title) => {
      await pressControl(title, "radio");

      expect(
        screen.getByRole("button", { name: /^Ringtone/ }),
      ).toHaveTextContent(title, { exact: false });
    },
  );

  it.each([
    ["Stop preview", () => pressControl("Stop preview")],
    ["Back", () => pressControl("Back")],
    ["leaving the app", () => setAppState("background")],
    ["a ring", () => advanceTo("2027-01-11T07:00:00Z")],
  ])("stops the preview on %s", async (_eventName, sendEvent) => {
    await sendEvent();

    expect(phone.ringtonePlayer.playingFile).toBeNull();
  });
});
