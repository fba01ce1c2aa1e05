export const SAMPLE_RATE_HZ = 24_000;

/** Partials fade out over this band, below the Nyquist frequency, so nothing aliases. */
const ROLLOFF_START_HZ = 5_000;
const ROLLOFF_END_HZ = 10_000;

export interface SinePartial {
  /** A multiple of the note's frequency. */
  ratio: number;
  amplitude: number;
  /** The time constant of the exponential decay. */
  decaySec: number;
}

export interface Instrument {
  attackSec: number;
  /** The fade after a note's `durationSec`. */
  releaseSec: number;
  partials: SinePartial[];
}

export interface Note {
  instrument: Instrument;
  startSec: number;
  durationSec: number;
  frequencyHz: number;
  gain: number;
  getBendSemitones?: (elapsedSec: number) => number;
}

export function transposeFrequency(
  frequencyHz: number,
  semitones: number,
): number {
  return frequencyHz * 2 ** (semitones / 12);
}

/** Returns a raised cosine: 0 for `progress` up to 0, and 1 from 1 on. */
export function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(Math.max(progress, 0), 1))) / 2;
}

function mixPartial(
  samples: Float64Array,
  note: Note,
  partial: SinePartial,
): void {
  const { attackSec, releaseSec } = note.instrument;
  const audibleSec = note.durationSec + releaseSec;
  const startIndex = Math.round(note.startSec * SAMPLE_RATE_HZ);
  const endIndex = Math.min(
    startIndex + audibleSec * SAMPLE_RATE_HZ,
    samples.length,
  );
  let phase = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const elapsedSec = (index - startIndex) / SAMPLE_RATE_HZ;
    const frequencyHz = transposeFrequency(
      note.frequencyHz * partial.ratio,
      note.getBendSemitones?.(elapsedSec) ?? 0,
    );
    const envelopeGain =
      getFadeGain(elapsedSec / attackSec) *
      Math.exp(-elapsedSec / partial.decaySec) *
      getFadeGain((audibleSec - elapsedSec) / releaseSec);
    const rolloffGain = getFadeGain(
      (ROLLOFF_END_HZ - frequencyHz) / (ROLLOFF_END_HZ - ROLLOFF_START_HZ),
    );
    samples[index] +=
      note.gain *
      partial.amplitude *
      envelopeGain *
      rolloffGain *
      Math.sin(phase);
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  }
}

/** Mixes `notes` by additive synthesis. The result is not normalized. */
export function renderNotes(notes: Note[], durationSec: number): Float64Array {
  const samples = new Float64Array(durationSec * SAMPLE_RATE_HZ);
  for (const note of notes) {
    for (const partial of note.instrument.partials) {
      mixPartial(samples, note, partial);
    }
  }
  return samples;
}
