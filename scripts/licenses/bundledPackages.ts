import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/licenses";
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /Copyright (?:\(c\)|\d{4}).*/g;
/** Matches an email address or a URL in brackets. */
const CONTACT_PATTERN = / (?:<.*?>|\(http.*?\))/g;

export interface LicensedComponent {
  name: string;
  licenseId: string;
  notice: string;
}

function listBundleSources(platform: string): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync("react-native", [
    "bundle",
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
}

/** Without a licence file, the notice is from the header of `sourcePath`, or is `author`, or is empty. */
function readPackage(directory: string, sourcePath: string): LicensedComponent {
  const { name, license, author } = JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  );
  const licenseFile = readdirSync(directory).find((file) =>
    /^license/i.test(file),
  );
  const noticePath = licenseFile
    ? path.join(directory, licenseFile)
    : sourcePath;
  const lines = readFileSync(noticePath, "utf8").match(COPYRIGHT_PATTERN) ?? [
    author,
  ];
  const notice = [...new Set(lines)].join("\n").replace(CONTACT_PATTERN, "");
  return { name, licenseId: license, notice };
}

/** Returns each npm package that has code in a release bundle, once. */
export function listBundledPackages(): LicensedComponent[] {
  const packagesByName = new Map<string, LicensedComponent>();
  for (const sourcePath of ["android", "ios"].flatMap(listBundleSources)) {
    const directory = PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0];
    const name = directory?.split("node_modules/").at(-1);
    if (directory && name && !packagesByName.has(name)) {
      packagesByName.set(name, readPackage(directory, sourcePath));
    }
  }
  return [...packagesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, "en"),
  );
}
