import type { Alarm, AlarmDraft } from "../../models/Alarm";
import type { OneOffRing, WakeUpCheck } from "../../models/OneOffRing";
import { SHUFFLE_RINGTONE_ID } from "../../models/Ringtone";
import { toIsoString } from "../../models/timestamp";
import type { RandomSource } from "../platform/types";
import { getRandomItem } from "../random";
import { RINGTONES } from "../ringtones";
import { MINUTE_MS, SECOND_MS } from "../time/durations";

export const TEST_DELAY_MS = 10 * SECOND_MS;
/** The time from a solve to the "Still awake?" prompt. */
export const WAKE_UP_PROMPT_DELAY_MS = 5 * MINUTE_MS;
/** The time from the "Still awake?" prompt to its ring. */
export const WAKE_UP_CONFIRM_TIMEOUT_MS = 2 * MINUTE_MS;

export function getPromptTimeMs({ fireAt }: WakeUpCheck): number {
  return Date.parse(fireAt) - WAKE_UP_CONFIRM_TIMEOUT_MS;
}

/** Returns a tone other than `previousId` if `ringtoneId` is Shuffle, and null otherwise. */
export function drawShuffledRingtoneId(
  ringtoneId: string,
  previousId: string | null,
  random: RandomSource,
): string | null {
  if (ringtoneId !== SHUFFLE_RINGTONE_ID) {
    return null;
  }
  return getRandomItem(
    RINGTONES.filter(({ id }) => id !== previousId),
    random,
  ).id;
}

export function getNextRingtoneId(alarm: Alarm): string {
  return alarm.shuffledRingtoneId ?? alarm.ringtoneId;
}

/** Copies the name, sound and challenge of `draft` into a ring at `fireAtMs`. */
export function createOneOffRing(
  id: string,
  draft: AlarmDraft,
  fireAtMs: number,
  random: RandomSource,
): OneOffRing {
  return {
    id,
    fireAt: toIsoString(fireAtMs),
    name: draft.name,
    ringtoneId:
      drawShuffledRingtoneId(draft.ringtoneId, null, random) ??
      draft.ringtoneId,
    challengeType: draft.challengeType,
    difficulty: draft.difficulty,
    vibrationEnabled: draft.vibrationEnabled,
    gradualVolumeEnabled: draft.gradualVolumeEnabled,
  };
}
