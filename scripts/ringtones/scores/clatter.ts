import { ALARM_BELL } from "../instruments";
import { parseTrack, repeatBars, type Score } from "../notation";

/** Returns the steps of one burst, in which the hammer strikes each bell `strikeCount` times. */
function createBurst(strikeCount: number): string {
  return `${"D#6 F#6 ".repeat(strikeCount)}. . . . . .`;
}

const LONG_BURST = createBurst(33);
const SHORT_BURST = createBurst(9);

/** A wind-up clock with two bells, at about 21 strikes per second. */
export const clatter: Score = {
  limitingDb: 10,
  notes: parseTrack(
    { instrument: ALARM_BELL, gain: 1 },
    repeatBars(4, [LONG_BURST, `${SHORT_BURST} ${SHORT_BURST} ${SHORT_BURST}`]),
  ),
};
