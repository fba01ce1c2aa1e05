import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { assertNoProblems, type Platform, runCommand } from "../nativeCheck";

type PlatformConfigs = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PlatformConfigs;
  dependencies: Partial<Record<string, { platforms: PlatformConfigs }>>;
}

/** The entry in a package's root directory that marks native code. */
const NATIVE_ENTRY_PATTERNS: Record<Platform, RegExp> = {
  android: /^android$/,
  ios: /\.podspec$/,
};

function listNativePackageNames(platform: Platform): string[] {
  const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  // The Podfile adds React Native's own pods.
  const libraryNames = Object.keys(dependencies).filter(
    (packageName) => packageName !== "react-native",
  );
  return libraryNames.filter((packageName) =>
    readdirSync(path.join("node_modules", packageName)).some((entryName) =>
      NATIVE_ENTRY_PATTERNS[platform].test(entryName),
    ),
  );
}

/** Checks that the CLI finds the native project and links each dependency that has native code. */
export function checkAutolinking(platform: Platform): string {
  const config: CliConfig = JSON.parse(runCommand("react-native", ["config"]));
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const packageNames = listNativePackageNames(platform);
  assertNoProblems(
    packageNames
      .filter((name) => !config.dependencies[name]?.platforms[platform])
      .map((name) => `${name} has ${platform} code and is not autolinked`),
  );
  return `${packageNames.length} libraries`;
}
