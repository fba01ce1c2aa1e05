import type { RingtonePlayer } from "../../src/core/platform/types";

/** Plays the real ringtone files. */
export class BrowserTonePlayer implements RingtonePlayer {
  private readonly audio = Object.assign(new Audio(), {
    loop: true,
    autoplay: true,
  });
  private ringtoneFile: string | null = null;

  constructor() {
    // After a reload, browsers block autoplay until the first click.
    window.addEventListener("click", () => {
      if (this.ringtoneFile !== null && this.audio.paused) {
        this.audio.load();
      }
    });
  }

  async startTone(ringtoneFile: string): Promise<void> {
    if (ringtoneFile !== this.ringtoneFile) {
      this.ringtoneFile = ringtoneFile;
      this.audio.src = `/ringtones/${ringtoneFile}`;
    }
  }

  stopTone(): void {
    this.ringtoneFile = null;
    this.audio.pause();
  }
}
