import { getRingtone } from "../../../ringtones";
import type { AlarmStatus } from "../../native/NativeAndroidAlarms";
import type { AlarmAdapterOptions } from "../alarmAdapterOptions";

interface FallbackSound {
  setRingtoneFile(ringtoneFile: string): void;
  syncPlayback(status: AlarmStatus): void;
}

/** Plays an audible ring inside the visible app while the sound service is failing. */
export function createFallbackSound({
  fallbackPlayer,
  foregroundState,
  reportError,
}: AlarmAdapterOptions): FallbackSound {
  let selectedFile = getRingtone(null).file;
  let playingFile: string | null = null;

  return {
    setRingtoneFile(ringtoneFile) {
      selectedFile = ringtoneFile;
    },

    syncPlayback({ ring, hasSoundFailed }) {
      const isAudible = ring !== null && ring.muteReason === null;
      const shouldPlay =
        isAudible && hasSoundFailed && foregroundState.isForeground();
      const expectedFile = shouldPlay ? selectedFile : null;
      if (expectedFile === playingFile) {
        return;
      }
      playingFile = expectedFile;
      if (expectedFile === null) {
        fallbackPlayer.stopTone();
      } else {
        fallbackPlayer.startTone(expectedFile).catch(reportError);
      }
    },
  };
}
