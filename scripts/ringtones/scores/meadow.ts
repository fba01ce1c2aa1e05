import { FLUTE, MARIMBA } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";
import { getFadeGain } from "../synthesizer";

const VIBRATO_RATE_HZ = 5.5;
const VIBRATO_DEPTH_SEMITONES = 0.16;
const VIBRATO_ONSET_SEC = 0.45;

function getVibratoSemitones(elapsedSec: number): number {
  return (
    VIBRATO_DEPTH_SEMITONES *
    getFadeGain(elapsedSec / VIBRATO_ONSET_SEC) *
    Math.sin(2 * Math.PI * VIBRATO_RATE_HZ * elapsedSec)
  );
}

/** A flute tune in G major over a marimba. */
export const meadow: Score = {
  limitingDb: 0.5,
  notes: [
    ...parseTrack(
      { instrument: FLUTE, gain: 1, getBendSemitones: getVibratoSemitones },
      [
        "B5 - D6 - G6 - - F#6 E6 - G6 E6 C6 - - .",
        "B5 - D6 B5 G5 - A5 B5 A5 - - - - . . .",
        "G5 - B5 - E6 - - D6 C6 - E6 - G6 - - .",
        "F#6 - E6 D6 A5 - C6 - B5 - - - - . . .",
        "D6 - G6 - B6 - - A6 G6 - A6 G6 E6 - - .",
        "D6 - G6 D6 B5 - D6 E6 F#6 - - - - . . .",
        "G6 - F#6 E6 B5 - - D6 E6 - G6 E6 C6 - - .",
        "A5 - D6 - F#6 - A6 - G6 - - - - . . .",
      ],
    ),
    ...parseTrack(
      { instrument: MARIMBA, gain: 0.55 },
      repeatBars(2, [
        "G5 . D5 G5 . D5 B4 D5 C5 . E5 G5 . E5 C5 E5",
        "G5 . D5 G5 . D5 B4 . D5 . F#5 D5 . F#5 E5 D5",
        "E5 . B4 G5 . E5 B4 E5 C5 . E5 G5 . E5 C5 E5",
        "D5 . F#5 A5 . F#5 D5 F#5 G5 . D5 G5 . D5 E5 F#5",
      ]),
    ),
  ],
};
