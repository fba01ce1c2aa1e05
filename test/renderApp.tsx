import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppRoot } from "../src/app/AppRoot";
import { buildAlarm } from "./builders";
import {
  advancePhoneTime,
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from "./createTestPhone";
import { setAppState } from "./systemEvents";

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let currentPhone: TestPhone;

/** Renders `element` in the foreground of `phone`, and waits for the commands that it starts. */
export async function renderOnPhone(phone: TestPhone, element: ReactElement) {
  currentPhone = phone;
  await setAppState("active");
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      {element}
    </SafeAreaProvider>,
  );
  await advanceBy(0);
}

/** Launches the whole app on `phone`. */
export async function renderApp(phone = createTestPhone()): Promise<TestPhone> {
  await renderOnPhone(phone, <AppRoot dependencies={phone} />);
  return phone;
}

export async function restartApp() {
  screen.unmount();
  await renderApp(currentPhone);
}

export async function advanceBy(durationMs: number) {
  await act(() => advancePhoneTime(currentPhone, durationMs));
}

export async function advanceTo(isoTime: string) {
  await advanceBy(Date.parse(isoTime) - Date.now());
}

/** Presses the control with `name`, and waits for the commands that it starts. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceBy(0);
}

/** Launches with `buildAlarm()`, unless `options` has other alarms, and advances to Monday 07:00. */
export async function renderRingingApp(
  options: TestPhoneOptions = {},
): Promise<TestPhone> {
  const phone = await renderApp(
    createTestPhone({ alarms: [buildAlarm()], ...options }),
  );
  await advanceTo("2027-01-11T07:00:00Z");
  return phone;
}
