import type {
  SystemAlarm,
  SystemAlarmRequest,
} from "../../src/core/platform/device/ios/types";
import { RINGTONES } from "../../src/core/ringtones";
import { getNextFireTime } from "../../src/core/time/nextFireTime";
import type { AlarmDeviceOptions } from "../contracts/AlarmDevice";
import type { IosFaults } from "./iosFaults";

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const MAX_SOUND_DURATION_SEC = 30;

interface StoredAlarm {
  request: SystemAlarmRequest;
  /** Infinity once a fixed alarm has fired. */
  nextFireAtMs: number;
  isAlerting: boolean;
}

export function createNativeError(code: string) {
  return Object.assign(new Error(`NativeIosAlarms rejected with ${code}`), {
    code,
  });
}

/**
 * The system's alarm daemon. Where Apple documents nothing it assumes the worse outcome: an alarm
 * whose time passes while the phone is off is lost, as is a weekly one that the clock jumps over.
 */
export class FakeAlarmKit {
  authorizationState: "notDetermined" | "authorized" | "denied" = "authorized";
  /** The user's answer to the one permission prompt. */
  promptAnswer: "authorized" | "denied" = "authorized";
  private readonly alarms = new Map<string, StoredAlarm>();
  /** The newest alert. An older one never regains the sound. */
  private soundingAlarm: StoredAlarm | null = null;

  constructor(
    private readonly options: AlarmDeviceOptions,
    private readonly faults: IosFaults,
    private readonly onChange: () => void,
  ) {}

  requestAuthorization() {
    if (this.authorizationState === "notDetermined") {
      this.authorizationState = this.promptAnswer;
    }
    return this.authorizationState;
  }

  setAuthorized(isAuthorized: boolean) {
    this.authorizationState = isAuthorized ? "authorized" : "denied";
    if (!isAuthorized) {
      this.removeAllAlarms();
    }
  }

  scheduleSystemAlarm(request: SystemAlarmRequest) {
    if (this.requestAuthorization() === "denied") {
      throw createNativeError("not_authorized");
    }
    if (!this.isValidRequest(request)) {
      throw createNativeError("invalid_request");
    }
    if (this.alarms.has(request.systemAlarmId)) {
      throw createNativeError("schedule_failed");
    }
    if (this.alarms.size >= this.faults.maxAlarmCount) {
      throw createNativeError("limit_reached");
    }
    this.alarms.set(request.systemAlarmId, {
      request,
      nextFireAtMs: request.fireAtMs ?? this.getNextRepetitionMs(request),
      isAlerting: false,
    });
    this.onChange();
  }

  stopSystemAlarm(systemAlarmId: string) {
    const alarm = this.alarms.get(systemAlarmId);
    if (alarm?.isAlerting) {
      alarm.isAlerting = false;
      if (alarm.request.weeklySchedule === undefined) {
        this.alarms.delete(systemAlarmId);
      }
      this.onChange();
    }
  }

  cancelSystemAlarm(systemAlarmId: string) {
    this.stopSystemAlarm(systemAlarmId);
    if (this.alarms.delete(systemAlarmId)) {
      this.onChange();
    }
  }

  /** Sends no change event. */
  removeAllAlarms() {
    this.alarms.clear();
    this.soundingAlarm = null;
  }

  /** The order is reversed so that no caller can rely on the order of scheduling. */
  listAlarms(): SystemAlarm[] {
    return Array.from(
      this.alarms.values(),
      ({ request, isAlerting }): SystemAlarm => ({
        systemAlarmId: request.systemAlarmId,
        state: isAlerting ? "alerting" : "scheduled",
        fireAtMs: request.fireAtMs,
      }),
    ).reverse();
  }

  /** Returns the request of the alert whose buttons are on screen. */
  getVisibleAlert(): SystemAlarmRequest | undefined {
    const alarm = this.soundingAlarm?.isAlerting
      ? this.soundingAlarm
      : this.listAlerts().pop();
    return alarm?.request;
  }

  isAudible() {
    return this.soundingAlarm?.isAlerting ?? false;
  }

  /** A hardware button: the alert stays `alerting`, with no intent and no change event. */
  silenceAlert() {
    this.soundingAlarm = null;
  }

  stopAllAlerts() {
    this.listAlerts().forEach(({ request }) =>
      this.stopSystemAlarm(request.systemAlarmId),
    );
  }

  /** Returns Infinity when nothing is scheduled. */
  getNextDeliveryMs() {
    let earliestMs = Infinity;
    this.alarms.forEach(({ nextFireAtMs }) => {
      earliestMs = nextFireAtMs < earliestMs ? nextFireAtMs : earliestMs;
    });
    return earliestMs + this.faults.deliveryDelayMs;
  }

  deliverDueAlarms() {
    const nowMs = this.options.clock.getNowMs();
    for (const alarm of this.listDueAlarms(
      nowMs - this.faults.deliveryDelayMs,
    )) {
      if (this.faults.isAppHidden) {
        this.skipAlarm(alarm);
        continue;
      }
      alarm.isAlerting = true;
      alarm.nextFireAtMs = this.getNextRepetitionMs(alarm.request);
      const isSilent =
        this.faults.overlapSilencesEveryAlert && this.listAlerts().length > 1;
      this.soundingAlarm = isSilent ? null : alarm;
      this.onChange();
    }
  }

  skipPastAlarms() {
    this.listDueAlarms(this.options.clock.getNowMs() - 1).forEach((alarm) =>
      this.skipAlarm(alarm),
    );
  }

  recomputeWeeklyAlarms() {
    this.alarms.forEach((alarm) => {
      if (alarm.request.weeklySchedule !== undefined) {
        alarm.nextFireAtMs = this.getNextRepetitionMs(alarm.request);
      }
    });
  }

  private skipAlarm(alarm: StoredAlarm) {
    alarm.nextFireAtMs = this.getNextRepetitionMs(alarm.request);
    if (alarm.nextFireAtMs === Infinity) {
      this.alarms.delete(alarm.request.systemAlarmId);
    }
  }

  private listAlerts() {
    return [...this.alarms.values()].filter(({ isAlerting }) => isAlerting);
  }

  private listDueAlarms(untilMs: number) {
    return [...this.alarms.values()]
      .filter(({ nextFireAtMs }) => nextFireAtMs <= untilMs)
      .sort((first, second) => first.nextFireAtMs - second.nextFireAtMs);
  }

  private getNextRepetitionMs({ weeklySchedule }: SystemAlarmRequest) {
    if (weeklySchedule === undefined) {
      return Infinity;
    }
    const { clock, timeZone } = this.options;
    const { hour, minute, weekdays } = weeklySchedule;
    return getNextFireTime(
      { hour, minute, repeatDays: weekdays },
      clock.getNowMs(),
      timeZone,
    );
  }

  /** Stricter than iOS, whose handling of a past date or a bad sound is undocumented. */
  private isValidRequest(request: SystemAlarmRequest) {
    const { systemAlarmId, soundFileName, fireAtMs, weeklySchedule } = request;
    const hasValidSchedule =
      weeklySchedule === undefined
        ? fireAtMs > this.options.clock.getNowMs()
        : fireAtMs === undefined && weeklySchedule.weekdays.length > 0;
    const hasValidSound = RINGTONES.some(
      ({ file, durationSec }) =>
        file === soundFileName && durationSec < MAX_SOUND_DURATION_SEC,
    );
    return (
      UUID_PATTERN.test(systemAlarmId) && hasValidSchedule && hasValidSound
    );
  }
}
