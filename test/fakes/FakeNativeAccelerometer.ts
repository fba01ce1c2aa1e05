/** A fake of the native module under react-native-sensors, so that the library's own JavaScript runs. */
export class FakeNativeAccelerometer {
  hasSensor = true;
  /** Null while the sensor is stopped. */
  activeIntervalMs: number | null = null;
  private intervalMs = 0;
  private listenerCount = 0;

  constructor(private readonly eventEmitter) {}

  async isAvailable() {
    if (!this.hasSensor) {
      throw new Error("No accelerometer found");
    }
  }

  setUpdateInterval(intervalMs: number) {
    this.intervalMs = intervalMs;
  }

  startUpdates() {
    this.activeIntervalMs = this.intervalMs;
  }

  stopUpdates() {
    this.activeIntervalMs = null;
  }

  addListener() {
    this.listenerCount++;
  }

  removeListeners(count: number) {
    this.listenerCount -= count;
  }

  emitReading(reading = { x: 0, y: 0, z: 1, timestamp: 0 }) {
    if (this.activeIntervalMs !== null && this.listenerCount > 0) {
      this.eventEmitter.emit("RNSensorsAccelerometer", reading);
    }
  }
}
