import { fireEvent, screen } from "@testing-library/react-native";

import { TileSwitch } from "../../../../src/components/TileSwitch";
import { swipeRow } from "../../../../test/alarmScreens";
import { buildAlarm, EVERY_DAY } from "../../../../test/builders";
import { createTestPhone } from "../../../../test/createTestPhone";
import { getLastAnnouncement } from "../../../../test/getLastAnnouncement";
import {
  advanceBy,
  advanceTo,
  pressControl,
  renderApp,
} from "../../../../test/renderApp";
import { tapWidget } from "../../../../test/systemEvents";

const ALARMS = [
  buildAlarm({ id: "alarm-b", hour: 21, name: "" }),
  buildAlarm({ repeatDays: EVERY_DAY }),
];

function createPhoneWithAlarms() {
  return createTestPhone({ alarms: ALARMS });
}

/** A row that renders gives its switch a new props object. */
async function countRowRenders(
  runAction: () => Promise<void>,
): Promise<number> {
  const listSwitchProps = () =>
    screen.UNSAFE_getAllByType(TileSwitch).map(({ props }) => props);
  const previousProps = listSwitchProps();
  await runAction();
  return listSwitchProps().filter((props) => !previousProps.includes(props))
    .length;
}

describe("with two alarms", () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(createPhoneWithAlarms());
  });

  it("sorts the rows by time", () => {
    expect(
      screen
        .getAllByRole("switch")
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(["Work, 07:00", "Alarm, 21:00"]);
  });

  it("titles an unnamed alarm Alarm", () => {
    expect(screen.getByText("Alarm")).toBeVisible();
  });

  it("shows no notice", () => {
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("counts down each minute", async () => {
    await advanceBy(60_000);

    expect(screen.getByText("59 min")).toBeVisible();
  });

  it("renders no row for the countdown", async () => {
    expect(await countRowRenders(() => advanceBy(60_000))).toBe(0);
  });

  it("renders one row for a toggle", async () => {
    expect(
      await countRowRenders(() => pressControl("Work, 07:00", "switch")),
    ).toBe(1);
  });

  it("counts down to the other alarm when one is switched off", async () => {
    await pressControl("Work, 07:00", "switch");

    expect(screen.getByText("15 h")).toBeVisible();
  });

  it("says when an alarm rings after it is switched on", async () => {
    await pressControl("Work, 07:00", "switch");

    await pressControl("Work, 07:00", "switch");

    expect(screen.getByText("Rings in 1 h")).toBeOnTheScreen();
  });

  it("leaves a pending test out of the countdown", async () => {
    await pressControl("Add alarm");
    await pressControl("Test");

    await pressControl("Back");

    expect(screen.getByText("1 h")).toBeVisible();
  });

  it("returns to the list when the widget is tapped", async () => {
    await pressControl("Mornings");

    await tapWidget();

    expect(screen.getByRole("timer")).toBeVisible();
  });

  it("stores a delete at once", async () => {
    await swipeRow("alarm-a");

    expect(phone.storage.readField("alarms")).toMatchObject([
      { id: "alarm-b" },
    ]);
  });

  it("unschedules a deleted alarm at once", async () => {
    await swipeRow("alarm-a");

    expect(phone.scheduler.state.entries).toMatchObject([
      { alarmId: "alarm-b" },
    ]);
  });

  it("deletes nothing on a short swipe", async () => {
    await swipeRow("alarm-a", -40);

    expect(screen.getByText("Work")).toBeVisible();
  });

  it("deletes through the accessibility action", async () => {
    fireEvent(screen.getByLabelText(/^07:00, Work/), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await advanceBy(0);

    expect(screen.queryByText("Work")).toBeNull();
  });

  it("keeps a row whose delete could not be stored", async () => {
    phone.storage.failsWrites = true;

    await swipeRow("alarm-a");

    expect(screen.getByText("Work")).toBeVisible();
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });

  it("announces the deletion to a screen reader", async () => {
    await swipeRow("alarm-a");

    expect(getLastAnnouncement()).toBe("Alarm deleted");
  });

  it("withdraws Undo after 5 s", async () => {
    await swipeRow("alarm-a");

    await advanceBy(5000);

    expect(screen.queryByText("Undo")).toBeNull();
  });

  it("keeps Undo when another alarm is switched on", async () => {
    await pressControl("Alarm, 21:00", "switch");
    await swipeRow("alarm-a");

    await pressControl("Alarm, 21:00", "switch");

    expect(screen.getByText("Undo")).toBeOnTheScreen();
  });

  it("restores both of two quick deletes", async () => {
    await swipeRow("alarm-a");
    await swipeRow("alarm-b");

    await pressControl("Undo");

    expect(screen.getAllByRole("switch")).toHaveLength(2);
  });

  it("shows the next ring of a skipped alarm", async () => {
    await pressControl("Skip next");

    expect(screen.getByText("Skipped. Next: Tue 12 Jan")).toBeVisible();
  });

  it("undoes a skip", async () => {
    await pressControl("Skip next");

    await pressControl("Undo skip");

    expect(screen.getByText("Today, 07:00")).toBeVisible();
  });

  it("offers Skip next again once the skipped time has passed", async () => {
    await pressControl("Skip next");

    await advanceTo("2027-01-11T07:00:00Z");

    expect(screen.getByRole("button", { name: "Skip next" })).toBeVisible();
  });
});

describe("an alarm that the system refused", () => {
  beforeEach(async () => {
    const phone = createPhoneWithAlarms();
    phone.scheduler.state.maxEntryCount = 1;
    await renderApp(phone);
  });

  it("is marked Won't ring", () => {
    expect(screen.getAllByText("Won't ring")).toHaveLength(1);
  });

  it("is left out of the countdown", () => {
    expect(screen.getByText("Today, 21:00")).toBeVisible();
  });
});

describe("a missed alarm", () => {
  beforeEach(async () => {
    const alarm = buildAlarm({
      name: "{{time}} $t(common.back)",
      systemAlarmIds: ["system:alarm-a"],
    });
    await renderApp(
      createTestPhone({ now: "2027-01-11T09:00:00Z", alarms: [alarm] }),
    );
  });

  it("is reported at launch, with its name as plain text", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(
      "“{{time}} $t(common.back)” didn't ring on Mon 11 Jan at 07:00.",
      { exact: false },
    );
  });

  it("is no longer reported after Close", async () => {
    await pressControl("Close");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

it("closes the notice of unreadable data", async () => {
  await renderApp(createTestPhone({ settings: { hasUnreadableData: true } }));

  await pressControl("Close");

  expect(screen.queryByRole("alert")).toBeNull();
});

it("follows a 12-hour clock", async () => {
  const phone = createPhoneWithAlarms();
  phone.clock.uses24HourClock = () => false;

  await renderApp(phone);

  expect(screen.getByText("9:00 PM")).toBeVisible();
});

it("warns of a system setting that could silence an alarm", async () => {
  const phone = createPhoneWithAlarms();
  phone.systemAlarms.failingConditions.add("alarmVolume");

  await renderApp(phone);

  expect(screen.getByRole("alert")).toHaveTextContent(/could silence/);
});

describe("a failed read", () => {
  let phone;

  beforeEach(async () => {
    phone = createPhoneWithAlarms();
    phone.storage.failsReads = true;
    await renderApp(phone);
  });

  it("shows an error instead of an empty list", () => {
    expect(screen.getByRole("heading")).toHaveTextContent(
      "Couldn't load your alarms",
    );
  });

  it("recovers on Retry", async () => {
    phone.storage.failsReads = false;

    await pressControl("Retry");

    expect(screen.getByText("Work")).toBeVisible();
  });
});
