import type { Instrument, SinePartial } from "./synthesizer";

/** `amplitudes[0]` is the fundamental's. */
function createHarmonics(
  amplitudes: number[],
  decaySec = Infinity,
): SinePartial[] {
  return amplitudes
    .map((amplitude, index) => ({ ratio: index + 1, amplitude, decaySec }))
    .filter(({ amplitude }) => amplitude > 0);
}

export const MUSIC_BOX: Instrument = {
  attackSec: 0.006,
  releaseSec: 1.2,
  partials: [
    { ratio: 1, amplitude: 1, decaySec: 0.7 },
    { ratio: 1.003, amplitude: 0.2, decaySec: 0.9 },
    { ratio: 2, amplitude: 0.16, decaySec: 0.35 },
    { ratio: 6.27, amplitude: 0.08, decaySec: 0.05 },
  ],
};

export const MARIMBA: Instrument = {
  attackSec: 0.003,
  releaseSec: 0.3,
  partials: [
    { ratio: 1, amplitude: 1, decaySec: 0.24 },
    { ratio: 4, amplitude: 0.35, decaySec: 0.06 },
    { ratio: 9.9, amplitude: 0.12, decaySec: 0.015 },
  ],
};

export const FLUTE: Instrument = {
  attackSec: 0.05,
  releaseSec: 0.08,
  partials: createHarmonics([1, 0.3, 0.14, 0.04], 1.4),
};

export const BIRD_WHISTLE: Instrument = {
  attackSec: 0.012,
  releaseSec: 0.02,
  partials: createHarmonics([1, 0.1], 0.35),
};

/** Hum, prime, minor-third tierce, quint, nominal and upper partials. The detuned nominal adds beating. */
export const TOWER_BELL: Instrument = {
  attackSec: 0.003,
  releaseSec: 1.6,
  partials: [
    { ratio: 0.5, amplitude: 0.12, decaySec: 1.4 },
    { ratio: 1, amplitude: 0.7, decaySec: 0.8 },
    { ratio: 1.19, amplitude: 0.35, decaySec: 0.45 },
    { ratio: 1.5, amplitude: 0.15, decaySec: 0.35 },
    { ratio: 2, amplitude: 1, decaySec: 0.5 },
    { ratio: 2.004, amplitude: 0.25, decaySec: 0.6 },
    { ratio: 3, amplitude: 0.5, decaySec: 0.22 },
    { ratio: 4.16, amplitude: 0.35, decaySec: 0.12 },
    { ratio: 5.43, amplitude: 0.2, decaySec: 0.06 },
  ],
};

export const SQUARE_LEAD: Instrument = {
  attackSec: 0.003,
  releaseSec: 0.012,
  partials: createHarmonics([1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7, 0, 1 / 9], 0.5),
};

/** The harmonic levels of a pulse wave with a 25% duty cycle. */
export const PULSE_PLUCK: Instrument = {
  attackSec: 0.003,
  releaseSec: 0.012,
  partials: createHarmonics([1, 0.71, 0.33, 0, 0.2, 0.24, 0.14], 0.1),
};

export const PIEZO_BUZZER: Instrument = {
  attackSec: 0.004,
  releaseSec: 0.016,
  partials: createHarmonics([1, 0.25, 0.15]),
};

export const ALARM_BELL: Instrument = {
  attackSec: 0.0015,
  releaseSec: 0.35,
  partials: [
    { ratio: 1, amplitude: 0.7, decaySec: 0.14 },
    { ratio: 1.58, amplitude: 0.5, decaySec: 0.06 },
    { ratio: 2.32, amplitude: 1, decaySec: 0.09 },
    { ratio: 2.76, amplitude: 0.6, decaySec: 0.06 },
    { ratio: 3.14, amplitude: 0.4, decaySec: 0.04 },
    { ratio: 4.25, amplitude: 0.35, decaySec: 0.025 },
    { ratio: 5.4, amplitude: 0.3, decaySec: 0.012 },
  ],
};

/** Two horns 3% apart, whose beating makes the sound rough. */
export const HORN: Instrument = {
  attackSec: 0.012,
  releaseSec: 0.025,
  partials: [
    ...createHarmonics([1, 0.08, 0.48, 0.05, 0.3, 0, 0.2, 0, 0.12]),
    { ratio: 1.03, amplitude: 0.08, decaySec: Infinity },
    { ratio: 3.09, amplitude: 0.16, decaySec: Infinity },
  ],
};
