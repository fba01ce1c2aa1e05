export interface Ringtone {
  id: string;
  title: string;
  /** The file name in assets/ringtones, with its extension. */
  file: string;
  durationSec: number;
}

export const DEFAULT_RINGTONE_ID = "lark";
/** Selects a different bundled tone for each occurrence. */
export const SHUFFLE_RINGTONE_ID = "shuffle";
