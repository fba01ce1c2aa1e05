import { Platform } from "react-native";
// Use these only inside `addSampleListener`: Metro's inline requires then keep six native modules out of the launch.
import {
  accelerometer,
  type SensorData,
  setUpdateIntervalForType,
} from "react-native-sensors";

import type { AccelerationSample, Accelerometer } from "../types";

const SAMPLE_INTERVAL_MS = 20;
const STANDARD_GRAVITY_M_PER_SEC2 = 9.80665;

/** Android reports m/s² and iOS reports g. */
function convertReading({
  x,
  y,
  z,
  timestamp,
}: SensorData): AccelerationSample {
  const unitsPerG = Platform.OS === "android" ? STANDARD_GRAVITY_M_PER_SEC2 : 1;
  return {
    x: x / unitsPerG,
    y: y / unitsPerG,
    z: z / unitsPerG,
    timestampMs: timestamp,
  };
}

export function createAccelerometer(): Accelerometer {
  return {
    addSampleListener(onSample, onError) {
      let isListening = true;
      let hasSensorStarted = false;

      // The default interval of 0 throws a SecurityException on Android 12 and later.
      setUpdateIntervalForType("accelerometer", SAMPLE_INTERVAL_MS);
      const subscription = accelerometer.subscribe({
        next(reading) {
          hasSensorStarted = true;
          if (isListening) {
            onSample(convertReading(reading));
          } else {
            subscription.unsubscribe();
          }
        },
        error(error: unknown) {
          if (isListening) {
            onError(error instanceof Error ? error : new Error(String(error)));
          }
        },
      });

      return () => {
        isListening = false;
        // The library never stops a sensor that starts after `unsubscribe`, so until then `next` unsubscribes.
        if (hasSensorStarted) {
          subscription.unsubscribe();
        }
      };
    },
  };
}
