import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { RingtonePlayer } from "../types";

const INFINITE_LOOP_COUNT = -1;

function setAlarmCategory(): void {
  if (Platform.OS === "android") {
    // Without `mixWithOthers`, the library pauses whenever another app takes audio focus.
    Sound.setCategory("Alarm", true);
  } else {
    Sound.setCategory("Playback", false);
  }
}

function loadSound(ringtoneFile: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(ringtoneFile, Sound.MAIN_BUNDLE, (error) => {
      if (error) {
        reject(
          new Error(
            `Failed to load ringtoneFile "${ringtoneFile}": ${JSON.stringify(error)}`,
          ),
        );
      } else {
        resolve(sound);
      }
    });
  });
}

export function createRingtonePlayer(): RingtonePlayer {
  let playingSound: Sound | null = null;
  /** Incremented by every start and stop, which invalidates a load in progress. */
  let latestRequestId = 0;

  function stopTone(): void {
    latestRequestId++;
    // `release` also stops. On iOS a sound that is only stopped restarts after an interruption.
    playingSound?.release();
    playingSound = null;
  }

  async function startTone(ringtoneFile: string): Promise<void> {
    stopTone();
    const requestId = latestRequestId;
    // Android selects the audio stream during the load.
    setAlarmCategory();
    const sound = await loadSound(ringtoneFile);
    if (requestId !== latestRequestId) {
      sound.release();
      return;
    }
    playingSound = sound;
    sound.setNumberOfLoops(INFINITE_LOOP_COUNT);
    sound.play();
  }

  return { startTone, stopTone };
}
