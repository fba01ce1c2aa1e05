import type { CommandRunner } from "./commandRunner";

export function createHistoryCommands(runner: CommandRunner) {
  return {
    /** Removes the sessions that are finished both in the app and in the system. */
    clearHistory: () =>
      runner.runEdit((state) => ({
        ...state,
        ringSessions: state.ringSessions.filter(
          (session) =>
            session.state !== "dismissed" || session.isDismissalPending,
        ),
      })),
  };
}
