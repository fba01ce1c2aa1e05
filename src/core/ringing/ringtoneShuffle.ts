import type { Alarm } from "../../models/Alarm";
import { SHUFFLE_RINGTONE_ID } from "../../models/Ringtone";
import type { RandomSource } from "../platform/types";
import { getRandomItem } from "../random";
import { RINGTONES } from "../ringtones";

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
