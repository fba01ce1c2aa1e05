import type { CrashReporter } from "../../src/core/platform/crashReporter";

/** Prints each report and sends nothing. */
export class ConsoleCrashReporter implements CrashReporter {
  private isEnabled = true;

  record(error: unknown): void {
    if (this.isEnabled) {
      console.error(error);
    }
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
