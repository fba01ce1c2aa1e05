import { setImmediate as flushPromises } from "node:timers/promises";

import { FakeBilling } from "../../../dev/fakes/FakeBilling";
import { FakeReminders } from "../../../dev/fakes/FakeReminders";
import { createSeededRandom } from "../../../dev/fakes/seededRandom";
import type { AppDependencies } from "../../../src/core/platform/appDependencies";
import {
  type AppServices,
  createAppServices,
} from "../../../src/services/appServices";
import type { AlarmDevice } from "../../contracts/AlarmDevice";
import { FakeStorage } from "../../fakes/FakeStorage";
import type { Counters } from "../Counters";
import { getZoneCalendar, type ZoneCalendar } from "../model/ZoneCalendar";
import {
  createPlatform,
  type PlatformName,
  type SimulatedPlatform,
} from "./platforms";
import { ProcessTimers } from "./ProcessTimers";

const MAX_TASKS_PER_INSTANT = 1000;
const MAX_CALLS_PER_INSTANT = 10_000;

export interface PhoneOptions {
  platformName: PlatformName;
  zoneName: string;
  startMs: number;
  counters: Counters;
  /** Changes the dependencies of each launch before the services receive them. */
  patchDependencies?(
    dependencies: AppDependencies,
    phone: SimulatedPhone,
  ): void;
}

class InjectedStorageError extends Error {}

/** The app's real services and adapter over the native fakes, in virtual time. */
export class SimulatedPhone {
  nowMs: number;
  /** Unaffected by clock changes. */
  uptimeMs = 0;
  /** Null while the process is dead. */
  services: AppServices | null = null;
  isAppForeground = false;
  /** The process dies after this many more native or storage calls. */
  callCountUntilKill = Infinity;
  /** When the process last died while the phone was audible. */
  audibleKillUptimeMs = -Infinity;
  /** How many of the next storage calls fail. */
  readonly storageFailureCounts = { read: 0, write: 0 };
  hasLastStorageCallFailed = false;
  billing = new FakeBilling(true);
  readonly storage = new FakeStorage();
  readonly reminders = new FakeReminders();
  readonly timers = new ProcessTimers(() => this.uptimeMs);
  calendar: ZoneCalendar;
  readonly timeZone = {
    getUtcOffsetMs: (timestampMs: number) =>
      this.calendar.getLocalMs(timestampMs) - timestampMs,
  };
  readonly platform: SimulatedPlatform;
  readonly device: AlarmDevice;
  private taskCallCount = 0;
  private readonly random = createSeededRandom(1);
  private readonly unexpectedErrors: unknown[] = [];
  private readonly clock = {
    getNowMs: () => this.nowMs,
    uses24HourClock: () => true,
  };

  constructor(private readonly options: PhoneOptions) {
    this.nowMs = options.startMs;
    this.calendar = getZoneCalendar(options.zoneName);
    this.platform = createPlatform(options.platformName, {
      clock: this.clock,
      timeZone: this.timeZone,
      reportError: (error) => this.recordError(error),
      beforeNativeCall: () => this.countCall("native"),
    });
    this.device = this.platform.device;
  }

  /** Launches the app or brings it to the foreground, as `AppRoot` handles it. */
  openApp() {
    this.isAppForeground = true;
    if (this.services === null) {
      this.launchApp();
    } else {
      this.device.setAppForeground(true);
      void this.services.handleForeground();
    }
  }

  leaveApp() {
    this.isAppForeground = false;
    this.device.setAppForeground(false);
    void this.services.handleBackground();
  }

  terminateApp() {
    if (this.device.isAudible()) {
      this.audibleKillUptimeMs = this.uptimeMs;
    }
    this.device.terminateApp();
    this.services = null;
    this.isAppForeground = false;
  }

  /** Returns the time until the system or a timer next acts, or Infinity. */
  getNextTaskDelayMs(): number {
    return Math.min(this.getSystemDelayMs(), this.getTimerDelayMs());
  }

  /** Runs every promise, system alarm and timer that is due at this instant. */
  async runDueTasks() {
    this.taskCallCount = 0;
    await flushPromises();
    for (let taskCount = 0; this.getNextTaskDelayMs() <= 0; taskCount++) {
      if (taskCount === MAX_TASKS_PER_INSTANT) {
        throw new Error(`${taskCount} tasks ran without time passing`);
      }
      if (this.getSystemDelayMs() <= 0) {
        this.device.deliverDueAlarms();
      } else {
        this.timers.runNextTimer();
      }
      await flushPromises();
    }
    if (this.unexpectedErrors.length > 0) {
      throw this.unexpectedErrors[0];
    }
  }

  private getSystemDelayMs(): number {
    return (this.device.getNextWakeMs() ?? Infinity) - this.nowMs;
  }

  private getTimerDelayMs(): number {
    return this.platform.areTimersRunning()
      ? this.timers.getNextDelayMs()
      : Infinity;
  }

  private launchApp() {
    const { storage, reminders } = this;
    /** A call from a dead process has no effect and never settles. */
    const runCall = (callType: string, runMethod: () => Promise<unknown>) =>
      new Promise((resolve) => {
        if (this.services === services) {
          this.countCall(callType);
        }
        if (this.services === services) {
          resolve(runMethod());
        }
      });
    const runStorageCall = (operation, runMethod) =>
      runCall("storage", () => {
        this.throwIfFailing(operation);
        return runMethod();
      });

    this.timers.clearTimers();
    this.billing = new FakeBilling(this.billing.state.isOwned);
    const dependencies = {
      ...this.device.launchApp(),
      clock: this.clock,
      timeZone: this.timeZone,
      random: this.random,
      billing: this.billing,
      storage: {
        getMany: (keys) => runStorageCall("read", () => storage.getMany(keys)),
        setMany: (entries) =>
          runStorageCall("write", () => storage.setMany(entries)),
      },
      reminders: {
        replaceReminders: (list) =>
          runCall("native", () => reminders.replaceReminders(list)),
      },
      crashReporter: {
        record: (error) => this.recordError(error),
        setEnabled: () => {},
      },
    } as AppDependencies;
    this.options.patchDependencies?.(dependencies, this);
    const services = createAppServices(dependencies);
    this.services = services;
    services.startServices();
  }

  private countCall(callType: string) {
    this.options.counters.countEvent(`${callType} calls`);
    this.callCountUntilKill -= 1;
    this.taskCallCount += 1;
    if (this.taskCallCount > MAX_CALLS_PER_INSTANT) {
      this.recordError(new Error("The app makes calls in an endless loop"));
      this.terminateApp();
    }
    if (this.callCountUntilKill < 0) {
      this.callCountUntilKill = Infinity;
      this.options.counters.countEvent(`kills before a ${callType} call`);
      this.terminateApp();
    }
  }

  private throwIfFailing(operation: "read" | "write") {
    this.hasLastStorageCallFailed = this.storageFailureCounts[operation] > 0;
    if (this.hasLastStorageCallFailed) {
      this.storageFailureCounts[operation] -= 1;
      this.options.counters.countEvent(`failed ${operation}s`);
      throw new InjectedStorageError(`Storage ${operation} failed`);
    }
  }

  private recordError(error: unknown) {
    if (!(error instanceof InjectedStorageError)) {
      this.unexpectedErrors.push(error);
    }
  }
}
