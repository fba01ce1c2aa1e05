import notifee from "@notifee/react-native";

import type { AppDependencies } from "../appDependencies";
import type { CrashReporter } from "../crashReporter";
import NativeTimeZone from "../native/NativeTimeZone";
import { createAccelerometer } from "./accelerometer";
import { createBackButton } from "./backButton";
import { createPlatformAlarms } from "./createPlatformAlarms";
import { createDeviceClock } from "./deviceClock";
import { createDeviceStorage } from "./deviceStorage";
import { createForegroundState } from "./foregroundState";
import { createReminders } from "./reminders";
import { createRingtonePlayer } from "./ringtonePlayer";
import { createScreenReader } from "./screenReader";

export function createDeviceDependencies(
  crashReporter: CrashReporter,
): AppDependencies {
  const clock = createDeviceClock();

  return {
    ...createPlatformAlarms({
      clock,
      timeZone: NativeTimeZone,
      foregroundState: createForegroundState(),
      fallbackPlayer: createRingtonePlayer(),
      reportError: (error) => crashReporter.record(error),
    }),
    clock,
    timeZone: NativeTimeZone,
    random: Math.random,
    storage: createDeviceStorage(),
    reminders: createReminders(notifee, clock),
    ringtonePlayer: createRingtonePlayer(),
    accelerometer: createAccelerometer(),
    screenReader: createScreenReader(),
    backButton: createBackButton(),
    crashReporter,
  };
}
