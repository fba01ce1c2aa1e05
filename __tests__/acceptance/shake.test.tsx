import { act, screen } from "@testing-library/react-native";

import { buildAlarm } from "../../test/builders";
import {
  advanceBy,
  pressControl,
  renderRingingApp,
} from "../../test/renderApp";

async function openShakeRun() {
  const alarms = [buildAlarm({ challengeType: "shake", difficulty: "easy" })];
  const phone = await renderRingingApp({ alarms, isPro: true });
  await pressControl("Solve to turn off");
  return phone;
}

async function shakePhone({ accelerometer }, shakeCount: number) {
  for (let index = 0; index < shakeCount; index++) {
    act(() => accelerometer.emitShake());
    await advanceBy(0);
  }
}

it("10. Shake dismisses", async () => {
  const phone = await openShakeRun();

  await shakePhone(phone, 20);

  expect(phone.storage.readField("ringSessions")).toMatchObject([
    { state: "dismissed" },
  ]);
  expect(phone.scheduler.isAudible()).toBe(false);
  expect(screen.getByText("Good morning")).toBeOnTheScreen();
});

it("keeps the session open after 19 shakes", async () => {
  const phone = await openShakeRun();

  await shakePhone(phone, 19);

  expect(phone.storage.readField("ringSessions")).toMatchObject([
    { dismissedAt: null },
  ]);
  expect(screen.getByLabelText("1 shake to go")).toBeVisible();
});
