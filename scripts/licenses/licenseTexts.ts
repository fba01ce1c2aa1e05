import { readFileSync } from "node:fs";

/** Each licence's SPDX id, and a pattern that selects its terms from `path`. */
export const LICENSES = [
  {
    licenseId: "OFL-1.1",
    title: "SIL Open Font License 1.1",
    path: "assets/licenses/Rubik-OFL.txt",
    termsPattern: /PREAMBLE.*/s,
  },
  {
    licenseId: "Apache-2.0",
    title: "Apache License 2.0",
    path: "node_modules/rxjs/LICENSE.txt",
    termsPattern: /.*END OF TERMS AND CONDITIONS/s,
  },
  {
    licenseId: "BSD-3-Clause",
    title: "BSD 3-Clause License",
    path: "node_modules/hoist-non-react-statics/LICENSE.md",
    termsPattern: /Redistribution and use.*/s,
  },
  {
    licenseId: "0BSD",
    title: "BSD Zero Clause License",
    path: "node_modules/tslib/LICENSE.txt",
    termsPattern: /Permission to use.*/s,
  },
  {
    licenseId: "MIT",
    title: "MIT License",
    path: "node_modules/react/LICENSE",
    termsPattern: /Permission is hereby granted.*/s,
  },
];

/** Returns the terms with one line for each paragraph, so the screen can wrap them. */
export function readLicenseTerms(path: string, termsPattern: RegExp): string {
  const match = termsPattern.exec(readFileSync(path, "utf8"));
  if (match === null) {
    throw new Error(`${path} does not match termsPattern ${termsPattern}`);
  }
  return match[0]
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}
