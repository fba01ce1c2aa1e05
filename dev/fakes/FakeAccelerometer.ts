import type {
  AccelerationSample,
  Accelerometer,
  Unsubscribe,
} from "../../src/core/platform/types";

const SAMPLE_INTERVAL_MS = 20;
const RESTING_MAGNITUDE_G = 1;
const SHAKE_MAGNITUDE_G = 2.6;
const RESTING_SAMPLES_PER_SHAKE = 10;

interface SampleListener {
  onSample(sample: AccelerationSample): void;
  onError(error: Error): void;
}

/** A sensor that delivers a sample only when told to. */
export class FakeAccelerometer implements Accelerometer {
  readonly listeners = new Set<SampleListener>();
  private timestampMs = 0;

  addSampleListener(
    onSample: SampleListener["onSample"],
    onError: SampleListener["onError"],
  ): Unsubscribe {
    const listener = { onSample, onError };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitSample(magnitudeG = RESTING_MAGNITUDE_G): void {
    this.timestampMs += SAMPLE_INTERVAL_MS;
    const sample = { x: 0, y: 0, z: magnitudeG, timestampMs: this.timestampMs };
    this.listeners.forEach(({ onSample }) => onSample(sample));
  }

  /** Emits 200 ms of rest and then one peak. */
  emitShake(): void {
    for (let index = 0; index < RESTING_SAMPLES_PER_SHAKE; index++) {
      this.emitSample();
    }
    this.emitSample(SHAKE_MAGNITUDE_G);
  }

  emitError(error: Error): void {
    this.listeners.forEach(({ onError }) => onError(error));
  }
}
