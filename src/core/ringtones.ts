import { DEFAULT_RINGTONE_ID, type Ringtone } from "../models/Ringtone";
import ringtoneTitles from "./i18n/locales/en/ringtones.json";

/** iOS alarm sounds must be under 30 s. After a change, run `npm run generate:ringtones`. */
export const RINGTONE_DURATION_SEC = 27;

function createRingtone(id: keyof typeof ringtoneTitles): Ringtone {
  return {
    id,
    title: ringtoneTitles[id],
    file: `tone_${id}.wav`,
    durationSec: RINGTONE_DURATION_SEC,
  };
}

const DEFAULT_RINGTONE = createRingtone(DEFAULT_RINGTONE_ID);

/** The bundled tones, from gentle to harsh. */
export const RINGTONES: readonly Ringtone[] = [
  createRingtone("dew"),
  createRingtone("meadow"),
  DEFAULT_RINGTONE,
  createRingtone("belfry"),
  createRingtone("arcade"),
  createRingtone("bedside"),
  createRingtone("clatter"),
  createRingtone("klaxon"),
];

/** Returns the default tone for an unknown `ringtoneId`. */
export function getRingtone(ringtoneId: string | null): Ringtone {
  return (
    RINGTONES.find((ringtone) => ringtone.id === ringtoneId) ?? DEFAULT_RINGTONE
  );
}
