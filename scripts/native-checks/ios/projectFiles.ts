import { listFiles } from "../nativeCheck";

export const APP_DIRECTORY = "ios/Puzzlark";
export const WIDGET_DIRECTORY = "ios/PuzzlarkWidget";
export const SHARED_DIRECTORY = "ios/Shared";

/** The default `directories` leave out what CocoaPods and Xcode generate. */
export function listProjectFiles(
  suffixes: string[],
  directories = [APP_DIRECTORY, WIDGET_DIRECTORY, SHARED_DIRECTORY],
): string[] {
  return directories.flatMap((directory) =>
    suffixes.flatMap((suffix) => listFiles(directory, suffix)),
  );
}

/** Returns one problem for each item that is in only one of the two lists. */
export function listDifferences(
  subject: string,
  actualItems: string[],
  expectedItems: string[],
): string[] {
  return [
    ...expectedItems
      .filter((item) => !actualItems.includes(item))
      .map((item) => `${subject} lacks ${item}`),
    ...actualItems
      .filter((item) => !expectedItems.includes(item))
      .map((item) => `${subject} has unexpected ${item}`),
  ];
}
