import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/durations";

/** The longest silence after a Stop or a challenge input. */
export const MUTE_DURATION_MS = 30 * SECOND_MS;
/** An occurrence that is delivered later than this is missed. */
export const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;
/** A dismissal that lies further in the future than this came from a wrong clock. */
export const MAX_CLOCK_SKEW_MS = 3 * HOUR_MS;
/** A scheduler remembers this many dismissed occurrences, whatever their age. */
export const MAX_DISMISSED_OCCURRENCE_COUNT = 200;
