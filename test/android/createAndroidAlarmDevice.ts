import type { Event } from "@notifee/react-native";

import { createAndroidAlarms } from "../../src/core/platform/device/android/createAndroidAlarms";
import { toIsoString } from "../../src/models/timestamp";
import type { AlarmDevice, AlarmDeviceOptions } from "../contracts/AlarmDevice";
import { createFakeAlarmModule } from "./createFakeAlarmModule";
import { FakeAlarmCoordinator } from "./FakeAlarmCoordinator";
import { FakeAndroidSystem } from "./FakeAndroidSystem";
import { addListener, FakeJsRuntime } from "./FakeJsRuntime";
import { FakeNotifee } from "./FakeNotifee";

const LATE_EVENT_DELAY_MS = 5000;

interface RunningApp {
  runtime: FakeJsRuntime;
  adapters: ReturnType<typeof createAndroidAlarms>;
  isHeadless: boolean;
}

/** The Android adapter over fakes of notifee and the Kotlin code. `faults` selects what goes wrong. */
export class AndroidAlarmDevice implements AlarmDevice {
  readonly resumeLatencyMs = 0;
  readonly system: FakeAndroidSystem;
  readonly faults: FakeAndroidSystem["faults"];
  readonly coordinator: FakeAlarmCoordinator;
  readonly notifee: FakeNotifee;
  private app: RunningApp | null = null;

  constructor(private readonly options: AlarmDeviceOptions) {
    this.system = new FakeAndroidSystem(options.clock);
    this.faults = this.system.faults;
    this.coordinator = new FakeAlarmCoordinator(
      this.system,
      options.timeZone,
      () => this.handleStateChange(),
    );
    this.notifee = new FakeNotifee(this.system, (event) =>
      this.handleNotifeeEvent(event),
    );
  }

  /** An activity joins the runtime of a headless task, as on a phone. */
  launchApp() {
    const app = this.app?.isHeadless ? this.app : this.startRuntime();
    app.isHeadless = false;
    this.setAppForeground(true);
    return app.adapters;
  }

  /** The sound service dies too. The next refire restarts it. */
  terminateApp(): void {
    this.stopRuntime();
    this.system.isAppForeground = false;
    this.system.timers.clear();
    this.coordinator.handleProcessDeath();
  }

  forceStopApp(): void {
    this.terminateApp();
    this.system.cancelAllAlarms();
    this.system.alerts.clear();
    this.coordinator.isFallbackNotificationPosted = false;
  }

  setAppForeground(isForeground: boolean): void {
    if (this.app === null || this.app.isHeadless) {
      return;
    }
    const { runtime } = this.app;
    this.system.isAppForeground = isForeground;
    this.coordinator.reconcileState();
    runtime.emitEvent(runtime.foregroundListeners);
  }

  getNextWakeMs(): number | null {
    return this.system.getNextWakeMs();
  }

  deliverDueAlarms(): void {
    this.system.runDueTasks();
  }

  notifyTimeChange(): void {
    if (this.system.bootState !== "off") {
      this.coordinator.handleBroadcast();
      this.handleStateChange();
    }
  }

  /** Presses the native Stop button. `notifee.pressAction` presses notifee's. */
  pressSystemStop(): void {
    if (this.system.bootState === "unlocked") {
      this.coordinator.reconcileState({ type: "pressStop" });
    }
  }

  powerOff(): void {
    this.forceStopApp();
    this.system.bootState = "off";
  }

  powerOnLocked(): void {
    this.system.bootState = "locked";
    this.coordinator.handleBroadcast();
  }

  unlockPhone(): void {
    this.system.bootState = "unlocked";
    this.rearmAlarms();
  }

  powerOn(): void {
    this.powerOnLocked();
    this.unlockPhone();
  }

  /** Sets the exact alarm permission. Revoking it kills the process and cancels its alarms. */
  setPermissionGranted(isGranted: boolean): void {
    if (isGranted === this.system.canScheduleExactAlarms()) {
      return;
    }
    if (isGranted) {
      this.system.failingConditions.delete("alarmPermission");
      this.rearmAlarms();
    } else {
      this.system.failingConditions.add("alarmPermission");
      this.terminateApp();
      this.system.cancelAllAlarms();
    }
  }

  isAudible(): boolean {
    return (
      this.getServicePlayback() !== null ||
      this.getFallbackRingtoneFile() !== null ||
      this.coordinator.isFallbackNotificationPosted
    );
  }

  getServicePlayback() {
    return this.coordinator.service?.playback ?? null;
  }

  getFallbackRingtoneFile(): string | null {
    return this.app?.runtime.fallbackPlayer.playingFile ?? null;
  }

  getWidgetSnapshot() {
    const occurrence = this.system.widgetOccurrence;
    return occurrence === undefined
      ? { nextFireAt: null, name: "" }
      : { nextFireAt: toIsoString(occurrence.fireAtMs), name: occurrence.name };
  }

  getMutationCount(): number {
    return this.system.mutationCount;
  }

  private rearmAlarms(): void {
    if (this.system.bootState === "unlocked") {
      this.coordinator.handleBroadcast();
      this.notifee.rearmTriggers();
    }
  }

  private startRuntime(): RunningApp {
    this.stopRuntime();
    const { clock, timeZone, reportError, beforeNativeCall } = this.options;
    const runtime = new FakeJsRuntime(beforeNativeCall);
    const adapters = createAndroidAlarms({
      clock,
      timeZone,
      reportError,
      nativeModule: createFakeAlarmModule(
        this.system,
        this.coordinator,
        runtime,
      ),
      notifee: this.notifee.createModule(runtime),
      foregroundState: {
        isForeground: () => this.system.isAppForeground,
        addChangeListener: (listener) =>
          addListener(runtime.foregroundListeners, listener),
      },
      fallbackPlayer: runtime.fallbackPlayer,
    });
    this.app = { runtime, adapters, isHeadless: true };
    return this.app;
  }

  private stopRuntime(): void {
    if (this.app !== null) {
      this.app.runtime.isAlive = false;
      this.app = null;
    }
  }

  private handleStateChange(): void {
    const runtime = this.app?.runtime;
    const { changeEvents } = this.faults;
    if (runtime === undefined || changeEvents === "lost") {
      return;
    }
    const emitChange = () => runtime.emitEvent(runtime.stateListeners);
    if (changeEvents === "late") {
      const atMs = this.options.clock.getNowMs() + LATE_EVENT_DELAY_MS;
      this.system.timers.set(`change:${atMs}`, { atMs, runTask: emitChange });
      return;
    }
    emitChange();
    if (changeEvents === "duplicated") {
      emitChange();
    }
  }

  private handleNotifeeEvent(event: Event): void {
    const { runtime } = this.app ?? this.startRuntime();
    runtime.emitEvent(
      this.system.isAppForeground
        ? runtime.notifeeForegroundListeners
        : runtime.notifeeBackgroundListeners,
      event,
    );
  }
}

export function createAndroidAlarmDevice(
  options: AlarmDeviceOptions,
): AndroidAlarmDevice {
  return new AndroidAlarmDevice(options);
}
