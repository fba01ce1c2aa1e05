import fc from "fast-check";

import { START_TIME } from "../builders";
import { Counters } from "./Counters";
import type { PhoneOptions } from "./phone/SimulatedPhone";
import { Simulation } from "./Simulation";
import {
  type StartCondition,
  startConditionArbitrary,
} from "./startConditions";
import {
  createAlarmArbitrary,
  isStepPossible,
  runStep,
  stepArbitrary,
} from "./steps/allSteps";
import type { Step } from "./steps/stepDefinition";

const MAX_STEP_COUNT = 100;

type RunOptions = Pick<PhoneOptions, "platformName" | "patchDependencies">;

export interface Failure {
  seed: number;
  error: Error;
  /** The start condition and the steps that ran, in the form that `runSteps` takes. */
  counterexample: string;
}

function createCommand(step: Step): fc.AsyncCommand<Simulation, Simulation> {
  return {
    check: (simulation) => isStepPossible(simulation, step),
    run: (simulation) => runStep(simulation, step),
    toString: () => JSON.stringify(step),
  };
}

async function runCommands(
  options: RunOptions,
  { zoneName, startTime }: StartCondition,
  commands: Iterable<fc.AsyncCommand<Simulation, Simulation>>,
  counters: Counters,
): Promise<Simulation> {
  const startMs = Date.parse(startTime);
  const simulation = new Simulation({
    ...options,
    zoneName,
    startMs,
    counters,
  });
  await simulation.phone.timers.runWithGlobals(() =>
    fc.asyncModelRun(() => ({ model: simulation, real: simulation }), commands),
  );
  return simulation;
}

/** Runs fixed `steps`, by default from Monday 06:00 in London. Rejects on the first violation. */
export function runSteps(
  options: RunOptions,
  steps: Step[],
  startCondition = { zoneName: "Europe/London", startTime: START_TIME },
): Promise<Simulation> {
  return runCommands(
    options,
    startCondition,
    steps.map(createCommand),
    new Counters(),
  );
}

/** Runs the steps that `seed` generates. With `shouldShrink`, a failure is reduced to few steps. */
export async function runSeed(
  options: RunOptions,
  seed: number,
  { counters = new Counters(), shouldShrink = false } = {},
): Promise<Failure | null> {
  const property = fc.asyncProperty(
    startConditionArbitrary,
    fc.array(createAlarmArbitrary.map(createCommand), {
      minLength: 1,
      maxLength: 4,
    }),
    fc.commands([stepArbitrary.map(createCommand)], {
      maxCommands: MAX_STEP_COUNT,
      size: "max",
      disableReplayLog: true,
    }),
    async (startCondition, setupCommands, commands) => {
      await runCommands(
        options,
        startCondition,
        [...setupCommands, ...commands],
        counters,
      );
    },
  );
  counters.runCount += 1;
  const { failed, errorInstance, counterexample } = await fc.check(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: !shouldShrink,
  });
  if (!failed) {
    return null;
  }
  const [startCondition, setupCommands, commands] = counterexample;
  return {
    seed,
    error: errorInstance as Error,
    counterexample: `[${setupCommands},${commands}], ${JSON.stringify(startCondition)}`,
  };
}

/** Runs consecutive seeds until `occurrenceCount` occurrences have rung, or until the first failure. */
export async function runBatch(
  options: RunOptions,
  firstSeed: number,
  occurrenceCount: number,
): Promise<{ counters: Counters; failure: Failure | null }> {
  const counters = new Counters();
  let failure: Failure | null = null;
  while (failure === null && counters.occurrenceCount < occurrenceCount) {
    failure = await runSeed(options, firstSeed + counters.runCount, {
      counters,
    });
  }
  return { counters, failure };
}
