import type { RingtonePlayer } from "../../src/core/platform/types";

export class FakeRingtonePlayer implements RingtonePlayer {
  playingFile: string | null = null;

  async startTone(ringtoneFile: string) {
    this.playingFile = ringtoneFile;
  }

  stopTone() {
    this.playingFile = null;
  }
}
