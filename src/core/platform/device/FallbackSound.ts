import type { AlarmAdapterOptions } from "./alarmAdapterOptions";

/** Plays the alarm inside the visible app while the system fails to sound it. */
export class FallbackSound {
  /** The tone of the last `AlarmSound.play`. */
  requestedFile: string | null = null;
  private playingFile: string | null = null;

  constructor(private readonly options: AlarmAdapterOptions) {}

  isPlaying(): boolean {
    return this.playingFile !== null;
  }

  /** Plays `requestedFile`, or `defaultFile` without one. A null `defaultFile` stops the tone. */
  syncPlayback(defaultFile: string | null): void {
    const { fallbackPlayer, foregroundState, reportError } = this.options;
    const expectedFile =
      defaultFile !== null && foregroundState.isForeground()
        ? (this.requestedFile ?? defaultFile)
        : null;
    if (expectedFile === this.playingFile) {
      return;
    }
    this.playingFile = expectedFile;
    if (expectedFile === null) {
      fallbackPlayer.stopTone();
      return;
    }
    fallbackPlayer.startTone(expectedFile).catch((error: unknown) => {
      this.playingFile = null;
      reportError(error);
    });
  }
}
