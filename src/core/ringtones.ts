import { DEFAULT_RINGTONE_ID, type Ringtone } from "../models/Ringtone";
import ringtoneTitles from "./i18n/locales/en/ringtones.json";

function createRingtone(
  id: keyof typeof ringtoneTitles,
  durationSec: number,
): Ringtone {
  return { id, title: ringtoneTitles[id], file: `tone_${id}.wav`, durationSec };
}

const DEFAULT_RINGTONE = createRingtone(DEFAULT_RINGTONE_ID, 28);

/** The bundled tones, from gentle to harsh. */
export const RINGTONES: readonly Ringtone[] = [
  createRingtone("dew", 28),
  createRingtone("meadow", 28),
  DEFAULT_RINGTONE,
  createRingtone("belfry", 28),
  createRingtone("arcade", 28),
  createRingtone("bedside", 28),
  createRingtone("clatter", 28),
  createRingtone("klaxon", 28),
];

/** Returns the default tone for an unknown `ringtoneId`. */
export function getRingtone(ringtoneId: string | null): Ringtone {
  return (
    RINGTONES.find((ringtone) => ringtone.id === ringtoneId) ?? DEFAULT_RINGTONE
  );
}
