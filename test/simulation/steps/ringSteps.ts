import fc from "fast-check";

import type { RingSession } from "../../../src/models/RingSession";
import type { ModelRing } from "../model/AlarmModel";
import {
  applySolve,
  markOneOffs,
  markSolveUncertain,
  type ModelOneOff,
  WAKE_UP_TIMEOUT_MS,
} from "../model/schedule";
import type { Simulation } from "../Simulation";
import { createDurationArbitrary, type StepDefinition } from "./stepDefinition";

function hasRing({ model }: Simulation): boolean {
  return model.rings.size > 0;
}

/** Runs a command that may silence the active session for 30 s. */
async function muteSession(simulation: Simulation, commandName: string) {
  if (simulation.getActiveSession() !== null) {
    simulation.soundMonitor.recordMute();
    await simulation.runCommand(async (commands) => commands[commandName]());
    await simulation.checkInvariants({
      hasSynced: commandName !== "reportInput",
    });
  }
}

function getSolvedSchedule({ phone, model }: Simulation, ring: ModelRing) {
  if (ring.isSolved) {
    return model.schedule;
  }
  // An occurrence that rings again after a wrong clock may not repeat its wake-up check.
  return markOneOffs(
    applySolve(model.schedule, ring, phone.nowMs),
    "wrongClock",
    ({ id }) => model.firedSourceIds.has(id),
  );
}

/** A solve that a kill interrupted counts if storage or the system has it. */
async function completeChallenge(simulation: Simulation, session: RingSession) {
  const { phone, model } = simulation;
  const ring = model.rings.get(session.alarmId);
  const wasStorageLoaded = simulation.isStorageLoaded();
  const previousSchedule = model.schedule;
  const solvedSchedule = getSolvedSchedule(simulation, ring);
  simulation.soundMonitor.recordMute();

  const outcome = await simulation.runCommand((commands) =>
    commands.completeChallenge(session.id),
  );

  const isStored = phone.storage
    .readField("ringSessions")
    ?.some(({ id, state }) => id === session.id && state === "dismissed");
  simulation.counters.countEvent(`solves: ${outcome}`);
  simulation.hasUnstoredSolve = true;
  if (
    outcome === "confirmed" ||
    phone.platform.getDismissalMs(ring.occurrenceId) !== null
  ) {
    model.schedule = solvedSchedule;
    model.endRing(ring, phone.nowMs);
  } else if (isStored) {
    model.schedule = solvedSchedule;
    Object.assign(ring, { isSolved: true, exception: "killBeforeNativeCall" });
  }
  if (!isStored && ring.scheduledMs <= model.repeatedUntilLocalMs) {
    model.schedule = markSolveUncertain(model.schedule, ring.sourceId);
  }
  if (outcome === "killed") {
    model.addStaleSchedule(previousSchedule, "killBeforeNativeCall");
    model.addStaleSchedule(solvedSchedule, "killBeforeNativeCall");
  } else if (!wasStorageLoaded) {
    model.addStaleSchedule(previousSchedule, "storageUnreadable");
  }
  await simulation.checkInvariants({ hasSynced: true });
}

export async function solveAllSessions(simulation: Simulation) {
  while (simulation.getActiveSession() !== null) {
    await completeChallenge(simulation, simulation.getActiveSession());
  }
}

function isPromptDue({ sourceAlarmId, fireAtMs }: ModelOneOff, nowMs: number) {
  return (
    sourceAlarmId !== null &&
    fireAtMs > nowMs &&
    fireAtMs - WAKE_UP_TIMEOUT_MS <= nowMs
  );
}

export async function confirmAwake(simulation: Simulation) {
  const { phone, model } = simulation;
  const isConfirmed = (oneOff) => isPromptDue(oneOff, phone.nowMs);
  // The prompt is not shown while storage is unreadable.
  if (!simulation.isStorageLoaded()) {
    return;
  }
  const outcome = await simulation.runCommand((commands) =>
    commands.confirmAwake(),
  );
  simulation.counters.countEvent(`wake-up confirmations: ${outcome}`);
  if (outcome === "killed") {
    model.schedule = markOneOffs(
      model.schedule,
      "killBeforeNativeCall",
      isConfirmed,
    );
  } else if (phone.hasLastStorageCallFailed) {
    model.schedule = markOneOffs(
      model.schedule,
      "confirmationNotStored",
      isConfirmed,
    );
  } else {
    const oneOffs = model.schedule.oneOffs.filter(
      (oneOff) => !isConfirmed(oneOff),
    );
    model.schedule = { ...model.schedule, oneOffs };
  }
  await simulation.checkInvariants({ hasSynced: true });
}

/** What the user does on the ringing screens. Each step runs in the open app. */
export const RING_STEPS: Record<string, StepDefinition> = {
  pressStop: {
    weight: 10,
    isPossible: hasRing,
    runStep: (simulation) => muteSession(simulation, "pauseRinging"),
  },

  pressSolve: {
    weight: 8,
    isPossible: hasRing,
    runStep: (simulation) => muteSession(simulation, "startSolving"),
  },

  sendInputs: {
    weight: 6,
    argument: fc.array(
      fc.oneof(
        createDurationArbitrary(100, 15),
        createDurationArbitrary(1000, 35),
      ),
      { minLength: 1, maxLength: 4 },
    ),
    isPossible: hasRing,
    async runStep(simulation, idleDurationsMs) {
      for (const idleDurationMs of idleDurationsMs) {
        await muteSession(simulation, "reportInput");
        await simulation.advanceTime(idleDurationMs);
      }
    },
  },

  leaveChallenge: {
    weight: 12,
    isPossible: (simulation) =>
      simulation.getActiveSession()?.state === "solving",
    async runStep(simulation) {
      await simulation.runCommand((commands) => commands.leaveChallenge());
      await simulation.checkInvariants({ hasSynced: true });
    },
  },

  completeChallenge: {
    weight: 25,
    isPossible: hasRing,
    async runStep(simulation) {
      const session = simulation.getActiveSession();
      if (session !== null) {
        await completeChallenge(simulation, session);
      }
    },
  },
};
