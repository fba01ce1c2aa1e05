import { HORN } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";

const SPIN_UP_SEMITONES = 9;
const SPIN_UP_SEC = 0.09;

function getSpinUpSemitones(elapsedSec: number): number {
  return -SPIN_UP_SEMITONES * Math.exp(-elapsedSec / SPIN_UP_SEC);
}

/** A motor horn that alternates between two pitches a tritone apart. */
export const klaxon: Score = {
  limitingDb: 3,
  notes: parseTrack(
    { instrument: HORN, gain: 1, getBendSemitones: getSpinUpSemitones },
    repeatBars(4, [
      "F5 - - - - - - . F5 - - - - - - .",
      "B5 - - - - . F5 - - - - . B5 - - - - . F5 - - - - .",
      "F5 - - - - - - . B5 - - - - - - .",
      "B5 - - . B5 - - . B5 - - . B5 - - - - - - - - - . .",
    ]),
  ),
};
