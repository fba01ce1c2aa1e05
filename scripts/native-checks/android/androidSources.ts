import { readFileSync } from "node:fs";

import { listFiles } from "../nativeCheck";

export const MAIN_DIRECTORY = "android/app/src/main";
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/puzzlark`;

export interface SourceFile {
  filePath: string;
  source: string;
}

export function readSourceFiles(
  directory: string,
  suffix: string,
): SourceFile[] {
  return listFiles(directory, suffix).map((filePath) => ({
    filePath,
    source: readFileSync(filePath, "utf8"),
  }));
}

/** Returns the capture groups of each match of the global `pattern`, joined by "/". */
export function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match.slice(1).join("/"));
}
