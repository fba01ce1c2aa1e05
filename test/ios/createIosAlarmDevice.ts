import { createIosAlarms } from "../../src/core/platform/device/ios/createIosAlarms";
import { REFIRE_LEAD_MS } from "../../src/core/platform/device/ios/planSystemAlarms";
import type {
  IntentEvent,
  SystemAlarmRequest,
  WidgetOccurrence,
} from "../../src/core/platform/device/ios/types";
import { toIsoString } from "../../src/models/timestamp";
import type { AlarmDevice, AlarmDeviceOptions } from "../contracts/AlarmDevice";
import { createNativeError, FakeAlarmKit } from "./FakeAlarmKit";
import { FakeAppProcess } from "./FakeAppProcess";
import { FakeIntentHandler } from "./FakeIntentHandler";
import { createIosFaults } from "./iosFaults";

/** An iPhone: the real TypeScript adapter over fakes of AlarmKit and of the Swift code. */
class IosAlarmDevice implements AlarmDevice {
  readonly resumeLatencyMs = REFIRE_LEAD_MS;
  readonly faults = createIosFaults();
  readonly alarmKit: FakeAlarmKit;
  readonly adapterFiles = new Map<string, string>();
  settingsOpenCount = 0;
  isIdleTimerDisabled = false;
  private readonly intentHandler: FakeIntentHandler;
  private process: FakeAppProcess | null = null;
  private delayedTasks: { runAtMs: number; task: () => void }[] = [];
  private lastStoppedRequest: SystemAlarmRequest | null = null;
  private widgetSnapshotJson = "[]";
  private widgetOccurrences: WidgetOccurrence[] = [];
  private mutationCount = 0;
  private isPoweredOn = true;

  constructor(private readonly options: AlarmDeviceOptions) {
    this.alarmKit = new FakeAlarmKit(options, this.faults, () =>
      this.emitChange(),
    );
    this.intentHandler = new FakeIntentHandler(
      this.alarmKit,
      options.clock,
      this.faults,
    );
  }

  launchApp() {
    this.terminateApp();
    this.process = new FakeAppProcess(this.options, this.faults);
    const { clock, timeZone, reportError } = this.options;
    return createIosAlarms({
      clock,
      timeZone,
      reportError,
      foregroundState: this.process.foregroundState,
      fallbackPlayer: this.process.fallbackPlayer,
      startTimeout: this.process.startTimeout,
      nativeModule: this.process.createNativeModule(this.createNativeMethods()),
      openAppSettings: async () => {
        this.settingsOpenCount += 1;
      },
    });
  }

  terminateApp() {
    this.process?.terminateProcess();
    this.process = null;
    this.isIdleTimerDisabled = false;
  }

  setAppForeground(isForeground: boolean) {
    this.process?.setForeground(isForeground);
  }

  isAppRunning() {
    return this.process?.isRunning() ?? false;
  }

  getNextWakeMs() {
    const wakeMs = Math.min(
      this.alarmKit.getNextDeliveryMs(),
      ...this.delayedTasks.map(({ runAtMs }) => runAtMs),
    );
    return this.isPoweredOn && wakeMs < Infinity ? wakeMs : null;
  }

  deliverDueAlarms() {
    if (!this.isPoweredOn) {
      return;
    }
    const nowMs = this.options.clock.getNowMs();
    const dueTasks = this.delayedTasks.filter(
      ({ runAtMs }) => runAtMs <= nowMs,
    );
    this.delayedTasks = this.delayedTasks.filter(
      ({ runAtMs }) => runAtMs > nowMs,
    );
    dueTasks.forEach(({ task }) => task());
    this.alarmKit.deliverDueAlarms();
  }

  notifyTimeChange() {
    // Otherwise a clock that moves back would resume a suspended app.
    this.process?.suspendExecution();
    this.alarmKit.recomputeWeeklyAlarms();
    this.deliverDueAlarms();
    this.emitChange();
  }

  pressSystemStop() {
    const request = this.alarmKit.getVisibleAlert();
    if (request !== undefined) {
      this.lastStoppedRequest = request;
      this.alarmKit.stopSystemAlarm(request.systemAlarmId);
      this.dispatchIntent("stop", request);
    }
  }

  /** Presses "Solve to turn off". Completing the unlock is a separate launch or foreground. */
  pressSystemSolve() {
    const request = this.alarmKit.getVisibleAlert();
    if (request !== undefined) {
      this.dispatchIntent("solve", request);
    }
  }

  /** Runs the last Stop intent again, as iOS has been seen to do hours later. */
  replayStopIntent() {
    if (this.lastStoppedRequest !== null) {
      this.dispatchIntent("stop", this.lastStoppedRequest);
    }
  }

  powerOff() {
    this.terminateApp();
    this.alarmKit.stopAllAlerts();
    this.delayedTasks = [];
    this.isPoweredOn = false;
  }

  powerOn() {
    this.isPoweredOn = true;
    this.alarmKit.skipPastAlarms();
  }

  setPermissionGranted(isGranted: boolean) {
    this.alarmKit.setAuthorized(isGranted);
  }

  isAudible() {
    return this.alarmKit.isAudible() || (this.process?.isAudible() ?? false);
  }

  getWidgetSnapshot() {
    const next = this.widgetOccurrences.find(
      ({ fireAtMs }) => fireAtMs > this.options.clock.getNowMs(),
    );
    return next === undefined
      ? { nextFireAt: null, name: "" }
      : { nextFireAt: toIsoString(next.fireAtMs), name: next.name };
  }

  getMutationCount() {
    return this.mutationCount;
  }

  private dispatchIntent(
    type: IntentEvent["type"],
    request: SystemAlarmRequest,
  ) {
    this.dispatchTask(
      this.faults.intentRunCount,
      this.faults.intentDelayMs,
      () => {
        this.process?.resumeExecution();
        this.intentHandler.handleIntent(type, request);
        this.emitChange();
      },
    );
  }

  private emitChange() {
    const { process, faults } = this;
    if (process !== null) {
      this.dispatchTask(
        faults.changeEventCount,
        faults.changeEventDelayMs,
        () => process.emitAlarmsChanged(),
      );
    }
  }

  private dispatchTask(runCount: number, delayMs: number, task: () => void) {
    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      if (delayMs === 0) {
        task();
      } else {
        this.delayedTasks.push({
          runAtMs: this.options.clock.getNowMs() + delayMs,
          task,
        });
      }
    }
  }

  /** Mirrors SystemAlarmService.swift. */
  private createNativeMethods() {
    const { alarmKit, intentHandler, faults } = this;
    return {
      getAuthorizationState: () => alarmKit.authorizationState,
      requestAuthorization: () => alarmKit.requestAuthorization(),
      scheduleSystemAlarm: (requestJson: string) => {
        if (faults.failsSchedule) {
          throw createNativeError("schedule_failed");
        }
        alarmKit.scheduleSystemAlarm(JSON.parse(requestJson));
        this.mutationCount += 1;
      },
      stopSystemAlarm: (systemAlarmId: string) => {
        alarmKit.stopSystemAlarm(systemAlarmId);
        this.mutationCount += 1;
      },
      cancelSystemAlarm: (systemAlarmId: string) => {
        alarmKit.cancelSystemAlarm(systemAlarmId);
        this.mutationCount += 1;
      },
      listSystemAlarms: () => {
        if (faults.failsList) {
          throw createNativeError("native_error");
        }
        return JSON.stringify(alarmKit.listAlarms());
      },
      listIntentEvents: () => JSON.stringify(intentHandler.events),
      acknowledgeIntentEvents: (eventIds: string[]) => {
        intentHandler.events = intentHandler.events.filter(
          ({ eventId }) => !eventIds.includes(eventId),
        );
        this.mutationCount += 1;
      },
      readAdapterState: (key: string) => this.adapterFiles.get(key) ?? null,
      writeAdapterState: (key: string, valueJson: string) => {
        this.adapterFiles.set(key, valueJson);
        this.mutationCount += 1;
      },
      setIdleTimerDisabled: (isDisabled: boolean) => {
        this.isIdleTimerDisabled = isDisabled;
      },
      writeWidgetSnapshot: (snapshotJson: string) => {
        if (snapshotJson !== this.widgetSnapshotJson) {
          this.widgetSnapshotJson = snapshotJson;
          this.widgetOccurrences = JSON.parse(snapshotJson);
          this.mutationCount += 1;
        }
      },
    };
  }
}

export function createIosAlarmDevice(options: AlarmDeviceOptions) {
  return new IosAlarmDevice(options);
}
