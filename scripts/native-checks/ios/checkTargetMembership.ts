import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "@bacons/xcode/json";

import { RINGTONES } from "../../../src/core/ringtones";
import { assertNoProblems, listFiles } from "../nativeCheck";
import { readPlistStrings } from "./checkPropertyLists";
import {
  APP_DIRECTORY,
  listDifferences,
  listProjectFiles,
  SHARED_DIRECTORY,
  WIDGET_DIRECTORY,
} from "./projectFiles";

/** The fields that this check reads, from objects of any `isa`. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
}

type ProjectObjects = Record<string, ProjectObject>;

interface ExpectedTarget {
  directory: string;
  fontPaths: string[];
  /** Fonts that CocoaPods copies into the bundle. */
  podFontNames: string[];
  ringtonePaths: string[];
  extensionNames: string[];
  libraryPaths: string[];
}

function listExpectedTargets(): ExpectedTarget[] {
  return [
    {
      directory: APP_DIRECTORY,
      fontPaths: listFiles("assets/fonts", ".ttf"),
      podFontNames: ["MaterialDesignIcons.ttf"],
      ringtonePaths: RINGTONES.map(({ file }) => `assets/ringtones/${file}`),
      extensionNames: ["PuzzlarkWidget.appex"],
      libraryPaths: [
        "libPods-Puzzlark.a",
        // react-native-sound 0.13.0 uses this framework, and its podspec does not link it.
        "System/Library/Frameworks/AVFoundation.framework",
      ],
    },
    {
      directory: WIDGET_DIRECTORY,
      fontPaths: [
        "assets/fonts/Rubik-Medium.ttf",
        "assets/fonts/Rubik-SemiBold.ttf",
      ],
      podFontNames: [],
      ringtonePaths: [],
      extensionNames: [],
      libraryPaths: [],
    },
  ];
}

/** Returns the path of a file or group from the repository root, or the name of a product. */
function resolvePath(objects: ProjectObjects, objectId: string): string {
  const { path: ownPath = "", sourceTree } = objects[objectId];
  if (sourceTree !== "<group>") {
    return ownPath;
  }
  const parentId = Object.keys(objects).find((id) =>
    objects[id].children?.includes(objectId),
  );
  return path.join(
    parentId === undefined ? "ios" : resolvePath(objects, parentId),
    ownPath,
  );
}

function listPhasePaths(
  objects: ProjectObjects,
  targetName: string,
  phaseIsa: string,
): string[] {
  return Object.values(objects)
    .filter(({ isa, name }) => isa === "PBXNativeTarget" && name === targetName)
    .flatMap(({ buildPhases }) => buildPhases ?? [])
    .filter((phaseId) => objects[phaseId].isa === phaseIsa)
    .flatMap((phaseId) => objects[phaseId].files ?? [])
    .flatMap((buildFileId) => objects[buildFileId].fileRef ?? [])
    .map((fileId) => resolvePath(objects, fileId));
}

function listTargetProblems(
  objects: ProjectObjects,
  target: ExpectedTarget,
): string[] {
  const { directory, fontPaths, podFontNames, ringtonePaths } = target;
  const targetName = path.basename(directory);
  const assetPaths = [...fontPaths, ...ringtonePaths];
  const expectedPathsByPhase = {
    PBXSourcesBuildPhase: listProjectFiles(
      [".swift", ".mm"],
      [directory, SHARED_DIRECTORY],
    ),
    PBXResourcesBuildPhase: [
      ...listProjectFiles([".xcassets", ".xcprivacy"], [directory]),
      ...assetPaths,
    ],
    PBXCopyFilesBuildPhase: target.extensionNames,
    PBXFrameworksBuildPhase: target.libraryPaths,
  };
  return [
    ...Object.entries(expectedPathsByPhase).flatMap(
      ([phaseIsa, expectedPaths]) =>
        listDifferences(
          `${targetName} ${phaseIsa}`,
          listPhasePaths(objects, targetName, phaseIsa),
          expectedPaths,
        ),
    ),
    ...assetPaths
      .filter((assetPath) => !existsSync(assetPath))
      .map((assetPath) => `${assetPath} does not exist`),
    ...listDifferences(
      `${targetName} UIAppFonts`,
      readPlistStrings(`${directory}/Info.plist`, "UIAppFonts"),
      [
        ...fontPaths.map((fontPath) => path.basename(fontPath)),
        ...podFontNames,
      ],
    ),
  ];
}

/** Checks that each target builds exactly its own sources, resources, extensions and libraries. */
export function checkTargetMembership(): string {
  const project = parse(
    readFileSync("ios/Puzzlark.xcodeproj/project.pbxproj", "utf8"),
  );
  const targets = listExpectedTargets();
  assertNoProblems(
    targets.flatMap((target) =>
      listTargetProblems(project.objects as ProjectObjects, target),
    ),
  );
  return `${targets.length} targets`;
}
