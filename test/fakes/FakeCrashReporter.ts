import type { CrashReporter } from "../../src/core/platform/crashReporter";

export class FakeCrashReporter implements CrashReporter {
  readonly reports: unknown[] = [];
  isEnabled = true;

  record(error: unknown) {
    if (this.isEnabled) {
      this.reports.push(error);
    }
  }

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}
