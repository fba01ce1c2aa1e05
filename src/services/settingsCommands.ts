import { mapAlarms, patchSettings } from "../models/StoredState";
import type { CommandRunner } from "./commandRunner";

export function createSettingsCommands(runner: CommandRunner) {
  return {
    setCrashReportsEnabled: (crashReportsEnabled: boolean) =>
      runner.runEdit((state) => patchSettings(state, { crashReportsEnabled })),

    countPracticeRun: () =>
      runner.runUpdate((state) =>
        patchSettings(state, { practiceRuns: state.settings.practiceRuns + 1 }),
      ),

    closeUnreadableDataNotice: () =>
      runner.runUpdate((state) =>
        patchSettings(state, { hasUnreadableData: false }),
      ),

    closeMissedAlarmNotice: () =>
      runner.runUpdate((state) =>
        mapAlarms(state, (alarm) =>
          alarm.missedLocalMs === null
            ? alarm
            : { ...alarm, missedLocalMs: null },
        ),
      ),
  };
}
