import type { ExceptionName } from "./exceptions";

type Counts = Record<string, number>;

function incrementCount(counts: Counts, name: string) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** Records how much a batch of runs has exercised, and how much of it was waived. */
export class Counters {
  runCount = 0;
  /** The occurrences that had to ring, because no exception made them optional. */
  occurrenceCount = 0;
  readonly steps: Counts = {};
  readonly events: Counts = {};
  /** For each exception, the occurrences that it made optional. */
  readonly optionalOccurrences: Counts = {};
  /** For each exception, the intervals of wrong sound or wrong widget content that it allowed. */
  readonly waivedIntervals: Counts = {};

  countStep(stepType: string) {
    incrementCount(this.steps, stepType);
  }

  countEvent(eventName: string) {
    incrementCount(this.events, eventName);
  }

  countOptionalOccurrence(exception: ExceptionName) {
    incrementCount(this.optionalOccurrences, exception);
  }

  countWaivedInterval(exception: ExceptionName) {
    incrementCount(this.waivedIntervals, exception);
  }
}
