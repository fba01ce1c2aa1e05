import { setImmediate as flushPromises } from "node:timers/promises";

import { FakeNativeAccelerometer } from "../../../../test/fakes/FakeNativeAccelerometer";

/** Reloads the modules, because react-native-sensors caches its native modules and their availability. */
function createFixture(platform = "ios") {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require("react-native");
  const sensor = new FakeNativeAccelerometer(DeviceEventEmitter);
  NativeModules.RNSensorsAccelerometer = sensor;
  Platform.OS = platform;
  const {
    createAccelerometer,
  } = require("../../../../src/core/platform/device/accelerometer");
  return { sensor, accelerometer: createAccelerometer() };
}

function addListener(accelerometer) {
  const samples = [];
  const errors = [];
  const unsubscribe = accelerometer.addSampleListener(
    (sample) => samples.push(sample),
    (error) => errors.push(error),
  );
  return { samples, errors, unsubscribe };
}

describe("createAccelerometer", () => {
  it.each([
    ["android", 9.80665],
    ["ios", 1],
  ])("delivers samples in g on %s", async (platform, unitsPerG) => {
    const { accelerometer, sensor } = createFixture(platform);
    const { samples } = addListener(accelerometer);
    await flushPromises();

    sensor.emitReading({
      x: unitsPerG,
      y: -2 * unitsPerG,
      z: unitsPerG / 2,
      timestamp: 40,
    });

    expect(samples).toEqual([{ x: 1, y: -2, z: 0.5, timestampMs: 40 }]);
  });

  it("starts the sensor with a 20 ms interval", async () => {
    const { accelerometer, sensor } = createFixture();

    addListener(accelerometer);
    await flushPromises();

    expect(sensor.activeIntervalMs).toBe(20);
  });

  it("stops the sensor with its last listener", async () => {
    const { accelerometer, sensor } = createFixture();
    const firstListener = addListener(accelerometer);
    const lastListener = addListener(accelerometer);
    await flushPromises();
    sensor.emitReading();
    firstListener.unsubscribe();
    expect(sensor.activeIntervalMs).not.toBeNull();

    lastListener.unsubscribe();

    expect(sensor.activeIntervalMs).toBeNull();
  });

  it("stops a sensor that starts after its listener was removed", async () => {
    const { accelerometer, sensor } = createFixture();
    addListener(accelerometer).unsubscribe();
    await flushPromises();

    sensor.emitReading();

    expect(sensor.activeIntervalMs).toBeNull();
  });

  it("delivers only to the listener that replaced one during the start", async () => {
    const { accelerometer, sensor } = createFixture();
    const removedListener = addListener(accelerometer);
    removedListener.unsubscribe();
    const activeListener = addListener(accelerometer);
    await flushPromises();

    sensor.emitReading();
    sensor.emitReading();

    expect(removedListener.samples).toHaveLength(0);
    expect(activeListener.samples).toHaveLength(2);
  });

  it("reports a missing sensor as an Error", async () => {
    const { accelerometer, sensor } = createFixture();
    sensor.hasSensor = false;

    const { errors } = addListener(accelerometer);
    await flushPromises();

    expect(errors).toEqual([
      new Error("Sensor accelerometer is not available"),
    ]);
  });

  it("reports a missing sensor to a later listener too", async () => {
    const { accelerometer, sensor } = createFixture();
    sensor.hasSensor = false;
    addListener(accelerometer);
    await flushPromises();

    const { errors } = addListener(accelerometer);
    await flushPromises();

    expect(errors).toHaveLength(1);
  });

  it("reports no error to a removed listener", async () => {
    const { accelerometer, sensor } = createFixture();
    sensor.hasSensor = false;
    const { errors, unsubscribe } = addListener(accelerometer);

    unsubscribe();
    await flushPromises();

    expect(errors).toEqual([]);
  });
});
