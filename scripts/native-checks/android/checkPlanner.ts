import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";

import type { AlarmPlan } from "../../../test/android/alarmState";
import {
  FIRE_TIME_CASES,
  type PlannerCase,
  runFakePlanner,
  SCENARIO_CASES,
  summarizePlan,
} from "../../../test/android/plannerCases";
import {
  assertNoProblems,
  resetOutputDirectory,
  runCommand,
} from "../nativeCheck";
import { KOTLIN_DIRECTORY } from "./androidSources";

export const PLANNER_RUNNER_PATH =
  "scripts/native-checks/android/PlannerRunner.kt";

/** Writes one "type text" line for each value, which PlannerRunner.kt reads. */
function encodeLines(value: unknown): string[] {
  if (value === null) {
    return ["null null"];
  }
  if (Array.isArray(value)) {
    return [`array ${value.length}`, ...value.flatMap(encodeLines)];
  }
  if (typeof value === "object") {
    const fields = Object.entries(value);
    return [
      `object ${fields.length}`,
      ...fields.flatMap(([name, field]) => [name, ...encodeLines(field)]),
    ];
  }
  return [`${typeof value} ${value}`];
}

/** Returns the plan after each step of each case. */
function runKotlinPlanner(cases: PlannerCase[]): AlarmPlan[][] {
  const outputDirectory = resetOutputDirectory("android", "planner");
  const jarPath = path.join(outputDirectory, "planner.jar");
  const inputPath = path.join(outputDirectory, "cases.txt");
  writeFileSync(
    inputPath,
    encodeLines(cases.map(({ steps }) => steps)).join("\n"),
  );
  runCommand("kotlinc", [
    `${KOTLIN_DIRECTORY}/alarm/planner`,
    PLANNER_RUNNER_PATH,
    // The Kotlin version of android/build.gradle.
    "-language-version=2.1",
    "-include-runtime",
    "-d",
    jarPath,
  ]);
  return JSON.parse(runCommand("java", ["-jar", jarPath, inputPath]));
}

function listProblems(plannerCase: PlannerCase, plans: AlarmPlan[]): string[] {
  try {
    const summary = summarizePlan(plans[plans.length - 1]);
    assert.deepEqual(summary, { ...summary, ...plannerCase.expected });
    assert.deepEqual(plans, runFakePlanner(plannerCase));
    return [];
  } catch (error) {
    return [`${plannerCase.title}: ${error}`];
  }
}

/** Checks that the Kotlin planner gives each case's expected result, and equals its fake at every step. */
export function checkPlanner(): string {
  const cases = [...SCENARIO_CASES, ...FIRE_TIME_CASES];
  const plansByCase = runKotlinPlanner(cases);
  assertNoProblems(
    cases.flatMap((plannerCase, caseIndex) =>
      listProblems(plannerCase, plansByCase[caseIndex]),
    ),
  );
  return `${cases.length} cases`;
}
