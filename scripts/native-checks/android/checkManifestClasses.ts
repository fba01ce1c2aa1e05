import { readFileSync } from "node:fs";

import { assertNoProblems } from "../nativeCheck";
import {
  KOTLIN_DIRECTORY,
  listCaptures,
  MAIN_DIRECTORY,
  readSourceFiles,
} from "./androidSources";

function listDeclaredClasses(): string[] {
  return readSourceFiles(KOTLIN_DIRECTORY, ".kt").flatMap(({ source }) => {
    const [packageName] = listCaptures(source, /^package (\S+)/gm);
    return listCaptures(source, /^class (\w+)/gm).map(
      (className) => `${packageName}.${className}`,
    );
  });
}

export function checkManifestClasses(): string {
  const manifest = readFileSync(
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
    "utf8",
  );
  const declaredClasses = listDeclaredClasses();
  const manifestClasses = listCaptures(
    manifest,
    /android:name="(\.[\w.]+)"/g,
  ).map((relativeName) => `com.puzzlark${relativeName}`);
  assertNoProblems(
    manifestClasses
      .filter((className) => !declaredClasses.includes(className))
      .map((className) => `The manifest names the missing class ${className}`),
  );
  return `${manifestClasses.length} classes`;
}
