import { createIanaTimeZone } from "../../dev/fakes/ianaTimeZone";
import {
  createNativeSchedule,
  getFirstEpochDay,
} from "../../src/core/platform/device/android/nativeSchedule";
import type {
  MuteReason,
  ScheduleEntry,
} from "../../src/core/platform/systemAlarms";
import { createOccurrenceId } from "../../src/core/time/occurrences";
import {
  buildInstantEntry,
  buildLocalTimeEntry,
} from "../contracts/entryBuilders";
import scenarios from "../fixtures/android-planner-cases.json";
import fireTimeCases from "../fixtures/fire-time-cases.json";
import { AlarmPlanner } from "./alarmPlanner";
import {
  type AlarmCommand,
  type AlarmPlan,
  EMPTY_ALARM_STATE,
  isOpen,
} from "./alarmState";

/** A step of android-planner-cases.json. It has at most one of the five command fields. */
interface ScenarioStep {
  at: string;
  timeZone?: string;
  canScheduleExactAlarms?: boolean;
  /** Overrides for `buildLocalTimeEntry`, or the `fireAt` of a one-off ring. */
  setSchedule?: { fireAt?: string; [fieldName: string]: unknown }[];
  mute?: { until: string; muteReason: string };
  dismiss?: { alarmId: string; scheduledAt: string };
  pressStop?: boolean;
  resume?: boolean;
}

interface PlannerStep {
  nowMs: number;
  zoneName: string;
  canScheduleExactAlarms: boolean;
  command: AlarmCommand | null;
}

export interface PlannerCase {
  title: string;
  steps: PlannerStep[];
  /** Fields of `summarizePlan` after the last step. */
  expected: object;
}

function parseCommand(step: ScenarioStep): AlarmCommand | null {
  const nowMs = Date.parse(step.at);
  if (step.setSchedule) {
    const entries = step.setSchedule.map(
      ({ fireAt, ...overrides }): ScheduleEntry =>
        fireAt === undefined
          ? buildLocalTimeEntry({ activeFromMs: nowMs, ...overrides })
          : buildInstantEntry(Date.parse(fireAt)),
    );
    return {
      type: "setSchedule",
      entries: createNativeSchedule(entries, getFirstEpochDay(nowMs)),
    };
  }
  if (step.mute) {
    const muteReason = step.mute.muteReason as MuteReason;
    return { type: "mute", untilMs: Date.parse(step.mute.until), muteReason };
  }
  if (step.dismiss) {
    const { alarmId, scheduledAt } = step.dismiss;
    const occurrenceId = createOccurrenceId(alarmId, Date.parse(scheduledAt));
    return { type: "dismiss", occurrenceId };
  }
  if (step.pressStop) {
    return { type: "pressStop" };
  }
  return step.resume ? { type: "resume" } : null;
}

function parseStep(step: ScenarioStep): PlannerStep {
  return {
    nowMs: Date.parse(step.at),
    zoneName: step.timeZone ?? "Europe/London",
    canScheduleExactAlarms: step.canScheduleExactAlarms ?? true,
    command: parseCommand(step),
  };
}

export const SCENARIO_CASES: PlannerCase[] = scenarios.map((scenario) => ({
  ...scenario,
  steps: scenario.steps.map(parseStep),
}));

export const FIRE_TIME_CASES: PlannerCase[] = fireTimeCases.map(
  ({ now, timeZone, expected, ...recurrence }) => ({
    title: `${JSON.stringify(recurrence)} at ${now} in ${timeZone}`,
    steps: [parseStep({ at: now, timeZone, setSchedule: [recurrence] })],
    expected: { wakeAt: expected },
  }),
);

/** Returns the plan of the TypeScript fake after each step. */
export function runFakePlanner({ steps }: PlannerCase): AlarmPlan[] {
  let state = EMPTY_ALARM_STATE;
  return steps.map(({ nowMs, zoneName, canScheduleExactAlarms, command }) => {
    const timeZone = createIanaTimeZone(zoneName);
    const planner = new AlarmPlanner(nowMs, timeZone, canScheduleExactAlarms);
    const plan = planner.createPlan(state, command);
    state = plan.state;
    return plan;
  });
}

export function summarizePlan({ state, ring, wakeAtMs }: AlarmPlan) {
  const openOccurrences = state.occurrences.filter(isOpen);
  return {
    openAlarmIds: openOccurrences.map(({ alarmId }) => alarmId),
    dismissedCount: state.occurrences.length - openOccurrences.length,
    stopCount: openOccurrences[0]?.stopTimestampsMs.length ?? 0,
    sound: ring === null ? "off" : (ring.muteReason ?? "audible"),
    ringName: ring?.name ?? null,
    isFirstRing: state.sound?.isFirstRing ?? false,
    wakeAt:
      wakeAtMs === null
        ? null
        : new Date(wakeAtMs).toISOString().replace(".000", ""),
  };
}
