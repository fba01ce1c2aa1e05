import { atom } from "jotai";

import type { AppStore } from "../atoms/appStore";
import { loadStatusAtom, userSettingsAtom } from "../atoms/storedStateAtoms";
import type { CrashReporter } from "../core/platform/crashReporter";
import type { Unsubscribe } from "../core/platform/types";

/** Null until storage has been read: the default in memory is not the user's choice. */
const crashReportSettingAtom = atom((get) =>
  get(loadStatusAtom) === "loaded"
    ? get(userSettingsAtom).crashReportsEnabled
    : null,
);

/** Passes the setting to `crashReporter` when it loads and whenever it changes. */
export function forwardCrashReportSetting(
  store: AppStore,
  crashReporter: CrashReporter,
): Unsubscribe {
  return store.sub(crashReportSettingAtom, () => {
    const isEnabled = store.get(crashReportSettingAtom);
    if (isEnabled !== null) {
      crashReporter.setEnabled(isEnabled);
    }
  });
}
