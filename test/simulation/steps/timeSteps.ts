import fc from "fast-check";

import { WAKE_UP_TIMEOUT_MS } from "../model/schedule";
import { MINUTE_MS, SECOND_MS } from "../model/ZoneCalendar";
import type { Simulation } from "../Simulation";
import { confirmAwake, solveAllSessions } from "./ringSteps";
import {
  createDurationArbitrary,
  createWeightedArbitrary,
  type StepDefinition,
} from "./stepDefinition";

/** An unattended ring wakes the phone every 30 s, so only `wait` leaves one ringing for longer. */
const MAX_OVERLAP_WAIT_MS = 20 * MINUTE_MS;

function getDueDelayMs({ phone, model }: Simulation): number {
  return model.getNextDueMs(phone.nowMs) - phone.nowMs;
}

function getPromptDelayMs({ phone, model }: Simulation): number {
  const wakeUpCheck = model
    .listUpcoming(phone.nowMs)
    .find(({ oneOff }) => oneOff?.sourceAlarmId);
  return (wakeUpCheck?.fireAtMs ?? Infinity) - WAKE_UP_TIMEOUT_MS - phone.nowMs;
}

function isPromptPending(simulation: Simulation): boolean {
  return getPromptDelayMs(simulation) < MAX_OVERLAP_WAIT_MS;
}

/** Waits for "Still awake?" and confirms it after `responseTimeMs`. */
async function answerPrompt(simulation: Simulation, responseTimeMs: number) {
  await simulation.advanceTime(getPromptDelayMs(simulation) + responseTimeMs);
  if (await simulation.openApp()) {
    await confirmAwake(simulation);
  }
}

/**
 * An ordinary day: solves what is ringing, leaves the app in `processState` and waits for the next ring.
 * A user who stays in the app confirms its wake-up check.
 */
async function solveAndWait(simulation: Simulation, processState: string) {
  while (simulation.model.rings.size > 0) {
    await simulation.reopenApp();
    await solveAllSessions(simulation);
  }
  if (processState === "foreground" && isPromptPending(simulation)) {
    await answerPrompt(simulation, SECOND_MS);
    return;
  }
  if (getDueDelayMs(simulation) === Infinity) {
    return;
  }
  if (processState === "killed") {
    simulation.phone.terminateApp();
  } else if (processState === "background") {
    await simulation.leaveApp();
  }
  await simulation.advanceTime(getDueDelayMs(simulation));
}

export const TIME_STEPS: Record<string, StepDefinition> = {
  wait: {
    weight: 12,
    argument: createWeightedArbitrary(
      [800, createDurationArbitrary(SECOND_MS, 40)],
      [100, createDurationArbitrary(100, 40)],
      [95, createDurationArbitrary(MINUTE_MS, 16)],
      [5, createDurationArbitrary(MINUTE_MS, 100)],
    ),
    runStep: (simulation, durationMs) => simulation.advanceTime(durationMs),
  },

  /** Ends `leadMs` before the next occurrence, so that the following steps race with it. */
  waitForOccurrence: {
    weight: 14,
    argument: fc.constantFrom(0, 0, 0, 1, 2000, 20_000),
    isPossible(simulation) {
      const isRinging = simulation.model.rings.size > 0;
      return (
        getDueDelayMs(simulation) < (isRinging ? MAX_OVERLAP_WAIT_MS : Infinity)
      );
    },
    runStep: (simulation, leadMs) =>
      simulation.advanceTime(getDueDelayMs(simulation) - leadMs),
  },

  solveAndWait: {
    weight: 36,
    argument: fc.array(fc.constantFrom("killed", "background", "foreground"), {
      minLength: 1,
      maxLength: 8,
    }),
    async runStep(simulation, processStates) {
      for (const processState of processStates) {
        await solveAndWait(simulation, processState);
      }
    },
  },

  confirmAwake: {
    weight: 30,
    argument: createDurationArbitrary(SECOND_MS, 119),
    isPossible: isPromptPending,
    runStep: answerPrompt,
  },
};
