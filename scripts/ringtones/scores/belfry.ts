import { TOWER_BELL } from "../instruments";
import { parseTrack, type Score } from "../notation";

/** Six bells ring a descending scale, then every row of a plain hunt back to that scale. */
export const belfry: Score = {
  limitingDb: 8,
  notes: parseTrack({ instrument: TOWER_BELL, gain: 1 }, [
    "D6 C6 A#5 A5 G5 F5 D6 C6 A#5 A5 G5 F5 .",
    "C6 D6 A5 A#5 F5 G5 C6 A5 D6 F5 A#5 G5 .",
    "A5 C6 F5 D6 G5 A#5 A5 F5 C6 G5 D6 A#5 .",
    "F5 A5 G5 C6 A#5 D6 F5 G5 A5 A#5 C6 D6 .",
    "G5 F5 A#5 A5 D6 C6 G5 A#5 F5 D6 A5 C6 .",
    "A#5 G5 D6 F5 C6 A5 A#5 D6 G5 C6 F5 A5 .",
    "D6 A#5 C6 G5 A5 F5 D6 C6 A#5 A5 G5 F5 .",
    "D6 C6 A#5 A5 G5 F5 . C6 . F5 - - -",
  ]),
};
