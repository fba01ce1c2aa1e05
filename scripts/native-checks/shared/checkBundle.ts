import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import {
  assertNoProblems,
  type Platform,
  resetOutputDirectory,
  runCommand,
} from "../nativeCheck";

const DEVELOPMENT_DIRECTORIES = ["dev", "test", "__tests__"];
const HERMESC_PATH = path.join(
  "node_modules/hermes-compiler/hermesc",
  process.platform === "darwin" ? "osx-bin" : "linux64-bin",
  "hermesc",
);

function listBundledPaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  return sourceMap.sources.map((source) => path.relative(".", source));
}

/** Makes the release bundle and its Hermes bytecode with the flags of a release build. */
export function checkBundle(platform: Platform): string {
  const outputDirectory = resetOutputDirectory(platform, "bundle");
  const bundlePath = path.join(outputDirectory, "index.bundle");
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, "index.hbc");

  runCommand("react-native", [
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const bundledPaths = listBundledPaths(sourceMapPath);
  assertNoProblems(
    bundledPaths
      .filter((bundledPath) =>
        DEVELOPMENT_DIRECTORIES.includes(bundledPath.split(path.sep)[0]),
      )
      .map((bundledPath) => `The release bundle contains ${bundledPath}`),
  );

  runCommand(HERMESC_PATH, [
    "-O",
    "-w",
    "-emit-binary",
    "-output-source-map",
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1_000_000).toFixed(2);
  return `${bundledPaths.length} modules, ${sizeMb} MB of bytecode`;
}
