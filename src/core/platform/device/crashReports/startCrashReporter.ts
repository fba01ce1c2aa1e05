import { Platform } from "react-native";

import appManifest from "../../../../../app.json";
import type { CrashReporter } from "../../crashReporter";
import NativeAppInfo from "../../native/NativeAppInfo";
import type { KeyValueStorage } from "../../types";
import { createHttpCrashReporter } from "./httpCrashReporter";
import { installErrorHandlers } from "./installErrorHandlers";

/** Creates this phone's reporter and connects the global error handlers to it. Call it once. */
export function startCrashReporter(storage: KeyValueStorage): CrashReporter {
  const crashReporter = createHttpCrashReporter({
    reportUrl: appManifest.crashReportUrl,
    deviceInfo: {
      deviceModel: NativeAppInfo.getDeviceModel(),
      osVersion: `${Platform.OS} ${Platform.Version}`,
      appVersion: NativeAppInfo.getAppVersion(),
    },
    storage,
    random: Math.random,
    sendRequest: fetch,
  });
  installErrorHandlers(crashReporter);
  return crashReporter;
}
