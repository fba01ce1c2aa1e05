import { screen } from "@testing-library/react-native";

import { buildAlarm, buildSession } from "../../../test/builders";
import { createTestPhone } from "../../../test/createTestPhone";
import { pressControl, renderApp } from "../../../test/renderApp";

function buildWakeUp(id: string, solvedTime: string, overrides = {}) {
  return buildSession({
    id,
    state: "dismissed",
    firedAt: "2027-01-08T07:00:00Z",
    dismissedAt: `2027-01-08T${solvedTime}Z`,
    ...overrides,
  });
}

async function openMornings(ringSessions) {
  const phone = await renderApp(
    createTestPhone({ ringSessions, alarms: [buildAlarm()] }),
  );
  await pressControl("Mornings");
  return phone;
}

it("shows the empty state when only a test has rung", async () => {
  await openMornings([buildWakeUp("a", "07:01:00", { kind: "test" })]);

  expect(screen.getByText("No mornings yet")).toBeVisible();
});

it.each([
  ["07:00:42", 0, "Up in 42 s, without Stop"],
  ["07:06:10", 3, "Up in 6 min, after 3 Stops"],
])(
  "describes a solve at %s with %i Stops",
  async (solvedTime, pauseCount, expectedText) => {
    await openMornings([buildWakeUp("a", solvedTime, { pauseCount })]);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it("averages only the last 14 wake-ups", async () => {
  const recentSessions = Array.from({ length: 14 }, (_, index) =>
    buildWakeUp(`recent-${index}`, index < 7 ? "07:02:00" : "07:04:00"),
  );

  await openMornings([buildWakeUp("old", "09:00:00"), ...recentSessions]);

  expect(screen.getByText("3 min")).toBeVisible();
});

it("hides the screen behind its dialog from a screen reader", async () => {
  await openMornings([buildWakeUp("a", "07:01:00")]);

  await pressControl("Clear history");

  expect(screen.queryByLabelText("Back")).toBeNull();
});

it("clears the sessions and keeps the alarms", async () => {
  const { storage } = await openMornings([buildWakeUp("a", "07:01:00")]);
  await pressControl("Clear history");

  await pressControl("Clear");

  expect(storage.readField("ringSessions")).toEqual([]);
  expect(storage.readField("alarms")).toHaveLength(1);
});
