import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { createTestPhone } from "../../../../../test/createTestPhone";
import { FakeNativeAccelerometer } from "../../../../../test/fakes/FakeNativeAccelerometer";
import { advanceBy } from "../../../../../test/renderApp";
import { setAppState } from "../../../../../test/systemEvents";

const UNAVAILABLE_TITLE = "Can't detect shakes";

/** Renders Shake on the real adapter. react-native-sensors reads its native module on import. */
async function renderOnNativeSensor() {
  const sensor = new FakeNativeAccelerometer(DeviceEventEmitter);
  NativeModules.RNSensorsAccelerometer = sensor;
  const {
    createAccelerometer,
  } = require("../../../../../src/core/platform/device/accelerometer");
  await renderChallenge("shake", "easy", {
    ...createTestPhone(),
    accelerometer: createAccelerometer(),
  });
  return sensor;
}

it("is solved by 20 shakes", async () => {
  const { phone, onSolved } = await renderChallenge("shake");

  for (let index = 0; index < 20; index++) {
    act(() => phone.accelerometer.emitShake());
  }

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("reports a shake as input, but not the samples before it", async () => {
  const { phone, onInput } = await renderChallenge("shake");

  act(() => phone.accelerometer.emitShake());

  expect(onInput).toHaveBeenCalledTimes(1);
});

it("counts no shake while an Android phone lies still for 10 s", async () => {
  const sensor = await renderOnNativeSensor();
  const platform = jest.replaceProperty(Platform, "OS", "android");

  act(() => {
    for (let timestamp = 0; timestamp < 10_000; timestamp += 20) {
      sensor.emitReading({ x: 0, y: 0, z: 9.81, timestamp });
      jest.advanceTimersByTime(20);
    }
  });
  platform.restore();

  expect(screen.getByLabelText("20 shakes to go")).toBeVisible();
});

it("is unavailable at once after a sensor error", async () => {
  const { phone, onUnavailable } = await renderChallenge("shake");

  act(() => phone.accelerometer.emitError(new Error("No accelerometer")));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.getByText(UNAVAILABLE_TITLE)).toBeVisible();
});

it("is unavailable if no sample arrives in the first 3 s", async () => {
  const { onUnavailable } = await renderChallenge("shake");

  await advanceBy(3000);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.getByText(UNAVAILABLE_TITLE)).toBeVisible();
});

it.each([
  [2999, 0],
  [3000, 1],
])(
  "after a sample and %i ms without one, calls onUnavailable %i times",
  async (gapMs, expectedCount) => {
    const { phone, onUnavailable } = await renderChallenge("shake");
    await advanceBy(2000);
    act(() => phone.accelerometer.emitSample());

    await advanceBy(gapMs);

    expect(onUnavailable).toHaveBeenCalledTimes(expectedCount);
  },
);

it("counts shakes again when the sensor recovers", async () => {
  const { phone } = await renderChallenge("shake");
  await advanceBy(3000);

  act(() => phone.accelerometer.emitShake());

  expect(screen.getByLabelText("19 shakes to go")).toBeVisible();
});

it("does not time out in the background", async () => {
  const { onUnavailable } = await renderChallenge("shake");
  await setAppState("background");

  await advanceBy(10_000);

  expect(onUnavailable).not.toHaveBeenCalled();
});

it("stops the sensor when it unmounts", async () => {
  const { phone } = await renderChallenge("shake");

  screen.unmount();

  expect(phone.accelerometer.listeners.size).toBe(0);
});
