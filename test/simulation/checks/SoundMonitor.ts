import type { ExceptionName } from "../exceptions";
import { Violation } from "../invariants";
import { MAX_SILENCE_MS } from "../model/schedule";
import type { Simulation } from "../Simulation";

const IOS_ALERT_RESTART_MS = 3000;
/** The faults that can leave a system alarm armed that has no occurrence. */
const IOS_SOUND_EXCEPTIONS: ExceptionName[] = [
  "iosReplayedStop",
  "iosTimeChange",
  "killBeforeNativeCall",
];

/** Checks that the phone is audible when it must be, and silent when it must be. */
export class SoundMonitor {
  /** When the sound stopped, or when the app regained control of a silence that a fault caused. */
  private silenceStartUptimeMs = 0;
  private isInSilence = false;
  /** Whether the current silence interrupted a sound. */
  private wasAudible = false;
  private lastMuteUptimeMs = -Infinity;
  /** The clock times of the last mute, and of earlier ones that a clock change put after it. */
  private muteTimesMs: number[] = [];

  constructor(private readonly simulation: Simulation) {}

  /** Records a Stop or an input, which allows 30 s of silence. */
  recordMute() {
    const { uptimeMs, nowMs } = this.simulation.phone;
    this.lastMuteUptimeMs = uptimeMs;
    this.muteTimesMs = [
      nowMs,
      ...this.muteTimesMs.filter((muteMs) => muteMs > nowMs),
    ];
  }

  /** A forward jump can fire a refire and a watchdog together, which starts a new alert restart. */
  recordForwardClockJump() {
    this.silenceStartUptimeMs = this.simulation.phone.uptimeMs;
  }

  /** Returns the exception that allows a wrong sound, or null if the sound is right. */
  checkSound(): ExceptionName | null {
    const { phone, model } = this.simulation;
    if (phone.device.isAudible()) {
      this.isInSilence = false;
      this.wasAudible = true;
      model.silenceException = null;
      return model.rings.size > 0 ? null : this.getSoundException();
    }
    if (!this.isInSilence) {
      this.silenceStartUptimeMs = phone.uptimeMs;
    }
    const faultException = this.getFaultException();
    this.isInSilence = faultException === null;

    const ring = [...model.rings.values()].find(
      ({ exception }) => exception === null,
    );
    if (ring === undefined) {
      this.isInSilence = false;
      this.wasAudible = false;
      return null;
    }
    if (phone.uptimeMs - this.lastMuteUptimeMs < MAX_SILENCE_MS) {
      return null;
    }
    if (this.getMuteRemainderOnClockMs() > 0) {
      return "wrongClock";
    }
    const isFirstRing =
      ring.isOnTime && ring.fireAtMs === phone.nowMs && model.rings.size === 1;
    const exception = faultException ?? this.getRestartException(isFirstRing);
    if (exception === null) {
      throw new Violation(
        isFirstRing ? "ringsOnce" : "boundedSilence",
        `occurrence ${ring.occurrenceId} is open and silent`,
      );
    }
    return exception;
  }

  /** A synced app has to restore the sound that a fault silenced. */
  endSilenceException() {
    const { model } = this.simulation;
    // Of two alerts from the same instant, the app cannot tell which one had the sound.
    const fireTimesMs = new Set(
      Array.from(model.rings.values(), ({ fireAtMs }) => fireAtMs),
    );
    if (
      model.silenceException === "iosUnreportedStop" &&
      fireTimesMs.size < model.rings.size
    ) {
      return;
    }
    this.isInSilence &&= model.silenceException === null;
    model.silenceException = null;
  }

  /** Returns the time until an allowed silence ends, or Infinity. */
  getNextDeadlineDelayMs(): number {
    const { phone } = this.simulation;
    if (!this.isInSilence) {
      return Infinity;
    }
    const deadlinesMs = [
      this.lastMuteUptimeMs + MAX_SILENCE_MS,
      phone.uptimeMs + this.getMuteRemainderOnClockMs(),
      this.getRestartDeadlineMs(),
    ].filter((deadlineMs) => deadlineMs > phone.uptimeMs);
    return Math.min(...deadlinesMs) - phone.uptimeMs;
  }

  /** A clock that was set back passes through a mute again. */
  private getMuteRemainderOnClockMs(): number {
    const { nowMs } = this.simulation.phone;
    const startedTimesMs = this.muteTimesMs.filter((muteMs) => muteMs <= nowMs);
    return Math.max(...startedTimesMs) + MAX_SILENCE_MS - nowMs;
  }

  private getRestartDeadlineMs(): number {
    const { phone, model } = this.simulation;
    return model.isIos
      ? this.silenceStartUptimeMs + IOS_ALERT_RESTART_MS
      : phone.audibleKillUptimeMs + MAX_SILENCE_MS;
  }

  private getRestartException(isFirstRing: boolean): ExceptionName | null {
    const { phone, model } = this.simulation;
    if (phone.uptimeMs >= this.getRestartDeadlineMs()) {
      return null;
    }
    if (!model.isIos) {
      return "androidProcessRestart";
    }
    // A first ring has its own primary. Only an earlier alert can make the adapter replace it.
    return isFirstRing && !this.wasAudible ? null : "iosAlertRestart";
  }

  private getFaultException(): ExceptionName | null {
    const { phone, model } = this.simulation;
    if (!model.isPoweredOn) {
      return "phoneOff";
    }
    const hasNoSystemAlarms = model.isIos
      ? model.pendingFaults.has("permissionRevoked")
      : !model.hasAlarmPermission;
    return hasNoSystemAlarms && !phone.isAppForeground
      ? "permissionRevoked"
      : model.silenceException;
  }

  private getSoundException(): ExceptionName {
    const { model } = this.simulation;
    const exception = IOS_SOUND_EXCEPTIONS.find((name) =>
      model.pendingFaults.has(name),
    );
    if (!model.isIos || exception === undefined) {
      throw new Violation(
        "noUnexpectedRing",
        "the phone is audible with no open occurrence",
      );
    }
    return exception;
  }
}
