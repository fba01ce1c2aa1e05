import { listFiles, type NativeCheck, runCommand } from "../nativeCheck";
import { KOTLIN_DIRECTORY, MAIN_DIRECTORY } from "./androidSources";
import { checkManifestClasses } from "./checkManifestClasses";
import { checkOverrides } from "./checkOverrides";
import { checkPlanner, PLANNER_RUNNER_PATH } from "./checkPlanner";
import { checkResources } from "./checkResources";

function lintKotlin(): string {
  const filePaths = [
    ...listFiles(KOTLIN_DIRECTORY, ".kt"),
    PLANNER_RUNNER_PATH,
  ];
  runCommand("ktlint", ["--relative", ...filePaths]);
  return `${filePaths.length} files`;
}

function lintXml(): string {
  const filePaths = listFiles(MAIN_DIRECTORY, ".xml");
  runCommand("xmllint", ["--noout", ...filePaths]);
  return `${filePaths.length} files`;
}

export const ANDROID_CHECKS: NativeCheck[] = [
  { name: "ktlint", runCheck: lintKotlin },
  { name: "planner on the JVM", runCheck: checkPlanner },
  { name: "overrides", runCheck: checkOverrides },
  { name: "manifest classes", runCheck: checkManifestClasses },
  { name: "resource references", runCheck: checkResources },
  { name: "xmllint", runCheck: lintXml },
];
