import fc from "fast-check";

import {
  isProAtom,
  savedAlarmsAtom,
  userSettingsAtom,
} from "../../../src/atoms/storedStateAtoms";
import { buildDraft } from "../../builders";
import { formatModelAlarm, formatRecord } from "../checks/checkSavedAlarms";
import { Violation } from "../invariants";
import {
  applyDeletion,
  applyEdit,
  findAlarm,
  type ModelAlarm,
  replaceOneOff,
  type Schedule,
  TEST_DELAY_MS,
} from "../model/schedule";
import type { CommandOutcome, Simulation } from "../Simulation";
import {
  daysArbitrary,
  optionArbitrary,
  timeArbitrary,
} from "./draftArbitraries";
import type { StepDefinition } from "./stepDefinition";

const MAX_SIMULATED_ALARM_COUNT = 6;

const alarmIndexArbitrary = fc.nat(MAX_SIMULATED_ALARM_COUNT - 1);

function selectAlarm({ model }: Simulation, alarmIndex: number): ModelAlarm {
  const { alarms } = model.schedule;
  return alarms[alarmIndex % alarms.length];
}

function hasAlarm({ model }: Simulation): boolean {
  return model.schedule.alarms.length > 0;
}

function findSkippedAlarm({ model }: Simulation) {
  return model.schedule.alarms.find(({ skippedLocalMs }) => skippedLocalMs);
}

function getRecord({ phone }: Simulation, alarmId: string) {
  const records = phone.services.store.get(savedAlarmsAtom);
  return records.find(({ id }) => id === alarmId);
}

/** Returns whether storage holds `alarm` as it was saved, or no alarm `alarmId` if it is undefined. */
function isAlarmStored(
  { phone }: Simulation,
  alarmId: string,
  alarm?: ModelAlarm,
) {
  const record = phone.storage
    .readField("alarms")
    ?.find(({ id }) => id === alarmId);
  return record && alarm
    ? formatRecord(record) === formatModelAlarm(alarm) &&
        Date.parse(record.updatedAt) === alarm.savedAtMs
    : !record && !alarm;
}

/** Returns the refusals that the current state justifies. Any other one fails the run. */
function listAllowedRefusals(simulation: Simulation, alarmId: string | null) {
  const { phone, model } = simulation;
  return [
    model.rings.has(alarmId) && "alarmRinging",
    !model.hasAlarmPermission && "permissionDenied",
    !model.hasNotificationPermission && "permissionDenied",
    !phone.services.store.get(isProAtom) && "optionLocked",
    !simulation.isStorageLoaded() && "storageFailed",
    phone.storageFailureCounts.write > 0 && "storageFailed",
  ];
}

/** An edit that a kill interrupted counts if storage has it. The system may then have either schedule. */
async function finishEdit(
  simulation: Simulation,
  edit: { outcome: CommandOutcome; isStored: boolean; schedule: Schedule },
  allowedRefusals: unknown[],
) {
  const { model, counters } = simulation;
  const { outcome, isStored, schedule } = edit;
  counters.countEvent(`edits: ${outcome}`);
  if (outcome === "confirmed" && !isStored) {
    throw new Violation("noLostSave", "storage lacks a confirmed edit");
  }
  const isRefused = outcome !== "confirmed" && outcome !== "killed";
  if (isRefused && !allowedRefusals.includes(outcome)) {
    throw new Error(`An edit was refused with ${outcome} for no reason`);
  }
  if (outcome === "killed" && isStored) {
    model.addStaleSchedule(model.schedule, "killBeforeNativeCall");
  }
  if (!isRefused && isStored) {
    model.schedule = schedule;
  }
  await simulation.checkInvariants({ hasSynced: true });
}

async function runAlarmEdit(
  simulation: Simulation,
  alarmId: string,
  schedule: Schedule,
  startCommand,
): Promise<CommandOutcome> {
  const allowedRefusals = listAllowedRefusals(simulation, alarmId);
  const outcome = await simulation.runCommand(startCommand);
  const isStored = isAlarmStored(
    simulation,
    alarmId,
    findAlarm(schedule, alarmId),
  );
  await finishEdit(
    simulation,
    { outcome, isStored, schedule },
    allowedRefusals,
  );
  return outcome;
}

function updateAlarm(simulation: Simulation, alarm, startCommand) {
  const { phone, model } = simulation;
  const schedule = applyEdit(model.schedule, alarm, phone.nowMs);
  return runAlarmEdit(simulation, alarm.id, schedule, startCommand);
}

function saveAlarm(simulation: Simulation, alarm) {
  return updateAlarm(simulation, alarm, (commands) =>
    commands.saveAlarm(alarm.id, alarm.draft),
  );
}

/** The user's edits. Each one runs in the open app. */
export const EDIT_STEPS: Record<string, StepDefinition> = {
  createAlarm: {
    weight: 6,
    argument: fc
      .tuple(timeArbitrary, daysArbitrary, optionArbitrary)
      .map((patches) => Object.assign({}, ...patches)),
    isPossible: ({ model }) =>
      model.schedule.alarms.length < MAX_SIMULATED_ALARM_COUNT,
    runStep(simulation, patch) {
      simulation.createdAlarmCount += 1;
      return saveAlarm(simulation, {
        id: `alarm-${simulation.createdAlarmCount}`,
        draft: buildDraft(patch),
        skippedLocalMs: null,
      });
    },
  },

  editAlarm: {
    weight: 4,
    argument: fc.tuple(
      alarmIndexArbitrary,
      fc.oneof(timeArbitrary, daysArbitrary, optionArbitrary),
    ),
    isPossible: hasAlarm,
    runStep(simulation, [alarmIndex, patch]) {
      const alarm = selectAlarm(simulation, alarmIndex);
      const draft = { ...alarm.draft, ...patch };
      const keepsSkip = ["hour", "minute", "repeatDays", "enabled"].every(
        (field) => String(draft[field]) === String(alarm.draft[field]),
      );
      const skippedLocalMs = keepsSkip ? alarm.skippedLocalMs : null;
      return saveAlarm(simulation, { id: alarm.id, draft, skippedLocalMs });
    },
  },

  toggleAlarm: {
    weight: 4,
    argument: fc.tuple(alarmIndexArbitrary, fc.constantFrom(true, true, false)),
    isPossible: hasAlarm,
    runStep(simulation, [alarmIndex, enabled]) {
      const { id, draft } = selectAlarm(simulation, alarmIndex);
      return updateAlarm(
        simulation,
        { id, draft: { ...draft, enabled }, skippedLocalMs: null },
        (commands) => commands.toggleAlarm(id, enabled),
      );
    },
  },

  deleteAlarm: {
    weight: 2,
    argument: alarmIndexArbitrary,
    isPossible: hasAlarm,
    async runStep(simulation, alarmIndex) {
      const modelAlarm = selectAlarm(simulation, alarmIndex);
      const { id } = modelAlarm;
      const record = getRecord(simulation, id);
      const outcome = await runAlarmEdit(
        simulation,
        id,
        applyDeletion(simulation.model.schedule, id),
        (commands) => commands.deleteAlarm(id),
      );
      if (outcome === "confirmed") {
        simulation.deletedAlarm = { record, modelAlarm };
      }
    },
  },

  undoDeletion: {
    weight: 2,
    isPossible: ({ deletedAlarm }) => deletedAlarm !== null,
    runStep(simulation) {
      const { record, modelAlarm } = simulation.deletedAlarm;
      simulation.deletedAlarm = null;
      return updateAlarm(simulation, modelAlarm, (commands) =>
        commands.undoDeletions([record]),
      );
    },
  },

  skipNext: {
    weight: 6,
    argument: alarmIndexArbitrary,
    isPossible(simulation, alarmIndex) {
      const draft = selectAlarm(simulation, alarmIndex)?.draft;
      return draft?.enabled && draft.repeatDays.length > 0;
    },
    async runStep(simulation, alarmIndex) {
      const alarm = selectAlarm(simulation, alarmIndex);
      const record = getRecord(simulation, alarm.id);
      const [next] = simulation.model.listUpcoming(simulation.phone.nowMs, {
        alarms: [{ ...alarm, skippedLocalMs: null }],
        oneOffs: [],
      });
      // The list has no rows while storage is unreadable.
      if (record !== undefined) {
        await updateAlarm(
          simulation,
          { ...alarm, skippedLocalMs: next.scheduledMs },
          (commands) => commands.skipOccurrence(record),
        );
      }
    },
  },

  undoSkip: {
    weight: 6,
    isPossible: (simulation) => findSkippedAlarm(simulation) !== undefined,
    runStep(simulation) {
      const alarm = findSkippedAlarm(simulation);
      return updateAlarm(
        simulation,
        { ...alarm, skippedLocalMs: null },
        (commands) => commands.undoSkip(alarm.id),
      );
    },
  },

  startTest: {
    weight: 2,
    async runStep(simulation) {
      const { phone, model } = simulation;
      const { store } = phone.services;
      const allowedRefusals = listAllowedRefusals(simulation, null);
      const previousId = store.get(userSettingsAtom).pendingTest?.id;
      const outcome = await simulation.runCommand((commands) =>
        commands.startTest(buildDraft()),
      );
      const fireAtMs = phone.nowMs + TEST_DELAY_MS;
      const { id, fireAt } =
        phone.storage.readField("settings")?.pendingTest ?? {};
      const isStored = id !== previousId && Date.parse(fireAt) === fireAtMs;
      const schedule = replaceOneOff(model.schedule, null, { id, fireAtMs });
      await finishEdit(
        simulation,
        { outcome, isStored, schedule },
        allowedRefusals,
      );
    },
  },
};
