import type { AlarmAdapterOptions } from "../alarmAdapterOptions";
import type { OpenOccurrence } from "./adapterState";

/** Rings inside the foreground app, at media volume, when AlarmKit is denied, refuses or is late. */
export class FallbackSound {
  /** The tone of the last `AlarmSound.play`. It overrides the occurrence's own. */
  requestedRingtoneFile: string | null = null;
  private playingRingtoneFile: string | null = null;

  constructor(private readonly options: AlarmAdapterOptions) {}

  /**
   * `occurrence` should be audible and has no alert. A refire that is on time delays the start
   * of its tone, but does not interrupt it.
   */
  updatePlayback(
    occurrence: OpenOccurrence | undefined,
    isRefireOnTime: boolean,
  ): void {
    const { fallbackPlayer, foregroundState, reportError } = this.options;
    const isAwaitingRefire =
      isRefireOnTime && this.playingRingtoneFile === null;
    const ringtoneFile =
      occurrence !== undefined &&
      !isAwaitingRefire &&
      foregroundState.isForeground()
        ? (this.requestedRingtoneFile ?? occurrence.ringtoneFile)
        : null;
    if (ringtoneFile === this.playingRingtoneFile) {
      return;
    }
    this.playingRingtoneFile = ringtoneFile;
    if (ringtoneFile === null) {
      fallbackPlayer.stopTone();
      return;
    }
    fallbackPlayer.startTone(ringtoneFile).catch((error: unknown) => {
      this.playingRingtoneFile = null;
      reportError(error);
    });
  }
}
