import { MUSIC_BOX } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";

/** A music-box waltz in C major. */
export const dew: Score = {
  limitingDb: 1.5,
  notes: [
    ...parseTrack({ instrument: MUSIC_BOX, gain: 1 }, [
      "E6 . . . G6 . D6 . . . B5 .",
      "C6 . . D6 E6 . A5 . . . . .",
      "G5 . C6 . E6 . G6 . . A6 G6 .",
      "E6 . . D6 C6 . D6 . . . . .",
      "E6 . G6 . C7 . B6 . . . G6 .",
      "A6 . . G6 E6 . F6 . . . A6 .",
      "G6 . E6 . C6 . D6 . . E6 D6 .",
      "C6 . . . E6 . C6 . . . D6 .",
    ]),
    ...parseTrack(
      { instrument: MUSIC_BOX, gain: 0.36 },
      repeatBars(2, [
        "C5 E5 G5 E5 . . B4 D5 G5 D5 . .",
        "A4 C5 E5 . . . C5 F5 . F5 C5 .",
        "C5 E5 . E5 . . B4 D5 G5 . . .",
        "A4 C5 E5 . . . C5 F5 A5 F5 . .",
      ]),
    ),
  ],
};
