import { readdirSync, readFileSync, statSync } from "node:fs";

import { WaveFile } from "wavefile";

import { RINGTONES } from "../../src/core/ringtones";

const RINGTONE_DIRECTORY = "assets/ringtones";
const FULL_SCALE = 32_768;

function getRms(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

/** Returns the frequency of the sine wave that has the same ratio of slope to level as `samples`. */
function getMeanFrequencyHz(samples, sampleRateHz) {
  const slopes = samples
    .subarray(1)
    .map((sample, index) => sample - samples[index]);
  return (
    (sampleRateHz / Math.PI) * Math.asin(getRms(slopes) / getRms(samples) / 2)
  );
}

describe("the ringtone directory", () => {
  it("holds exactly the catalog's files", () => {
    expect(readdirSync(RINGTONE_DIRECTORY).sort()).toEqual(
      RINGTONES.map(({ file }) => file).sort(),
    );
  });

  it("is smaller than 11 MB", () => {
    const byteCount = RINGTONES.reduce(
      (sum, { file }) => sum + statSync(`${RINGTONE_DIRECTORY}/${file}`).size,
      0,
    );

    expect(byteCount).toBeLessThan(11_000_000);
  });
});

describe.each(RINGTONES)("$file", ({ file, durationSec }) => {
  const waveFile = new WaveFile(readFileSync(`${RINGTONE_DIRECTORY}/${file}`));
  const samples = waveFile.getSamples();
  const sampleRateHz = waveFile.fmt.sampleRate;

  it("is mono 16-bit PCM", () => {
    expect(waveFile.fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
    });
  });

  it("has the catalog's duration", () => {
    expect(samples.length / sampleRateHz).toBe(durationSec);
  });

  it("lasts 25 to 29 s", () => {
    expect(durationSec).toBeGreaterThanOrEqual(25);
    expect(durationSec).toBeLessThanOrEqual(29);
  });

  it("has an RMS level above -14 dBFS", () => {
    expect(20 * Math.log10(getRms(samples) / FULL_SCALE)).toBeGreaterThan(-14);
  });

  it("does not clip", () => {
    const maxValue = 0.9 * FULL_SCALE;

    expect(
      samples.find((sample) => sample > maxValue || sample < -maxValue),
    ).toBeUndefined();
  });

  it("has its mean frequency in a phone speaker's range", () => {
    const meanFrequencyHz = getMeanFrequencyHz(samples, sampleRateHz);

    expect(meanFrequencyHz).toBeGreaterThan(500);
    expect(meanFrequencyHz).toBeLessThan(5_000);
  });

  it("loops without a discontinuity", () => {
    const loopPointSamples = [...samples.slice(-2), ...samples.slice(0, 2)];

    expect(getRms(loopPointSamples)).toBeLessThan(0.005 * FULL_SCALE);
  });
});
