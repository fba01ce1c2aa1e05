import { createShakeDetector } from "../../../../../src/features/challenge/challenges/shake/shakeDetector";

function countShakes(magnitudes: number[], intervalMs = 100): number {
  return magnitudes
    .map((z, index) => ({ x: 0, y: 0, z, timestampMs: index * intervalMs }))
    .filter(createShakeDetector()).length;
}

it.each([
  [2, 0],
  [2.01, 1],
  [-2.01, 1],
])("counts a peak of %d g as %i shakes", (peakG, expectedCount) => {
  expect(countShakes([1, peakG, 1])).toBe(expectedCount);
});

it("combines the three axes", () => {
  const detectShake = createShakeDetector();

  expect(detectShake({ x: 1.2, y: 1.2, z: 1.2, timestampMs: 0 })).toBe(true);
});

it("counts a sustained acceleration once", () => {
  expect(countShakes([1, 3, 3, 3, 3, 3])).toBe(1);
});

it.each([
  [149, 1],
  [150, 2],
])("counts two peaks %i ms apart as %i", (gapMs, expectedCount) => {
  expect(countShakes([3, 1, 3], gapMs / 2)).toBe(expectedCount);
});

it("measures the debounce from the last counted shake", () => {
  expect(countShakes([3, 1, 3, 1, 3], 50)).toBe(2);
});

it("keeps counting after the clock moves back", () => {
  expect(countShakes([3, 1, 3], -60_000)).toBe(2);
});
