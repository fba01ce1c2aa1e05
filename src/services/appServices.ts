import { createStore } from "jotai";

import { loadStatusAtom } from "../atoms/storedStateAtoms";
import type { AppDependencies } from "../core/platform/appDependencies";
import type { Unsubscribe } from "../core/platform/types";
import { createAlarmCommands } from "./alarmCommands";
import { createCommandRunner } from "./commandRunner";
import { forwardCrashReportSetting } from "./crashReportSetting";
import { createEntitlementCommands } from "./entitlementCommands";
import { createHistoryCommands } from "./historyCommands";
import { createRingCommands } from "./ringCommands";
import { createSettingsCommands } from "./settingsCommands";

/** Creates the state and the commands of one launch. It imports nothing from React Native. */
export function createAppServices(dependencies: AppDependencies) {
  const store = createStore();
  const runner = createCommandRunner(store, dependencies);
  const commands = {
    syncState: runner.syncState,
    ...createAlarmCommands(store, runner, dependencies),
    ...createHistoryCommands(runner),
    ...createRingCommands(store, runner, dependencies),
    ...createSettingsCommands(runner),
    ...createEntitlementCommands(store, runner, dependencies),
  };

  /** Loads the state and subscribes to the system. Returns a function that unsubscribes. */
  function startServices(): Unsubscribe {
    const subscriptions = [
      forwardCrashReportSetting(store, dependencies.crashReporter),
      store.sub(loadStatusAtom, commands.refreshEntitlement),
      dependencies.billing.addChangeListener(commands.refreshEntitlement),
      runner.startSyncing(),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Resolves without waiting for the app store. */
  async function handleForeground() {
    await runner.syncState();
    void commands.refreshEntitlement();
  }

  return {
    dependencies,
    store,
    commands,
    startServices,
    handleForeground,
    handleBackground: commands.leaveChallenge,
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
