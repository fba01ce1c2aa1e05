import { readFileSync } from "node:fs";
import path from "node:path";

import { assertNoProblems } from "../nativeCheck";
import { listGeneratedSpecPaths } from "../shared/checkCodegen";
import {
  KOTLIN_DIRECTORY,
  listCaptures,
  readSourceFiles,
} from "./androidSources";

function listProblems(specPath: string): string[] {
  const specName = path.basename(specPath, ".java");
  const moduleFile = readSourceFiles(KOTLIN_DIRECTORY, ".kt").find(
    ({ source }) => source.includes(`: ${specName}(`),
  );
  if (moduleFile === undefined) {
    return [`No Kotlin class extends ${specName}`];
  }
  const packageSource = readFileSync(
    `${KOTLIN_DIRECTORY}/AppPackage.kt`,
    "utf8",
  );
  if (!packageSource.includes(`${specName}.NAME`)) {
    return [`AppPackage.kt does not register ${specName}`];
  }
  const overriddenNames = listCaptures(
    moduleFile.source,
    /override fun (\w+)/g,
  );
  return listCaptures(readFileSync(specPath, "utf8"), /abstract .* (\w+)\(/g)
    .filter((methodName) => !overriddenNames.includes(methodName))
    .map(
      (methodName) => `${moduleFile.filePath} does not override ${methodName}`,
    );
}

/** Checks by name that a registered Kotlin class overrides each generated method. */
export function checkOverrides(): string {
  const specPaths = listGeneratedSpecPaths("android").filter(
    (specPath) => !path.basename(specPath).startsWith("NativeIos"),
  );
  if (specPaths.length === 0) {
    throw new Error("The codegen output has no Java spec");
  }
  assertNoProblems(specPaths.flatMap(listProblems));
  return `${specPaths.length} modules`;
}
