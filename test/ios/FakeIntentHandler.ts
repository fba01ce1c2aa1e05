import type {
  IntentEvent,
  SystemAlarmRequest,
} from "../../src/core/platform/device/ios/types";
import type { Clock } from "../../src/core/platform/types";
import { MINUTE_MS, SECOND_MS } from "../../src/core/time/durations";
import { createNativeError, type FakeAlarmKit } from "./FakeAlarmKit";
import type { IosFaults } from "./iosFaults";

const WATCHDOG_DELAY_MS = 5 * MINUTE_MS;
const DATE_TOLERANCE_MS = SECOND_MS;

/** Mirrors AlarmIntentHandler.swift and IntentEventStore.swift. Change them together. */
export class FakeIntentHandler {
  events: IntentEvent[] = [];
  /** What the Swift code writes to the system log. */
  readonly loggedErrors: unknown[] = [];
  private uuidCount = 0;

  constructor(
    private readonly alarmKit: FakeAlarmKit,
    private readonly clock: Clock,
    private readonly faults: IosFaults,
  ) {}

  handleIntent(type: IntentEvent["type"], request: SystemAlarmRequest) {
    const occurredAtMs = this.clock.getNowMs();
    const refireAtMs = occurredAtMs + request.refireDelaySec * SECOND_MS;
    this.events.push({
      eventId: this.createUuid(),
      type,
      alarmId: request.alarmId,
      occurredAtMs,
    });
    try {
      this.scheduleRefire(request, refireAtMs);
      this.silenceAlarms(refireAtMs);
      this.scheduleWatchdogIfNeeded(request, refireAtMs);
    } catch (error) {
      this.loggedErrors.push(error);
    }
  }

  private scheduleRefire(request: SystemAlarmRequest, refireAtMs: number) {
    try {
      this.scheduleCopy(request, refireAtMs);
    } catch (error) {
      const latestAlarm = this.listPendingFixedAlarms().pop();
      if (error.code !== "limit_reached" || latestAlarm === undefined) {
        throw error;
      }
      this.alarmKit.cancelSystemAlarm(latestAlarm.systemAlarmId);
      this.scheduleCopy(request, refireAtMs);
    }
  }

  private silenceAlarms(refireAtMs: number) {
    this.alarmKit.stopAllAlerts();
    this.listPendingFixedAlarms()
      .filter(({ fireAtMs }) => fireAtMs < refireAtMs - DATE_TOLERANCE_MS)
      .forEach(({ systemAlarmId }) =>
        this.alarmKit.cancelSystemAlarm(systemAlarmId),
      );
  }

  private scheduleWatchdogIfNeeded(
    request: SystemAlarmRequest,
    refireAtMs: number,
  ) {
    const watchdogAtMs = refireAtMs + WATCHDOG_DELAY_MS;
    const hasWatchdog = this.listPendingFixedAlarms().some(
      ({ fireAtMs }) =>
        fireAtMs > refireAtMs + DATE_TOLERANCE_MS && fireAtMs <= watchdogAtMs,
    );
    if (!hasWatchdog) {
      this.scheduleCopy(request, watchdogAtMs);
    }
  }

  private scheduleCopy(request: SystemAlarmRequest, fireAtMs: number) {
    if (this.faults.failsIntentSchedule) {
      throw createNativeError("schedule_failed");
    }
    this.alarmKit.scheduleSystemAlarm({
      ...request,
      systemAlarmId: this.createUuid(),
      fireAtMs,
      weeklySchedule: undefined,
    });
  }

  private listPendingFixedAlarms() {
    return this.alarmKit
      .listAlarms()
      .filter(
        ({ state, fireAtMs }) =>
          state === "scheduled" && fireAtMs !== undefined,
      )
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  private createUuid() {
    this.uuidCount += 1;
    return `00000000-0000-4000-8000-${String(this.uuidCount).padStart(12, "0")}`;
  }
}
