// The model's time rules. They share no code with src/core/time, and use another algorithm.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TABLE_START_MS = Date.UTC(2026, 6, 1);
const TABLE_END_MS = Date.UTC(2031, 0, 1);
const SAMPLE_INTERVAL_MS = 30 * DAY_MS;

interface OffsetPeriod {
  startMs: number;
  endMs: number;
  offsetMs: number;
}

function listOffsetPeriods(zoneName: string): OffsetPeriod[] {
  const formatter = new Intl.DateTimeFormat("sv-SE", {
    timeZone: zoneName,
    dateStyle: "short",
    timeStyle: "short",
  });
  const readOffsetMs = (timestampMs: number) =>
    Date.parse(`${formatter.format(timestampMs)}Z`) - timestampMs;

  const periods: OffsetPeriod[] = [];
  let startMs = -Infinity;
  let sampleMs = TABLE_START_MS;
  while (sampleMs < TABLE_END_MS) {
    const offsetMs = readOffsetMs(sampleMs);
    for (const stepMs of [SAMPLE_INTERVAL_MS, DAY_MS, HOUR_MS, MINUTE_MS]) {
      while (
        sampleMs < TABLE_END_MS &&
        readOffsetMs(sampleMs + stepMs) === offsetMs
      ) {
        sampleMs += stepMs;
      }
    }
    sampleMs += MINUTE_MS;
    periods.push({ startMs, endMs: sampleMs, offsetMs });
    startMs = sampleMs;
  }
  return periods;
}

/** Converts between timestamps and wall-clock times through a table of one zone's offsets. */
export class ZoneCalendar {
  private readonly periods: OffsetPeriod[];

  constructor(zoneName: string) {
    this.periods = listOffsetPeriods(zoneName);
  }

  getLocalMs(timestampMs: number): number {
    const period = this.periods.find(({ endMs }) => timestampMs < endMs);
    return timestampMs + period.offsetMs;
  }

  /** A repeated `localMs` has its first timestamp. A skipped one keeps the offset from before the gap. */
  getTimestampMs(localMs: number): number {
    const index = this.periods.findIndex(
      ({ endMs, offsetMs }) => localMs - offsetMs < endMs,
    );
    const { startMs, offsetMs } = this.periods[index];
    const isSkipped = localMs - offsetMs < startMs;
    return localMs - this.periods[isSkipped ? index - 1 : index].offsetMs;
  }

  /** Returns whether daylight saving skips or repeats `localMs`. */
  isInTransition(localMs: number): boolean {
    const matchingPeriods = this.periods.filter(
      ({ startMs, endMs, offsetMs }) =>
        localMs - offsetMs >= startMs && localMs - offsetMs < endMs,
    );
    return matchingPeriods.length !== 1;
  }
}

const calendarsByZoneName = new Map<string, ZoneCalendar>();

export function getZoneCalendar(zoneName: string): ZoneCalendar {
  if (!calendarsByZoneName.has(zoneName)) {
    calendarsByZoneName.set(zoneName, new ZoneCalendar(zoneName));
  }
  return calendarsByZoneName.get(zoneName);
}
