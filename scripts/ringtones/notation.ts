import { RINGTONE_DURATION_SEC } from "../../src/core/ringtones";
import { type Note, transposeFrequency } from "./synthesizer";

const PITCH_CLASSES = "C C# D D# E F F# G G# A A# B".split(" ");
const C0_FREQUENCY_HZ = 16.3516;
const REST = ".";
const TIE = "-";

export interface Score {
  notes: Note[];
  /** More limiting makes the tone louder and less dynamic. */
  limitingDb: number;
}

type Voice = Pick<Note, "instrument" | "gain" | "getBendSemitones">;

function parseFrequencyHz(pitchName: string): number {
  const pitchClassIndex = PITCH_CLASSES.indexOf(pitchName.slice(0, -1));
  const octave = Number(pitchName.slice(-1));
  if (pitchClassIndex === -1 || Number.isNaN(octave)) {
    throw new SyntaxError(
      `pitchName must have the form "C5" or "F#5", received "${pitchName}"`,
    );
  }
  return transposeFrequency(C0_FREQUENCY_HZ, octave * 12 + pitchClassIndex);
}

/**
 * Spreads `bars` evenly over the tone, and each bar's steps evenly over the bar.
 * A step is a pitch such as "F#5", "." for a rest, or "-" to extend the previous note.
 */
export function parseTrack(voice: Voice, bars: string[]): Note[] {
  const barSec = RINGTONE_DURATION_SEC / bars.length;
  const notes: Note[] = [];
  bars.forEach((bar, barIndex) => {
    const steps = bar.split(" ");
    const stepSec = barSec / steps.length;
    steps.forEach((step, stepIndex) => {
      if (step === TIE) {
        notes[notes.length - 1].durationSec += stepSec;
      } else if (step !== REST) {
        notes.push({
          ...voice,
          startSec: barIndex * barSec + stepIndex * stepSec,
          durationSec: stepSec,
          frequencyHz: parseFrequencyHz(step),
        });
      }
    });
  });
  return notes;
}

export function repeatBars(repeatCount: number, bars: string[]): string[] {
  return Array.from({ length: repeatCount }, () => bars).flat();
}
