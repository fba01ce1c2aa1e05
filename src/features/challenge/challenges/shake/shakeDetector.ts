import type { AccelerationSample } from "../../../../core/platform/types";

const THRESHOLD_G = 2;
const DEBOUNCE_MS = 150;

/**
 * Returns a function that takes consecutive samples and returns true for each shake:
 * an upward crossing of 2.0 g at least 150 ms after the previous shake.
 */
export function createShakeDetector(): (sample: AccelerationSample) => boolean {
  let wasAboveThreshold = false;
  let lastShakeAtMs = -Infinity;

  return ({ x, y, z, timestampMs }) => {
    const isAboveThreshold = Math.hypot(x, y, z) > THRESHOLD_G;
    // The absolute value keeps shakes counting after the clock moves back.
    const elapsedMs = Math.abs(timestampMs - lastShakeAtMs);
    const isShake =
      isAboveThreshold && !wasAboveThreshold && elapsedMs >= DEBOUNCE_MS;
    wasAboveThreshold = isAboveThreshold;
    if (isShake) {
      lastShakeAtMs = timestampMs;
    }
    return isShake;
  };
}
