import notifee from "@notifee/react-native";

import type { AppDependencies } from "../appDependencies";
import NativeAppInfo from "../native/NativeAppInfo";
import NativeBilling from "../native/NativeBilling";
import NativeTimeZone from "../native/NativeTimeZone";
import { createAccelerometer } from "./accelerometer";
import { createBackButton } from "./backButton";
import { startCrashReporter } from "./crashReports/startCrashReporter";
import { createPlatformAlarms } from "./createPlatformAlarms";
import { createDeviceClock } from "./deviceClock";
import { createDeviceStorage } from "./deviceStorage";
import { createForegroundState } from "./foregroundState";
import { createReminders } from "./reminders";
import { createRingtonePlayer } from "./ringtonePlayer";
import { createScreenReader } from "./screenReader";
import { createStoreBilling } from "./storeBilling";

/** Also installs the global error handlers, so call it once. */
export function createDeviceDependencies(): AppDependencies {
  const storage = createDeviceStorage();
  const crashReporter = startCrashReporter(storage);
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
    storage,
    reminders: createReminders(notifee, clock),
    ringtonePlayer: createRingtonePlayer(),
    accelerometer: createAccelerometer(),
    screenReader: createScreenReader(),
    backButton: createBackButton(),
    billing: createStoreBilling(NativeBilling),
    crashReporter,
    appVersion: NativeAppInfo.getAppVersion(),
  };
}
