import { getFadeGain, SAMPLE_RATE_HZ } from "./synthesizer";

/** Leaves headroom for the inter-sample peaks that a phone's resampler exposes. */
const PEAK_DBFS = -1;
const LIMITER_ATTACK_DB_PER_SEC = 1_000;
const LIMITER_RELEASE_DB_PER_SEC = 45;
const FADE_OUT_SEC = 0.12;
const MAX_PCM_VALUE = 32_767;

function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/**
 * Returns a slope-limited curve above every peak and never below `threshold`.
 * Dividing by it limits the level without the harmonics that clipping adds.
 */
function computePeakEnvelope(
  samples: Float64Array,
  threshold: number,
): Float64Array {
  const envelope = samples.map((sample) =>
    Math.max(Math.abs(sample), threshold),
  );
  const releaseFactor = convertDbToGain(
    -LIMITER_RELEASE_DB_PER_SEC / SAMPLE_RATE_HZ,
  );
  const attackFactor = convertDbToGain(
    -LIMITER_ATTACK_DB_PER_SEC / SAMPLE_RATE_HZ,
  );
  for (let index = 1; index < envelope.length; index++) {
    envelope[index] = Math.max(
      envelope[index],
      envelope[index - 1] * releaseFactor,
    );
  }
  for (let index = envelope.length - 2; index >= 0; index--) {
    envelope[index] = Math.max(
      envelope[index],
      envelope[index + 1] * attackFactor,
    );
  }
  return envelope;
}

/**
 * Reduces the highest peak by `limitingDb`, normalizes to `PEAK_DBFS` and
 * fades the end to zero, where the loop also starts.
 */
export function masterSamples(
  samples: Float64Array,
  limitingDb: number,
): Int16Array {
  const peak = samples.reduce(
    (maxValue, sample) => Math.max(maxValue, Math.abs(sample)),
    0,
  );
  const envelope = computePeakEnvelope(
    samples,
    peak * convertDbToGain(-limitingDb),
  );
  const outputScale = MAX_PCM_VALUE * convertDbToGain(PEAK_DBFS);
  return Int16Array.from(samples, (sample, index) => {
    const remainingSec = (samples.length - 1 - index) / SAMPLE_RATE_HZ;
    const fadeGain = getFadeGain(remainingSec / FADE_OUT_SEC);
    return Math.round((sample / envelope[index]) * fadeGain * outputScale);
  });
}
