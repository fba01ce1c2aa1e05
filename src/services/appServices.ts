import { createStore } from "jotai";

import type { AppDependencies } from "../core/platform/appDependencies";
import { createAlarmCommands } from "./alarmCommands";
import { createCommandRunner } from "./commandRunner";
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
  };

  return {
    dependencies,
    store,
    commands,
    /** Loads the state and subscribes to the system. Returns a function that unsubscribes. */
    startServices: runner.startSyncing,
    handleForeground: runner.syncState,
    handleBackground: commands.leaveChallenge,
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
