import { PULSE_PLUCK, SQUARE_LEAD } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";

/** A chiptune in A minor. */
export const arcade: Score = {
  limitingDb: 6,
  notes: [
    ...parseTrack(
      { instrument: SQUARE_LEAD, gain: 1 },
      repeatBars(2, [
        "A5 . E6 . A6 - . E6 G6 - A6 - E6 - C6 D6",
        "F6 - . C6 F6 - A6 - C7 - - A6 F6 - . .",
        "G6 . E6 . C6 - . E6 G6 - C7 - G6 - E6 F6",
        "G6 - . D6 B5 - D6 - G6 A6 B6 - D7 - . .",
        "C7 . B6 . A6 - . E6 A6 - C7 - E7 - D7 B6",
        "C7 - . A6 F6 - A6 - C7 - - D7 C7 - A6 .",
        "G6 . C7 . E7 - . C7 G6 - E6 - G6 - C7 .",
        "B5 D6 G6 B6 D6 G6 B6 D7 G7 - - - D7 B6 . .",
      ]),
    ),
    ...parseTrack(
      { instrument: PULSE_PLUCK, gain: 0.42 },
      repeatBars(4, [
        "A4 E5 A5 E5 A4 E5 A5 E5 A4 E5 A5 E5 C5 E5 A5 E5",
        "F4 C5 F5 C5 F4 C5 F5 C5 F4 C5 F5 C5 A4 C5 F5 A5",
        "C5 G5 C6 G5 C5 G5 C6 G5 C5 G5 C6 G5 E5 G5 C6 G5",
        "G4 D5 G5 D5 G4 D5 G5 D5 G4 D5 G5 D5 B4 D5 G5 .",
      ]),
    ),
  ],
};
