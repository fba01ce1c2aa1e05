import { screen } from "@testing-library/react-native";

import { selectWheelItem, swipeRow, typeName } from "../../test/alarmScreens";
import { buildAlarm } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { advanceBy, pressControl, renderApp } from "../../test/renderApp";

it("1. Empty start", async () => {
  const { scheduler } = await renderApp();

  expect(screen.getByText("No alarms yet")).toBeVisible();
  expect(scheduler.getWidgetSnapshot().nextFireAt).toBeNull();
});

it("2. Create an alarm", async () => {
  await renderApp();
  await pressControl("Create alarm");
  selectWheelItem("Minute", "30");
  typeName("Work");
  for (const dayName of [
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
  ]) {
    await pressControl(dayName, "checkbox");
  }

  await pressControl("Save");
  await pressControl("Not now");

  expect(
    screen.getByRole("button", {
      name: "07:30, Work, Mon–Fri, Password · 1 word",
    }),
  ).toBeVisible();
  expect(screen.getByRole("timer")).toHaveTextContent(/1 h 30 min/);
});

it("9. Permission denied", async () => {
  const phone = createTestPhone();
  phone.scheduler.state.permissionStatus = "denied";
  await renderApp(phone);
  await pressControl("Create alarm");

  await pressControl("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/isn't allowed to ring/);
  expect(screen.getByText("Won't ring")).toBeVisible();
});

it("11. Delete with undo", async () => {
  const { scheduler, storage } = await renderApp(
    createTestPhone({ alarms: [buildAlarm()] }),
  );
  await swipeRow("alarm-a");
  await advanceBy(4900);

  await pressControl("Undo");

  expect(storage.readField("alarms")).toMatchObject([{ id: "alarm-a" }]);
  expect(scheduler.getWidgetSnapshot().nextFireAt).toBe(
    "2027-01-11T07:00:00.000Z",
  );
});
