import {
  type AlarmState,
  getHeadOccurrence,
  isAudible,
  type SoundState,
} from "./alarmState";
import type { FakeAndroidSystem } from "./FakeAndroidSystem";

const ALERT_DELAY_MS = 3000;
const MAX_ALERT_AGE_MS = 10_000;
const KOTLIN_ALERT_ID = "kotlin";

interface Playback {
  occurrenceId: string;
  ringtoneResource: string;
  isVibrating: boolean;
  isGradual: boolean;
}

/** The fake of AlarmSoundService.kt and the alert that it posts. */
export class FakeSoundService {
  playback: Playback | null = null;
  private alertedSound: SoundState | null = null;
  private alertedBootState = "";

  constructor(
    private readonly system: FakeAndroidSystem,
    private readonly onRefire: () => void,
  ) {}

  /** `state` has an open occurrence. */
  applyState(state: AlarmState): void {
    const { timers, clock, bootState } = this.system;
    const sound = state.sound!;
    timers.set("refire", { atMs: sound.refireAtMs, runTask: this.onRefire });
    if (!isAudible(state)) {
      this.playback = null;
      timers.delete("alert");
      return;
    }
    if (sound === this.alertedSound && bootState === this.alertedBootState) {
      return;
    }
    this.alertedSound = sound;
    this.alertedBootState = bootState;

    const { occurrenceId, ringOptions } = getHeadOccurrence(state)!;
    const { name, ringtoneResource, vibrationEnabled, gradualVolumeEnabled } =
      ringOptions!;
    if (this.playback?.occurrenceId !== occurrenceId) {
      this.playback = {
        occurrenceId,
        ringtoneResource,
        isVibrating: vibrationEnabled,
        isGradual: gradualVolumeEnabled && sound.isFirstRing,
      };
    }
    timers.set("alert", {
      atMs: clock.getNowMs() + ALERT_DELAY_MS,
      runTask: () => this.postAlert(name),
    });
  }

  stopRunning(): void {
    this.system.timers.delete("refire");
    this.system.timers.delete("alert");
  }

  private postAlert(title: string): void {
    const { alerts, clock, isAppForeground } = this.system;
    if (isAppForeground) {
      return;
    }
    const recentAlertId = [...alerts].find(
      ([alertId, { postedAtMs }]) =>
        alertId !== KOTLIN_ALERT_ID &&
        clock.getNowMs() - postedAtMs <= MAX_ALERT_AGE_MS,
    )?.[0];
    [...alerts.keys()]
      .filter((alertId) => alertId !== recentAlertId)
      .forEach((alertId) => alerts.delete(alertId));
    this.system.postAlert(recentAlertId ?? KOTLIN_ALERT_ID, title, "kotlin");
  }
}
