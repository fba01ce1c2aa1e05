export interface CrashReporter {
  /** Never throws. Nothing is sent before the first `setEnabled(true)`. */
  record(error: unknown): void;
  setEnabled(isEnabled: boolean): void;
}
