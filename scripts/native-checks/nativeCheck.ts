import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

export type Platform = "android" | "ios";

export interface NativeCheck {
  name: string;
  /** Returns a one-line summary of what passed. Throws on failure. */
  runCheck(): string | Promise<string>;
}

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Runs `command` from PATH and returns its standard output. Throws on a non-zero exit status. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: "utf8",
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  if (error !== undefined) {
    throw new Error(`Cannot run ${command} from PATH: ${error.message}`);
  }
  if (status !== 0) {
    throw new Error(
      `${command} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function getOutputDirectory(platform: Platform, name: string): string {
  return path.join("build", "native-checks", platform, name);
}

/** Empties the output directory `name` and returns its path. */
export function resetOutputDirectory(platform: Platform, name: string): string {
  const outputDirectory = getOutputDirectory(platform, name);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

/** Returns the sorted paths under `directory` that end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath))
    .sort();
}

export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) {
    throw new Error(problems.join("\n"));
  }
}
