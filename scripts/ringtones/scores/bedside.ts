import { PIEZO_BUZZER } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";

/** A digital clock's beeps, denser and higher every six bars. */
export const bedside: Score = {
  limitingDb: 0,
  notes: parseTrack({ instrument: PIEZO_BUZZER, gain: 1 }, [
    ...repeatBars(6, ["C7 . C7 . C7 . C7 - . . . . . ."]),
    ...repeatBars(6, ["C7 . C7 . C7 . C7 . C7 . E7 - . ."]),
    ...repeatBars(6, ["C7 - . E7 - . C7 - . E7 - . G7 - - ."]),
    ...repeatBars(5, [
      "G7 - . E7 - . G7 - . E7 - . G7 - . E7 - . G7 - . E7 - .",
    ]),
    "G7 . G7 . G7 . G7 - - - - - . .",
  ]),
};
