import { readFileSync } from "node:fs";

import { assertNoProblems, runCommand } from "../nativeCheck";
import {
  APP_DIRECTORY,
  listDifferences,
  listProjectFiles,
  SHARED_DIRECTORY,
  WIDGET_DIRECTORY,
} from "./projectFiles";

const APP_INFO_PATH = `${APP_DIRECTORY}/Info.plist`;
const APP_ENTITLEMENTS_PATH = `${APP_DIRECTORY}/Puzzlark.entitlements`;
/** Without it, a Focus hides the wake-up reminder. */
const TIME_SENSITIVE_KEY =
  "com.apple.developer.usernotifications.time-sensitive";
const REQUIRED_APP_KEYS = [
  "NSAlarmKitUsageDescription",
  "NSMotionUsageDescription",
  "UISceneDelegateClassName",
];
/** Selects a dictionary's children that break the alternation of keys and values. */
const UNPAIRED_XPATH =
  "//dict/*[boolean(self::key) != (position() mod 2 = 1)] | //dict/key[not(following-sibling::*)]";

function evaluateXpath(filePath: string, xpath: string): string {
  return runCommand("xmllint", ["--nonet", "--xpath", xpath, filePath]).trim();
}

/** Returns the string or the array of strings under `key`. An absent or empty value gives []. */
export function readPlistStrings(filePath: string, key: string): string[] {
  return evaluateXpath(
    filePath,
    `string(//key[.="${key}"]/following-sibling::*[1])`,
  )
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "");
}

function readPlistBoolean(filePath: string, key: string): boolean {
  return (
    evaluateXpath(
      filePath,
      `name(//key[.="${key}"]/following-sibling::*[1])`,
    ) === "true"
  );
}

function listSwiftMatches(directory: string, pattern: RegExp): string[] {
  return listProjectFiles([".swift"], [directory]).flatMap(
    (filePath) => readFileSync(filePath, "utf8").match(pattern) ?? [],
  );
}

/** Parses each property list and compares its App Group and URL scheme with the Swift code's. */
export function checkPropertyLists(): string {
  const filePaths = listProjectFiles([".plist", ".entitlements", ".xcprivacy"]);
  assertNoProblems([
    ...filePaths
      .filter(
        (filePath) =>
          evaluateXpath(filePath, `count(${UNPAIRED_XPATH})`) !== "0",
      )
      .map((filePath) => `${filePath} has an unpaired key or value`),
    ...REQUIRED_APP_KEYS.filter(
      (key) => readPlistStrings(APP_INFO_PATH, key).length === 0,
    ).map((key) => `${APP_INFO_PATH} lacks ${key}`),
    ...(readPlistBoolean(APP_ENTITLEMENTS_PATH, TIME_SENSITIVE_KEY)
      ? []
      : [`${APP_ENTITLEMENTS_PATH} lacks ${TIME_SENSITIVE_KEY}`]),
    ...listProjectFiles([".entitlements"]).flatMap((filePath) =>
      listDifferences(
        filePath,
        readPlistStrings(filePath, "com.apple.security.application-groups"),
        listSwiftMatches(SHARED_DIRECTORY, /(?<=appGroupId = ")[^"]+/g),
      ),
    ),
    ...listDifferences(
      "CFBundleURLSchemes",
      readPlistStrings(APP_INFO_PATH, "CFBundleURLSchemes"),
      listSwiftMatches(WIDGET_DIRECTORY, /(?<=URL\(string: ")\w+/g),
    ),
  ]);
  return `${filePaths.length} files`;
}
