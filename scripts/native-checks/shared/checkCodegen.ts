import { readFileSync } from "node:fs";
import path from "node:path";

import {
  assertNoProblems,
  getOutputDirectory,
  listFiles,
  type Platform,
  resetOutputDirectory,
  runCommand,
} from "../nativeCheck";

function listSpecNames(): string[] {
  return listFiles("src/core/platform/native", ".ts").map(
    (specPath) => `${path.basename(specPath, ".ts")}Spec`,
  );
}

/** Returns the app's Java classes or Objective-C header from the last `checkCodegen`. */
export function listGeneratedSpecPaths(platform: Platform): string[] {
  const fileNames =
    platform === "android"
      ? listSpecNames().map((specName) => `${specName}.java`)
      : ["PuzzlarkSpec.h"];
  return fileNames.flatMap((fileName) =>
    listFiles(getOutputDirectory(platform, "codegen"), path.sep + fileName),
  );
}

/** Runs codegen and checks that it generates an interface for each Turbo Module spec. */
export function checkCodegen(platform: Platform): string {
  runCommand("react-native", [
    "codegen",
    `--platform=${platform}`,
    `--outputPath=${resetOutputDirectory(platform, "codegen")}`,
  ]);
  const generatedSource = listGeneratedSpecPaths(platform)
    .map((generatedPath) => readFileSync(generatedPath, "utf8"))
    .join("\n");
  const specNames = listSpecNames();
  assertNoProblems(
    specNames
      .filter((specName) => !generatedSource.includes(specName))
      .map((specName) => `Codegen did not generate ${specName}`),
  );
  return `${specNames.length} specs`;
}
