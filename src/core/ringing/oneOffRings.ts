import type { AlarmDraft } from "../../models/Alarm";
import type { OneOffRing, WakeUpCheck } from "../../models/OneOffRing";
import { toIsoString } from "../../models/timestamp";
import type { RandomSource } from "../platform/types";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import { drawShuffledRingtoneId } from "./ringtoneShuffle";

export const TEST_DELAY_MS = 10 * SECOND_MS;
/** The time from a solve to the "Still awake?" prompt. */
export const WAKE_UP_PROMPT_DELAY_MS = 5 * MINUTE_MS;
/** The time from the "Still awake?" prompt to its ring. */
export const WAKE_UP_CONFIRM_TIMEOUT_MS = 2 * MINUTE_MS;

export function getPromptTimeMs({ fireAt }: WakeUpCheck): number {
  return Date.parse(fireAt) - WAKE_UP_CONFIRM_TIMEOUT_MS;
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
