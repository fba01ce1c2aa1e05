import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import packageManifest from "../../../package.json";
import { buildAlarm } from "../../../test/builders";
import { createTestPhone } from "../../../test/createTestPhone";
import {
  advanceBy,
  pressControl,
  renderApp,
  restartApp,
} from "../../../test/renderApp";
import { setAppState } from "../../../test/systemEvents";

const DEFAULT_PLATFORM = Platform.OS;

afterEach(() => {
  Platform.OS = DEFAULT_PLATFORM;
});

async function openSettings(phone = createTestPhone()) {
  await renderApp(phone);
  await pressControl("Settings");
  return phone;
}

describe("Settings", () => {
  it.each([
    ["Free version", {}],
    ["Payment pending", { isPending: true }],
    ["Pro is active", { isOwned: true }],
  ])("shows the status %s", async (expectedStatus, storeState) => {
    const phone = createTestPhone();
    Object.assign(phone.billing.state, storeState);

    await openSettings(phone);

    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  it("offers an owner nothing to buy", async () => {
    await openSettings(createTestPhone({ isPro: true }));

    await pressControl(/^Pro is active/);

    expect(screen.getByText("You have Pro")).toBeVisible();
    expect(screen.queryByText(/^Buy/)).toBeNull();
  });

  it("restores Pro", async () => {
    const { billing } = await openSettings();
    billing.state.isOwned = true;

    await pressControl("Restore purchases");

    expect(screen.getByText("Pro is active")).toBeVisible();
  });

  it("rings a test alarm after 10 s", async () => {
    const { scheduler } = await openSettings();

    await pressControl("Test an alarm now");
    await advanceBy(10_000);

    expect(scheduler.isAudible()).toBe(true);
    expect(screen.getByText("Test alarm")).toBeVisible();
  });

  it("turns the crash reporter off", async () => {
    const { crashReporter } = await openSettings();

    await pressControl("Crash reports", "switch");

    expect(crashReporter.isEnabled).toBe(false);
  });

  it("keeps crash reports off after a restart", async () => {
    await openSettings();
    await pressControl("Crash reports", "switch");

    await restartApp();
    await pressControl("Settings");

    expect(
      screen.getByRole("switch", { name: "Crash reports" }),
    ).not.toBeChecked();
  });

  it("shows a failure to store the crash report setting", async () => {
    const { storage } = await openSettings();
    storage.failsWrites = true;

    await pressControl("Crash reports", "switch");

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Crash reports" })).toBeChecked();
  });

  it.each([
    ["android", /^Tap Widgets/],
    ["ios", /^Tap Edit, then Add Widget/],
  ])("shows the widget instructions for %s", async (platform, expectedStep) => {
    Platform.OS = platform;

    await openSettings();

    expect(screen.getByText(expectedStep)).toBeVisible();
  });

  it.each([
    [0, "android"],
    [1, "ios"],
  ])("shows %i Face ID warnings on %s", async (expectedCount, platform) => {
    Platform.OS = platform;

    await openSettings();

    expect(screen.queryAllByText(/Face ID/)).toHaveLength(expectedCount);
  });

  it.each([
    ["version", "Puzzlark 1.0.0 (1)"],
    ["privacy statement", "Only crash reports are sent"],
  ])("shows the %s", async (_subject, expectedText) => {
    await openSettings();

    await pressControl("About and privacy");

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe("the licence list", () => {
  it("names both fonts and every runtime dependency", async () => {
    const names = [
      "Rubik",
      "Material Design Icons",
      ...Object.keys(packageManifest.dependencies),
    ];
    await openSettings();

    await pressControl("Open-source licences");

    expect(names.filter((name) => screen.queryByText(name) === null)).toEqual(
      [],
    );
  });

  it("expands a licence to its full text", async () => {
    await openSettings();
    await pressControl("Open-source licences");

    await pressControl(/^MIT License/);

    expect(screen.getByText(/^Permission is hereby granted/)).toBeVisible();
  });
});

describe("Will it ring?", () => {
  async function openFromBanner(failingCondition) {
    const phone = createTestPhone({ alarms: [buildAlarm()] });
    phone.systemAlarms.failingConditions.add(failingCondition);
    await renderApp(phone);
    await pressControl("Will it ring?");
    return phone;
  }

  async function openWithPermission(permissionStatus) {
    const phone = createTestPhone();
    phone.scheduler.state.permissionStatus = permissionStatus;
    await openSettings(phone);
    await pressControl(/^Will it ring/);
    return phone;
  }

  it.each([
    ["fullScreenAccess", /^Full-screen alarms: Needs attention/],
    ["alarmVolume", /^Alarm volume: Needs attention/],
    ["doNotDisturb", /^Do Not Disturb: Needs attention/],
    ["backgroundRestriction", /^Battery use: Needs attention/],
  ])("opens the system screen for %s", async (condition, label) => {
    const { systemAlarms } = await openFromBanner(condition);

    await pressControl(label);

    expect(systemAlarms.openedSettings).toEqual([condition]);
  });

  it("clears a problem on return from the system's settings", async () => {
    const { systemAlarms } = await openFromBanner("alarmVolume");
    expect(screen.getByText("1 setting needs attention")).toBeVisible();

    await setAppState("background");
    systemAlarms.failingConditions.clear();
    await setAppState("active");

    expect(screen.getByText("No problems found")).toBeVisible();
  });

  it("requests a permission that was never requested", async () => {
    await openWithPermission("notDetermined");

    await pressControl(/^Alarm permission/);

    expect(screen.getByLabelText(/^Alarm permission: OK/)).toBeVisible();
  });

  it("opens the system screen for a denied permission", async () => {
    const { systemAlarms } = await openWithPermission("denied");

    await pressControl(/^Alarm permission/);

    expect(systemAlarms.openedSettings).toEqual(["alarmPermission"]);
  });

  it("asks the user to check a setting that the system does not reveal", async () => {
    const { systemAlarms } = await openSettings();
    jest
      .spyOn(systemAlarms, "listDeliveryChecks")
      .mockResolvedValue([{ condition: "alarmVolume", status: "unknown" }]);

    await pressControl(/^Will it ring/);

    expect(
      screen.getByLabelText(/^Alarm volume: Check it yourself/),
    ).toBeVisible();
  });

  it("shows a failure to open a system screen", async () => {
    const { systemAlarms } = await openFromBanner("doNotDisturb");
    jest
      .spyOn(systemAlarms, "openSystemSettings")
      .mockRejectedValue(new Error("No activity found"));

    await pressControl(/^Do Not Disturb/);

    expect(screen.getByText("That didn't work. Try again.")).toBeOnTheScreen();
  });
});
