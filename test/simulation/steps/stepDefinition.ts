import fc from "fast-check";

import type { Simulation } from "../Simulation";

/** The name of a step and its argument. */
export type Step = [type: string, argument?: unknown];

export interface StepDefinition {
  /** How often the step is drawn, relative to the others. */
  weight: number;
  /** Generates the argument of `runStep`, as plain data. */
  argument?: fc.Arbitrary<unknown>;
  isPossible?(simulation: Simulation, argument): boolean;
  runStep(simulation: Simulation, argument): Promise<unknown>;
}

/** Returns an arbitrary that draws from each `[weight, arbitrary]` pair by its weight. */
export function createWeightedArbitrary<Value>(
  ...pairs: [number, fc.Arbitrary<Value>][]
): fc.Arbitrary<Value> {
  return fc.oneof(
    ...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })),
  );
}

/** Returns an arbitrary of 1 to `maxUnitCount` times `unitMs`. */
export function createDurationArbitrary(unitMs: number, maxUnitCount: number) {
  return fc
    .integer({ min: 1, max: maxUnitCount })
    .map((unitCount) => unitCount * unitMs);
}
