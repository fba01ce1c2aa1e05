const MAX_STEP_COUNT = 1000;

/** Calls `runStep` until `isDone` returns true. */
export async function repeatUntil(
  isDone: () => boolean,
  runStep: () => unknown,
) {
  for (let stepCount = 0; !isDone(); stepCount++) {
    if (stepCount === MAX_STEP_COUNT) {
      throw new Error(`isDone returned false after ${stepCount} steps`);
    }
    await runStep();
  }
}
