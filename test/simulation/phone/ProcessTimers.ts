interface Timer {
  dueAtMs: number;
  callback(): void;
  unref(): Timer;
}

/**
 * The `setTimeout` of the app's process, on a monotonic clock. Unlike with Jest's fake timers,
 * time can pass while no timer runs, as in a suspended app.
 */
export class ProcessTimers {
  private readonly timers = new Set<Timer>();

  constructor(private readonly getUptimeMs: () => number) {}

  /** Replaces the global timer functions until `runTask` settles. */
  async runWithGlobals(runTask: () => Promise<void>) {
    const { setTimeout, clearTimeout } = globalThis;
    Object.assign(globalThis, {
      setTimeout: (callback, delayMs = 0) => this.addTimer(callback, delayMs),
      clearTimeout: (timer) => this.timers.delete(timer),
    });
    try {
      await runTask();
    } finally {
      Object.assign(globalThis, { setTimeout, clearTimeout });
    }
  }

  /** Returns Infinity when no timer is pending. */
  getNextDelayMs(): number {
    return (this.getNextTimer()?.dueAtMs ?? Infinity) - this.getUptimeMs();
  }

  runNextTimer() {
    const timer = this.getNextTimer();
    this.timers.delete(timer);
    timer.callback();
  }

  clearTimers() {
    this.timers.clear();
  }

  private addTimer(callback: () => void, delayMs: number): Timer {
    const dueAtMs = this.getUptimeMs() + delayMs;
    const timer = { dueAtMs, callback, unref: () => timer };
    this.timers.add(timer);
    return timer;
  }

  private getNextTimer(): Timer | undefined {
    return [...this.timers].sort(
      (first, second) => first.dueAtMs - second.dueAtMs,
    )[0];
  }
}
