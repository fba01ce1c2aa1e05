import { readFileSync } from "node:fs";

import { assertNoProblems } from "../nativeCheck";
import { listGeneratedSpecPaths } from "../shared/checkCodegen";
import { listDifferences, listProjectFiles } from "./projectFiles";

/** Methods of a module class that come from React Native instead of the module's spec. */
const LIFECYCLE_SELECTORS = [
  "init",
  "invalidate",
  "getTurboModule:",
  "setEventEmitterCallback:",
];

function readProjectFile(fileName: string): string {
  const [filePath] = listProjectFiles([`/${fileName}`]);
  if (filePath === undefined) {
    throw new Error(`No subdirectory of ios/ contains ${fileName}`);
  }
  return readFileSync(filePath, "utf8");
}

/** Returns the source from `heading`, such as "@protocol Name", to its `@end`. */
function getBlock(source: string, heading: string): string {
  const match = new RegExp(`${heading}\\b[^]*?@end`).exec(source);
  if (match === null) {
    throw new Error(`${heading} is not declared`);
  }
  return match[0];
}

/** Returns each instance method's signature, with its types, on one line. */
function listSignatures(block: string): string[] {
  return (block.match(/^- \([^;{]+/gm) ?? []).map((signature) =>
    signature.replace(/\s+/g, " ").trim(),
  );
}

/** Takes a signature or the inside of a message expression. */
function getSelector(source: string): string {
  return (source.match(/\w+:(?!:)/g) ?? source.match(/\w+$/) ?? []).join("");
}

/** The compiler never compares a Swift class with the interface that a .mm file declares for it. */
function listServiceProblems(
  adapterSource: string,
  serviceName: string,
  specSignatures: string[],
): string[] {
  const declaredSelectors = [
    ...specSignatures,
    ...listSignatures(getBlock(adapterSource, `@interface ${serviceName}`)),
  ].map(getSelector);
  const calledSelectors = (
    adapterSource.match(/(?<=\[_service )[^\]^]+/g) ?? []
  ).map(getSelector);
  const exportedNames =
    readProjectFile(`${serviceName}.swift`).match(/(?<=@objc\()[\w:]+/g) ?? [];
  return [
    ...listDifferences(`${serviceName}.swift`, exportedNames, [
      serviceName,
      ...declaredSelectors,
    ]),
    ...listDifferences(
      `The list of calls to ${serviceName}`,
      calledSelectors,
      declaredSelectors,
    ),
  ];
}

function listModuleProblems(
  header: string,
  moduleName: string,
  className: string,
): string[] {
  const source = readProjectFile(`${className}.mm`);
  const implementation = getBlock(source, `@implementation ${className}`);
  const specSignatures = listSignatures(
    getBlock(header, `@protocol ${moduleName}Spec`),
  );
  const serviceNames =
    source.match(/(?<=@interface )\w+(?= : NSObject)/g) ?? [];
  return [
    ...listDifferences(
      className,
      listSignatures(implementation).filter(
        (signature) => !LIFECYCLE_SELECTORS.includes(getSelector(signature)),
      ),
      specSignatures,
    ),
    ...listDifferences(
      className,
      implementation.match(/emitOn\w+/g) ?? [],
      getBlock(header, `@interface ${moduleName}SpecBase`).match(
        /emitOn\w+/g,
      ) ?? [],
    ),
    ...serviceNames.flatMap((serviceName) =>
      listServiceProblems(source, serviceName, specSignatures),
    ),
  ];
}

/** Compares the generated protocols, the Objective-C++ classes and the Swift services. */
export function checkSelectors(): string {
  const header = readFileSync(listGeneratedSpecPaths("ios")[0], "utf8");
  const { codegenConfig } = JSON.parse(readFileSync("package.json", "utf8"));
  const modules = Object.entries<string>(codegenConfig.ios.modulesProvider);
  assertNoProblems(
    modules.flatMap(([moduleName, className]) =>
      listModuleProblems(header, moduleName, className),
    ),
  );
  return `${modules.length} modules`;
}
