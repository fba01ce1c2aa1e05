import type { ScreenReader, Unsubscribe } from "../../src/core/platform/types";

export class FakeScreenReader implements ScreenReader {
  private isRunning = false;
  private readonly listeners = new Set<(isEnabled: boolean) => void>();

  async isEnabled(): Promise<boolean> {
    return this.isRunning;
  }

  addChangeListener(listener: (isEnabled: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setEnabled(isEnabled: boolean): void {
    this.isRunning = isEnabled;
    this.listeners.forEach((listener) => listener(isEnabled));
  }
}
