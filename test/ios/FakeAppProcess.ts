import type { ForegroundState } from "../../src/core/platform/device/alarmAdapterOptions";
import type { AlarmDeviceOptions } from "../contracts/AlarmDevice";
import { FakeRingtonePlayer } from "../fakes/FakeRingtonePlayer";
import type { IosFaults } from "./iosFaults";

/**
 * One run of the app's JavaScript. Its native calls, events and adapter timers wait while it is
 * suspended, and never run once it is terminated.
 */
export class FakeAppProcess {
  private isTerminated = false;
  private isForeground = true;
  private suspendAtMs = Infinity;
  private suspendedTasks: (() => void)[] = [];
  private readonly foregroundListeners = new Set<() => void>();
  private readonly alarmListeners = new Set<() => void>();

  readonly foregroundState: ForegroundState = {
    isForeground: () => this.isForeground,
    addChangeListener: (listener) => {
      this.foregroundListeners.add(listener);
      return () => this.foregroundListeners.delete(listener);
    },
  };

  readonly fallbackPlayer = new FakeRingtonePlayer();

  constructor(
    private readonly options: AlarmDeviceOptions,
    private readonly faults: IosFaults,
  ) {}

  /** Returns a Turbo Module whose asynchronous methods run the synchronous `methods`. */
  createNativeModule(methods: Record<string, (...args) => unknown>) {
    const asyncMethods = Object.entries(methods).map(([methodName, method]) => [
      methodName,
      (...args) => this.callNative(methodName, () => method(...args)),
    ]);
    return {
      ...Object.fromEntries(asyncMethods),
      onAlarmsChanged: (listener: () => void) => {
        this.alarmListeners.add(listener);
        return { remove: () => this.alarmListeners.delete(listener) };
      },
    };
  }

  readonly startTimeout = (callback: () => void, delayMs: number) => {
    // A reconciliation can outlive its test. `unref` lets Node exit regardless.
    const timer = setTimeout(() => this.enqueueTask(callback), delayMs).unref();
    return () => clearTimeout(timer);
  };

  emitAlarmsChanged() {
    this.enqueueTask(() =>
      this.alarmListeners.forEach((listener) => listener()),
    );
  }

  setForeground(isForeground: boolean) {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.resumeExecution();
      this.foregroundListeners.forEach((listener) => listener());
    }
  }

  resumeExecution() {
    this.suspendAtMs = this.isForeground
      ? Infinity
      : this.options.clock.getNowMs() + this.faults.backgroundRuntimeMs;
    this.suspendedTasks.splice(0).forEach((task) => this.enqueueTask(task));
  }

  /** Has no effect in the foreground. */
  suspendExecution() {
    this.suspendAtMs = -Infinity;
  }

  isRunning() {
    return (
      this.isForeground || this.options.clock.getNowMs() < this.suspendAtMs
    );
  }

  terminateProcess() {
    this.isTerminated = true;
  }

  /** The app has no background audio mode. */
  isAudible() {
    return this.fallbackPlayer.playingFile !== null && this.isForeground;
  }

  private callNative(methodName: string, method: () => unknown) {
    return new Promise((resolve, reject) => {
      this.enqueueTask(() => {
        try {
          this.options.beforeNativeCall?.(methodName);
          if (!this.isTerminated) {
            resolve(method());
          }
        } catch (error) {
          reject(error);
        }
      });
    });
  }

  private enqueueTask(task: () => void) {
    void Promise.resolve().then(() => {
      if (this.isTerminated) {
        return;
      }
      if (this.isRunning()) {
        task();
      } else {
        this.suspendedTasks.push(task);
      }
    });
  }
}
