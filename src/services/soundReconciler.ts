import type { AppStore } from "../atoms/appStore";
import { activeSessionAtom } from "../atoms/storedStateAtoms";
import type { AlarmSound } from "../core/platform/systemAlarms";
import { getMuteDeadlineMs } from "../core/ringing/ringSessionReducer";
import { getRingtone } from "../core/ringtones";

interface SoundReconciler {
  /** Makes the sound match the active session. It calls `alarmSound` only on a difference. */
  reconcileSound(): Promise<void>;
  /** Makes the next `reconcileSound` call `alarmSound` even without a difference. */
  invalidateSound(): void;
}

export function createSoundReconciler(
  store: AppStore,
  alarmSound: AlarmSound,
): SoundReconciler {
  let appliedKey: string | null = null;
  let playedSessionId: string | null = null;

  return {
    async reconcileSound() {
      const session = store.get(activeSessionAtom);
      if (session === null) {
        return;
      }
      const muteDeadlineMs = getMuteDeadlineMs(session);
      const key = [
        session.id,
        session.state,
        muteDeadlineMs,
        session.externalStopCount,
      ].join();
      if (key === appliedKey) {
        return;
      }
      appliedKey = null;
      if (muteDeadlineMs !== null) {
        await alarmSound.pause(
          muteDeadlineMs,
          session.state === "paused" ? "paused" : "solving",
        );
      } else if (session.id === playedSessionId) {
        await alarmSound.resume();
      } else {
        await alarmSound.play(getRingtone(session.ringtoneId).file);
        playedSessionId = session.id;
      }
      appliedKey = key;
    },

    invalidateSound() {
      appliedKey = null;
    },
  };
}
