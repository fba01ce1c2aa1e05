import type { HttpCrashReporter } from "./httpCrashReporter";

const FLUSH_TIMEOUT_MS = 2000;

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
}

/** Passes uncaught errors and unhandled promise rejections to `crashReporter`. */
export function installErrorHandlers(crashReporter: HttpCrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    crashReporter.record(error);
    if (isFatal) {
      // `defaultHandler` ends the process, which would abort the request.
      await Promise.race([
        crashReporter.flushReports(),
        new Promise<void>((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS)),
      ]);
    }
    defaultHandler(error, isFatal);
  });

  // Hermes has one tracker, and React Native uses it for LogBox in a debug build.
  if (!__DEV__) {
    (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => crashReporter.record(error),
    });
  }
}
