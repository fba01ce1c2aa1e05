import { BIRD_WHISTLE, MARIMBA } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";

const CHIRP_GLIDE_SEC = 0.028;

/** Each note starts `offsetSemitones` from its pitch and glides to it. */
function createChirpVoice(offsetSemitones: number) {
  return {
    instrument: BIRD_WHISTLE,
    gain: 1,
    getBendSemitones: (elapsedSec: number) =>
      offsetSemitones * Math.exp(-elapsedSec / CHIRP_GLIDE_SEC),
  };
}

/** Rising calls and falling trills alternate over a marimba, in D major. */
export const lark: Score = {
  limitingDb: 7,
  notes: [
    ...parseTrack(
      createChirpVoice(-7),
      repeatBars(2, [
        "A6 . D7 . F#7 - - . E7 . D7 . A7 - - .",
        ".",
        "B6 . D7 . G7 - - . F#7 . D7 . B7 - - .",
        ".",
        "A6 . D7 . F#7 . A7 - - . F#7 . A7 - - .",
        ".",
        "G7 - . D7 - . B6 . E7 - . C#7 - . A6 .",
        ".",
      ]),
    ),
    ...parseTrack(
      createChirpVoice(6),
      repeatBars(2, [
        ".",
        "F#7 . F#7 . F#7 . F#7 . D7 . D7 . D7 . D7 . B6 - - - - . . .",
        ".",
        "A7 . E7 . A7 . E7 . A7 . E7 . C#7 - . E7 - . A6 - - - . .",
        ".",
        "B7 . A7 . F#7 . A7 . F#7 . E7 . F#7 . E7 . D7 . B6 - - - . .",
        ".",
        "D7 . F#7 . D7 . F#7 . D7 . A7 . D7 - - - - - . . . . . .",
      ]),
    ),
    ...parseTrack(
      { instrument: MARIMBA, gain: 0.75 },
      repeatBars(2, [
        "D5 A5 D6 A5 F#5 A5 D6 A5",
        "B5 F#5 D6 F#5 B5 F#5 D6 B5",
        "G5 B5 D6 B5 D5 G5 D6 B5",
        "A5 E5 C#6 E5 A5 C#6 E6 C#6",
        "D5 A5 D6 A5 F#5 A5 D6 A5",
        "B5 F#5 D6 F#5 B5 F#5 D6 B5",
        "G5 B5 D6 B5 A5 C#6 E6 C#6",
        "D6 A5 F#5 A5 D6 . A5 .",
      ]),
    ),
  ],
};
