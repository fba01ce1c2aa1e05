import notifee from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import NativeAndroidAlarms from "../native/NativeAndroidAlarms";
import NativeIosAlarms from "../native/NativeIosAlarms";
import type { AlarmSound, SystemAlarms } from "../systemAlarms";
import type { AlarmAdapterOptions } from "./alarmAdapterOptions";
import { createAndroidAlarms } from "./android/createAndroidAlarms";
import { createIosAlarms } from "./ios/createIosAlarms";

/** Returns the alarm adapters of the platform whose native module is linked. */
export function createPlatformAlarms(options: AlarmAdapterOptions): {
  systemAlarms: SystemAlarms;
  alarmSound: AlarmSound;
} {
  if (NativeAndroidAlarms) {
    return createAndroidAlarms({
      ...options,
      nativeModule: NativeAndroidAlarms,
      notifee,
    });
  }
  if (NativeIosAlarms) {
    // notifee requires a handler. On iOS it shows only reminders, whose tap opens the app.
    notifee.onBackgroundEvent(() => Promise.resolve());
    return createIosAlarms({
      ...options,
      nativeModule: NativeIosAlarms,
      openAppSettings: () => Linking.openSettings(),
    });
  }
  throw new Error(`No alarm module is linked on ${Platform.OS}`);
}
