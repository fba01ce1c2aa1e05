import { writeFileSync } from "node:fs";

import { type LicensedComponent, listBundledPackages } from "./bundledPackages";
import { LICENSES, readLicenseTerms } from "./licenseTexts";

const OUTPUT_PATH = "assets/licenses/licenseGroups.json";

/** Fonts and native libraries, which a JavaScript bundle does not list. */
const NATIVE_COMPONENTS: LicensedComponent[] = [
  {
    name: "Rubik",
    licenseId: "OFL-1.1",
    notice: "Copyright 2015 The Rubik Project Authors",
  },
  {
    name: "Material Design Icons",
    licenseId: "Apache-2.0",
    notice: "Pictogrammers",
  },
  {
    name: "AndroidX",
    licenseId: "Apache-2.0",
    notice: "The Android Open Source Project",
  },
  {
    name: "Kotlin and kotlinx.coroutines",
    licenseId: "Apache-2.0",
    notice: "JetBrains s.r.o. and contributors",
  },
  {
    name: "Folly",
    licenseId: "Apache-2.0",
    notice: "Copyright (c) Meta Platforms, Inc. and affiliates.",
  },
  {
    name: "Hermes",
    licenseId: "MIT",
    notice: "Copyright (c) Meta Platforms, Inc. and affiliates.",
  },
];

const components = [...NATIVE_COMPONENTS, ...listBundledPackages()];
for (const { name, licenseId } of components) {
  if (!LICENSES.some((license) => license.licenseId === licenseId)) {
    throw new Error(`LICENSES has no licenseId ${licenseId}, used by ${name}`);
  }
}

const licenseGroups = LICENSES.map(
  ({ licenseId, title, path, termsPattern }) => ({
    title,
    text: readLicenseTerms(path, termsPattern),
    components: components
      .filter((component) => component.licenseId === licenseId)
      .map(({ name, notice }) => ({ name, notice })),
  }),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseGroups, null, 2)}\n`);
console.log(`Wrote ${components.length} components to ${OUTPUT_PATH}`);
