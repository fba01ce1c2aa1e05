import path from "node:path";

import { assertNoProblems, listFiles } from "../nativeCheck";
import {
  KOTLIN_DIRECTORY,
  listCaptures,
  MAIN_DIRECTORY,
  readSourceFiles,
  type SourceFile,
} from "./androidSources";

// A resource is written as "type/name".

function listDeclarations({ filePath, source }: SourceFile): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split("-");
  if (resourceType === "values") {
    return listCaptures(source, /<(color|dimen|string|style) name="([\w.]+)"/g);
  }
  return [
    `${resourceType}/${path.parse(filePath).name}`,
    ...listCaptures(source, /@\+(id)\/(\w+)/g),
  ];
}

function listDeclaredResources(): Set<string> {
  // A resource that only a -night directory declares is missing in light mode.
  const resourceFiles = readSourceFiles(`${MAIN_DIRECTORY}/res`, ".xml").filter(
    ({ filePath }) => !filePath.includes("-night"),
  );
  // Gradle copies the tones into res/raw.
  const tones = listFiles("assets/ringtones", ".wav").map(
    (tonePath) => `raw/${path.parse(tonePath).name}`,
  );
  return new Set([...resourceFiles.flatMap(listDeclarations), ...tones]);
}

function listReferences(files: SourceFile[], pattern: RegExp) {
  return files.flatMap(({ filePath, source }) =>
    listCaptures(source, pattern).map((resource) => ({ filePath, resource })),
  );
}

export function checkResources(): string {
  const declaredResources = listDeclaredResources();
  const references = [
    // AppCompat declares the names that start with "abc_".
    ...listReferences(
      readSourceFiles(MAIN_DIRECTORY, ".xml"),
      /[">]@(\w+)\/(?!abc_)([\w.]+)/g,
    ),
    ...listReferences(
      readSourceFiles(KOTLIN_DIRECTORY, ".kt"),
      /(?<![\w.])R\.(\w+)\.(\w+)/g,
    ),
  ];
  assertNoProblems(
    references
      .filter(({ resource }) => !declaredResources.has(resource))
      .map(
        ({ filePath, resource }) =>
          `${filePath} refers to the missing ${resource}`,
      ),
  );
  return `${references.length} references`;
}
