export interface CrashReporter {
  /** Never throws. An error that precedes the first `setEnabled` call is held until that call. */
  record(error: unknown): void;
  setEnabled(isEnabled: boolean): void;
}
