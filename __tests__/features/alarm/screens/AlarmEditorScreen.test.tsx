import { fireEvent, screen } from "@testing-library/react-native";

import {
  scrollWheel,
  selectWheelItem,
  typeName,
} from "../../../../test/alarmScreens";
import { buildAlarm } from "../../../../test/builders";
import { createTestPhone } from "../../../../test/createTestPhone";
import {
  advanceBy,
  advanceTo,
  pressControl,
  renderApp,
} from "../../../../test/renderApp";
import { pressSystemBack, tapWidget } from "../../../../test/systemEvents";
import { solvePassword } from "../../../../test/typePhrase";

async function openNewAlarm(phone = createTestPhone()) {
  await renderApp(phone);
  await pressControl(/^(Create|Add) alarm/);
  return phone;
}

async function openSavedAlarm(alarm = buildAlarm()) {
  const phone = await renderApp(createTestPhone({ alarms: [alarm] }));
  await pressControl(/^07:00, Work/);
  return phone;
}

describe("the form", () => {
  it("shows the days from Monday", async () => {
    await openNewAlarm();

    expect(screen.getByLabelText("Repeat days")).toHaveTextContent(
      "MonTueWedThuFriSatSun",
    );
  });

  it("follows a scroll of the wheel in Rings in", async () => {
    await openNewAlarm();

    scrollWheel("Minute", 20);

    expect(screen.getByText("Rings in 1 h 20 min")).toBeVisible();
  });

  it.each([
    ["increment", "01"],
    ["decrement", "59"],
  ])(
    "moves the minute on the %s action to %s",
    async (actionName, expectedText) => {
      await openNewAlarm();

      fireEvent(screen.getByLabelText("Minute"), "accessibilityAction", {
        nativeEvent: { actionName },
      });

      expect(
        screen.getByRole("adjustable", { name: "Minute" }),
      ).toHaveAccessibilityValue({ text: expectedText });
    },
  );

  it("turns the alarm on when its time changes", async () => {
    await openSavedAlarm(buildAlarm({ enabled: false }));

    selectWheelItem("Hour", "08");

    expect(screen.getByRole("switch", { name: "Alarm on" })).toBeChecked();
  });

  it("shows an error beside a name of 41 characters", async () => {
    await openNewAlarm();

    typeName("W".repeat(41));

    expect(screen.getByRole("alert")).toHaveTextContent(
      /at most 40 characters/,
    );
  });

  it("warns of a duplicate", async () => {
    await openNewAlarm(createTestPhone({ alarms: [buildAlarm()] }));

    expect(screen.getByRole("alert")).toHaveTextContent(
      /already have an alarm/,
    );
  });
});

describe("Save", () => {
  it("offers a test that rings after the first save", async () => {
    const { scheduler } = await openNewAlarm();
    await pressControl("Save");

    await pressControl("Test now");
    await advanceBy(10_000);

    expect(scheduler.isAudible()).toBe(true);
  });

  it("offers no test once one has been solved", async () => {
    await openNewAlarm(
      createTestPhone({ settings: { firstAlarmTested: true } }),
    );

    await pressControl("Save");

    expect(screen.queryByText("Test your alarm?")).toBeNull();
  });

  it("offers no test while one is pending", async () => {
    await openNewAlarm();
    await pressControl("Test");

    await pressControl("Save");

    expect(screen.queryByText("Test your alarm?")).toBeNull();
  });

  it("says when the alarm rings", async () => {
    await openSavedAlarm();

    await pressControl("Save");

    expect(screen.getByText("Rings in 1 h")).toBeOnTheScreen();
  });

  it.each([
    [/Couldn't save/, (phone) => (phone.storage.failsWrites = true)],
    [
      /refused to schedule/,
      (phone) => (phone.scheduler.state.maxEntryCount = 0),
    ],
  ])(
    "shows %s and keeps the draft on that failure",
    async (expectedText, injectFault) => {
      injectFault(await openNewAlarm());
      typeName("Gym");

      await pressControl("Save");

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym");
    },
  );

  it("stops a wheel that is still scrolling", async () => {
    await openNewAlarm();
    fireEvent.press(screen.getByLabelText("Save"));

    scrollWheel("Minute", 20);

    expect(screen.getByText("Rings in 1 h")).toBeVisible();
    await advanceBy(0);
  });

  it("refuses the 101st alarm", async () => {
    const alarms = Array.from({ length: 100 }, (_, index) =>
      buildAlarm({ id: `alarm-${index}` }),
    );
    await openNewAlarm(createTestPhone({ alarms }));

    await pressControl("Save");

    expect(screen.getByText(/up to 100 alarms/)).toBeOnTheScreen();
  });

  it("stays open with Open Settings when the permission prompt is refused", async () => {
    const phone = createTestPhone();
    phone.scheduler.state.permissionStatus = "notDetermined";
    phone.systemAlarms.permissionAnswer = "denied";
    await openNewAlarm(phone);
    await pressControl("Save");

    await pressControl("Open Settings");

    expect(screen.getByText("New alarm")).toBeVisible();
    expect(phone.systemAlarms.openedSettings).toEqual(["alarmPermission"]);
  });
});

describe("Back with unsaved changes", () => {
  beforeEach(async () => {
    await openSavedAlarm();
    typeName("Gym");
    await pressSystemBack();
  });

  it("keeps the draft on Keep editing", async () => {
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym");
  });

  it("returns to the unchanged row on Discard", async () => {
    await pressControl("Discard");

    expect(screen.getByText("Work")).toBeVisible();
  });
});

it.each([
  ["Cancel", 1],
  ["Delete alarm", 0],
])(
  "answering Delete with %s leaves %i alarms",
  async (answer, expectedCount) => {
    const { storage } = await openSavedAlarm();
    await pressControl("Delete");

    await pressControl(answer);

    expect(storage.readField("alarms")).toHaveLength(expectedCount);
  },
);

it("returns to the draft after a solved test", async () => {
  await openNewAlarm();
  typeName("Gym");
  await pressControl("Test");
  await advanceBy(10_000);

  await solvePassword();
  await pressControl("Done");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym");
});

describe("a ring of the alarm that is being edited", () => {
  async function solveRing() {
    await advanceTo("2027-01-11T07:00:00Z");
    await solvePassword();
    await pressControl("Done");
  }

  it("keeps an unsaved change", async () => {
    await openSavedAlarm();
    typeName("Gym");

    await solveRing();

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym");
  });

  it("turns an unedited one-time draft off", async () => {
    await openSavedAlarm();

    await solveRing();

    expect(screen.getByRole("switch", { name: "Alarm on" })).not.toBeChecked();
  });
});

it("asks before a widget tap discards a change", async () => {
  await openSavedAlarm();
  typeName("Gym");

  await tapWidget();

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

describe("More options", () => {
  it.each([
    ["Wake-up check", { wakeUpCheckEnabled: true }],
    ["Vibration", { vibrationEnabled: false }],
    ["Gradual volume", { gradualVolumeEnabled: true }],
  ])("saves a change to %s", async (switchName, expected) => {
    const { storage } = await openSavedAlarm();
    await pressControl("More options");
    await pressControl(switchName, "switch");

    await pressControl("Save");

    expect(storage.readField("alarms")).toMatchObject([expected]);
  });

  it("hides the sound options on a platform without them", async () => {
    const { systemAlarms } = await openNewAlarm();
    systemAlarms.supportsSoundOptions = false;

    await pressControl("More options");

    expect(screen.queryByText(/Vibration|Gradual volume/)).toBeNull();
  });

  it("keeps the wake-up check off without notifications", async () => {
    const { reminders } = await openNewAlarm();
    reminders.isPermitted = false;
    await pressControl("More options");

    await pressControl("Wake-up check", "switch");

    expect(
      screen.getByRole("switch", { name: "Wake-up check" }),
    ).not.toBeChecked();
  });
});
