import fc from "fast-check";

import { MAX_SILENCE_MS } from "../model/schedule";
import type { Simulation } from "../Simulation";
import { EDIT_STEPS } from "./editSteps";
import { RING_STEPS } from "./ringSteps";
import {
  createWeightedArbitrary,
  type Step,
  type StepDefinition,
} from "./stepDefinition";
import { SYSTEM_STEPS } from "./systemSteps";
import { TIME_STEPS } from "./timeSteps";

function createStepArbitrary(
  definitions: Record<string, StepDefinition>,
): fc.Arbitrary<Step> {
  return createWeightedArbitrary(
    ...Object.entries(definitions).map(([type, { weight, argument }]) => [
      weight,
      argument?.map((value) => [type, value]) ?? fc.constant([type]),
    ]),
  );
}

const IN_APP_STEPS = { ...EDIT_STEPS, ...RING_STEPS };
const { killAfterCalls, failStorage } = SYSTEM_STEPS;

/**
 * Aims a fault at one command, then leaves the app dead until the next ring is due. A running app
 * repairs most damage, and independent steps would rarely form this sequence.
 */
const interruptCommand: StepDefinition = {
  weight: 30,
  argument: fc.tuple(
    createStepArbitrary({ killAfterCalls, failStorage }),
    createStepArbitrary(IN_APP_STEPS),
  ),
  isPossible: (simulation, [, step]) => isStepPossible(simulation, step),
  async runStep(simulation, [faultStep, step]) {
    if (!(await simulation.openApp())) {
      return;
    }
    await runStep(simulation, faultStep);
    await runStep(simulation, step);
    await runStep(simulation, ["killApp"]);
    await runStep(simulation, ["wait", MAX_SILENCE_MS]);
    if (isStepPossible(simulation, ["waitForOccurrence", 0])) {
      await runStep(simulation, ["waitForOccurrence", 0]);
    }
  },
};

const STEPS: Record<string, StepDefinition> = {
  ...IN_APP_STEPS,
  ...TIME_STEPS,
  ...SYSTEM_STEPS,
  interruptCommand,
};

export const stepArbitrary = createStepArbitrary(STEPS);

export const createAlarmArbitrary = createStepArbitrary({
  createAlarm: EDIT_STEPS.createAlarm,
});

export function isStepPossible(simulation: Simulation, [type, argument]: Step) {
  return (
    !STEPS[type].isPossible || STEPS[type].isPossible(simulation, argument)
  );
}

export async function runStep(simulation: Simulation, [type, argument]: Step) {
  simulation.counters.countStep(type);
  if (!(type in IN_APP_STEPS) || (await simulation.openApp())) {
    await STEPS[type].runStep(simulation, argument);
  }
}
